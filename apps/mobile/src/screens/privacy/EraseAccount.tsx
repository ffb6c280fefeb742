import { privacyRoutes } from '@kosher/types/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { FailureNote } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../destinations';
import { useTask } from '../../hooks/api';
import { useClient } from '../../hooks/client';
import { useSignOut } from '../../hooks/sign-out';

export function EraseAccount({ navigation }: ScreenProps<'EraseAccount'>) {
  const { t } = useTranslation();
  const { api, realtime } = useClient();
  const { signOut } = useSignOut();
  const [password, setPassword] = useState('');
  const erase = useTask(
    async () => {
      const question = {
        title: t('privacy.eraseQuestion'),
        body: t('privacy.eraseWarning'),
        action: t('privacy.eraseForGood'),
      };
      if (!(await askFirst({ ...question, danger: true }))) return;
      // The server drops the socket. Its return would end the session before the device is wiped.
      realtime.stop();
      await api.call(privacyRoutes.erase, { password });
      await signOut();
    },
    { onError: () => realtime.start() },
  );
  return (
    <Screen title={t('privacy.erase')}>
      {(['goes', 'stays'] as const).map((part) => (
        <Section key={part} padded title={t(`privacy.${part}`)}>
          <Text>{t(`privacy.${part}Body`)}</Text>
        </Section>
      ))}
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('privacy.export')}
        onPress={() => navigation.navigate('ExportData')}
      />
      <Field
        label={t('privacy.password')}
        secureTextEntry
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
      />
      <FailureNote error={erase.error} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('privacy.erase')}
        busy={erase.isPending}
        onPress={() => erase.mutate()}
      />
    </Screen>
  );
}
