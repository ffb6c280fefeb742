import { hasCode } from '@kosher/types/errors';
import { liveChanged, liveRoutes } from '@kosher/types/live';
import { useReply } from '../api';
import { useServerEvent } from '../client';

export function useBroadcasts() {
  const query = useReply(liveRoutes.list, {});
  useServerEvent(liveChanged, () => void query.refetch());
  return query;
}

/** `unavailable` also overrides what was read before, as when a friendship has ended since. */
export function useBroadcast(id: string) {
  const query = useReply(liveRoutes.read, { id });
  useServerEvent(liveChanged, (changed) => void (changed.id === id && query.refetch()));
  return { query, unavailable: hasCode(query.error, 'NOT_FOUND', 'INVALID_INPUT') };
}
