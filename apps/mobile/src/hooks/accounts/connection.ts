import { notificationArrived, notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes, relationChanged } from '@kosher/types/people';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onNetworkReturn } from '../../platform/connectivity';
import { useRefresh } from '../api';
import { useClient, useLink, useServerEvent } from '../client';

export const BELL_ROUTES = [notificationRoutes.list, notificationRoutes.unread];
export const RELATION_ROUTES = [peopleRoutes.profile, peopleRoutes.friends, peopleRoutes.blocked, ...BELL_ROUTES];

/** Keeps the socket up while signed in, and reads again whatever changed, or may have while it was down. */
export function useStayConnected() {
  const { realtime, baseUrl } = useClient();
  const queries = useQueryClient();
  const refresh = useRefresh();
  const link = useLink();

  useEffect(() => {
    realtime.start();
    const stopWatching = onNetworkReturn(baseUrl, () => realtime.start());
    return () => {
      stopWatching();
      realtime.stop();
    };
  }, [realtime, baseUrl]);

  useEffect(() => {
    if (link === 'online') void queries.invalidateQueries();
  }, [link, queries]);

  useServerEvent(notificationArrived, () => void refresh(...BELL_ROUTES));
  useServerEvent(relationChanged, () => void refresh(...RELATION_ROUTES));
}
