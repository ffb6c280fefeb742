import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../platform/keyboard';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { IconButton } from './Button';
import { Directed, Inline, useWideWindow } from './Layout';
import { UserText } from './Text';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose: () => void;
  /** False gives the children a tall, unpadded body, for a list of their own. */
  scroll?: boolean;
  footer?: ReactNode;
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide window. Its children mount when it opens. */
export function Sheet({ open, title, onClose, scroll = true, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  if (!open) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Directed>
        <AboveKeyboard>
          <View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.lg }]}>
            <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
            <View
              style={[styles.sheet, wide && styles.dialog, !scroll && styles.tall, { paddingBottom: insets.bottom }]}
            >
              {!wide && <View style={styles.handle} />}
              <Inline style={styles.header}>
                <UserText
                  inline
                  role="heading"
                  aria-level={2}
                  size="lead"
                  weight="bold"
                  maxScale={1.5}
                  style={styles.fill}
                >
                  {title}
                </UserText>
                <IconButton kind="quiet" color="muted" icon="close" label={t('common.close')} onPress={onClose} />
              </Inline>
              {scroll ? (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
              {footer ? <View style={styles.body}>{footer}</View> : null}
            </View>
          </View>
        </AboveKeyboard>
      </Directed>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: space.lg },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  dialog: { borderRadius: radius.lg },
  tall: { height: 620 },
  handle: {
    width: 36,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  header: { paddingStart: space.lg, paddingEnd: space.sm, paddingVertical: space.xs },
  fill: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.sm },
}));
