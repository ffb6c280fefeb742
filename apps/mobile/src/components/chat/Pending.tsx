import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { IconButton } from '../ui/Button';

/** Something that waits over the composer to go with the next message. */
export function Pending({
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<{ removeLabel: string; onRemove: () => void }>) {
  const styles = useStyles();
  return (
    <View style={styles.pending}>
      <View style={styles.content}>{children}</View>
      <IconButton kind="quiet" color="muted" icon="close" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pending: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  content: { flex: 1, paddingVertical: space.xs },
}));
