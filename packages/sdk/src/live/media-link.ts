import { Observable } from '../observable';
import type { Exchange } from './signalling';

/** The part of RTCPeerConnection that a link uses. */
export interface Peer {
  readonly connectionState: string;
  createOffer(): Promise<{ type: string; sdp?: string }>;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

/** `struggling` is still trying, after failures enough that the user should be told. */
export type LinkStatus = 'connecting' | 'connected' | 'struggling';

const CONNECT_WITHIN_MS = 10_000;
/** A connection that drops for a moment often mends itself. */
const MEND_WITHIN_MS = 2_000;
const FIRST_RETRY_MS = 300;
const LONGEST_RETRY_MS = 3_000;
const STRUGGLING_AFTER_MS = 12_000;

/** Keeps one WHIP or WHEP session up, making a new peer whenever the last one fails. */
export class MediaLink {
  readonly status = new Observable<LinkStatus>('connecting');
  private peer?: Peer;
  private timer?: ReturnType<typeof setTimeout>;
  private patience?: ReturnType<typeof setTimeout>;
  private failures = 0;

  /** `makePeer` gives a peer with its transceivers added. */
  constructor(
    private readonly makePeer: () => Peer,
    private readonly exchange: Exchange,
  ) {
    this.waitPatiently();
    this.connect();
  }

  /** Negotiates afresh, as when there is a track to add. */
  restart(): void {
    this.failures = 0;
    this.retry();
  }

  close(): void {
    clearTimeout(this.patience);
    this.dropPeer();
  }

  private connect() {
    const peer = (this.peer = this.makePeer());
    this.retryUnlessConnected(CONNECT_WITHIN_MS);
    peer.addEventListener('connectionstatechange', () => peer === this.peer && this.follow(peer.connectionState));
    this.negotiate(peer).catch(() => peer === this.peer && this.retry());
  }

  // The server learns this device's address from its first packet, so there are no candidates to wait for.
  private async negotiate(peer: Peer) {
    const { sdp = '' } = await peer.createOffer();
    await peer.setLocalDescription({ type: 'offer', sdp });
    const answer = await this.exchange(sdp);
    if (peer === this.peer) await peer.setRemoteDescription({ type: 'answer', sdp: answer });
  }

  private follow(connectionState: string) {
    if (connectionState === 'failed' || connectionState === 'closed') return this.retry();
    if (connectionState === 'disconnected') return this.retryUnlessConnected(MEND_WITHIN_MS);
    if (connectionState !== 'connected') return;
    clearTimeout(this.timer);
    clearTimeout(this.patience);
    this.failures = 0;
    this.status.set('connected');
  }

  private retryUnlessConnected(withinMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retry(), withinMs);
  }

  private retry() {
    this.dropPeer();
    if (this.status.get() === 'connected') this.waitPatiently();
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    this.timer = setTimeout(() => this.connect(), ceiling * (0.5 + Math.random() / 2));
  }

  private waitPatiently() {
    this.status.set('connecting');
    this.patience = setTimeout(() => this.status.set('struggling'), STRUGGLING_AFTER_MS);
  }

  private dropPeer() {
    clearTimeout(this.timer);
    const { peer } = this;
    this.peer = undefined;
    peer?.close();
  }
}
