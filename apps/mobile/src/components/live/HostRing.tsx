import type { Person } from '@kosher/types/users';
import { View } from 'react-native';
import { radius } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { PersonAvatar } from '../ui/Avatar';

/** A host's picture, ringed in red while they are on air. */
export function HostRing({ host, size, onAir }: { host: Person; size: number; onAir: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, onAir && styles.onAir]}>
      <PersonAvatar person={host} size={size} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: { padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.border },
  onAir: { borderColor: colors.dangerFill },
}));
