import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { savedValue } from '../../store/saved';
import { useAccount } from '../account';

const REMEMBERED = 300;

export const placesOf = (userId: string) =>
  savedValue(`lesson-places.v1.${userId}`, z.array(z.tuple([z.string(), z.number()])));

/** Where the user stopped in a lesson: a second, or a page. `start` is undefined until it has been read. */
export function usePlace(lessonId: string) {
  const { id: userId } = useAccount();
  const [start, setStart] = useState<number>();
  useEffect(() => {
    void placesOf(userId)
      .load()
      .then((places) => setStart(new Map(places).get(lessonId) ?? 0));
  }, [userId, lessonId]);

  const remember = useCallback(
    (place: number) => {
      const stored = placesOf(userId);
      void stored
        .load()
        .then((places) =>
          stored.save([[lessonId, place], ...(places ?? []).filter(([id]) => id !== lessonId).slice(0, REMEMBERED)]),
        );
    },
    [userId, lessonId],
  );
  return { start, remember };
}

export interface Place {
  start: number;
  remember: (place: number) => void;
}
