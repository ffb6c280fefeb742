import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ChatRow } from '../../components/chat/ChatRow';
import { Stack } from '../../components/ui/Layout';
import { EmptyCard, FailureNote, Skeleton, type NoticeProps } from '../../components/ui/States';
import type { Destinations } from '../../destinations';
import { useNow } from '../../hooks/client';
import { space } from '../../themes/scales';

export type ChatPlace = Destinations['Conversation'];

interface ChatRowsProps {
  rows: { chat: Chat; match?: ChatMessage }[];
  loading: boolean;
  error?: unknown;
  header?: ReactNode;
  empty: NoticeProps | null;
  selectedId?: string;
  onOpen: (place: ChatPlace) => void;
}

export function ChatRows({ rows, loading, error, header, empty, selectedId, onOpen }: ChatRowsProps) {
  const now = useNow();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ chat, match }) => `${chat.peerId}/${match?.id}`}
      renderItem={({ item: { chat, match } }) => (
        <ChatRow
          chat={chat}
          match={match}
          now={now}
          selected={!match && chat.peerId === selectedId}
          onPress={() => onOpen({ userId: chat.peerId, messageId: match?.id })}
        />
      )}
      ListHeaderComponent={
        <Stack gap="sm">
          {header}
          <FailureNote error={error} />
        </Stack>
      }
      ListEmptyComponent={loading ? <Skeleton /> : empty && <EmptyCard {...empty} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, gap: space.sm } });
