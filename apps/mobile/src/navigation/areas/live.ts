import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Broadcasts: undefined;
    /** With an id, it starts that webinar. */
    GoLive: { id: string } | undefined;
    ScheduleWebinar: undefined;
    WatchLive: { id: string };
    SuperviseLive: { id: string };
  }
}

const watching = () => import('../../screens/live/WatchLive');
const lists = () => import('../../screens/live/Broadcasts');

export const liveArea: AppArea = {
  screens: {
    Broadcasts: { path: 'broadcasts', component: later(lists, 'Broadcasts') },
    GoLive: { path: 'go-live', component: later(() => import('../../screens/live/GoLive'), 'GoLive') },
    ScheduleWebinar: {
      path: 'broadcasts/schedule',
      component: later(() => import('../../screens/live/ScheduleWebinar'), 'ScheduleWebinar'),
    },
    WatchLive: { path: 'live/:id', component: later(watching, 'WatchLive') },
    SuperviseLive: { path: 'moderation/live/:id', component: later(watching, 'SuperviseLive') },
  },
  slots: {
    wallStrip: later(() => import('../../screens/live/LiveStrip'), 'LiveStrip'),
    moreRows: later(lists, 'BroadcastsRow'),
  },
  bellTargets: { live: (navigation, { targetId }) => navigation.navigate('WatchLive', { id: targetId }) },
};
