import type { Chat, ChatActions, ChatMessage } from '@kosher/sdk/chat/types';
import { relationChanged } from '@kosher/types/people';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { showFailure } from '../../components/ui/Toast';
import { useServerEvent, useWatch } from '../client';
import { useSettled } from '../forms';
import { useAppLock } from '../keys/app-lock';
import { useChatActions, useChatChange, useChats } from './messenger';
import { Timeline } from './timeline';

const PAINT_MS = 80;

/** A chat with no message yet is not in the list, so it comes from opening it. */
export function useChat(peerId: string) {
  const { open } = useChatActions();
  const listed = useChats(({ chats }) => chats.find((chat) => chat.peerId === peerId));
  const opened = useQuery({ queryKey: ['chat', peerId], queryFn: () => open(peerId), gcTime: 0 });
  const { refetch } = opened;
  useServerEvent(relationChanged, ({ userId }) => void (userId === peerId && refetch()));
  return { chat: listed ?? opened.data, error: opened.error, reopen: refetch };
}

export function useTimeline(peerId: string, read: ChatActions['messages']) {
  const timeline = useMemo(() => new Timeline(peerId, read), [peerId, read]);
  useChatChange((change) => timeline.apply(change));
  useEffect(() => void timeline.reload(), [timeline]);
  return { timeline, ...useWatch(timeline.state) };
}

function onAppStateChange(listener: () => void) {
  const changes = AppState.addEventListener('change', listener);
  return () => changes.remove();
}

/** Messages count as read only while their chat is really in front of the user. */
export function useMarkRead({ peerId, unread, request }: Chat) {
  const { markRead } = useChatActions();
  const focused = useIsFocused();
  const active = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const locked = useWatch(useAppLock().state).status === 'locked';
  const inFront = focused && active && !locked;
  useEffect(() => {
    if (!inFront || unread === 0) return;
    // Sealing the read mark takes the thread, so it waits until the message has been painted.
    setTimeout(() => void markRead(peerId).catch(showFailure), PAINT_MS);
  }, [markRead, peerId, unread, request, inFront]);
}

/** What is being typed. It is saved when typing pauses and when the chat closes. */
export function useDraft({ peerId, draft }: Chat) {
  const { saveDraft } = useChatActions();
  const [text, setText] = useState(draft);
  const [saved, setSaved] = useState(draft);
  const settled = useSettled(text, 400);
  const save = useEffectEvent(() => {
    if (text === saved) return;
    setSaved(text);
    saveDraft(peerId, text).catch(() => setSaved(saved));
  });
  useEffect(() => save(), [settled]);
  useEffect(() => () => save(), []);
  return [text, setText] as const;
}

const NO_MATCHES: ChatMessage[] = [];

export function useMessageSearch(typed: string, peerId?: string) {
  const { search } = useChatActions();
  const words = useSettled(typed.trim());
  const found = useQuery({
    queryKey: ['chat-search', peerId, words],
    queryFn: () => search(words, peerId),
    enabled: words !== '',
    gcTime: 0,
  });
  return {
    matches: found.data ?? NO_MATCHES,
    error: found.error,
    searching: words !== typed.trim() || found.isLoading,
  };
}
