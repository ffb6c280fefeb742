import { WEEKS_OF_WINDOWS } from '@kosher/types/sabbath';
import type { Context } from '../context';
import { DAY, fromNow } from '../lib/clock';
import { windowsBetween } from '../policies/sabbath';
import { readAccount } from './profile.service';

/** Given with Sabbath mode off too, so that the user can see the times before choosing it. */
export async function readSchedule(ctx: Context, userId: string) {
  const { cityId, rabbeinuTam } = await readAccount(ctx, userId);
  const horizon = fromNow(ctx.clock, WEEKS_OF_WINDOWS * 7 * DAY);
  const windows = cityId ? windowsBetween({ cityId, rabbeinuTam }, ctx.clock.now(), horizon) : [];
  return { cityId, rabbeinuTam, windows };
}
