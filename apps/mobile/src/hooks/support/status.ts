import { supportChanged, supportRoutes } from '@kosher/types/support';
import { useEffect } from 'react';
import { useRefresh, useReply } from '../api';
import { useLink, useServerEvent } from '../client';
import { useByClock } from '../sabbath/rest';

export const OWN_SUPPORT = [supportRoutes.status, supportRoutes.messages];

/** Support's hours and the user's tickets, read again when a ticket changes and when support opens or closes. */
export function useSupportStatus() {
  const status = useReply(supportRoutes.status, {});
  const refresh = useRefresh();
  const link = useLink();
  const outdated = useByClock((now) => status.data !== undefined && Date.parse(status.data.changesAt) <= now);
  useServerEvent(supportChanged, () => void refresh(...OWN_SUPPORT));
  useEffect(() => void (link !== 'offline' && refresh(...OWN_SUPPORT)), [link, outdated, refresh]);
  return status;
}
