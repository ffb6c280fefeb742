import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Covered } from '../../components/keys/Covered';
import { GatePage } from '../../components/keys/GatePage';
import { pinSecret } from '../../components/keys/secret-fields';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../hooks/account';
import { useClient, useWatch } from '../../hooks/client';
import { AppLock, AppLockContext } from '../../hooks/keys/app-lock';
import { useSignOutStep } from '../../hooks/sign-out';
import { SignOutButton } from './GateNotices';
import { SecretForm } from './SecretForm';

export function PinGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { id } = useAccount();
  const { clock } = useClient();
  const [lock] = useState(() => new AppLock(id, clock));
  const { status } = useWatch(lock.state);
  useSignOutStep({ wipe: () => lock.forget() });

  useEffect(() => {
    void lock.start();
    // iOS is also "inactive" behind a permission prompt, which is no reason to lock.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') lock.leave();
      if (state === 'active') void lock.comeBack();
    });
    return () => subscription.remove();
  }, [lock]);

  if (status === 'loading') return <Screen />;
  const cover = status === 'locked' && (
    <GatePage icon="lock-closed-outline" title={t('keys.lockedTitle')}>
      <SecretForm autoFocus field={pinSecret} action={t('keys.unlock')} onSubmit={(pin) => lock.unlock(pin)} />
      <SignOutButton label={t('keys.forgotPin')} />
    </GatePage>
  );
  return (
    <AppLockContext value={lock}>
      <Covered cover={cover}>{children}</Covered>
    </AppLockContext>
  );
}
