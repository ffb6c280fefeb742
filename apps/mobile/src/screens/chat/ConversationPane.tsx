import type { Chat } from '@kosher/sdk/chat/types';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChatAvatar } from '../../components/chat/ChatRow';
import { nameOf } from '../../components/chat/wording';
import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { FailureCard, Spinner } from '../../components/ui/States';
import { Tap } from '../../components/ui/Tap';
import { Text, UserText } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import type { Intent } from '../../hooks/chat/compose';
import { useChat, useMarkRead, useTimeline } from '../../hooks/chat/conversation';
import { useChatActions } from '../../hooks/chat/messenger';
import { space, TOUCH_TARGET } from '../../themes/scales';
import { CallButtons } from '../calls/CallButtons';
import { KeyChangeNotice } from '../keys/KeyChangeNotice';
import type { ChatPlace } from './ChatRows';
import { ChatSheet } from './ChatSheet';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { SearchSheet } from './SearchSheet';
import { WhenWritable } from './WhenWritable';

interface PaneProps {
  place: ChatPlace;
  onDeleted: () => void;
}

const ROOM_FOR_AVATAR = 380;

export function ConversationPane(props: PaneProps) {
  const { t } = useTranslation();
  const { chat, error, reopen } = useChat(props.place.userId);
  if (chat) return <OpenChat chat={chat} {...props} />;
  return (
    <Screen bell={false} title={t('chat.message')}>
      {error ? <FailureCard error={error} retry={reopen} /> : <Spinner />}
    </Screen>
  );
}

function OpenChat({ chat, place, onDeleted }: PaneProps & { chat: Chat }) {
  const { t } = useTranslation();
  const { timeline, items } = useTimeline(chat.peerId, useChatActions().messages);
  const list = useRef<MessageListHandle>(null);
  const [sheet, setSheet] = useState<'options' | 'search' | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [intent, setIntent] = useState<Intent | null>(null);
  const [target, setTarget] = useState<{ messageId: string } | null>(null);
  const jumpTo = useCallback((messageId: string) => setTarget({ messageId }), []);
  const chosen = chosenId && items.find(({ id }) => id === chosenId);
  useMarkRead(chat);
  useEffect(() => void (place.messageId && jumpTo(place.messageId)), [place, jumpTo]);

  const reachable = !chat.closed && !chat.blocked && !chat.request;
  return (
    <Screen
      wide
      scroll={false}
      bell={false}
      title={<Heading chat={chat} />}
      actions={
        <>
          {reachable && chat.peer && <CallButtons person={chat.peer} />}
          <IconButton icon="ellipsis-vertical" label={t('chat.chatOptions')} onPress={() => setSheet('options')} />
        </>
      }
      footer={
        <>
          {!chat.closed && <KeyChangeNotice userId={chat.peerId} name={nameOf(chat)} />}
          <WhenWritable chat={chat} messages={items}>
            <Composer chat={chat} intent={intent} onIntent={setIntent} onSend={() => list.current?.showLatest()} />
          </WhenWritable>
        </>
      }
    >
      <MessageList ref={list} chat={chat} timeline={timeline} target={target} onJump={jumpTo} onOptions={setChosenId} />
      {chosen ? (
        <MessageSheet chat={chat} message={chosen} onIntent={setIntent} onClose={() => setChosenId(null)} />
      ) : null}
      <ChatSheet
        chat={chat}
        open={sheet === 'options'}
        onClose={() => setSheet(null)}
        onSearch={() => setSheet('search')}
        onDeleted={onDeleted}
      />
      {sheet === 'search' && <SearchSheet chat={chat} onChoose={jumpTo} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function Heading({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  return (
    <Tap
      disabled={chat.closed}
      onPress={() => navigation.navigate('Profile', { userId: chat.peerId })}
      style={styles.heading}
    >
      {width >= ROOM_FOR_AVATAR && <ChatAvatar chat={chat} size={36} />}
      <View style={styles.words}>
        <UserText inline weight="bold" maxScale={1.25} numberOfLines={chat.typing ? 1 : 2}>
          {nameOf(chat)}
        </UserText>
        {chat.typing && (
          <Text size="tiny" color="accent" maxScale={1.25} numberOfLines={1}>
            {t('chat.typing')}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
