import type { Client } from '@kosher/sdk/client';
import type { Watchable } from '@kosher/sdk/observable';
import type { ServerEvent } from '@kosher/types/contract';
import { createContext, use, useEffect, useEffectEvent, useState, useSyncExternalStore, type Context } from 'react';
import type { z } from 'zod';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook was used outside its provider.');
  return value;
}

export const ClientContext = createContext<Client | null>(null);

export const useClient = () => useProvided(ClientContext);

export const useWatch = <Value>(watchable: Watchable<Value>): Value =>
  useSyncExternalStore(watchable.subscribe, watchable.get);

export const useLink = () => useWatch(useClient().realtime.link);

export function useServerEvent<Payload extends z.ZodType>(
  event: ServerEvent<Payload>,
  listener: (payload: z.output<Payload>) => void,
) {
  const { realtime } = useClient();
  const receive = useEffectEvent(listener);
  useEffect(() => realtime.on(event, (payload) => receive(payload)), [realtime, event]);
}

/** The server's time, with a fresh render at each interval. */
export function useNow(everyMs = 60_000): number {
  const { clock } = useClient();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return clock.now();
}
