import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles, useTheme } from '../../themes/theme';
import { CountPill } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'onMedia',
  overMedia: 'onMedia',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof INK;
  /** Shows a spinner and ignores presses, but keeps the keypad's focus. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({ label, icon, kind = 'primary', busy, compact, style, onPress, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tap
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], compact ? styles.compact : kind === 'primary' && styles.glow, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[INK[kind]]} />}
      {icon && !busy && <Icon name={icon} size={20} color={INK[kind]} />}
      <Text center weight={kind === 'primary' ? 'bold' : 'medium'} color={INK[kind]} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'busy' | 'compact'> {
  icon: IconName;
  size?: number;
  color?: ColorName;
  count?: number;
}

export function IconButton(props: IconButtonProps) {
  const { label, icon, kind = 'secondary', size = TOUCH_TARGET, color = INK[kind], count = 0, style, ...rest } = props;
  const styles = useStyles();
  return (
    <Tap aria-label={label} {...rest} style={[styles.round, styles[kind], { width: size, height: size }, style]}>
      <Icon name={icon} size={size / 2} color={color} />
      <View style={styles.count}>
        <CountPill count={count} urgent />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, paddingVertical: space.xs },
  glow: { boxShadow: `0 4px 18px ${colors.accentGlow}` },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  count: { position: 'absolute', top: -2, end: -4 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: {},
  danger: { backgroundColor: colors.dangerFill },
  overMedia: { backgroundColor: colors.mediaScrim },
}));
