import type { Chat } from '@kosher/sdk/chat/types';
import { DISAPPEAR_AFTER } from '@kosher/types/chat-content';
import { useTranslation } from 'react-i18next';
import { nameOf, timerName } from '../../components/chat/wording';
import { Card, Section } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { askFirst } from '../../components/ui/Confirm';
import { Row, SwitchRow } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { FailureNote } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { showFailure } from '../../components/ui/Toast';
import { useAppNavigation } from '../../destinations';
import { useTask } from '../../hooks/api';
import { useChatActions } from '../../hooks/chat/messenger';
import { useRelationSteps } from '../../hooks/people/relation';

interface ChatSheetProps {
  chat: Chat;
  open: boolean;
  onClose: () => void;
  onSearch: () => void;
  onDeleted: () => void;
}

export function ChatSheet({ chat, open, onClose, onSearch, onDeleted }: ChatSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setMuted, setDisappearing, deleteChat } = useChatActions();
  const { peerId: userId, closed, blocked } = chat;
  const { askThenTake } = useRelationSteps({ id: userId, displayName: nameOf(chat) });
  const change = useTask((work: () => Promise<void>) => work(), { onError: () => undefined });

  const closing = (next: () => unknown) => () => {
    onClose();
    next();
  };

  async function askThenDelete() {
    const question = { title: t('chat.deleteChatTitle'), body: t('chat.deleteChatBody'), action: t('chat.deleteChat') };
    if (await askFirst({ ...question, danger: true })) await deleteChat(userId).then(onDeleted, showFailure);
  }

  return (
    <Sheet open={open} title={nameOf(chat)} onClose={onClose}>
      <FailureNote error={change.error} />
      <Card flush>
        <Row icon="search-outline" label={t('chat.searchHere')} onPress={closing(onSearch)} />
        <Row
          icon="images-outline"
          label={t('chat.media')}
          onPress={closing(() => navigation.navigate('ChatMedia', { userId }))}
        />
        {!closed && (
          <Row
            icon="person-outline"
            label={t('chat.profile')}
            onPress={closing(() => navigation.navigate('Profile', { userId }))}
          />
        )}
        {!closed && (
          <Row
            icon="shield-checkmark-outline"
            label={t('chat.safety')}
            onPress={closing(() => navigation.navigate('SafetyNumber', { userId }))}
          />
        )}
        {chat.last && (
          <SwitchRow
            icon="notifications-off-outline"
            label={t('chat.mute')}
            value={chat.muted}
            onChange={(muted) => change.mutate(() => setMuted(userId, muted))}
          />
        )}
      </Card>
      {!closed && !blocked && !chat.request && (
        <Section padded title={t('chat.disappearing')}>
          <Chips<number>
            label={t('chat.disappearing')}
            options={DISAPPEAR_AFTER.map((value) => ({ value, label: timerName(value) }))}
            value={chat.disappearAfter}
            onChange={(seconds) =>
              seconds !== chat.disappearAfter && change.mutate(() => setDisappearing(userId, seconds))
            }
          />
          <Text size="small" color="muted">
            {t('chat.disappearingHint')}
          </Text>
        </Section>
      )}
      <Card flush>
        {!closed && !blocked && (
          <Row danger icon="ban-outline" label={t('accounts.block')} onPress={closing(() => askThenTake('block'))} />
        )}
        <Row danger icon="trash-outline" label={t('chat.deleteChat')} onPress={closing(askThenDelete)} />
      </Card>
    </Sheet>
  );
}
