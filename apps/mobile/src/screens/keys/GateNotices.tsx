import type { ErrorCode } from '@kosher/types/errors';
import { useTranslation } from 'react-i18next';
import { GatePage } from '../../components/keys/GatePage';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Spinner } from '../../components/ui/States';
import { showToast } from '../../components/ui/Toast';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useSignOut } from '../../hooks/sign-out';
import { causeText } from '../../i18n/error-text';
import { dateAndTime } from '../../i18n/format';

export interface Postponable {
  onLater: () => void;
}

export const Preparing = () => (
  <Screen>
    <Spinner />
  </Screen>
);

export function SignOutButton({ label }: { label: string }) {
  const { askThenSignOut } = useSignOut();
  return <Button kind="quiet" label={label} onPress={askThenSignOut} />;
}

/** The rest of the app needs no keys, so nobody is held at this gate. */
export function WaysOut({ onLater, signOutLabel }: Postponable & { signOutLabel?: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Button kind="quiet" label={t('keys.notNow')} onPress={onLater} />
      <SignOutButton label={signOutLabel ?? t('accounts.signOut')} />
    </Stack>
  );
}

export function KeysUnavailable({ cause, onLater }: Postponable & { cause: ErrorCode }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const retry = useTask(() => actions.sync());
  return (
    <GatePage icon="cloud-offline-outline" title={t('keys.unavailableTitle')} body={causeText(cause)}>
      <Button label={t('common.retry')} busy={retry.isPending} onPress={() => retry.mutate()} />
      <WaysOut onLater={onLater} signOutLabel={cause === 'KEYS_UNREADABLE' ? t('keys.signInAgain') : undefined} />
    </GatePage>
  );
}

export function TakeoverWarning({ readyAt, onLater }: Postponable & { readyAt: string }) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const cancel = useTask(async () => {
    await actions.cancelFreshStart();
    showToast(t('keys.takeoverStopped'));
  });
  const body = t('keys.takeoverBody', { when: dateAndTime(readyAt) });
  return (
    <GatePage icon="warning-outline" title={t('keys.takeoverTitle')} body={body}>
      <FailureNote error={cancel.error} />
      <Button label={t('keys.takeoverStop')} busy={cancel.isPending} onPress={() => cancel.mutate()} />
      <Button kind="secondary" label={t('keys.takeoverMine')} onPress={onLater} />
    </GatePage>
  );
}
