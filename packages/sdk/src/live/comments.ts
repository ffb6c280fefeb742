import { LIVE_LIMITS } from '@kosher/types/live';
import type { LiveComment } from '@kosher/types/live-room';

const placeOf = ({ position }: LiveComment) => position ?? Number.MAX_SAFE_INTEGER;

/** Applies changes to the comments held. Those that wait for a moderator come last, and the pinned one is never dropped. */
export function mergeComments(
  held: readonly LiveComment[],
  changed: readonly LiveComment[],
  removedIds: readonly string[],
  pinnedId: string | null,
): readonly LiveComment[] {
  if (changed.length === 0 && removedIds.length === 0) return held;
  const replaced = new Set([...removedIds, ...changed.map(({ id }) => id)]);
  const merged = [...held.filter(({ id }) => !replaced.has(id)), ...changed].sort((a, b) => placeOf(a) - placeOf(b));
  const surplus = merged.length - LIVE_LIMITS.commentsHeld;
  return surplus > 0 ? merged.filter(({ id }, at) => at >= surplus || id === pinnedId) : merged;
}
