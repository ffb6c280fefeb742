import { cities, findCity, type City } from '@kosher/rules/cities';
import { addTime, getTimes } from 'suncalc';
import { dayOf, isHolyDay, noonOf } from './holy-days';

export interface Observance {
  cityId: string;
  rabbeinuTam: boolean;
}

export interface RestWindow {
  start: Date;
  end: Date;
}

const MINUTE_MS = 60_000;
const NIGHTFALL_DEGREES = -8.5;
const MINUTES_AFTER_NIGHTFALL = 2;
const RABBEINU_TAM_MINUTES = 72;

addTime(NIGHTFALL_DEGREES, 'firstLight', 'nightfall');

/** In minutes since 1970. The sun sets every day in Israel, so both times exist. */
function eveningOf(day: number, city: City) {
  const { sunset, nightfall } = getTimes(noonOf(day), city.latitude, city.longitude);
  return { sunset: Number(sunset) / MINUTE_MS, nightfall: Number(nightfall) / MINUTE_MS };
}

function computeWindow({ cityId, rabbeinuTam }: Observance, firstDay: number, lastDay: number): RestWindow {
  const city = findCity(cityId);
  if (!city) throw new RangeError(`Unknown city: ${cityId}`);
  const start = eveningOf(firstDay - 1, city).sunset - city.candleMinutes;
  const { sunset, nightfall } = eveningOf(lastDay, city);
  const end = Math.max(nightfall + MINUTES_AFTER_NIGHTFALL, rabbeinuTam ? sunset + RABBEINU_TAM_MINUTES : 0);
  return { start: new Date(Math.floor(start) * MINUTE_MS), end: new Date(Math.ceil(end) * MINUTE_MS) };
}

const computed = new Map<string, RestWindow>();

/** The window of a holy day, merged with the holy days that adjoin it. */
function windowAround(observance: Observance, day: number): RestWindow {
  let [first, last] = [day, day];
  while (isHolyDay(first - 1)) first--;
  while (isHolyDay(last + 1)) last++;
  const key = `${observance.cityId} ${observance.rabbeinuTam} ${first}`;
  const window = computed.get(key) ?? computeWindow(observance, first, last);
  computed.set(key, window);
  return window;
}

export const observanceOf = (user: {
  sabbathObserving: boolean;
  cityId: string | null;
  rabbeinuTam: boolean;
}): Observance | null =>
  user.sabbathObserving && user.cityId ? { cityId: user.cityId, rabbeinuTam: user.rabbeinuTam } : null;

/** Every window that overlaps the range, whole. */
export function windowsBetween(observance: Observance, from: Date, to: Date): RestWindow[] {
  const windows = new Set<RestWindow>();
  // A holy day begins on the evening before it.
  for (let day = dayOf(from); day <= dayOf(to) + 1; day++) {
    if (isHolyDay(day)) windows.add(windowAround(observance, day));
  }
  return [...windows].filter(({ start, end }) => start <= to && end > from);
}

export const restingUntil = (observance: Observance | null, now: Date): Date | null =>
  (observance && windowsBetween(observance, now, now)[0]?.end) ?? null;

export const restingCityIds = (now: Date, rabbeinuTam: boolean): string[] =>
  cities.map(({ id }) => id).filter((cityId) => restingUntil({ cityId, rabbeinuTam }, now));
