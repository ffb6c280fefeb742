import { notificationArrived, type BellItem } from '@kosher/types/notifications';
import type { ChatChange, ChatMessage } from '../chat/types';
import type { Unsubscribe } from '../observable';
import type { Realtime } from '../realtime';

export type Push = { type: 'message'; message: ChatMessage } | { type: 'bell'; item: BellItem };

export interface PushGateway {
  /** Names the receiver. Nothing is delivered before this. */
  register(token: string): Promise<void>;
  onReceive(handler: (push: Push) => void): Unsubscribe;
}

/** Needs no vendor: it raises pushes from the socket, and so only while the app is open. */
export function localPushGateway(
  realtime: Realtime,
  onChatChange: (listener: (change: ChatChange) => void) => Unsubscribe,
): PushGateway {
  let receiver: string | null = null;
  return {
    register(token) {
      receiver = token;
      return Promise.resolve();
    },
    onReceive(handler) {
      const deliver = (push: Push) => receiver !== null && handler(push);
      const stops = [
        realtime.on(notificationArrived, (item) => deliver({ type: 'bell', item })),
        onChatChange((change) => {
          if (change.type !== 'messages') return;
          for (const message of change.upserted) {
            if (change.arrived.includes(message.id)) deliver({ type: 'message', message });
          }
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
