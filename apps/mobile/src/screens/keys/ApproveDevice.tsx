import { useTranslation } from 'react-i18next';
import { approvalSecret } from '../../components/keys/secret-fields';
import { askFirst } from '../../components/ui/Confirm';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import type { ScreenProps } from '../../destinations';
import { useIdentityActions } from '../../hooks/chat/messenger';
import { isolate } from '../../i18n/languages';
import { SecretForm } from './SecretForm';

/** A scanned link only fills in the digits. Approving always takes the user's own answer. */
export function ApproveDevice({ navigation, route }: ScreenProps<'ApproveDevice'>) {
  const { t } = useTranslation();
  const actions = useIdentityActions();
  const scanned = route.params?.secret;

  async function approve(secret: string) {
    const { name } = await actions.findApplicant(secret);
    const title = t('keys.approveQuestion', { name: isolate(name) });
    if (!(await askFirst({ title, body: t('keys.approveWarning'), action: t('keys.approve') }))) return;
    await actions.approveDevice(secret);
    showToast(t('keys.approved'));
    navigation.popTo('Devices');
  }

  return (
    <Screen title={t('keys.approveTitle')}>
      <Text color="muted">{t('keys.approveBody')}</Text>
      <SecretForm
        key={scanned}
        field={approvalSecret}
        initial={scanned}
        action={t('common.continue')}
        onSubmit={approve}
      />
    </Screen>
  );
}
