import * as Haptics from 'expo-haptics';

/** A phone with no vibrator rejects the call, which is no reason to fail the action. */
export const tick = (): void => void Haptics.selectionAsync().catch(() => undefined);
