import type { Context } from '../context';

type Listener<Payload> = (ctx: Context, payload: Payload) => unknown;

export interface Subscription {
  topic: object;
  listener: Listener<never>;
}

/** Something that happens in one area and that others act on, without the first importing them. */
export class Topic<Payload> {
  /** Runs each listener in turn, in this process and inside the caller's transaction, if any. */
  async publish(ctx: Context, payload: Payload): Promise<void> {
    for (const listener of ctx.events.listenersOf(this)) await (listener as Listener<Payload>)(ctx, payload);
  }

  subscribe(listener: Listener<Payload>): Subscription {
    return { topic: this, listener };
  }
}

export class Events {
  private readonly subscriptions: Subscription[] = [];

  add(subscriptions: Subscription[]): void {
    this.subscriptions.push(...subscriptions);
  }

  listenersOf(topic: object): Listener<never>[] {
    return this.subscriptions.filter((entry) => entry.topic === topic).map((entry) => entry.listener);
  }
}
