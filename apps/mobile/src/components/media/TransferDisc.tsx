import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, TOUCH_TARGET } from '../../themes/scales';
import { useTheme } from '../../themes/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';

/** What a file sits on: the page, the sender's own accent bubble, or a picture. */
export type Ground = 'page' | 'accent' | 'picture';

export const INKS = {
  page: { text: 'text', faint: 'muted', action: 'accent', disc: 'accent', onDisc: 'onAccent', error: 'danger' },
  accent: {
    text: 'onAccent',
    faint: 'onAccent',
    action: 'onAccent',
    disc: 'onAccent',
    onDisc: 'accent',
    error: 'onAccent',
  },
  picture: {
    text: 'onMedia',
    faint: 'onMedia',
    action: 'onMedia',
    disc: 'mediaScrim',
    onDisc: 'onMedia',
    error: 'onMedia',
  },
} as const;

/** The one thing that a press on a file does just now. */
export interface FileStep {
  icon: IconName;
  label: string;
  onPress?: () => unknown;
  /** Draws a ring, or with null a spinner. */
  fraction?: number | null;
}

const CENTRE = TOUCH_TARGET / 2;
const RING_RADIUS = CENTRE - 4;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A step's icon inside its progress ring. */
export function TransferDisc({ step: { icon, fraction }, ground }: { step: FileStep; ground: Ground }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { disc, onDisc } = INKS[ground];
  const ring = { cx: CENTRE, cy: CENTRE, r: RING_RADIUS, fill: 'none', stroke: colors[onDisc], strokeWidth: 3 };
  return (
    <View style={[styles.disc, { backgroundColor: colors[disc] }]}>
      <Icon name={icon} size={fraction === undefined ? 22 : 18} color={onDisc} />
      {fraction === null && <ActivityIndicator size="large" color={colors[onDisc]} style={StyleSheet.absoluteFill} />}
      {typeof fraction === 'number' && (
        <View
          role="progressbar"
          aria-label={t('media.progress')}
          aria-valuenow={Math.round(fraction * 100)}
          style={styles.ring}
        >
          <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
            <Circle {...ring} opacity={0.25} />
            <Circle {...ring} strokeLinecap="round" strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]} />
          </Svg>
        </View>
      )}
    </View>
  );
}

export const StepButton = ({ step, ground }: { step: FileStep; ground: Ground }) => (
  <Tap aria-label={step.label} onPress={step.onPress} style={styles.disc}>
    <TransferDisc step={step} ground={ground} />
  </Tap>
);

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
