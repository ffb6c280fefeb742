import { foldText } from '@kosher/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '../../components/chat/wording';
import { CountPill } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SearchBox } from '../../components/ui/Field';
import { Inline } from '../../components/ui/Layout';
import { Row } from '../../components/ui/Row';
import { Note, type NoticeProps } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import { useAlertSettings } from '../../hooks/chat/alerts';
import { useMessageSearch } from '../../hooks/chat/conversation';
import { useChats } from '../../hooks/chat/messenger';
import { causeText } from '../../i18n/error-text';
import { ChatRows, type ChatPlace } from './ChatRows';

export function ChatList({ selectedId, onOpen }: { selectedId?: string; onOpen: (place: ChatPlace) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { loaded, chats, trouble } = useChats((state) => state);
  const [typed, setTyped] = useState('');
  const { matches, searching, error } = useMessageSearch(typed);
  const sought = foldText(typed.trim());
  const requests = chats.filter(({ request, blocked }) => request && !blocked).length;

  const listed = chats.filter((chat) => (sought ? foldText(nameOf(chat)).includes(sought) : !chat.request));
  const found = matches.flatMap((match) =>
    chats.flatMap((chat) => (chat.peerId === match.peerId ? [{ chat, match }] : [])),
  );
  const newChat = { label: t('chat.newChat'), onPress: () => navigation.navigate('NewChat') };
  const empty: NoticeProps = sought
    ? { icon: 'search-outline', title: t('chat.noMatches'), body: t('chat.noMatchesBody') }
    : { icon: 'chatbubbles-outline', title: t('chat.emptyTitle'), body: t('chat.emptyBody'), action: newChat };

  return (
    <ChatRows
      rows={[...listed.map((chat) => ({ chat })), ...(sought ? found : [])]}
      loading={(!loaded && !trouble) || searching}
      error={error}
      empty={empty}
      selectedId={selectedId}
      onOpen={onOpen}
      header={
        <>
          {trouble && <Note tone="danger" text={causeText(trouble)} />}
          {chats.length > 0 && <SearchBox label={t('chat.search')} value={typed} onChangeText={setTyped} />}
          {requests > 0 && !sought && (
            <Card flush>
              <Row
                icon="mail-unread-outline"
                label={t('chat.requests')}
                end={<CountPill count={requests} />}
                onPress={() => navigation.navigate('MessageRequests')}
              />
            </Card>
          )}
          {chats.length > 0 && !sought && <AlertsOffer />}
        </>
      }
    />
  );
}

/** The system's question is put only once there is something to be notified of. */
function AlertsOffer() {
  const { t } = useTranslation();
  const { alerts, change } = useAlertSettings();
  if (!alerts?.wanted || alerts.permission !== 'undetermined') return null;
  return (
    <Card>
      <Text size="small">{t('chat.alertsOffer')}</Text>
      <Inline wrap>
        <Button
          compact
          kind="secondary"
          icon="notifications-outline"
          label={t('chat.alertsAllow')}
          onPress={() => change({ wanted: true })}
        />
        <Button compact kind="quiet" label={t('chat.notNow')} onPress={() => change({ wanted: false })} />
      </Inline>
    </Card>
  );
}
