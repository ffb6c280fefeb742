import { createAudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { TONES, type ToneName } from './tone-list';

const BUZZ_MS = [0, 800, 2_200];

/** Repeats the tone until the returned function is called. */
export function startTone(name: ToneName): () => void {
  // Otherwise iOS closes the audio session just after the tone, under the call that has taken it over.
  const player = createAudioPlayer(TONES[name], { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  if (name === 'ring') Vibration.vibrate(BUZZ_MS, true);
  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
}
