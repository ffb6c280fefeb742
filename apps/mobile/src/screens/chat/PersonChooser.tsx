import { peopleRoutes } from '@kosher/types/people';
import type { Person } from '@kosher/types/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/ui/Field';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { useAccount } from '../../hooks/account';
import { usePages } from '../../hooks/api';
import { useChats } from '../../hooks/chat/messenger';
import { useSettled } from '../../hooks/forms';

/** Recent chats and friends, or anyone who is searched for. */
export function PersonChooser({ onChoose, note }: { onChoose: (person: Person) => void; note?: ReactNode }) {
  const { t } = useTranslation();
  const { id } = useAccount();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim().replace(/^@/, ''));
  const friends = usePages(peopleRoutes.friends, {});
  const found = usePages(peopleRoutes.search, { q }, { enabled: q !== '' });
  const chats = useChats((state) => state.chats);

  const recent = chats.flatMap(({ peer, request, blocked }) => (peer && !request && !blocked ? [peer] : []));
  const people = q ? found.items : [...recent, ...friends.items];
  const items = [...new Map(people.map((person) => [person.id, person])).values()].filter((person) => person.id !== id);
  return (
    <PagedList
      pages={{ ...(q ? found : friends), items }}
      header={
        <>
          <SearchBox label={t('accounts.searchPeople')} value={typed} onChangeText={setTyped} />
          {note}
        </>
      }
      empty={
        q
          ? { icon: 'search-outline', title: t('accounts.nobodyFound'), body: t('accounts.searchHint') }
          : { icon: 'people-outline', title: t('chat.noFriendsTitle'), body: t('chat.noFriendsBody') }
      }
      renderItem={(person) => <PersonRow person={person} onPress={() => onChoose(person)} />}
    />
  );
}
