import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword } from '@kosher/sdk/identity/reset-password';
import { recoveryRoutes } from '@kosher/types/keys';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { newPasswordProps, recoveryCodeSecret } from '../../components/keys/secret-fields';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Screen } from '../../components/ui/Screen';
import { FailureNote } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { typedCode } from '../../hooks/keys/gate';

const resetForm = recoveryRoutes.resetPassword.input
  .pick({ username: true, password: true })
  .extend({ code: recoveryCodeSecret.schema });

export function ResetPassword() {
  const { t } = useTranslation();
  const client = useClient();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetForm),
    defaultValues: { username: '', code: '', password: '' },
  });
  const reset = useTask(
    (input: z.output<typeof resetForm>) => {
      typedCode.keep(input.code);
      return resetPassword(client, input);
    },
    { onError: () => typedCode.keep(null) },
  );
  const submit = () => void handleSubmit((input) => reset.mutate(input))();

  return (
    <Screen title={t('keys.resetTitle')}>
      <Text color="muted">{t('keys.resetBody')}</Text>
      <FormField
        control={control}
        name="username"
        label={t('keys.username')}
        icon="person-outline"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="code" {...recoveryCodeSecret.props()} />
      <FormField control={control} name="password" {...newPasswordProps()} onSubmitEditing={submit} />
      <FailureNote error={reset.error} />
      <Button label={t('keys.resetGo')} busy={reset.isPending} onPress={submit} />
    </Screen>
  );
}
