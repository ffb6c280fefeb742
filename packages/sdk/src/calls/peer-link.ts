import type { CallSignal } from '@kosher/types/calls';
import { z } from 'zod';
import type { RemoteMedia } from './types';

export type Description = Pick<CallSignal, 'type' | 'round' | 'sdp'>;

export interface LinkEvents {
  send(description: Description): void;
  onRemote(change: Partial<RemoteMedia>): void;
  /** `closed`: the other side hung up. `lost`: it has been down for too long. */
  onStatus(status: 'up' | 'down' | 'closed' | 'lost'): void;
}

const CHECK_MS = 3_000;
const CHECKS_BEFORE_GIVING_UP = 10;
const GATHER_MS = 2_000;

const switches = z.object({ muted: z.boolean(), cameraOn: z.boolean() });

/**
 * The media connection of one call. Only the caller makes offers, so they never collide. Each description carries its
 * candidates and is repeated until it is answered, so a lost signal costs only time.
 */
export class PeerLink {
  private readonly channel: RTCDataChannel;
  private readonly checks = setInterval(() => this.check(), CHECK_MS);
  private checksWhileDown = 0;
  private justAnswered = false;
  private round = 0;
  private steps: Promise<unknown> = Promise.resolve();
  private closed = false;
  private camera: MediaStreamTrack | null = null;

  constructor(
    private readonly peer: RTCPeerConnection,
    private readonly calling: boolean,
    private readonly microphone: MediaStreamTrack,
    private readonly events: LinkEvents,
  ) {
    this.channel = peer.createDataChannel('switches', { negotiated: true, id: 0 });
    this.channel.addEventListener('open', () => this.tellSwitches());
    this.channel.addEventListener('close', () => this.report('closed'));
    this.channel.addEventListener('message', ({ data }) => this.queue(() => events.onRemote(switches.parse(JSON.parse(String(data))))));
    peer.addEventListener('track', ({ track }) => events.onRemote({ [track.kind]: track }));
    peer.addEventListener('connectionstatechange', () => this.report(peer.connectionState === 'connected' ? 'up' : 'down'));
    if (!calling) return;
    // Video is always negotiated, so that either side can start its camera later without another offer.
    for (const kind of ['audio', 'video']) peer.addTransceiver(kind, { direction: 'sendrecv' });
    this.queue(() => this.offer());
  }

  receive({ type, round, sdp }: Description): void {
    this.queue(async () => {
      if (this.calling) {
        if (type !== 'answer' || round !== this.round || this.peer.signalingState !== 'have-local-offer') return;
        this.justAnswered = true;
        return this.peer.setRemoteDescription({ type, sdp });
      }
      if (type !== 'offer' || round < this.round) return;
      if (round === this.round) return this.sendDescription();
      await this.peer.setRemoteDescription({ type, sdp });
      for (const transceiver of this.peer.getTransceivers()) transceiver.direction = 'sendrecv';
      await this.attachTracks();
      await this.describe(round, await this.peer.createAnswer());
    });
  }

  /** Call it when the camera or the microphone's `enabled` has changed. */
  update(camera: MediaStreamTrack | null): void {
    this.camera = camera;
    this.queue(() => this.attachTracks());
    this.tellSwitches();
  }

  close(): void {
    this.closed = true;
    clearInterval(this.checks);
    this.peer.close();
  }

  private check() {
    const { connectionState, signalingState } = this.peer;
    this.checksWhileDown = connectionState === 'connected' ? 0 : this.checksWhileDown + 1;
    if (this.checksWhileDown >= CHECKS_BEFORE_GIVING_UP) return this.report('lost');
    const stalled = !['connected', 'connecting'].includes(connectionState) && !this.justAnswered;
    this.justAnswered = false;
    if (!this.calling || (!stalled && signalingState === 'stable')) return;
    const { round } = this;
    this.queue(() => {
      if (round !== this.round || this.justAnswered) return;
      return this.peer.signalingState === 'stable' ? this.offer() : this.sendDescription();
    });
  }

  private async offer() {
    await this.attachTracks();
    await this.describe(this.round + 1, await this.peer.createOffer({ iceRestart: this.round > 0 }));
  }

  private async describe(round: number, description: RTCSessionDescriptionInit) {
    const gathered = new Promise<void>((resolve) => {
      const finish = () => {
        clearTimeout(patience);
        this.peer.removeEventListener('icecandidate', onCandidate);
        resolve();
      };
      const onCandidate = ({ candidate }: RTCPeerConnectionIceEvent) => candidate ?? finish();
      // Later rounds wait longer, in case a slow relay is why the first one failed.
      const patience = setTimeout(finish, GATHER_MS * Math.min(round, 3));
      this.peer.addEventListener('icecandidate', onCandidate);
    });
    await this.peer.setLocalDescription(description);
    await gathered;
    this.round = round;
    this.sendDescription();
  }

  private sendDescription() {
    const sdp = this.peer.localDescription?.sdp;
    if (sdp && !this.closed) this.events.send({ type: this.calling ? 'offer' : 'answer', round: this.round, sdp });
  }

  private async attachTracks() {
    const [audio, video] = this.peer.getTransceivers();
    await audio?.sender.replaceTrack(this.microphone);
    await video?.sender.replaceTrack(this.camera);
  }

  private tellSwitches() {
    if (this.channel.readyState !== 'open') return;
    this.channel.send(JSON.stringify({ muted: !this.microphone.enabled, cameraOn: this.camera !== null }));
  }

  private report(status: Parameters<LinkEvents['onStatus']>[0]) {
    if (!this.closed) this.events.onStatus(status);
  }

  /** A step that fails is made good by the next check, or the call gives up and says so. */
  private queue(step: () => unknown) {
    this.steps = this.steps.then(() => this.closed || step()).catch(() => undefined);
  }
}
