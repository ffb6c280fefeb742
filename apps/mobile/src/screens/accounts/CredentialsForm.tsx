import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes } from '@kosher/types/auth';
import { consentRoutes } from '@kosher/types/consents';
import { CodedError, hasCode } from '@kosher/types/errors';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LegalSections } from '../../components/accounts/LegalSections';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/Field';
import { FormField } from '../../components/ui/FormField';
import { Stack } from '../../components/ui/Layout';
import { CheckRow } from '../../components/ui/Row';
import { FailureNote, Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../destinations';
import { useReply, useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { causeText } from '../../i18n/error-text';

const signUpFields = authRoutes.signUp.input.pick({ username: true, password: true, ageDeclared: true });
const signInFields = authRoutes.signIn.input.omit({ useCookie: true }).extend({ ageDeclared: z.boolean() });

/** The opening sections of the notice say who holds the data and why, so they are shown in the form itself. */
const SECTIONS_IN_FORM = 2;

/** One form for both ways in, so that what was typed survives a change of mind. */
export function CredentialsForm({ joining }: { joining: boolean }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const navigation = useAppNavigation();
  const notice = useReply(consentRoutes.notice, {}, { enabled: joining });
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(joining ? signUpFields : signInFields),
    defaultValues: { username: '', password: '', ageDeclared: false },
  });
  const age = useController({ control, name: 'ageDeclared' });

  const enter = useTask(
    async ({ ageDeclared, ...credentials }: z.output<typeof signUpFields>) => {
      if (!joining) return auth.signIn(credentials);
      if (!notice.data) throw new CodedError('NOTICE_OUTDATED');
      return auth.signUp({ ...credentials, ageDeclared, noticeVersion: notice.data.version });
    },
    {
      onError(error) {
        if (hasCode(error, 'USERNAME_TAKEN')) setError('username', { message: error.code }, { shouldFocus: true });
        if (hasCode(error, 'NOTICE_OUTDATED')) void notice.refetch();
      },
    },
  );
  const submit = () => void (enter.isPending || handleSubmit((values) => enter.mutate(values))());
  const mayRetry = enter.error instanceof CodedError && enter.error.temporary;

  return (
    <Stack>
      <FormField
        control={control}
        name="username"
        label={t('accounts.username')}
        hint={joining ? t('accounts.usernameHint') : undefined}
        icon="person-outline"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label={t('accounts.password')}
        hint={joining ? t('accounts.passwordHint') : undefined}
        icon="lock-closed-outline"
        autoComplete={joining ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {joining && (
        <>
          <Loaded query={notice}>
            {({ sections }) => (
              <Card>
                <LegalSections sections={sections.slice(0, SECTIONS_IN_FORM)} />
                <Button
                  compact
                  kind="quiet"
                  label={t('accounts.readNotice')}
                  onPress={() => navigation.navigate('Notice')}
                />
              </Card>
            )}
          </Loaded>
          <CheckRow label={t('accounts.age')} value={age.field.value} onChange={age.field.onChange} />
          <FieldError text={age.fieldState.error && causeText(age.fieldState.error.message)} />
          <Text center size="small" color="muted">
            {t('accounts.noticeLead')}
          </Text>
        </>
      )}
      {!hasCode(enter.error, 'USERNAME_TAKEN') && <FailureNote error={enter.error} />}
      <Button
        label={t(mayRetry ? 'common.retry' : joining ? 'accounts.signUp' : 'accounts.signIn')}
        busy={enter.isPending}
        disabled={joining && !notice.data}
        onPress={submit}
      />
    </Stack>
  );
}
