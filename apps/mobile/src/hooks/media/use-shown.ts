import { useEffect, useEffectEvent, useState } from 'react';
import type { Openable, Showable } from './openable';

/** Keeps a file open for as long as it is on the screen. */
export function useShown(file: Openable, wanted = true): { uri?: string; error?: unknown } {
  const [shown, setShown] = useState<{ id: string; uri?: string; error?: unknown }>();
  const show = useEffectEvent(file.show);
  const { id } = file;

  useEffect(() => {
    if (!wanted) return;
    let left = false;
    let opened: Showable | undefined;
    show().then(
      (showable) => {
        if (left) return showable.release();
        opened = showable;
        setShown({ id, uri: showable.uri });
      },
      (error: unknown) => left || setShown({ id, error }),
    );
    return () => {
      left = true;
      opened?.release();
      setShown(undefined);
    };
  }, [id, wanted]);

  return shown?.id === id ? shown : {};
}
