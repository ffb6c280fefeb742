import type { ChatMessage } from '@kosher/sdk/chat/types';
import type { MediaKind } from '@kosher/types/media-limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useTimeline } from '../../hooks/chat/conversation';
import { useChatActions } from '../../hooks/chat/messenger';
import { dateAndTime } from '../../i18n/format';
import { ChatAttachment } from '../media/ChatAttachment';

const SHELVES = {
  mediaAll: ['image', 'video', 'audio', 'file'],
  mediaVisual: ['image', 'video'],
  mediaAudio: ['audio'],
  mediaFiles: ['file'],
} satisfies Record<string, MediaKind[]>;
type Shelf = keyof typeof SHELVES;

const filesOf = (messages: ChatMessage[], kinds: MediaKind[]) =>
  messages.flatMap(({ id, sentAt, cover, content }) =>
    !cover && content.kind === 'attachment' && kinds.includes(content.attachment.kind)
      ? [{ id, sentAt, attachment: content.attachment }]
      : [],
  );

export function ChatMedia({ route }: ScreenProps<'ChatMedia'>) {
  const { t } = useTranslation();
  const { timeline, items, hasMore, loading, error } = useTimeline(route.params.userId, useChatActions().media);
  const [shelf, setShelf] = useState<Shelf>('mediaAll');
  const files = filesOf(items, SHELVES[shelf]);
  const options = (Object.keys(SHELVES) as Shelf[]).map((value) => ({ value, label: t(`chat.${value}`) }));

  // A page may hold nothing of the chosen kind.
  const searching = files.length === 0 && hasMore && !error;
  useEffect(() => void (searching && !loading && timeline.loadMore()), [timeline, searching, loading]);

  return (
    <Screen scroll={false} title={t('chat.media')}>
      <PagedList
        pages={{
          items: files,
          error,
          hasMore,
          loading: loading || searching,
          loadingMore: loading,
          loadMore: () => void timeline.loadMore(),
          reload: timeline.reload,
        }}
        header={<Chips label={t('chat.media')} options={options} value={shelf} onChange={setShelf} />}
        empty={{ icon: 'images-outline', title: t('chat.noMediaTitle'), body: t('chat.noMediaBody') }}
        renderItem={({ attachment, sentAt }) => (
          <Card>
            <ChatAttachment attachment={attachment} own={false} />
            <Text size="tiny" color="muted">
              {dateAndTime(sentAt)}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
