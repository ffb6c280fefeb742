import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ui/Toast';
import type { ScreenProps } from '../../destinations';
import { useProfileForm } from '../../hooks/accounts/profile-form';
import { useLeaveGuard } from '../../hooks/forms';
import { ProfileForm } from './ProfileForm';

export function EditProfile({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const draft = useProfileForm(() => {
    allowLeaving();
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const allowLeaving = useLeaveGuard(draft.form.formState.isDirty);
  return <ProfileForm title={t('accounts.editProfile')} draft={draft} />;
}
