import { useTranslation } from 'react-i18next';
import { passwordSecret, recoveryCodeSecret } from '../../components/keys/secret-fields';
import { Section } from '../../components/ui/Card';
import { askFirst } from '../../components/ui/Confirm';
import { SwitchRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import { useTask } from '../../hooks/api';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { useDevices } from '../../hooks/keys/queries';
import { SecretForm } from './SecretForm';

export function RecoveryCode() {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const backup = useTask(async (keep: boolean) => {
    const question = { title: t('keys.backupOffTitle'), body: t('keys.backupOffBody'), action: t('keys.backupOff') };
    if (keep || (await askFirst({ ...question, danger: true }))) await actions.setKeepsHistory(keep);
  });

  async function restore(code: string) {
    await actions.restoreHistory(code);
    showToast(t('keys.restoring'));
  }

  return (
    <Screen title={t('keys.codeAndBackup')}>
      <Loaded query={useDevices()}>
        {({ keepsHistory }) => (
          <>
            <Section title={t('keys.backup')}>
              <SwitchRow
                label={t('keys.backupSwitch')}
                detail={t('keys.backupDetail')}
                value={keepsHistory}
                onChange={backup.mutate}
              />
            </Section>
            <Section padded title={t('keys.replaceCode')}>
              <Text color="muted">{t('keys.replaceCodeBody')}</Text>
              <SecretForm
                field={passwordSecret}
                action={t('keys.replaceCodeGo')}
                onSubmit={(password) => actions.replaceCode(password)}
              />
            </Section>
            <Section padded title={t('keys.restore')}>
              <Text color="muted">{t('keys.restoreBody')}</Text>
              <SecretForm kind="secondary" field={recoveryCodeSecret} action={t('keys.restoreGo')} onSubmit={restore} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
