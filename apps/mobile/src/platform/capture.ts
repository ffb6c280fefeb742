import type { Facing } from '@kosher/sdk/calls/types';
import { listDevices, openDevice } from './webrtc';

/** Each throws a DeviceFailure. Give the track to `releaseTrack` when done. */
export const openMicrophone = () => openDevice('microphone', { audio: true });

/** To switch cameras, release the old track first: most phones run one at a time. */
export const openCamera = (facingMode: Facing = 'user') =>
  openDevice('camera', { video: { facingMode, width: 640, height: 480, frameRate: 24 } });

export const hasSecondCamera = async () => (await listDevices()).filter(({ kind }) => kind === 'videoinput').length > 1;
