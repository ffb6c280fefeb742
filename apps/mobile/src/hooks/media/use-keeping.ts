import { hasCode } from '@kosher/types/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../components/ui/Toast';
import { saveFile, shareFile } from '../../platform/media/local-files';
import type { Openable } from './openable';

/** Saves or shares a file under its own name. A failure shows as a toast, unless `setFailure` takes it. */
export function useKeeping(file: Openable, setFailure?: (error: unknown) => void) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  const handTo = (receiver: typeof saveFile | NonNullable<typeof shareFile>) => async () => {
    if (busy) return;
    setBusy(true);
    setFailure?.(undefined);
    try {
      if (await receiver(await file.copy(), file.type)) showToast(t('common.saved'));
    } catch (error) {
      if (!hasCode(error, 'CANCELLED')) (setFailure ?? showFailure)(error);
    } finally {
      setBusy(false);
    }
  };

  return { busy, save: handTo(saveFile), share: shareFile && handTo(shareFile) };
}

export type Keeping = ReturnType<typeof useKeeping>;
