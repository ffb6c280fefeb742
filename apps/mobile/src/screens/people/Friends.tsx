import { peopleRoutes } from '@kosher/types/people';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../destinations';
import { usePages } from '../../hooks/api';
import { RelationButtons } from './RelationButtons';

export function Friends({ navigation, route }: ScreenProps<'Friends'>) {
  const { t } = useTranslation();
  const relation = route.params?.show ?? 'friend';
  const pages = usePages(peopleRoutes.friends, { relation });
  const find = { label: t('accounts.findPeople'), onPress: () => navigation.navigate('FindPeople') };
  const lists = [
    { value: 'friend', label: t('accounts.listOfFriend') },
    { value: 'asksMe', label: t('accounts.listOfAsksMe') },
    { value: 'requested', label: t('accounts.listOfRequested') },
  ] as const;
  return (
    <Screen scroll={false} title={t('accounts.friends')} actions={<IconButton icon="person-add-outline" {...find} />}>
      <PagedList
        pages={pages}
        header={
          <Chips
            label={t('accounts.friends')}
            options={lists}
            value={relation}
            onChange={(show) => navigation.setParams({ show })}
          />
        }
        empty={{
          icon: 'people-outline',
          title: t(relation === 'friend' ? 'accounts.noFriends' : 'accounts.noRequests'),
          action: find,
        }}
        renderItem={(person) => (
          <PersonRow
            person={person}
            onPress={() => navigation.navigate('Profile', { userId: person.id })}
            end={relation !== 'friend' && <RelationButtons person={person} relation={relation} />}
          />
        )}
      />
    </Screen>
  );
}
