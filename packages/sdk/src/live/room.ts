import { CodedError } from '@kosher/types/errors';
import type { LiveSummary, Restriction } from '@kosher/types/live';
import { HOST_PULSE_MS, liveDisplaced, liveEnded, liveEvents, liveFrame, liveStale } from '@kosher/types/live-room';
import type { Controls, Frame, LiveComment, Snapshot } from '@kosher/types/live-room';
import { Observable, type Unsubscribe } from '../observable';
import type { Realtime } from '../realtime';
import { mergeComments } from './comments';
import { Hearts } from './hearts';

export type Seated = Pick<Snapshot, 'seatId' | 'role' | 'live' | 'stage' | 'viewers' | 'muted'> & {
  phase: 'seated';
  /** False while the socket is down or the seat is being taken again. What was on screen stays. */
  connected: boolean;
  comments: readonly LiveComment[];
  markedWise: ReadonlySet<string>;
};

export type RoomState =
  | { phase: 'joining' }
  | Seated
  | { phase: 'ended'; summary: LiveSummary }
  | { phase: 'refused'; error: CodedError }
  | { phase: 'displaced' };

const RETRY_MS = 2_000;

// A socket has one seat in a broadcast, so a room that is closing must have left before the next one joins.
const departures = new WeakMap<Realtime, Promise<unknown>>();

/** One device's place in a broadcast. It joins, and joins again after any break, until it is closed or refused. */
export class LiveRoom {
  readonly state = new Observable<RoomState>({ phase: 'joining' });
  readonly hearts: Hearts;
  private readonly subscriptions: Unsubscribe[];
  private revision = 0;
  private joining?: Promise<void>;
  private joinAgain = false;
  /** Frames that overtook the snapshot which they follow. */
  private early: Frame[] = [];
  private seatId?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly realtime: Realtime,
    readonly id: string,
    private readonly supervising = false,
  ) {
    this.hearts = new Hearts(realtime, id);
    this.subscriptions = [
      realtime.link.subscribe(() => (realtime.link.get() === 'online' ? this.join() : this.update({ connected: false }))),
      realtime.on(liveFrame, (frame) => frame.id === id && this.receive(frame)),
      realtime.on(liveStale, (stale) => stale.id === id && this.join()),
      realtime.on(liveEnded, (end) => end.id === id && this.conclude({ phase: 'ended', summary: end.summary })),
      realtime.on(liveDisplaced, ({ seatId }) => seatId === this.seatId && this.conclude({ phase: 'displaced' })),
    ];
    this.join();
  }

  /** Use the same `clientId` when trying one comment again, so that it is stored once. */
  async comment(clientId: string, body: string, replyToId?: string): Promise<LiveComment> {
    const sent = await this.realtime.request(liveEvents.comment, { id: this.id, clientId, body, replyToId });
    // A published comment comes in a frame, in its place among the others.
    const state = this.state.get();
    if (sent.position === null && state.phase === 'seated' && !state.comments.some(({ id }) => id === sent.id)) {
      this.update({ comments: mergeComments(state.comments, [sent], [], state.stage.pinnedId) });
    }
    return sent;
  }

  async markWise(commentId: string, wise: boolean): Promise<void> {
    await this.realtime.request(liveEvents.markWise, { id: this.id, commentId, wise });
    const state = this.state.get();
    if (state.phase !== 'seated') return;
    const others = [...state.markedWise].filter((id) => id !== commentId);
    this.update({ markedWise: new Set(wise ? [...others, commentId] : others) });
  }

  removeComment(commentId: string) {
    return this.realtime.request(liveEvents.removeComment, { id: this.id, commentId });
  }

  control(changes: Partial<Controls>) {
    return this.realtime.request(liveEvents.control, { id: this.id, ...changes });
  }

  restrict(userId: string, restriction: Restriction | null) {
    return this.realtime.request(liveEvents.restrict, { id: this.id, userId, restriction });
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    const departure = Promise.all([this.joining, this.hearts.stop(), departures.get(this.realtime)])
      .then(() => (this.seatId ? this.realtime.request(liveEvents.leave, { seatId: this.seatId }) : undefined))
      // A socket that is down has already lost its seat.
      .catch(() => undefined);
    departures.set(this.realtime, departure);
  }

  private conclude(state: RoomState) {
    if (this.closed) return;
    this.close();
    this.state.set(state);
  }

  private update(changes: Partial<Seated>) {
    const state = this.state.get();
    if (state.phase === 'seated') this.state.set({ ...state, ...changes });
  }

  private join() {
    if (this.closed || this.realtime.link.get() !== 'online') return;
    this.joinAgain = this.joining !== undefined;
    this.joining ??= this.takeSeat().then(() => {
      this.joining = undefined;
      for (const frame of this.early.splice(0)) this.receive(frame);
      if (this.joinAgain) this.join();
    });
  }

  private async takeSeat() {
    clearTimeout(this.timer);
    await departures.get(this.realtime);
    if (this.closed) return;
    const before = this.state.get();
    const oldest = before.phase === 'seated' ? (before.comments[0]?.position ?? this.revision) : undefined;
    try {
      const event = this.supervising ? liveEvents.supervise : liveEvents.join;
      this.sitDown(await this.realtime.request(event, { id: this.id, fromPosition: oldest }));
    } catch (error) {
      if (error instanceof CodedError && !error.temporary) return this.conclude({ phase: 'refused', error });
      this.update({ connected: false });
      if (!this.closed) this.timer = setTimeout(() => this.join(), RETRY_MS);
    }
  }

  private sitDown({ revision, hearts, comments, markedWise, ...seat }: Snapshot) {
    this.seatId = seat.seatId;
    if (this.closed) return;
    this.revision = revision;
    this.hearts.learn(hearts);
    this.state.set({
      ...seat,
      phase: 'seated',
      connected: true,
      comments: mergeComments([], comments, [], seat.stage.pinnedId),
      markedWise: new Set(markedWise),
    });
    if (seat.role === 'host') this.pulseLater();
  }

  private pulseLater() {
    clearTimeout(this.timer);
    if (this.closed) return;
    this.timer = setTimeout(() => {
      this.realtime.request(liveEvents.pulse, { id: this.id }).then(
        () => this.pulseLater(),
        () => this.join(),
      );
    }, HOST_PULSE_MS);
  }

  private receive(frame: Frame) {
    if (this.joining) return void this.early.push(frame);
    const state = this.state.get();
    if (state.phase !== 'seated') return;
    if (frame.after > this.revision) return this.join();
    this.hearts.learn(frame.hearts);

    const { stage = state.stage, viewers } = frame;
    const isNews = frame.revision > this.revision;
    const comments = isNews ? mergeComments(state.comments, frame.comments, frame.removedIds, stage.pinnedId) : state.comments;
    if (isNews) this.revision = frame.revision;
    if (frame.stage || viewers !== state.viewers || comments !== state.comments) this.update({ stage, viewers, comments });
  }
}
