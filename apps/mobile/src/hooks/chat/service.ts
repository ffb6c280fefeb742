import type { ChatActions, ChatChange, MessengerState } from '@kosher/sdk/chat/types';
import type { IdentityActions, IdentityNotices, IdentityState } from '@kosher/sdk/identity/types';
import type { Unsubscribe, Watchable } from '@kosher/sdk/observable';

/** The same members as plain functions, which may be taken off their object. */
export type Functions<Interface> = { [Name in keyof Interface]: Interface[Name] };

/** All of the messenger that screens use. One tab runs it, and the others reach it there. */
export type ChatService = {
  views: {
    chats: () => Watchable<MessengerState>;
    identity: () => Watchable<IdentityState>;
    notices: () => Watchable<IdentityNotices>;
  };
  actions: Functions<ChatActions & IdentityActions & { leaveAndWipe(): Promise<void> }>;
  events: {
    change: (listener: (change: ChatChange) => void) => Unsubscribe;
    safetyChange: (listener: (userId: string) => void) => Unsubscribe;
    wiped: (listener: (userId: string) => void) => Unsubscribe;
  };
};

export interface RunningService {
  service: ChatService;
  /** Resolves when the store is no longer touched. */
  stop(): Promise<void>;
}
