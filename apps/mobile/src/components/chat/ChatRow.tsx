import type { Chat, ChatMessage } from '@kosher/sdk/chat/types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timeSince } from '../../i18n/format';
import { space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { PersonAvatar } from '../ui/Avatar';
import { CountPill } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Text, UserText } from '../ui/Text';
import { StatusMark } from './StatusMark';
import { SummaryLine } from './SummaryLine';
import { nameOf, summaryOf } from './wording';

interface ChatRowProps {
  chat: Chat;
  now: number;
  /** A search result, shown in place of the chat's latest state. */
  match?: ChatMessage;
  selected?: boolean;
  onPress: () => void;
}

export const ChatAvatar = ({ chat, size }: { chat: Chat; size?: number }) => (
  <PersonAvatar person={chat.peer ?? { displayName: nameOf(chat), avatarKey: null }} size={size} />
);

export function ChatRow({ chat, now, match, selected, onPress }: ChatRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = match ? 0 : chat.unread;
  return (
    <Card flush onPress={onPress} style={[styles.row, selected && styles.selected]}>
      <ChatAvatar chat={chat} />
      <View style={styles.fill}>
        <Inline>
          <UserText inline weight="bold" numberOfLines={1} style={styles.fill}>
            {nameOf(chat)}
          </UserText>
          <Text size="tiny" maxScale={1.25} color={unread > 0 ? 'accent' : 'muted'}>
            {timeSince(match?.sentAt ?? chat.updatedAt, now)}
          </Text>
        </Inline>
        <Inline>
          <Inline grow gap="xs">
            {match ? <SummaryLine {...summaryOf(match)} lines={2} /> : <Preview chat={chat} />}
          </Inline>
          {chat.muted && (
            <View accessible role="img" aria-label={t('chat.muted')}>
              <Icon name="notifications-off-outline" size={16} color="muted" />
            </View>
          )}
          {unread > 0 && (
            <View accessible role="img" aria-label={t('chat.unread', { count: unread })}>
              <CountPill count={unread} />
            </View>
          )}
        </Inline>
      </View>
    </Card>
  );
}

function Preview({ chat: { typing, draft, last, unread } }: { chat: Chat }) {
  const { t } = useTranslation();
  if (typing) return <SummaryLine text={t('chat.typing')} color="accent" />;
  if (draft && unread === 0) {
    return (
      <>
        <Text size="small" color="warning">
          {t('chat.draft')}
        </Text>
        <SummaryLine text={draft} />
      </>
    );
  }
  if (!last) return null;
  const ink = last.status === 'failed' ? 'danger' : last.status === 'read' ? 'accent' : 'muted';
  return (
    <>
      {last.own && 'text' in last.content && <StatusMark status={last.status} color={ink} />}
      <SummaryLine {...summaryOf(last)} color={unread > 0 ? 'text' : 'muted'} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  fill: { flex: 1 },
}));
