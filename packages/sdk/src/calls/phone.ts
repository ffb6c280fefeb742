import { callAnswered, callEnded, callInvited, callRequests, callSignal, type CallInvitation } from '@kosher/types/calls';
import type { Person } from '@kosher/types/users';
import { Observable, type Unsubscribe } from '../observable';
import { Call } from './call';
import type { PhoneParts } from './types';

/** Places and receives one device's calls, one at a time. */
export class Phone {
  /** The call to show. One that is over stays until it is dismissed or another takes its place. */
  readonly current = new Observable<Call | null>(null);
  private latest: Call | null = null;

  constructor(private readonly parts: PhoneParts) {}

  /** Listens until the returned function is called, which also hangs up. */
  start(): Unsubscribe {
    const { realtime } = this.parts.client;
    const subscriptions = [
      realtime.on(callInvited, (invitation) => this.ring(invitation)),
      realtime.on(callAnswered, (record) => this.latest?.hear(record)),
      realtime.on(callEnded, (record) => this.latest?.hear(record)),
      realtime.link.subscribe(() => this.catchUp()),
    ];
    this.catchUp();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      // A call that is only ringing here may still be answered on another device.
      if (this.latest?.phase === 'incoming') this.latest.finish('gone');
      this.latest?.hangUp();
    };
  }

  async place(peer: Person, video: boolean): Promise<void> {
    if (this.engaged) return;
    const call = this.take(new Call(this.parts, peer, video));
    await call.place();
    // An invitation that came meanwhile was passed over.
    if (call.phase === 'over') this.catchUp();
  }

  dismiss(): void {
    if (!this.engaged) this.current.set(null);
  }

  /** Give it whatever arrives on the messenger's signal channel. */
  receiveSignal(peerId: string, data: unknown): void {
    const signal = callSignal.safeParse(data);
    if (signal.success) this.latest?.receive(peerId, signal.data);
  }

  private get engaged() {
    return this.latest !== null && this.latest.phase !== 'over';
  }

  private ring({ call, from }: CallInvitation) {
    // If this device is calling the same person, the server joins the two calls.
    if (!this.engaged && call.id !== this.latest?.id) this.take(new Call(this.parts, from, call.video, call));
  }

  private take(call: Call): Call {
    this.latest = call;
    this.current.set(call);
    call.view.subscribe(() => {
      if (call.view.get().outcome === 'gone' && this.latest === call) this.current.set(null);
    });
    return call;
  }

  private catchUp() {
    const { realtime } = this.parts.client;
    if (realtime.link.get() !== 'online') return;
    const known = this.latest;
    const ask = async () => {
      await known?.catchUp();
      const invitation = await realtime.request(callRequests.ringing, {});
      if (known?.phase === 'incoming' && known.id !== invitation?.call.id) known.finish('gone');
      if (invitation) this.ring(invitation);
    };
    // The next connection asks again.
    ask().catch(() => undefined);
  }
}
