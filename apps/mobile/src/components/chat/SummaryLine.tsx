import { StyleSheet } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { UserText } from '../ui/Text';
import type { Summary } from './wording';

interface SummaryLineProps extends Summary {
  color?: ColorName;
  /** Zero shows it all. */
  lines?: number;
}

export const SummaryLine = ({ icon, text, color = 'muted', lines = 1 }: SummaryLineProps) => (
  <Inline gap="xs" style={styles.shrink}>
    {icon && <Icon name={icon} size={16} color={color} />}
    <UserText inline size="small" color={color} numberOfLines={lines || undefined} style={styles.shrink}>
      {text}
    </UserText>
  </Inline>
);

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
