import { NavigationContext } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../platform/keyboard';
import { COLUMN_WIDTH, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Slot } from '../Slot';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { UserText } from './Text';

interface ScreenFrameProps extends PropsWithChildren {
  /** A string, or an element that takes the title's place. With none there is no header. */
  title?: ReactNode;
  /** IconButtons before the bell. */
  actions?: ReactNode;
  /** The bell shows on the tabs unless this says otherwise. */
  bell?: boolean;
  /** Takes the place of going back in the stack. */
  onBack?: () => unknown;
  /** False gives the children the whole body, unpadded, for a list of their own. */
  scroll?: boolean;
  /** Stays under the body and above the keyboard. */
  footer?: ReactNode;
  /** Uses the window's whole width in place of the centred column. */
  wide?: boolean;
}

/** The frame of every screen. It also works in a gate, outside any navigator. */
export function Screen({ title, actions, bell, onBack, scroll = true, footer, wide, children }: ScreenFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const navigator = navigation?.getState()?.type;
  const inTabs = navigator === 'tab';
  const goBack = onBack ?? (navigator === 'stack' && navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  const column = !wide && styles.column;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.page, safeArea]}>
      <AboveKeyboard>
        {title !== undefined && (
          <Inline style={[styles.header, column]}>
            {goBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
            <View style={styles.fill}>{typeof title === 'string' ? <ScreenTitle title={title} /> : title}</View>
            {actions}
            {(bell ?? inTabs) && <Slot of="headerEnd" />}
          </Inline>
        )}
        {navigation && <Slot of="underHeader" />}
        {scroll ? (
          <ScrollView
            role="main"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View role="main" style={[styles.fill, column]}>
            {children}
          </View>
        )}
        {footer ? <View style={[styles.footer, column]}>{footer}</View> : null}
      </AboveKeyboard>
    </View>
  );
}

function ScreenTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <>
      <UserText inline role="heading" size="title" weight="bold" maxScale={1.25} numberOfLines={2}>
        {title}
      </UserText>
      <View style={styles.underline} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: space.md, paddingVertical: space.sm },
  underline: { width: 28, height: 3, borderRadius: 2, backgroundColor: colors.accent },
  body: { flexGrow: 1, padding: space.md, gap: space.md },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
}));
