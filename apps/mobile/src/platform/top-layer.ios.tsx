import type { PropsWithChildren } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS presents one Modal at a time, so a call could not show over an open Sheet. */
export const TopLayer = ({ children }: PropsWithChildren) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
);
