import type { Facing } from '@kosher/sdk/calls/types';
import { useEffect, useState } from 'react';
import { hasSecondCamera, openCamera, openMicrophone } from '../../platform/capture';
import { DeviceFailure } from '../../platform/device-failure';
import { releaseTrack } from '../../platform/webrtc';

interface Opened {
  track?: MediaStreamTrack;
  failure?: DeviceFailure;
}

/** Holds the microphone, or one camera, open. A change of `attempt` tries again. */
function useTrack(source: 'microphone' | Facing | null, attempt: number): Opened {
  const [opened, setOpened] = useState<Opened>({});
  useEffect(() => {
    if (!source) return;
    let held: MediaStreamTrack | undefined;
    let wanted = true;
    const device = source === 'microphone' ? source : 'camera';
    (source === 'microphone' ? openMicrophone() : openCamera(source)).then(
      (track) => (wanted ? setOpened({ track: (held = track) }) : releaseTrack(track)),
      (error: unknown) =>
        wanted && setOpened({ failure: error instanceof DeviceFailure ? error : new DeviceFailure(device, 'missing') }),
    );
    return () => {
      wanted = false;
      if (held) releaseTrack(held);
      setOpened({});
    };
  }, [source, attempt]);
  return opened;
}

function setAudible(track: MediaStreamTrack | undefined, audible: boolean) {
  if (track) track.enabled = audible;
}

/** The host's microphone and camera. Turning the camera off releases it, so its light goes out. */
export function useDevices() {
  const [attempt, setAttempt] = useState(0);
  const [muted, setMuted] = useState(false);
  const [wantsCamera, setWantsCamera] = useState(true);
  const [facing, setFacing] = useState<Facing>('user');
  const [canSwitch, setCanSwitch] = useState(false);
  const microphone = useTrack('microphone', attempt);
  // One permission prompt at a time.
  const camera = useTrack(wantsCamera && microphone.track ? facing : null, attempt);

  useEffect(() => setAudible(microphone.track, !muted), [microphone.track, muted]);
  useEffect(() => void (camera.track && hasSecondCamera().then(setCanSwitch)), [camera.track]);

  return {
    microphone,
    camera,
    muted,
    setMuted,
    /** Stays true through a switch of cameras. */
    cameraOn: wantsCamera && !camera.failure,
    setWantsCamera,
    mirrored: facing === 'user',
    canSwitch,
    switchCamera: () => setFacing(facing === 'user' ? 'environment' : 'user'),
    retry: () => setAttempt(attempt + 1),
  };
}

export type Devices = ReturnType<typeof useDevices>;
