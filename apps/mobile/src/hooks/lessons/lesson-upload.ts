import { randomId } from '@kosher/crypto/random-id';
import { HEAD_BYTES } from '@kosher/rules/file-types';
import { checkType } from '@kosher/types/media-limits';
import { useRef, useState } from 'react';
import { pickFiles } from '../../platform/media/pickers';
import { useTask } from '../api';
import { useTransfers } from '../media/transfers';

const KINDS = ['audio', 'video', 'file'] as const;

/** Picks a file and uploads it as it is. Picking the same file after a failure carries on where that stopped. */
export function useLessonUpload(onUploaded: (key: string, name: string) => void) {
  const transfers = useTransfers();
  const [fraction, setFraction] = useState(0);
  const unfinished = useRef(new Map<string, string>());
  const task = useTask(async () => {
    const [file] = await pickFiles('files', { kinds: KINDS, multiple: false });
    if (!file) return;
    const identity = `${file.name} ${file.size}`;
    const key = unfinished.current.get(identity) ?? randomId();
    unfinished.current.set(identity, key);
    try {
      const { kind } = checkType(await file.read(0, HEAD_BYTES), file.name, KINDS);
      await transfers.uploadPlain(file, { key, name: file.name, kind, scope: 'library' }, { onProgress: setFraction });
      onUploaded(key, file.name);
    } finally {
      file.release();
    }
  });
  return { pick: () => task.mutate(), busy: task.isPending, fraction };
}
