import type { LinkStatus } from '@kosher/sdk/live/media-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnAirBadge, Pill } from '../../components/live/Pills';
import { PersonAvatar } from '../../components/ui/Avatar';
import { Inline } from '../../components/ui/Layout';
import { UserText } from '../../components/ui/Text';
import { useNow, useWatch } from '../../hooks/client';
import { groupedNumber, runningTime } from '../../i18n/format';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import type { InRoom } from './Auditorium';

// These two change many times a second, so each renders alone.
function HeartCount({ room }: Pick<InRoom, 'room'>) {
  const { t } = useTranslation();
  const count = useWatch(room.hearts.shown);
  return (
    <Pill icon="heart" iconColor="danger" label={t('live.heartCount', { count })}>
      {groupedNumber(count)}
    </Pill>
  );
}

function Elapsed({ since }: { since: string }) {
  const { t } = useTranslation();
  const time = runningTime(Math.max(0, useNow(1_000) - Date.parse(since)) / 1_000);
  return <Pill label={`${t('live.length')}: ${time}`}>{time}</Pill>;
}

/** The one thing that most needs saying about the sound and picture. */
function troubleOf({ connected, stage, role }: InRoom['seat'], link: LinkStatus) {
  if (!connected) return ['cloud-offline-outline', 'common.noConnection'] as const;
  if (stage.underReview) return ['eye-off-outline', 'live.underReview'] as const;
  if (stage.hostAway && role !== 'host') return ['sync-outline', 'live.hostAway'] as const;
  if (link === 'struggling') return ['warning-outline', 'live.struggling'] as const;
  if (link === 'connecting') return ['sync-outline', 'live.connecting'] as const;
  if (!stage.microphone) return ['mic-off', role === 'host' ? 'live.youAreMuted' : 'live.hostMuted'] as const;
  return undefined;
}

interface MarqueeProps extends InRoom {
  link: LinkStatus;
  start?: ReactNode;
  end: ReactNode;
}

/** Over the top of the picture: whose broadcast it is, its figures, and any trouble. */
export function Marquee({ room, seat, link, start, end }: MarqueeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { live, viewers, stage } = seat;
  const trouble = troubleOf(seat, link);
  return (
    <>
      <Inline gap="xs">
        {start}
        <View style={styles.room}>
          <Inline style={styles.nameplate}>
            <PersonAvatar person={live.host} size={34} />
            <View style={styles.words}>
              <UserText inline role="heading" weight="bold" color="onMedia" maxScale={1} numberOfLines={1}>
                {live.title}
              </UserText>
              <UserText inline size="tiny" color="onMedia" maxScale={1} numberOfLines={1}>
                {live.host.displayName}
              </UserText>
            </View>
          </Inline>
        </View>
        {end}
      </Inline>
      <Inline wrap gap="xs">
        <OnAirBadge />
        {live.startedAt && <Elapsed since={live.startedAt} />}
        <Pill icon="eye" label={t('live.viewerCount', { count: viewers })}>
          {groupedNumber(viewers)}
        </Pill>
        <HeartCount room={room} />
        {stage.moderatorPresent && <Pill icon="shield-checkmark" iconColor="accent">{t('live.moderatorPresent')}</Pill>}
        {trouble && <Pill icon={trouble[0]} iconColor="warning">{t(trouble[1])}</Pill>}
      </Inline>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  room: { flex: 1, alignItems: 'flex-start' },
  nameplate: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingStart: 5,
    paddingEnd: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
  words: { flexShrink: 1 },
}));
