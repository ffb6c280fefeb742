import { View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles, useTheme } from '../../themes/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A number of unread things. Zero shows nothing. */
export function CountPill({ count, urgent }: { count: number; urgent?: boolean }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, urgent && styles.urgent]}>
      <Text center size="tiny" weight="bold" maxScale={1.25} color={urgent ? 'onMedia' : 'onAccent'}>
        {count > 99 ? '\u206699+\u2069' : count}
      </Text>
    </View>
  );
}

export const TINTS = {
  accent: 'accentTint',
  warning: 'warningTint',
  danger: 'dangerTint',
  success: 'card',
  muted: 'card',
} as const;
export type Tone = keyof typeof TINTS;

/** A short status, such as "pending". */
export function Tag({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TINTS[tone]] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text size="tiny" weight="medium" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  urgent: { backgroundColor: colors.dangerFill },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
}));
