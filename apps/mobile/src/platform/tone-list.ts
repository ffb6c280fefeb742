import ring from '../../assets/tones/ring.mp3';
import ringback from '../../assets/tones/ringback.mp3';

/** `ring` is heard by whoever is called, and `ringback` by the caller. */
export const TONES = { ring, ringback };
export type ToneName = keyof typeof TONES;
