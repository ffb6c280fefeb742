import type { RestSchedule } from '@kosher/types/sabbath';
import { createContext, use, useEffect, useState } from 'react';
import { useAccount } from '../account';
import { useClient } from '../client';

type RestWindow = RestSchedule['windows'][number];

const MINUTE = 60_000;
const WARNING_MINUTES = [1, 10];

/** The running or next window of the account's city, whether or not it observes. */
export const NextWindowContext = createContext<RestWindow | null>(null);

/**
 * A value worked out from the server's time, with a render when it changes. It looks every second, because one long
 * timer would miss its moment on a device that slept or whose clock was corrected.
 */
export function useByClock<Value>(read: (now: number) => Value): Value {
  const { clock } = useClient();
  const [, setLooks] = useState(0);
  const value = read(clock.now());
  useEffect(() => {
    const timer = setInterval(() => read(clock.now()) !== value && setLooks((looks) => looks + 1), 1_000);
    return () => clearInterval(timer);
  });
  return value;
}

/** 10 or 1 when an observing user's window is that many minutes away or less, and otherwise null. */
export function useRestWarning(): number | null {
  const { sabbathObserving } = useAccount();
  const next = use(NextWindowContext);
  return useByClock((now) => {
    if (!sabbathObserving || !next) return null;
    return WARNING_MINUTES.find((minutes) => Date.parse(next.start) - now <= minutes * MINUTE) ?? null;
  });
}
