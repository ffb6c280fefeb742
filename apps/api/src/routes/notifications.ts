import { notificationRoutes } from '@kosher/types/notifications';
import {
  countUnread,
  listNotifications,
  markRead,
  readPreferences,
  setPreferences,
} from '../services/notifications.service';
import { endpoint } from './endpoint';

export const notificationEndpoints = [
  endpoint(notificationRoutes.list, ({ ctx, actor }, page) => listNotifications(ctx, actor.userId, page)),
  endpoint(notificationRoutes.unread, ({ ctx, actor }) => countUnread(ctx, actor.userId)),
  endpoint(notificationRoutes.markRead, ({ ctx, actor }, { id }) => markRead(ctx, actor.userId, id)),
  endpoint(notificationRoutes.preferences, ({ ctx, actor }) => readPreferences(ctx, actor.userId)),
  endpoint(notificationRoutes.setPreferences, ({ ctx, actor }, { muted }) => setPreferences(ctx, actor.userId, muted)),
];
