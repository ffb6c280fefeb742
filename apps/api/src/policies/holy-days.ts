export const DAY_MS = 86_400_000;
const SATURDAY = 6;

/** The festivals of Israel on which work is forbidden, by the month names that Intl uses. */
const FESTIVALS: Record<string, number[]> = { Tishri: [1, 2, 10, 15, 22], Nisan: [15, 21], Sivan: [6] };

const hebrewDate = new Intl.DateTimeFormat('en-u-ca-hebrew', { month: 'long', day: 'numeric', timeZone: 'UTC' });
const known = new Map<number, boolean>();

/** A civil day, counted from 1970. */
export const dayOf = (time: Date): number => Math.floor(time.getTime() / DAY_MS);

export const noonOf = (day: number): Date => new Date((day + 0.5) * DAY_MS);

function isFestival(noon: Date): boolean {
  const parts = Object.fromEntries(hebrewDate.formatToParts(noon).map(({ type, value }) => [type, value]));
  return FESTIVALS[parts.month ?? '']?.includes(Number(parts.day)) ?? false;
}

/** Whether the daylight of this civil day is a Sabbath or festival. */
export function isHolyDay(day: number): boolean {
  const holy = known.get(day) ?? (noonOf(day).getUTCDay() === SATURDAY || isFestival(noonOf(day)));
  known.set(day, holy);
  return holy;
}
