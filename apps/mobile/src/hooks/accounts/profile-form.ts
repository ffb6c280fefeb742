import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@kosher/types/profile';
import { useForm } from 'react-hook-form';
import { useAccount } from '../account';
import { useSaveProfile } from './save-profile';

const formFields = profileFields.omit({ discoverable: true, friendsOnly: true });

export function useProfileForm(onSaved?: () => void) {
  const { displayName, avatarKey, cityId, type, isPrivate, sabbathObserving, rabbeinuTam, business, ...account } =
    useAccount();
  const saving = useSaveProfile({ onSuccess: onSaved, onError: () => undefined });
  const form = useForm({
    resolver: zodResolver(formFields),
    defaultValues: {
      ...{ avatarKey, cityId, type, isPrivate, sabbathObserving, rabbeinuTam, business },
      displayName: account.profileComplete ? displayName : '',
      ...account.pending,
    },
  });
  return { form, saving, save: form.handleSubmit((values) => saving.mutate(values)) };
}

export type ProfileDraft = ReturnType<typeof useProfileForm>;
