import type { AlertPermission, LocalAlert } from './notifications';

const shown = new Map<string, Notification>();
const listeners = new Set<(topic: string) => void>();

// Safari on a phone has no notifications for a page.
const permission = (): AlertPermission =>
  !('Notification' in window)
    ? 'denied'
    : Notification.permission === 'default'
      ? 'undetermined'
      : Notification.permission;

export const alertPermission = () => Promise.resolve(permission());

export async function askToAlert() {
  if (permission() === 'undetermined') await Notification.requestPermission();
  return permission();
}

export async function raiseAlert({ topic, title, body }: LocalAlert) {
  if ((await alertPermission()) !== 'granted') return;
  const alert = new Notification(title, { body, tag: topic });
  alert.onclick = () => {
    window.focus();
    for (const listener of listeners) listener(topic);
  };
  shown.set(topic, alert);
}

export function dismissAlert(topic: string) {
  shown.get(topic)?.close();
  shown.delete(topic);
  return Promise.resolve();
}

export const dismissAllAlerts = () => Promise.all([...shown.keys()].map(dismissAlert));

export function onAlertOpened(listener: (topic: string) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
