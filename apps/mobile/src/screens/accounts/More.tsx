import { peopleRoutes } from '@kosher/types/people';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../components/Slot';
import { CountPill } from '../../components/ui/Badge';
import { Section } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../destinations';
import { useReply } from '../../hooks/api';
import { OwnCard } from './OwnCard';

export function More() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requests = useReply(peopleRoutes.friends, { relation: 'asksMe', limit: 100 }).data?.items.length ?? 0;
  return (
    <Screen title={t('common.tabMore')}>
      <OwnCard />
      <Section title={t('accounts.community')}>
        <Row icon="search-outline" label={t('accounts.findPeople')} onPress={() => navigation.navigate('FindPeople')} />
        <Row
          icon="people-outline"
          label={t('accounts.friends')}
          end={requests > 0 ? <CountPill count={requests} /> : undefined}
          onPress={() => navigation.navigate('Friends', { show: requests > 0 ? 'asksMe' : 'friend' })}
        />
        <Slot of="moreRows" />
      </Section>
      <Section title={t('accounts.general')}>
        <Row icon="settings-outline" label={t('accounts.settings')} onPress={() => navigation.navigate('Settings')} />
      </Section>
    </Screen>
  );
}
