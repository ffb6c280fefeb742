import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { useChats } from '../../hooks/chat/messenger';
import { ChatRows } from './ChatRows';

export function MessageRequests({ navigation }: ScreenProps<'MessageRequests'>) {
  const { t } = useTranslation();
  const { loaded, chats } = useChats((state) => state);
  return (
    <Screen scroll={false} title={t('chat.requests')}>
      <ChatRows
        rows={chats.filter(({ request, blocked }) => request && !blocked).map((chat) => ({ chat }))}
        loading={!loaded}
        empty={{ icon: 'mail-outline', title: t('chat.noRequestsTitle'), body: t('chat.noRequestsBody') }}
        onOpen={(place) => navigation.navigate('Conversation', place)}
      />
    </Screen>
  );
}
