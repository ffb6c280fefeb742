import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import { useCallback, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CentredLine } from '../../components/chat/CentredLine';
import { nameOf } from '../../components/chat/wording';
import { Button, IconButton } from '../../components/ui/Button';
import { FailureCard, Spinner } from '../../components/ui/States';
import { showToast } from '../../components/ui/Toast';
import { useChatChange } from '../../hooks/chat/messenger';
import type { Timeline } from '../../hooks/chat/timeline';
import { useNow, useWatch } from '../../hooks/client';
import { dayName } from '../../i18n/format';
import { BottomUpList } from '../../platform/bottom-up-list';
import { space } from '../../themes/scales';
import { MessageRow } from './MessageRow';

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  chat: Chat;
  timeline: Timeline;
  /** Each new object takes the list to that message. */
  target: { messageId: string } | null;
  onJump: (messageId: string) => void;
  onOptions: (messageId: string) => void;
}

/** The stretch that is drawn: from `newest`, or from the latest message, back for `length` messages. */
interface Stretch {
  newest: string | null;
  length: number;
  /** The message that was jumped to. */
  found: string | null;
}

const STEP = 30;
const LATEST: Stretch = { newest: null, length: STEP, found: null };
const AFTER_FOUND = 8;
const GROUP_WITHIN_MS = 5 * 60_000;
const AWAY_FROM = 240;

const idAt = (items: ChatMessage[], start: number) => (start > 0 ? (items[start]?.id ?? null) : null);
const sameDay = (a: ChatMessage, b: ChatMessage) =>
  new Date(a.sentAt).toDateString() === new Date(b.sentAt).toDateString();
const continues = (message: ChatMessage, earlier: ChatMessage) =>
  message.own === earlier.own && message.sentAt - earlier.sentAt < GROUP_WITHIN_MS;

export function MessageList({ ref, chat, timeline, target, onJump, onOptions }: MessageListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { items, hasMore, loading, error } = useWatch(timeline.state);
  const list = useRef<{ scrollToBottom(): void }>(null);
  const [stretch, setStretch] = useState(LATEST);
  const [scrolledUp, setScrolledUp] = useState(false);
  const [jumps, setJumps] = useState(0);
  const [unseen, setUnseen] = useState(0);
  const firstUnread = useFirstUnread(chat, items);

  const from = Math.max(0, stretch.newest ? items.findIndex(({ id }) => id === stretch.newest) : 0);
  const shown = items.slice(from, from + stretch.length);
  const hasOlder = hasMore || from + shown.length < items.length;
  const away = scrolledUp || from > 0;
  if (!away && unseen > 0) setUnseen(0);

  const showLatest = useCallback(() => {
    // A list that stopped short of the latest message starts afresh, since it would hold its place.
    if (from > 0) setJumps((count) => count + 1);
    setStretch(LATEST);
    setScrolledUp(false);
    list.current?.scrollToBottom();
  }, [from]);
  useImperativeHandle(ref, () => ({ showLatest }), [showLatest]);

  useChatChange((change) => {
    if (change.type !== 'messages' || change.peerId !== chat.peerId || !away) return;
    setUnseen((count) => count + change.arrived.length);
    // What the user is reading must not fall off the top.
    setStretch((before) => ({ ...before, length: before.length + change.arrived.length }));
  });

  useEffect(() => {
    if (!target) return;
    const { messageId } = target;
    void timeline.seek(messageId).then((found) => {
      if (!found) return showToast(t('chat.quoteGone'));
      const loaded = timeline.state.get().items;
      const start = loaded.findIndex(({ id }) => id === messageId) - AFTER_FOUND;
      setStretch({ newest: idAt(loaded, start), length: STEP, found: messageId });
      setScrolledUp(false);
      setJumps((count) => count + 1);
    });
  }, [timeline, target, t]);

  function showOlder() {
    if (!hasOlder || loading || error) return;
    if (from + stretch.length + STEP > items.length) void timeline.loadMore();
    setStretch({ ...stretch, length: shown.length + STEP });
  }

  function showNewer() {
    const start = Math.max(0, from - STEP);
    setStretch({
      ...stretch,
      newest: idAt(items, start),
      length: shown.length + from - start,
    });
  }

  function renderItem(message: ChatMessage, index: number) {
    const earlier = items[from + index + 1];
    const opensDay = !earlier || !sameDay(message, earlier);
    return (
      <MessageRow
        message={message}
        peerName={nameOf(chat)}
        day={opensDay ? dayName(message.sentAt, now) : null}
        firstUnread={message.id === firstUnread}
        grouped={!opensDay && continues(message, earlier)}
        highlighted={message.id === stretch.found}
        onOptions={onOptions}
        onJump={onJump}
      />
    );
  }

  function top() {
    if (error) return <FailureCard error={error} retry={timeline.reload} />;
    if (hasOlder) return <Button kind="quiet" label={t('chat.older')} busy={loading} onPress={showOlder} />;
    return loading ? <Spinner /> : <CentredLine icon="lock-closed-outline" text={t('chat.encrypted')} />;
  }

  return (
    <View style={styles.fill}>
      <BottomUpList
        key={jumps}
        ref={list}
        label={t('chat.messages')}
        items={shown}
        renderItem={renderItem}
        top={top()}
        bottom={
          from > 0 ? <Button kind="quiet" label={t('chat.newer')} onPress={showNewer} /> : <View style={styles.rest} />
        }
        follows={from === 0}
        startAt={stretch.found}
        onNearTop={showOlder}
        onScroll={(fromBottom) => setScrolledUp(fromBottom > AWAY_FROM)}
      />
      {away && (
        <View style={styles.jump}>
          <IconButton kind="primary" icon="chevron-down" label={t('chat.latest')} count={unseen} onPress={showLatest} />
        </View>
      )}
    </View>
  );
}

/** The oldest message that was unread when the chat opened. It keeps its divider until the chat closes. */
function useFirstUnread({ unread }: Chat, items: ChatMessage[]) {
  const [opening, setOpening] = useState<{ unread: number; newest?: string }>({ unread });
  if (opening.unread === 0) return null;
  const received = items.filter(({ own }) => !own);
  if (!opening.newest && received[0]) setOpening({ ...opening, newest: received[0].id });
  return received[received.findIndex(({ id }) => id === opening.newest) + opening.unread - 1]?.id;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rest: { height: space.sm },
  jump: { position: 'absolute', bottom: space.md, end: space.md },
});
