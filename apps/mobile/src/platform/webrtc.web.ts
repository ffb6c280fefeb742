import { DeviceFailure, type Device } from './device-failure';

export const createPeer = (configuration?: RTCConfiguration) => new RTCPeerConnection(configuration);

export const listDevices = () => navigator.mediaDevices.enumerateDevices();

export async function openDevice(device: Device, constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  try {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    return track as MediaStreamTrack;
  } catch (error) {
    const refused = error instanceof DOMException && ['NotAllowedError', 'SecurityError'].includes(error.name);
    throw new DeviceFailure(device, refused ? 'refused' : 'missing');
  }
}

export const releaseTrack = (track: MediaStreamTrack): void => track.stop();

/** A page cannot open the browser's settings. */
export const openPermissionSettings: (() => Promise<void>) | null = null;
