import type { LiveSession } from '@kosher/types/live';
import { useTranslation } from 'react-i18next';
import { BroadcastCard } from '../../components/live/BroadcastCard';
import { Button } from '../../components/ui/Button';
import { SectionLabel } from '../../components/ui/Card';
import { Inline, Stack } from '../../components/ui/Layout';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { EmptyCard, Loaded } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useBroadcasts } from '../../hooks/live/broadcasts';

function Group({ title, lives }: { title: string; lives: LiveSession[] }) {
  const navigation = useAppNavigation();
  if (lives.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionLabel title={title} />
      {lives.map((live) => (
        <BroadcastCard key={live.id} live={live} onPress={() => navigation.navigate('WatchLive', { id: live.id })} />
      ))}
    </Stack>
  );
}

const GROWS = { flexGrow: 1 };

export function Broadcasts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('live.title')}>
      <Inline wrap>
        <Button icon="videocam-outline" label={t('live.goLive')} style={GROWS} onPress={() => navigation.navigate('GoLive')} />
        <Button kind="secondary" icon="calendar-outline" label={t('live.schedule')} style={GROWS} onPress={() => navigation.navigate('ScheduleWebinar')} />
      </Inline>
      <Loaded query={useBroadcasts()}>
        {({ items }) => (
          <>
            {items.length === 0 && <EmptyCard icon="radio-outline" title={t('live.emptyTitle')} body={t('live.emptyBody')} />}
            <Group title={t('live.now')} lives={items.filter(({ status }) => status === 'live')} />
            <Group title={t('live.upcoming')} lives={items.filter(({ status }) => status === 'scheduled')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function BroadcastsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Row icon="radio-outline" label={t('live.title')} onPress={() => navigation.navigate('Broadcasts')} />;
}
