import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { StreamViewProps } from './stream-view-props';

const GESTURES = ['click', 'keydown'];

export function StreamView({ video, audio, mirror, fit = 'cover', style, testID }: StreamViewProps) {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const player = element.current;
    if (!player) return;
    const shown = new AbortController();
    player.srcObject = new MediaStream([video, audio].flatMap((track) => track ?? []));
    // A page that was opened by a link may not make a sound until it is touched, so it starts silent.
    const play = (muted: boolean) => {
      player.muted = muted;
      return player.play();
    };
    play(!audio).catch(() => {
      if (shown.signal.aborted) return;
      play(true).catch(() => undefined);
      for (const gesture of GESTURES) {
        addEventListener(gesture, () => void play(!audio).catch(() => undefined), {
          signal: shown.signal,
          capture: true,
        });
      }
    });
    return () => shown.abort();
  }, [video, audio]);

  return (
    <View aria-hidden style={[style, !video && { display: 'none' }]}>
      <video
        ref={element}
        data-testid={testID}
        playsInline
        disablePictureInPicture
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: fit,
          scale: mirror ? '-1 1' : undefined,
        }}
      />
    </View>
  );
}
