import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { FailureNote, Note, ProgressBar } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useIdentityNotices, useIdentityState } from '../../hooks/chat/messenger';
import { useExport } from '../../hooks/privacy/export';

export function ExportData() {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [withFiles, setWithFiles] = useState(true);
  const { mutate, isPending, error, data, stage, fraction } = useExport();
  const connected = useIdentityState().status === 'ready';
  const hasChats = useIdentityNotices().history === 'complete' && connected;
  return (
    <Screen title={t('privacy.export')}>
      <Card>
        <Text>{t('privacy.exportBody')}</Text>
      </Card>
      {!hasChats && <Note tone="warning" text={t('privacy.chatsAbsent')} />}
      <Card flush>
        <SwitchRow icon="images-outline" label={t('privacy.withFiles')} value={withFiles} onChange={setWithFiles} />
      </Card>
      <Field
        label={t('privacy.password')}
        secureTextEntry
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
      />
      <FailureNote error={error} />
      {isPending && (
        <>
          <Text color="muted">{t(`privacy.stage_${stage}`)}</Text>
          <ProgressBar fraction={fraction} label={t(`privacy.stage_${stage}`)} />
        </>
      )}
      {data && (
        <Note
          icon="checkmark-circle"
          text={
            data.missingFiles > 0 ? t('privacy.exportedWithout', { missing: data.missingFiles }) : t('privacy.exported')
          }
        />
      )}
      <Button
        icon="download-outline"
        label={t('privacy.exportAction')}
        busy={isPending}
        onPress={() => mutate({ password, withFiles })}
      />
    </Screen>
  );
}
