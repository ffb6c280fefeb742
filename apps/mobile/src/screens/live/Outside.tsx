import type { RoomState, Seated } from '@kosher/sdk/live/room';
import { useTranslation } from 'react-i18next';
import { Summary } from '../../components/live/Summary';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { LockNotice, Spinner } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { useLink } from '../../hooks/client';
import { errorText } from '../../i18n/error-text';

export function useLeave() {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
}

/** Says the same of a broadcast that does not exist and of one that is not for this account. */
export function Unavailable() {
  const { t } = useTranslation();
  const action = { label: t('common.back'), onPress: useLeave() };
  return (
    <Screen title={t('live.one')}>
      <LockNotice icon="lock-closed-outline" title={t('live.unavailable')} body={t('live.unavailableBody')} action={action} />
    </Screen>
  );
}

interface OutsideProps {
  state: Exclude<RoomState, Seated>;
  title?: string;
  onRetry?: () => void;
}

/** The screen of someone who has no seat: not yet, no longer, or never. */
export function Outside({ state, title, onRetry }: OutsideProps) {
  const { t } = useTranslation();
  const offline = useLink() === 'offline';
  const leave = useLeave();
  if (state.phase === 'refused' && state.error.code === 'NOT_FOUND') return <Unavailable />;
  const again = onRetry && <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />;
  return (
    <Screen title={t('live.one')}>
      {state.phase === 'joining' && (offline ? <LockNotice icon="cloud-offline-outline" title={t('common.noConnection')} /> : <Spinner />)}
      {state.phase === 'ended' && (
        <Summary summary={state.summary} title={title}>
          <Button label={t('common.done')} onPress={leave} />
        </Summary>
      )}
      {state.phase === 'refused' && <LockNotice icon="lock-closed-outline" title={errorText(state.error)}>{again}</LockNotice>}
      {state.phase === 'displaced' && <LockNotice icon="phone-portrait-outline" title={t('live.displaced')}>{again}</LockNotice>}
    </Screen>
  );
}
