import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HostRing } from '../../components/live/HostRing';
import { OnAirBadge } from '../../components/live/Pills';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Tap, type TapProps } from '../../components/ui/Tap';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import { useBroadcasts } from '../../hooks/live/broadcasts';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';

const FACE = 48;

function Stop({ caption, children, ...props }: TapProps & { caption: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Tap {...props} style={styles.stop}>
      {children}
      <UserText center size="tiny" weight="medium" maxScale={1.25} numberOfLines={1}>
        {caption}
      </UserText>
    </Tap>
  );
}

function Disc({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={26} color="accent" />
    </View>
  );
}

/** On top of the Wall: the way to go live, then friends who are on air, then coming webinars. */
export function LiveStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const lives = useBroadcasts().data?.items ?? [];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      <Stop caption={t('live.goLive')} onPress={() => navigation.navigate('GoLive')}>
        <Disc icon="videocam-outline" />
      </Stop>
      {lives.map(({ id, host, title, status }) => (
        <Stop
          key={id}
          caption={host.displayName}
          aria-label={t(status === 'live' ? 'live.watchNamed' : 'live.webinarNamed', { name: host.displayName, title })}
          onPress={() => navigation.navigate('WatchLive', { id })}
        >
          <View style={styles.face}>
            <HostRing host={host} size={FACE} onAir={status === 'live'} />
            <View style={[styles.badge, status !== 'live' && styles.calendar]}>
              {status === 'live' ? <OnAirBadge small /> : <Icon name="calendar" size={13} color="onAccent" />}
            </View>
          </View>
        </Stop>
      ))}
      <Stop caption={t('live.webinars')} onPress={() => navigation.navigate('Broadcasts')}>
        <Disc icon="calendar-outline" />
      </Stop>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { gap: space.xs },
  stop: { width: 76, alignItems: 'center', gap: 6, paddingVertical: space.xs, borderRadius: radius.md },
  face: { alignItems: 'center' },
  badge: { position: 'absolute', bottom: -4 },
  calendar: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm, backgroundColor: colors.accent },
  disc: {
    width: FACE + 10,
    height: FACE + 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
