import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { Inline } from '../../components/ui/Layout';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../destinations';
import { useTask } from '../../hooks/api';
import { useIdentityActions, useIdentityNotices, useIdentityState } from '../../hooks/chat/messenger';
import { useProvided } from '../../hooks/client';
import { ReopenGateContext } from '../../hooks/keys/gate';
import { isolate } from '../../i18n/languages';
import { COLUMN_WIDTH, radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';

interface Notice {
  icon: IconName;
  label: string;
  detail?: string;
  onPress?: () => void;
  dismissible?: boolean;
}

/** The most pressing thing that the user should know about their devices, if any. */
function useNotice(): Notice | null {
  const reopen = useProvided(ReopenGateContext);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = useIdentityState();
  const { freshStart, newDevices, history } = useIdentityNotices();
  if (status === 'loading') return null;
  if (status !== 'ready') return { icon: 'chatbubbles-outline', label: t('keys.notConnected'), onPress: reopen };
  if (freshStart) return { icon: 'warning-outline', label: t('keys.takeoverPending'), onPress: reopen };
  if (newDevices.length > 0) {
    const words = { label: t('keys.newDevice'), detail: newDevices.map(isolate).join(' · ') };
    return { icon: 'laptop-outline', ...words, dismissible: true, onPress: () => navigation.navigate('Devices') };
  }
  if (history === 'complete') return null;
  if (history === 'restoring') return { icon: 'cloud-download-outline', label: t('keys.restoring') };
  const onPress = () => navigation.navigate('RecoveryCode');
  return { icon: 'cloud-download-outline', label: t('keys.restoreInterrupted'), dismissible: true, onPress };
}

export function KeyStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useIdentityActions();
  const dismiss = useTask(() => actions.dismissNotices());
  const notice = useNotice();
  const onTab = useNavigation().getState()?.type === 'tab';
  if (!notice || !onTab) return null;
  const { dismissible, ...row } = notice;
  return (
    <Inline style={styles.column}>
      <Inline grow role="status" style={styles.strip}>
        <Row {...row} style={styles.row} end={dismissible ? null : undefined} />
        {dismissible && (
          <IconButton
            kind="quiet"
            color="muted"
            icon="close"
            label={t('keys.dismiss')}
            onPress={() => dismiss.mutate()}
          />
        )}
      </Inline>
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  strip: { borderRadius: radius.lg, backgroundColor: colors.warningTint },
  row: { flex: 1 },
}));
