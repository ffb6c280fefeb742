// react-native-webrtc follows the browser's interfaces, so the rest of the app is typed against those.
import { Linking } from 'react-native';
import * as Native from 'react-native-webrtc';
import { DeviceFailure, type Device } from './device-failure';

export const createPeer = (configuration?: RTCConfiguration) =>
  new Native.RTCPeerConnection(configuration as never) as unknown as RTCPeerConnection;

export const listDevices = () => Native.mediaDevices.enumerateDevices() as Promise<MediaDeviceInfo[]>;

export async function openDevice(device: Device, constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  // Asked first, or a phone with no camera would prompt for one and then capture nothing.
  if (device === 'camera' && !(await listDevices()).some(({ kind }) => kind === 'videoinput')) {
    throw new DeviceFailure(device, 'missing');
  }
  const stream = await Native.mediaDevices.getUserMedia(constraints as never).catch((error: { name?: string }) => {
    throw new DeviceFailure(device, error.name === 'SecurityError' ? 'refused' : 'missing');
  });
  const [track] = stream.getTracks();
  stream.release(false);
  return track as unknown as MediaStreamTrack;
}

/** For a track that this device opened. `stop` alone would keep the camera allocated. */
export function releaseTrack(track: MediaStreamTrack): void {
  track.stop();
  (track as unknown as Native.MediaStreamTrack).release();
}

/** Null where the app cannot open them. */
export const openPermissionSettings: (() => Promise<void>) | null = () => Linking.openSettings();
