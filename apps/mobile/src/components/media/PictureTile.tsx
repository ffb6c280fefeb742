import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { TransferDisc, type FileStep } from './TransferDisc';

interface PictureProps {
  uri: string;
  fit?: 'cover' | 'contain';
  label?: string;
  onShape?: (aspectRatio: number) => void;
}

/** Never written to the image cache, where it would outlast the file. */
export const Picture = ({ uri, fit = 'cover', label = '', onShape }: PictureProps) => (
  <Image
    source={{ uri }}
    contentFit={fit}
    cachePolicy="memory"
    accessibilityLabel={label}
    onLoad={({ source }) => onShape?.(source.width / source.height)}
    style={StyleSheet.absoluteFill}
  />
);

interface PictureTileProps extends PropsWithChildren {
  step: FileStep;
  /** A picture that is here needs no disc over it. */
  bare?: boolean;
  uri?: string;
  preview?: string;
  caption?: string;
  width?: number | null;
  height?: number | null;
  style?: StyleProp<ViewStyle>;
}

/** A picture or a video at rest. Its shape is known before it loads, so the list does not jump. */
export function PictureTile({ step, bare, uri, preview, caption, width, height, style, children }: PictureTileProps) {
  const styles = useStyles();
  const aspectRatio = width && height ? Math.min(2, Math.max(0.8, width / height)) : 16 / 10;
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {preview ? <Picture uri={preview} /> : null}
      {uri ? <Picture uri={uri} /> : null}
      <Tap aria-label={step.label} onPress={step.onPress} style={styles.face}>
        {!bare && <TransferDisc step={step} ground="picture" />}
        {caption ? (
          <Text size="tiny" color="onMedia" maxScale={1.25} style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </Tap>
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { borderRadius: radius.md, backgroundColor: colors.outline, overflow: 'hidden' },
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  caption: {
    position: 'absolute',
    bottom: space.sm,
    start: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
    overflow: 'hidden',
  },
  corner: { position: 'absolute', top: space.xs, end: space.xs },
}));
