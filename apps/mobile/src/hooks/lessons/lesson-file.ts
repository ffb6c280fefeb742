import type { Lesson } from '@kosher/types/lessons';
import { useMemo, useRef } from 'react';
import { openStoredFile } from '../../platform/stored-file';
import { useAccount } from '../account';
import type { Showable } from '../media/openable';
import { useTransfers } from '../media/transfers';
import { useSavedLessons } from './saved-lessons';

export type LessonWithFile = Lesson & { file: NonNullable<Lesson['file']> };

/** A lesson's file as the players take it: from this device if it is saved, and otherwise streamed. */
export function useLessonFile({ file: { key, size, type }, durationSec }: LessonWithFile) {
  const { id: userId } = useAccount();
  const transfers = useTransfers();
  const saved = useRef(false);
  saved.current = useSavedLessons().data?.some((entry) => entry.file?.key === key) ?? false;
  return useMemo(
    () => ({
      id: key,
      durationSec: durationSec ?? 0,
      show: async (): Promise<Showable> =>
        saved.current
          ? openStoredFile(userId, await transfers.downloadPlain({ key, size, type }), { size, type })
          : { uri: (await transfers.link(key)).url, release: () => undefined },
    }),
    [transfers, userId, key, size, type, durationSec],
  );
}

export type LessonFile = ReturnType<typeof useLessonFile>;
