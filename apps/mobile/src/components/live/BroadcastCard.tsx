import type { LiveSession } from '@kosher/types/live';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../i18n/format';
import { Tag } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { UserText } from '../ui/Text';
import { HostRing } from './HostRing';
import { OnAirBadge } from './Pills';

const webinarTime = (moment: string) =>
  formatMoment(moment, { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' });

/** Says whether a broadcast is scheduled, live or ended. */
export function BroadcastStatus({ live }: { live: LiveSession }) {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="xs">
      {live.status === 'live' && <OnAirBadge />}
      {live.status === 'ended' && <Tag tone="muted" label={t('live.ended')} />}
      {live.status === 'scheduled' && <Tag icon="calendar-outline" label={t('live.scheduled')} />}
      {live.status === 'scheduled' && live.scheduledFor && <Tag tone="muted" label={webinarTime(live.scheduledFor)} />}
    </Inline>
  );
}

export function BroadcastCard({ live, onPress }: { live: LiveSession; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Inline gap="md">
        <HostRing host={live.host} size={48} onAir={live.status === 'live'} />
        <Stack grow gap="xs">
          <UserText inline weight="bold" numberOfLines={2}>
            {live.title}
          </UserText>
          <UserText inline size="small" color="muted" numberOfLines={1}>
            {live.host.displayName}
          </UserText>
          <BroadcastStatus live={live} />
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
    </Card>
  );
}
