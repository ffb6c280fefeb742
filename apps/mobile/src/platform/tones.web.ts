import { Asset } from 'expo-asset';
import { TONES, type ToneName } from './tone-list';

export function startTone(name: ToneName): () => void {
  const player = new Audio(Asset.fromModule(TONES[name]).uri);
  player.loop = true;
  // A page that has never been touched may not make a sound. The call still shows.
  player.play().catch(() => undefined);
  return () => player.pause();
}
