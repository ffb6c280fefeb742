import { createAudioPlayer } from 'expo-audio';

const PATIENCE_MS = 5_000;

/** Undefined if this device cannot play the sound. It may still be sent. */
export function soundSeconds(uri: string): Promise<number | undefined> {
  const player = createAudioPlayer({ uri });
  let deadline: ReturnType<typeof setTimeout>;
  return new Promise<number | undefined>((resolve) => {
    deadline = setTimeout(() => resolve(undefined), PATIENCE_MS);
    player.addListener('playbackStatusUpdate', ({ duration, error }) => {
      if (duration > 0 || error) resolve(duration > 0 ? duration : undefined);
    });
  }).finally(() => {
    clearTimeout(deadline);
    player.remove();
    player.release();
  });
}
