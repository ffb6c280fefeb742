import { peopleRoutes } from '@kosher/types/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/ui/Field';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { usePages } from '../../hooks/api';
import { useSettled } from '../../hooks/forms';

export function FindPeople({ navigation }: ScreenProps<'FindPeople'>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim().replace(/^@/, ''));
  const pages = usePages(peopleRoutes.search, { q }, { enabled: q !== '' });
  return (
    <Screen scroll={false} title={t('accounts.findPeople')}>
      <PagedList
        pages={pages}
        header={<SearchBox autoFocus label={t('accounts.searchPeople')} value={typed} onChangeText={setTyped} />}
        empty={{
          icon: 'search-outline',
          title: t(q ? 'accounts.nobodyFound' : 'accounts.searchPrompt'),
          body: t('accounts.searchHint'),
        }}
        renderItem={(person) => (
          <PersonRow person={person} onPress={() => navigation.navigate('Profile', { userId: person.id })} />
        )}
      />
    </Screen>
  );
}
