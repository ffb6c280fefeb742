import { staffRoutes } from '@kosher/types/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from '../../components/keys/QrCode';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Stack } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { FailureNote, Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAction, useReply } from '../../hooks/api';

const inline = { onError: () => undefined };

function CodeStep({ onPassed }: { onPassed: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verify = useAction(staffRoutes.verify, { ...inline, onSuccess: onPassed });
  const submit = () => verify.mutate({ code });
  return (
    <>
      <Field
        label={t('privacy.staffCode')}
        value={code}
        onChangeText={setCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <FailureNote error={verify.error} />
      <Button label={t('privacy.verify')} busy={verify.isPending} onPress={submit} />
    </>
  );
}

function Enrolment({ onPassed }: { onPassed: () => void }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const enrol = useAction(staffRoutes.enrol, inline);
  if (!enrol.data) {
    return (
      <>
        <Text>{t('privacy.enrolLead')}</Text>
        <Field label={t('privacy.password')} secureTextEntry value={password} onChangeText={setPassword} />
        <FailureNote error={enrol.error} />
        <Button label={t('common.continue')} busy={enrol.isPending} onPress={() => enrol.mutate({ password })} />
      </>
    );
  }
  return (
    <>
      <Text>{t('privacy.scanLead')}</Text>
      <Stack align="center">
        <QrCode text={enrol.data.uri} label={t('privacy.qrLabel')} />
        <Text selectable center weight="bold" testID="totp-secret">
          {enrol.data.secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
      </Stack>
      <CodeStep onPassed={onPassed} />
    </>
  );
}

export function StaffSignIn({ onClose, onPassed }: { onClose: () => void; onPassed: () => void }) {
  const { t } = useTranslation();
  const status = useReply(staffRoutes.status, {});
  return (
    <Sheet open title={t('privacy.staffTitle')} onClose={onClose}>
      <Loaded query={status}>
        {({ enrolled }) => (enrolled ? <CodeStep onPassed={onPassed} /> : <Enrolment onPassed={onPassed} />)}
      </Loaded>
    </Sheet>
  );
}
