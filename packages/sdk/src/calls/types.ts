import type { CallSignal } from '@kosher/types/calls';
import type { CallLine } from '@kosher/types/chat-content';
import type { Client } from '../client';

export type Facing = 'user' | 'environment';

/** The platform's WebRTC. */
export interface CallDevices {
  createPeer(configuration: RTCConfiguration): RTCPeerConnection;
  openMicrophone(): Promise<MediaStreamTrack>;
  openCamera(facing: Facing): Promise<MediaStreamTrack>;
  releaseTrack(track: MediaStreamTrack): void;
}

export interface PhoneParts {
  client: Pick<Client, 'realtime' | 'clock'>;
  userId: string;
  devices: CallDevices;
  /** Over the end-to-end encrypted lanes. Signals may be lost, and are repeated. */
  sendSignal(peerId: string, signal: CallSignal): Promise<unknown>;
  writeCallLine(peerId: string, line: CallLine): Promise<unknown>;
}

/** `gone` has nothing to show: a call that this device never took, or that the user withdrew before it rang. */
export type Outcome = 'ended' | 'unanswered' | 'declined' | 'busy' | 'failed' | 'notPlaced' | 'gone';

export interface RemoteMedia {
  audio: MediaStreamTrack | null;
  video: MediaStreamTrack | null;
  muted: boolean;
  cameraOn: boolean;
}

export interface CallView {
  phase: 'placing' | 'ringing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'over';
  outcome: Outcome | null;
  /** Why the call was not placed or answered, or why the camera did not start. */
  problem: unknown;
  /** By the server's clock. */
  connectedAt: number | null;
  muted: boolean;
  camera: { track: MediaStreamTrack; facing: Facing } | null;
  remote: RemoteMedia;
}
