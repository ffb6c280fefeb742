import { DAY_MS } from './holy-days';
import { windowsBetween, type RestWindow } from './sabbath';

const JERUSALEM = { cityId: 'jerusalem', rabbeinuTam: false };

export function supportHours(now: Date): { open: boolean; changesAt: Date } {
  // Any eight days hold a Sabbath.
  const [next] = windowsBetween(JERUSALEM, now, new Date(now.getTime() + 8 * DAY_MS)) as [RestWindow];
  const open = next.start > now;
  return { open, changesAt: open ? next.start : next.end };
}
