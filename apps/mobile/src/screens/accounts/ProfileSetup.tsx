import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../components/Slot';
import { IconButton } from '../../components/ui/Button';
import { useAccount } from '../../hooks/account';
import { useProfileForm } from '../../hooks/accounts/profile-form';
import { useSignOut } from '../../hooks/sign-out';
import { ProfileForm } from './ProfileForm';

function FirstProfile() {
  const { t } = useTranslation();
  const { askThenSignOut } = useSignOut();
  const leave = <IconButton icon="log-out-outline" label={t('accounts.signOut')} onPress={askThenSignOut} />;
  return (
    <ProfileForm title={t('accounts.profileSetup')} draft={useProfileForm()} actions={leave}>
      <Slot of="setupQuestions" />
    </ProfileForm>
  );
}

/** Stands before the app until the profile has been saved once. */
export const ProfileSetup = ({ children }: PropsWithChildren) =>
  useAccount().profileComplete ? children : <FirstProfile />;
