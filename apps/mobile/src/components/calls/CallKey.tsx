import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { useTheme } from '../../themes/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const LOOKS = {
  off: { fill: 'border', ink: 'text' },
  on: { fill: 'accent', ink: 'onAccent' },
  answer: { fill: 'success', ink: 'page' },
  end: { fill: 'dangerFill', ink: 'onMedia' },
} as const;

interface CallKeyProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  kind?: 'answer' | 'end';
  /** Makes it a switch. */
  on?: boolean;
}

export function CallKey({ icon, label, onPress, kind, on }: CallKeyProps) {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[kind ?? (on ? 'on' : 'off')];
  return (
    <Tap role={on === undefined ? 'button' : 'switch'} aria-checked={on} aria-label={label} onPress={onPress} style={styles.key}>
      <View style={[styles.disc, { backgroundColor: colors[fill] }, kind === 'end' && styles.laidDown]}>
        <Icon name={icon} size={24} color={ink} />
      </View>
      <Text center size="tiny" maxScale={1.25}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, maxWidth: 96, alignItems: 'center', gap: space.xs, paddingVertical: space.xs, borderRadius: radius.md },
  disc: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  laidDown: { transform: [{ rotate: '135deg' }] },
});
