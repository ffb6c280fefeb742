import {
  callRequests,
  isUnderWay,
  RING_SECONDS,
  type Admission,
  type CallRecord,
  type CallSignal,
  type IceServer,
} from '@kosher/types/calls';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { Person } from '@kosher/types/users';
import { Observable } from '../observable';
import { LocalMedia } from './local-media';
import { PeerLink, type LinkEvents } from './peer-link';
import type { CallView, Facing, Outcome, PhoneParts } from './types';

const SIGNAL_LIFE_MS = 30_000;
/** The server ends the ringing. This is for a device that can no longer hear it do so. */
const LONGEST_RING_MS = (RING_SECONDS + 5) * 1_000;

const ignore = () => undefined;

/** One call as this device lives it, from the first press or ring to its outcome. */
export class Call {
  readonly view: Observable<CallView>;
  private readonly media: LocalMedia;
  private link?: PeerLink;
  /** Set once the server has given the call to this device. */
  private iceServers?: IceServer[];
  /** News that overtook the reply to the invitation or answer. */
  private readonly heardEarly: CallRecord[] = [];
  private earlyOffer?: CallSignal;
  private ringLimit?: ReturnType<typeof setTimeout>;
  private unsentEnd: { id: string; failed: boolean } | null = null;

  constructor(
    private readonly parts: PhoneParts,
    readonly peer: Person,
    readonly video: boolean,
    private record: CallRecord | null = null,
  ) {
    this.view = new Observable<CallView>({
      ...{ phase: record ? 'incoming' : 'placing', outcome: null, problem: null, connectedAt: null },
      ...{ muted: false, camera: null, remote: { audio: null, video: null, muted: false, cameraOn: false } },
    });
    this.media = new LocalMedia(parts.devices, () => {
      const { camera, microphone } = this.media;
      this.link?.update(camera?.track ?? null);
      this.show({ camera, muted: microphone?.enabled === false });
    });
    if (record) this.limitRinging('gone');
  }

  get id() {
    return this.record?.id;
  }

  get phase() {
    return this.view.get().phase;
  }

  async place(): Promise<void> {
    const { realtime } = this.parts.client;
    try {
      if (realtime.link.get() !== 'online') throw new CodedError('OFFLINE');
      await this.media.openMicrophone();
      if (this.video) await this.media.setCamera('user');
      if (this.phase === 'over') return;
      this.enter(await realtime.request(callRequests.invite, { calleeId: this.peer.id, video: this.video }));
    } catch (problem) {
      this.finish('notPlaced', problem);
    }
  }

  async answer(withCamera: boolean): Promise<void> {
    const { id } = this;
    if (!id || this.phase !== 'incoming') return;
    this.show({ phase: 'connecting', problem: null });
    try {
      await this.media.openMicrophone();
      if (withCamera) await this.setCamera('user');
      if (this.view.get().phase === 'over') return;
      this.enter(await this.parts.client.realtime.request(callRequests.answer, { id }));
    } catch (problem) {
      if (hasCode(problem, 'CALL_NOT_RINGING') || this.heardEarly.some((heard) => heard.id === id))
        return this.finish('gone');
      await this.media.setCamera(null);
      if (this.view.get().phase !== 'over') this.show({ phase: 'incoming', problem });
    }
  }

  /** Cancels, declines or ends. */
  hangUp(): void {
    if (this.phase !== 'over') this.end(this.iceServers ? 'ended' : 'gone');
  }

  setMuted(muted: boolean): void {
    this.media.setMuted(muted);
  }

  async setCamera(facing: Facing | null): Promise<void> {
    this.show({ problem: null });
    await this.media.setCamera(facing).catch((problem: unknown) => this.show({ problem }));
  }

  /** The server's word on some call of this account. */
  hear(record: CallRecord): void {
    if (this.phase === 'over') return;
    if (this.phase === 'incoming') return record.id === this.id ? this.finish('gone') : undefined;
    if (!this.iceServers) return void this.heardEarly.push(record);
    if (record.id !== this.id) return;
    this.record = record;
    if (!isUnderWay(record)) this.finish(this.outcomeOf(record));
    else if (record.state === 'active') this.connect(record);
  }

  receive(peerId: string, signal: CallSignal): void {
    const fresh = signal.expiresAt > this.parts.client.clock.now();
    if (peerId !== this.peer.id || signal.callId !== this.id || !fresh) return;
    if (this.link) this.link.receive(signal);
    else this.earlyOffer = signal;
  }

  /** After a reconnection. */
  async catchUp(): Promise<void> {
    if (this.phase === 'over') return this.sendEnd();
    if (!this.id || !this.iceServers) return;
    this.hear((await this.parts.client.realtime.request(callRequests.rejoin, { id: this.id })).call);
  }

  /** Closes a call on this device alone. */
  finish(outcome: Outcome, problem: unknown = null): void {
    if (this.phase === 'over') return;
    clearTimeout(this.ringLimit);
    this.link?.close();
    this.media.release();
    this.show({ phase: 'over', outcome, problem });
    this.writeLine();
  }

  private enter({ call, iceServers }: Admission) {
    this.record = call;
    this.iceServers = iceServers;
    if (this.phase === 'over') return this.end('gone');
    if (call.state === 'ringing') {
      this.show({ phase: 'ringing' });
      this.limitRinging('unanswered');
    }
    for (const record of [call, ...this.heardEarly]) this.hear(record);
  }

  private limitRinging(outcome: Outcome) {
    this.ringLimit = setTimeout(() => this.finish(outcome), LONGEST_RING_MS);
  }

  private connect({ id: callId, callerId }: CallRecord) {
    const { microphone, camera } = this.media;
    if (this.link || !microphone) return;
    clearTimeout(this.ringLimit);
    this.show({ phase: 'connecting' });
    const { client, devices, userId } = this.parts;
    const peer = devices.createPeer({ iceServers: this.iceServers, bundlePolicy: 'max-bundle' });
    this.link = new PeerLink(peer, callerId === userId, microphone, {
      send: (description) => {
        const expiresAt = client.clock.now() + SIGNAL_LIFE_MS;
        this.parts.sendSignal(this.peer.id, { version: 1, callId, expiresAt, ...description }).catch(ignore);
      },
      onRemote: (change) => this.show({ remote: { ...this.view.get().remote, ...change } }),
      onStatus: (status) => this.follow(status),
    });
    this.link.update(camera?.track ?? null);
    if (this.earlyOffer) this.link.receive(this.earlyOffer);
  }

  private follow(status: Parameters<LinkEvents['onStatus']>[0]) {
    const { connectedAt } = this.view.get();
    if (status === 'up') this.show({ phase: 'connected', connectedAt: connectedAt ?? this.parts.client.clock.now() });
    else if (status !== 'down') this.end(connectedAt === null ? 'failed' : 'ended');
    else if (connectedAt !== null) this.show({ phase: 'reconnecting' });
  }

  private end(outcome: Outcome) {
    if (this.id) this.unsentEnd = { id: this.id, failed: outcome === 'failed' };
    this.sendEnd().catch(ignore);
    this.finish(outcome);
  }

  private async sendEnd() {
    if (this.unsentEnd) await this.parts.client.realtime.request(callRequests.end, this.unsentEnd);
    this.unsentEnd = null;
  }

  private outcomeOf({ state, cause }: CallRecord): Outcome {
    if (state === 'declined') return 'declined';
    if (state === 'missed') return cause === 'busy' ? 'busy' : 'unanswered';
    return cause === 'failed' && this.view.get().connectedAt === null ? 'failed' : 'ended';
  }

  private writeLine() {
    const { record, parts } = this;
    if (record?.callerId !== parts.userId) return;
    const { connectedAt } = this.view.get();
    const unconnected = record.state === 'declined' ? 'declined' : 'missed';
    parts
      .writeCallLine(this.peer.id, {
        callId: record.id,
        video: record.video,
        outcome: connectedAt === null ? unconnected : 'ended',
        durationSec:
          connectedAt === null ? 0 : Math.max(0, Math.round((parts.client.clock.now() - connectedAt) / 1_000)),
      })
      .catch(ignore);
  }

  private show(change: Partial<CallView>) {
    this.view.set({ ...this.view.get(), ...change });
  }
}
