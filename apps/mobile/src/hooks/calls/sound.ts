import { useEffect } from 'react';
import { routeSound } from '../../platform/speaker';
import type { ToneName } from '../../platform/tone-list';
import { startTone } from '../../platform/tones';

export function useTone(name: ToneName | null) {
  useEffect(() => (name ? startTone(name) : undefined), [name]);
}

/** A route that the phone refuses leaves the sound where it was, which is no reason to end a call. */
export function useSoundRoute(to: 'earpiece' | 'speaker' | null) {
  const held = to !== null;
  useEffect(() => void (to && routeSound(to).catch(() => undefined)), [to]);
  useEffect(() => (held ? () => void routeSound(null).catch(() => undefined) : undefined), [held]);
}
