import { windowsBetween, type Observance } from './sabbath';

const DAY_MS = 86_400_000;
const RECENT_MS = 7 * DAY_MS;

/** A new identity waits a day, not counting Sabbaths and festivals, if a device that could object was in use lately. */
export function freshStartReadyAt(now: Date, devicesLastSeen: Date[], place: Observance): Date {
  if (devicesLastSeen.every((seen) => now.getTime() - seen.getTime() > RECENT_MS)) return now;
  let readyAt = now.getTime() + DAY_MS;
  for (const { start, end } of windowsBetween(place, now, new Date(now.getTime() + RECENT_MS))) {
    if (start.getTime() < readyAt) readyAt += end.getTime() - Math.max(start.getTime(), now.getTime());
  }
  return new Date(readyAt);
}
