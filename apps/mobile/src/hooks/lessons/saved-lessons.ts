import { lesson, lessonRoutes, type Lesson } from '@kosher/types/lessons';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fileStoreFor } from '../../platform/files';
import { useAccount } from '../account';
import { useReply, useTask } from '../api';
import { useTransfers } from '../media/transfers';

const SAVED = ['saved lessons'];

/** A lesson's details and text, one file each. Its media goes through the transfers that chats use. */
export const lessonShelfFor = (userId: string) => fileStoreFor(`${userId}-lessons-v1`);

async function readSaved(userId: string): Promise<Lesson[]> {
  const shelf = lessonShelfFor(userId);
  const files = (await shelf.list()).filter(({ size }) => size > 0);
  const texts = await Promise.all(
    files.map(async ({ name, size }) => new TextDecoder().decode(await shelf.read(name, 0, size))),
  );
  return texts.map((text) => lesson.parse(JSON.parse(text)));
}

export function useSavedLessons() {
  const { id } = useAccount();
  return useQuery({ queryKey: SAVED, queryFn: () => readSaved(id), staleTime: Infinity });
}

/** The server's lesson, or the saved copy until that arrives. */
export function useLesson(id: string) {
  const saved = useSavedLessons();
  const fresh = useReply(lessonRoutes.read, { id });
  const copy = saved.data?.find((entry) => entry.id === id);
  return {
    data: saved.isPending ? undefined : (fresh.data ?? copy),
    error: saved.isPending ? null : fresh.error,
    refetch: fresh.refetch,
  };
}

export function useSaving(shown: Lesson) {
  const shelf = lessonShelfFor(useAccount().id);
  const transfers = useTransfers();
  const queries = useQueryClient();
  const [fraction, setFraction] = useState(0);
  const copy = useSavedLessons().data?.find(({ id }) => id === shown.id);

  const toggle = useTask(async () => {
    if (copy) {
      await shelf.remove(copy.id);
      if (copy.file) await transfers.removePlain(copy.file);
    } else {
      if (shown.file) await transfers.downloadPlain(shown.file, { onProgress: setFraction });
      await shelf.write(shown.id, 0, new TextEncoder().encode(JSON.stringify(shown)));
    }
    await queries.invalidateQueries({ queryKey: SAVED });
  });
  return { saved: copy !== undefined, busy: toggle.isPending, fraction, toggle: () => toggle.mutate() };
}
