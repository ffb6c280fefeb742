import type { CallDevices, CallView, Facing } from './types';

/** One call's microphone and camera. A device that finishes opening after the call has ended is released at once. */
export class LocalMedia {
  microphone: MediaStreamTrack | null = null;
  camera: CallView['camera'] = null;
  private released = false;
  private cameraRequests = 0;

  constructor(
    private readonly devices: CallDevices,
    private readonly onChange: () => void,
  ) {}

  async openMicrophone(): Promise<void> {
    if (this.microphone) return;
    const track = await this.devices.openMicrophone();
    if (this.released) this.devices.releaseTrack(track);
    else this.microphone = track;
  }

  setMuted(muted: boolean): void {
    if (this.microphone) this.microphone.enabled = !muted;
    this.onChange();
  }

  /** Null turns it off. The old camera is released first, since most phones run one at a time. */
  async setCamera(facing: Facing | null): Promise<void> {
    const request = ++this.cameraRequests;
    const old = this.camera;
    this.camera = null;
    this.onChange();
    if (old) this.devices.releaseTrack(old.track);
    if (!facing || this.released) return;
    const track = await this.devices.openCamera(facing);
    if (request !== this.cameraRequests) return this.devices.releaseTrack(track);
    this.camera = { track, facing };
    this.onChange();
  }

  release(): void {
    this.released = true;
    void this.setCamera(null);
    if (this.microphone) this.devices.releaseTrack(this.microphone);
    this.microphone = null;
  }
}
