import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles, useTheme } from '../../themes/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

/** In window width at normal text size. Below it, the words need the icon's room. */
const NARROWEST_WITH_ICON = 220;

interface RowProps extends Omit<TapProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  start?: ReactNode;
  /** Takes the place of the chevron. Null shows nothing. */
  end?: ReactNode;
  danger?: boolean;
}

export function Row({ label, detail, icon, start, end, danger, style, ...props }: RowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / (fontScale * useTheme().textScale) >= NARROWEST_WITH_ICON;
  const chevron = props.onPress && !danger && <Icon name="chevron-forward" size={18} color="muted" />;
  const content = (
    <>
      {start}
      {icon && roomy && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Text weight="medium" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text size="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined ? chevron : end}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tap {...props} style={[styles.row, style]}>
      {content}
    </Tap>
  );
}

interface ToggleProps extends Omit<RowProps, 'onPress' | 'end'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...props }: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <Row role="switch" aria-checked={value} {...props} onPress={() => onChange(!value)} end={track} />;
}

export function CheckRow({ value, onChange, ...props }: ToggleProps) {
  const box = <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'accent' : 'muted'} />;
  return (
    <Row role="checkbox" aria-checked={value} start={box} {...props} onPress={() => onChange(!value)} end={null} />
  );
}

/** One of several answers that each need a line of explanation. */
export function RadioRow({ selected, ...props }: Omit<RowProps, 'end'> & { selected: boolean }) {
  const dot = <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} color={selected ? 'accent' : 'muted'} />;
  return <Row role="radio" aria-checked={selected} {...props} end={dot} />;
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
  track: { width: 46, padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
