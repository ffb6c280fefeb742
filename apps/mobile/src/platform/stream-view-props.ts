import type { StyleProp, ViewStyle } from 'react-native';

export interface StreamViewProps {
  /** Leave it out while no frames are coming: a browser holds the sound back until the first one. */
  video?: MediaStreamTrack | null;
  /** The other side's sound. A phone plays it as it arrives, with or without a view. */
  audio?: MediaStreamTrack | null;
  /** For the user's own front camera. */
  mirror?: boolean;
  fit?: 'cover' | 'contain';
  /** It is drawn over another StreamView. */
  onTop?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
