import type { Chat } from '@kosher/sdk/chat/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/ui/Sheet';
import { useMessageSearch } from '../../hooks/chat/conversation';
import { ChatRows } from './ChatRows';
import { SearchBox } from '../../components/ui/Field';

interface SearchSheetProps {
  chat: Chat;
  onChoose: (messageId: string) => void;
  onClose: () => void;
}

export function SearchSheet({ chat, onChoose, onClose }: SearchSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { matches, searching, error } = useMessageSearch(typed, chat.peerId);
  return (
    <Sheet open scroll={false} title={t('chat.searchHere')} onClose={onClose}>
      <ChatRows
        rows={matches.map((match) => ({ chat, match }))}
        loading={searching}
        error={error}
        header={<SearchBox autoFocus label={t('chat.searchHere')} value={typed} onChangeText={setTyped} />}
        empty={
          typed.trim() ? { icon: 'search-outline', title: t('chat.noMatches'), body: t('chat.noMatchesBody') } : null
        }
        onOpen={({ messageId }) => {
          onClose();
          if (messageId) onChoose(messageId);
        }}
      />
    </Sheet>
  );
}
