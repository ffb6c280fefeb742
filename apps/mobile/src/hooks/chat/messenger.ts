import type { ChatActions, ChatChange, MessengerState } from '@kosher/sdk/chat/types';
import type { IdentityActions, IdentityNotices, IdentityState } from '@kosher/sdk/identity/types';
import type { SharedService } from '@kosher/sdk/tabs/shared-service';
import { createContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useProvided, useWatch } from '../client';
import type { ChatService, Functions } from './service';

export const MessengerContext = createContext<SharedService<ChatService> | null>(null);

const useMessenger = () => useProvided(MessengerContext);

const NO_CHATS: MessengerState = {
  loaded: false,
  chats: [],
  settings: { showTyping: true, readMarks: true, pictures: 'friends', picturesLocked: false },
  unsent: 0,
  trouble: null,
};
const STARTING: IdentityState = { status: 'loading' };
const NO_NOTICES: IdentityNotices = { freshStart: null, newDevices: [], history: 'complete' };

/** The same object and functions on every render. A call made while the messenger is starting waits for it. */
export const useChatActions = (): Functions<ChatActions> => useMessenger().actions;
export const useIdentityActions = (): Functions<IdentityActions> => useMessenger().actions;

export const useIdentityState = () => useWatch(useMessenger().view('identity')) ?? STARTING;
export const useIdentityNotices = () => useWatch(useMessenger().view('notices')) ?? NO_NOTICES;

/** Renders again only when what `select` gives has changed, so it must not build a new object. */
export function useChats<Part>(select: (state: MessengerState) => Part): Part {
  const view = useMessenger().view('chats');
  return useSyncExternalStore(view.subscribe, () => select(view.get() ?? NO_CHATS));
}

/** Every tab hears every change, call signals included. */
export function useChatChange(listener: (change: ChatChange) => void) {
  const messenger = useMessenger();
  const receive = useEffectEvent(listener);
  useEffect(() => messenger.on('change', (change) => receive(change)), [messenger]);
}

export function useSafetyChange(listener: (userId: string) => void) {
  const messenger = useMessenger();
  const receive = useEffectEvent(listener);
  useEffect(() => messenger.on('safetyChange', (userId) => receive(userId)), [messenger]);
}
