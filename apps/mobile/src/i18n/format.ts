import { currentLanguage, i18n } from './index';

type Moment = string | number | Date;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const locale = () => (currentLanguage() === 'he' ? 'he-IL' : 'en-GB');

// Making a formatter costs far more than using one, and lists format a date on every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatMoment(moment: Moment, options: Intl.DateTimeFormatOptions): string {
  const key = locale() + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale(), options);
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

export const clockTime = (moment: Moment) => formatMoment(moment, { hour: '2-digit', minute: '2-digit' });
export const fullDate = (moment: Moment) => formatMoment(moment, { day: 'numeric', month: 'long', year: 'numeric' });
export const dateAndTime = (moment: Moment) => `${fullDate(moment)}, ${clockTime(moment)}`;

const midnightOf = (moment: Moment) => new Date(moment).setHours(0, 0, 0, 0);

/** Today, yesterday, a weekday within the week, and otherwise the date. */
export function dayName(moment: Moment, now: number): string {
  const daysAgo = Math.round((midnightOf(now) - midnightOf(moment)) / DAY);
  if (daysAgo === 0) return i18n.t('common.today');
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return daysAgo > 1 && daysAgo < 7 ? formatMoment(moment, { weekday: 'long' }) : fullDate(moment);
}

/** The short age of a row in a list. */
export function timeSince(moment: Moment, now: number): string {
  const age = now - new Date(moment).getTime();
  if (age < MINUTE) return i18n.t('common.justNow');
  if (age < HOUR) return i18n.t('common.minutesAgo', { count: Math.floor(age / MINUTE) });
  if (midnightOf(moment) === midnightOf(now)) return clockTime(moment);
  if (age < 6 * DAY) return dayName(moment, now);
  return formatMoment(moment, { day: 'numeric', month: 'numeric', year: '2-digit' });
}

/** 0:07, or 1:02:03. */
export function runningTime(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (part: number) => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

export const groupedNumber = (value: number) => value.toLocaleString(locale());
