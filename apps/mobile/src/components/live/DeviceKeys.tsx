import { useTranslation } from 'react-i18next';
import type { Devices } from '../../hooks/live/devices';
import { IconButton } from '../ui/Button';

/** Microphone, camera and the switch of cameras, over the host's own picture. */
export function DeviceKeys({ devices }: { devices: Devices }) {
  const { t } = useTranslation();
  const { muted, cameraOn, camera } = devices;
  return (
    <>
      <IconButton
        kind={muted ? 'danger' : 'overMedia'}
        icon={muted ? 'mic-off' : 'mic-outline'}
        label={t(muted ? 'live.unmute' : 'live.mute')}
        onPress={() => devices.setMuted(!muted)}
      />
      <IconButton
        kind={cameraOn ? 'overMedia' : 'danger'}
        icon={cameraOn ? 'videocam-outline' : 'videocam-off'}
        label={t(cameraOn ? 'live.cameraOff' : 'live.cameraOn')}
        disabled={camera.failure?.reason === 'missing' && !devices.canSwitch}
        onPress={() => devices.setWantsCamera(!cameraOn)}
      />
      {devices.canSwitch && (
        <IconButton kind="overMedia" icon="camera-reverse-outline" label={t('live.switchCamera')} onPress={devices.switchCamera} />
      )}
    </>
  );
}
