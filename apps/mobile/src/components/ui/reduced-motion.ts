import { Observable } from '@kosher/sdk/observable';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const reduced = new Observable(false);
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => reduced.set(enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => reduced.set(enabled));

export const useLessMotion = () => useSyncExternalStore(reduced.subscribe, reduced.get);
