import { setAudioModeAsync } from 'expo-audio';

export const hasEarpiece: boolean = true;

/** Where a call or broadcast is heard. Null hands the audio session back, for lessons and voice notes. */
export const routeSound = (to: 'earpiece' | 'speaker' | null): Promise<void> =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: to !== null,
    shouldRouteThroughEarpiece: to === 'earpiece',
  });
