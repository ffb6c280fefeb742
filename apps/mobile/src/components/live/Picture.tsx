import type { Person } from '@kosher/types/users';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StreamView } from '../../platform/stream-view';
import { palettes } from '../../themes/palettes';
import { radius, space } from '../../themes/scales';
import { ThemeContext, useTheme } from '../../themes/theme';
import { useWideWindow } from '../ui/Layout';
import { HostRing } from './HostRing';

interface PictureProps extends PropsWithChildren {
  host: Person;
  video?: MediaStreamTrack;
  audio?: MediaStreamTrack;
  mirror?: boolean;
  /** Along the bottom edge. The children go along the top. */
  footer?: ReactNode;
}

const ROOMY_HEIGHT = 260;

/** The broadcast's picture, or its host's face when there is only sound. It is dark in both themes. */
export function Picture({ host, video, audio, mirror, footer, children }: PictureProps) {
  const theme = useTheme();
  const dark = useMemo(() => ({ ...theme, scheme: 'dark' as const, colors: palettes.dark }), [theme]);
  const fit = useWideWindow() ? 'contain' : 'cover';
  const [roomy, setRoomy] = useState(true);
  return (
    <ThemeContext value={dark}>
      <View
        onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.height >= ROOMY_HEIGHT)}
        style={[styles.frame, video && styles.letterbox]}
      >
        <StreamView testID="live-picture" {...{ video, audio, mirror, fit }} style={StyleSheet.absoluteFill} />
        {!video && (
          <View style={[styles.centre, !roomy && !footer && styles.belowMarquee]}>
            <View style={styles.halo}>
              <HostRing host={host} size={roomy ? 96 : 40} onAir={false} />
            </View>
          </View>
        )}
        <View style={styles.edge}>{children}</View>
        <View style={styles.edge}>{footer}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', backgroundColor: palettes.dark.sheet },
  letterbox: { backgroundColor: palettes.dark.media },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  belowMarquee: { top: 72 },
  halo: { borderRadius: radius.pill, boxShadow: `0 0 64px 8px ${palettes.dark.accentGlow}` },
  edge: { padding: space.sm, gap: 6 },
});
