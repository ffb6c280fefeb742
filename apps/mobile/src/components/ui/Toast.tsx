import { Observable } from '@kosher/sdk/observable';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorText } from '../../i18n/error-text';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const SHOWN_MS = { success: 3000, danger: 6000 };
const HEADER_HEIGHT = 64;

const shown = new Observable<{ text: string; tone: keyof typeof SHOWN_MS } | null>(null);

export const showToast = (text: string) => shown.set({ text, tone: 'success' });

/** An open Sheet covers toasts, so show a failure inside one with FailureNote. */
export const showFailure = (error: unknown) => shown.set({ text: errorText(error), tone: 'danger' });

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useSyncExternalStore(shown.subscribe, shown.get);
  useEffect(() => () => shown.set(null), []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => shown.set(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.stage, { top: insets.top + HEADER_HEIGHT }]}>
      <Inline role="alert" style={styles.toast}>
        <Icon name={toast.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={toast.tone} />
        <Text style={styles.text}>{toast.text}</Text>
      </Inline>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { position: 'absolute', start: space.md, end: space.md, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  text: { flexShrink: 1 },
}));
