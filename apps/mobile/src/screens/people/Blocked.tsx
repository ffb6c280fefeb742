import { peopleRoutes } from '@kosher/types/people';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/ui/PagedList';
import { PersonRow } from '../../components/ui/PersonRow';
import { Screen } from '../../components/ui/Screen';
import { usePages } from '../../hooks/api';
import { RelationButtons } from './RelationButtons';

export function Blocked() {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('accounts.blocked')}>
      <PagedList
        pages={usePages(peopleRoutes.blocked, {})}
        empty={{ icon: 'ban-outline', title: t('accounts.noneBlocked'), body: t('accounts.noneBlockedHint') }}
        renderItem={(person) => (
          <PersonRow person={person} end={<RelationButtons person={person} relation="blocked" />} />
        )}
      />
    </Screen>
  );
}
