import * as Notifications from 'expo-notifications';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalAlert {
  /** A later alert with the same topic replaces it. */
  topic: string;
  title: string;
  body: string;
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): AlertPermission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

export const alertPermission = () => Notifications.getPermissionsAsync().then(permissionOf);
export const askToAlert = () => Notifications.requestPermissionsAsync().then(permissionOf);

export async function raiseAlert({ topic, title, body }: LocalAlert): Promise<void> {
  await Notifications.scheduleNotificationAsync({ identifier: topic, content: { title, body }, trigger: null });
}

export const dismissAlert = (topic: string): Promise<void> => Notifications.dismissNotificationAsync(topic);
export const dismissAllAlerts = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

export function onAlertOpened(listener: (topic: string) => void): () => void {
  const opened = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    listener(notification.request.identifier),
  );
  return () => opened.remove();
}
