import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceFailure } from '../../platform/device-failure';
import { openPermissionSettings } from '../../platform/webrtc';
import { LockNotice } from '../ui/States';

/** Says why a call or broadcast has no camera or microphone. The children are the next best things to do. */
export function DeviceNotice({ failure, children }: PropsWithChildren<{ failure: DeviceFailure }>) {
  const { t } = useTranslation();
  const { device, reason } = failure;
  const settings = reason === 'refused' && openPermissionSettings;
  const remedy = settings ? 'calls.allowInSettings' : 'calls.allowInBrowser';
  return (
    <LockNotice
      icon={device === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
      title={t(`calls.${device}_${reason}`)}
      body={`${t(`calls.${device}_purpose`)} ${t(reason === 'refused' ? remedy : 'calls.checkDevice')}`}
      action={settings ? { label: t('calls.openSettings'), onPress: settings } : undefined}
    >
      {children}
    </LockNotice>
  );
}
