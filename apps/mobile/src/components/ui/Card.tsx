import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Inline, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'testID' | 'role' | 'aria-label'> {
  /** No padding, for Rows or a picture that reaches the edges. */
  flush?: boolean;
  /** A card that can be pressed must hold no buttons. */
  onPress?: () => unknown;
}

export function Card({ flush, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? <Tap {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

export function SectionLabel({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Inline style={styles.label}>
      <View style={styles.tick} />
      <Text role="heading" aria-level={2} size="small" weight="medium" color="muted" style={styles.title}>
        {title}
      </Text>
    </Inline>
  );
}

/** A titled card of Rows, or with `padded` of anything else. */
export const Section = ({ title, padded, children }: PropsWithChildren<{ title: string; padded?: boolean }>) => (
  <Stack gap="sm">
    <SectionLabel title={title} />
    <Card flush={!padded}>{children}</Card>
  </Stack>
);

const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  label: { paddingHorizontal: space.xs, paddingTop: space.xs },
  tick: { width: 3, height: 12, borderRadius: 2, backgroundColor: colors.accent },
  title: { flexShrink: 1 },
}));
