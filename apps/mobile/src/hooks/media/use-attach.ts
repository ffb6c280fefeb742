import type { Attachment } from '@kosher/types/attachments';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { watchOfferedFiles } from '../../platform/media/pickers';
import type { LocalFile } from '../../platform/media/types';
import { useTransfers } from './transfers';
import { useStagedFiles } from './use-staged-files';

const MAX_FILES = 10;

/** The files that wait in a chat's composer. They are encrypted while the user types, and work offline. */
export function useAttach() {
  const transfers = useTransfers();
  const screen = use(NavigationContext);
  const staged = useStagedFiles<Attachment>({
    max: MAX_FILES,
    finish: (_id, { source, details }, options) => transfers.seal(source, details, options),
    drop: ({ mediaId }) => void transfers.remove(mediaId).catch(() => undefined),
  });

  const receive = useEffectEvent((files: LocalFile[]) =>
    screen?.isFocused() === false ? files.forEach((file) => file.release()) : staged.add(files),
  );
  useEffect(() => watchOfferedFiles((files) => receive(files)), []);

  return {
    ...staged,
    /** Call it once the outbox has the attachment, which then owns the file. */
    sent(attachment: Attachment) {
      const ids = staged.files.filter(({ result }) => result === attachment).map(({ id }) => id);
      staged.forget(ids, { used: true });
    },
  };
}

export type Attach = ReturnType<typeof useAttach>;
