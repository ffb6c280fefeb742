import { StyleSheet } from 'react-native';
import { groupedNumber } from '../../i18n/format';
import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface ReactionProps {
  icon: IconName;
  label: string;
  count?: number;
  /** Makes it a mark that is on or off. */
  marked?: boolean;
  onPress: () => unknown;
}

/** Wise, comment or share, under a post. */
export function Reaction({ icon, label, count, marked, onPress }: ReactionProps) {
  const color = marked ? 'accent' : 'muted';
  return (
    <Tap
      role={marked === undefined ? 'button' : 'switch'}
      aria-checked={marked}
      onPress={onPress}
      style={styles.reaction}
    >
      <Icon name={icon} size={20} color={color} />
      <Text size="small" weight="medium" color={color}>
        {count ? `${label} ${groupedNumber(count)}` : label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  reaction: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
