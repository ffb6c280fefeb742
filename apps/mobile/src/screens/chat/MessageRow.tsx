import type { ChatMessage } from '@kosher/sdk/chat/types';
import type { Card } from '@kosher/types/chat-content';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bubble, inkOf } from '../../components/chat/Bubble';
import { CentredLine } from '../../components/chat/CentredLine';
import { Inset } from '../../components/chat/Inset';
import { SummaryLine } from '../../components/chat/SummaryLine';
import { CARD_ICONS, summaryOf, wordsOf } from '../../components/chat/wording';
import { UserText } from '../../components/ui/Text';
import { showFailure } from '../../components/ui/Toast';
import { useAppNavigation } from '../../destinations';
import { useChatActions } from '../../hooks/chat/messenger';
import { clockTime } from '../../i18n/format';
import { SharedBroadcast } from '../live/SharedBroadcast';
import { ChatAttachment } from '../media/ChatAttachment';

interface MessageRowProps {
  message: ChatMessage;
  peerName: string;
  /** Set on the first message of a day. */
  day: string | null;
  firstUnread: boolean;
  grouped: boolean;
  highlighted: boolean;
  onOptions: (messageId: string) => void;
  onJump: (messageId: string) => void;
}

const CARD_SCREENS = { coupon: 'Coupon', live: 'WatchLive', post: 'Post' } as const;

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { t } = useTranslation();
  const { message, day, firstUnread, grouped, highlighted, onOptions } = props;
  const spoken = message.content.kind !== 'call' && message.content.kind !== 'timer';
  return (
    <View>
      {day && <CentredLine text={day} />}
      {firstUnread && <CentredLine accent text={t('chat.firstUnread')} />}
      {spoken ? (
        <Bubble message={message} grouped={grouped} highlighted={highlighted} onOptions={() => onOptions(message.id)}>
          <Quote {...props} />
          <Content message={message} />
        </Bubble>
      ) : (
        <CentredLine {...summaryOf(message)} text={`${summaryOf(message).text} · ${clockTime(message.sentAt)}`} />
      )}
    </View>
  );
});

function Quote({ message: { replyTo }, peerName, onJump }: MessageRowProps) {
  const { t } = useTranslation();
  if (!replyTo) return null;
  const { id, quoted } = replyTo;
  if (!quoted) return <Inset heading="" text={t('chat.quoteGone')} />;
  return <Inset heading={quoted.own ? t('chat.you') : peerName} {...summaryOf(quoted)} onPress={() => onJump(id)} />;
}

function Content({ message }: { message: ChatMessage }) {
  const { deleteForMe } = useChatActions();
  const { content, cover, own, status, peerId, id } = message;
  const words = wordsOf(message);
  return (
    <>
      {(cover || !('text' in content)) && (
        <SummaryLine {...summaryOf(message)} color={own ? 'onAccent' : 'muted'} lines={0} />
      )}
      {!cover && content.kind === 'card' && <SharedCard card={content.card} />}
      {!cover && content.kind === 'attachment' && (
        <ChatAttachment
          attachment={content.attachment}
          own={own}
          onCancelSend={status === 'queued' ? () => deleteForMe(peerId, id).catch(showFailure) : undefined}
        />
      )}
      {words ? <UserText color={inkOf(message)}>{words}</UserText> : null}
    </>
  );
}

function SharedCard({ card: { type, id, title } }: { card: Card }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const kind = t(`chat.${type}`);
  return (
    <Inset
      heading={kind}
      icon={CARD_ICONS[type]}
      text={title || kind}
      onPress={() => navigation.navigate(CARD_SCREENS[type], { id })}
    >
      {type === 'live' && <SharedBroadcast id={id} />}
    </Inset>
  );
}
