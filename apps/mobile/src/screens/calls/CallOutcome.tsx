import type { Call } from '@kosher/sdk/calls/call';
import { hasCode } from '@kosher/types/errors';
import { useTranslation } from 'react-i18next';
import { DeviceNotice } from '../../components/calls/DeviceNotice';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { LockNotice, type NoticeProps } from '../../components/ui/States';
import { useAppNavigation } from '../../destinations';
import { usePhone } from '../../hooks/calls/phone';
import { useWatch } from '../../hooks/client';
import { errorText } from '../../i18n/error-text';
import { isolate } from '../../i18n/languages';
import { DeviceFailure } from '../../platform/device-failure';

/** How a call ended or why it never began, and the next best thing to do. */
export function CallOutcome({ call }: { call: Call }) {
  const { t } = useTranslation();
  const phone = usePhone();
  const navigation = useAppNavigation();
  const { outcome, problem } = useWatch(call.view);
  if (outcome === null || outcome === 'gone') return null;

  const openChat = () => {
    phone.dismiss();
    navigation.navigate('Conversation', { userId: call.peer.id });
  };
  const noCamera = problem instanceof DeviceFailure && problem.device === 'camera';
  const failed = outcome === 'failed';
  const choices = (
    <Stack gap="sm" style={{ width: '100%', maxWidth: 320 }}>
      {noCamera && <Button icon="call-outline" label={t('calls.carryOnByVoice')} onPress={() => phone.place(call.peer, false)} />}
      {failed && <Button icon="mic-outline" label={t('calls.sendVoiceNote')} onPress={openChat} />}
      <Button kind={noCamera || failed ? 'secondary' : 'primary'} label={t('common.close')} onPress={() => phone.dismiss()} />
      <Button kind="secondary" label={t('calls.callAgain')} onPress={() => phone.place(call.peer, call.video)} />
      {!failed && <Button kind="quiet" label={t('calls.sendMessage')} onPress={openChat} />}
    </Stack>
  );

  const body = problem ? errorText(problem) : failed ? t('calls.failedBody') : isolate(call.peer.displayName);
  const notice: NoticeProps = hasCode(problem, 'OFFLINE')
    ? { icon: 'cloud-offline-outline', title: t('common.noConnection'), body: t('calls.offlineBody') }
    : { icon: call.video ? 'videocam-outline' : 'call-outline', title: t(`calls.${outcome}`), body };

  return (
    <Screen>
      {problem instanceof DeviceFailure ? <DeviceNotice failure={problem}>{choices}</DeviceNotice> : <LockNotice {...notice}>{choices}</LockNotice>}
    </Screen>
  );
}
