import type { PropsWithChildren } from 'react';
import { useAccount } from '../../hooks/account';
import { useLink } from '../../hooks/client';
import { NextWindowContext, useByClock } from '../../hooks/sabbath/rest';
import { useSchedule } from '../../hooks/sabbath/schedule';
import { ShabbatScreen } from './ShabbatScreen';

/** Inside a window nothing else is mounted, so chats, calls and broadcasts all stop, and queued sends wait. */
export function SabbathGate({ children }: PropsWithChildren) {
  const { sabbathObserving } = useAccount();
  const link = useLink();
  const windows = useSchedule();
  const next = useByClock((now) => windows?.find(({ end }) => Date.parse(end) > now) ?? null);
  const begun = useByClock((now) => next !== null && Date.parse(next.start) <= now);

  if (!windows) return null;
  if (link === 'resting' || (sabbathObserving && begun)) return <ShabbatScreen until={begun ? next?.end : undefined} />;
  return <NextWindowContext value={next}>{children}</NextWindowContext>;
}
