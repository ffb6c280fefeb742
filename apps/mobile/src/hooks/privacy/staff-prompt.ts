import { hasCode } from '@kosher/types/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Opens whenever any request, on any screen, is refused for lack of the second factor. */
export function useStaffPrompt() {
  const queries = useQueryClient();
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const hear = (event: { type: string; action?: { type: string; error?: unknown } }) => {
      if (event.action?.type === 'error' && hasCode(event.action.error, 'SECOND_FACTOR_REQUIRED')) setOpen(true);
    };
    const stops = [queries.getQueryCache().subscribe(hear), queries.getMutationCache().subscribe(hear)];
    return () => stops.forEach((stop) => stop());
  }, [queries]);

  return {
    open,
    close: () => setOpen(false),
    passed: () => {
      setOpen(false);
      void queries.invalidateQueries();
    },
  };
}
