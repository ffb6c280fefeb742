import { zodResolver } from '@hookform/resolvers/zod';
import { hasCode } from '@kosher/types/errors';
import { recoveryRoutes } from '@kosher/types/keys';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPasswordProps, passwordSecret } from '../../components/keys/secret-fields';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showFailure, showToast } from '../../components/ui/Toast';
import type { ScreenProps } from '../../destinations';
import { useAction } from '../../hooks/api';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(recoveryRoutes.changePassword.input),
    defaultValues: { current: '', password: '' },
  });
  const change = useAction(recoveryRoutes.changePassword, {
    onSuccess() {
      showToast(t('keys.passwordChanged'));
      navigation.goBack();
    },
    onError: (error) =>
      hasCode(error, 'WRONG_PASSWORD') ? setError('current', { message: error.code }) : showFailure(error),
  });
  const submit = () => void handleSubmit((input) => change.mutate(input))();

  return (
    <Screen title={t('keys.changePassword')}>
      <Text color="muted">{t('keys.changePasswordBody')}</Text>
      <FormField control={control} name="current" {...passwordSecret.props()} label={t('keys.currentPassword')} />
      <FormField control={control} name="password" {...newPasswordProps()} onSubmitEditing={submit} />
      <Button label={t('keys.changePassword')} busy={change.isPending} onPress={submit} />
    </Screen>
  );
}
