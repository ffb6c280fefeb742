import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { layoutProps } from '../../platform/appearance';
import { space, WIDE_WINDOW } from '../../themes/scales';
import { useTheme } from '../../themes/theme';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

/** Children one under another. */
export const Stack = ({ gap = 'md', align, justify, grow, wrap, style, ...props }: GroupProps) => (
  <View
    {...props}
    style={[
      { gap: space[gap], alignItems: align, justifyContent: justify },
      grow && { flex: 1 },
      wrap && { flexWrap: 'wrap' },
      style,
    ]}
  />
);

/** Children side by side, from the start of the line. */
export const Inline = ({ style, ...props }: GroupProps) => (
  <Stack gap="sm" align="center" {...props} style={[{ flexDirection: 'row' }, style]} />
);

/** Fills its parent and lays out in the language's direction. The app and each Modal need one at their root. */
export const Directed = ({ children }: PropsWithChildren) => (
  <View {...layoutProps(useTheme().direction)}>{children}</View>
);

export const useWideWindow = () => useWindowDimensions().width >= WIDE_WINDOW;
