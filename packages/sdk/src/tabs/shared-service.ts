import { CodedError } from '@kosher/types/errors';
import mitt from 'mitt';
import type { Unsubscribe, Watchable } from '../observable';
import { openView, runAction, type Named, type Shareable, type TabChannel, type TabMessage } from './protocol';
import { serveTabs } from './serve';

export type ViewValue<S extends Shareable, Name extends keyof S['views']> = ReturnType<
  ReturnType<S['views'][Name]>['get']
>;
export type EventPayload<S extends Shareable, Name extends keyof S['events']> = Parameters<
  Parameters<S['events'][Name]>[0]
>[0];

interface Call extends Named {
  taken: boolean;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

interface View extends Named, Watchable<unknown> {
  value: unknown;
  listeners: Set<() => void>;
  detach?: Unsubscribe;
}

/**
 * One tab's handle on a service that exactly one tab runs. It works the same before any tab has started the
 * service, while another runs it, and after this one takes over.
 */
export class SharedService<S extends Shareable> {
  readonly actions: S['actions'];
  private readonly calls = new Map<string, Call>();
  private readonly views = new Map<string, View>();
  private readonly events = mitt<Record<string, unknown>>();
  private readonly stops: Unsubscribe[];
  private local: S | null = null;
  private ownerId: string | null = null;
  private callCount = 0;
  private closed = false;

  constructor(
    private readonly channel: TabChannel,
    private readonly tabId: string,
  ) {
    const bound: Record<string, (...args: unknown[]) => Promise<unknown>> = {};
    this.actions = new Proxy(bound, {
      get: (_, name: string) => (bound[name] ??= (...args) => this.call({ name, args })),
    });
    this.stops = [channel.listen((message) => this.receive(message))];
    channel.post({ type: 'whoOwns' });
  }

  /** The value is undefined until the owner has answered. */
  view<Name extends keyof S['views'] & string>(name: Name, ...args: Parameters<S['views'][Name]>) {
    const key = JSON.stringify([name, ...args]);
    return (this.views.get(key) ?? this.addView(key, { name, args })) as Watchable<ViewValue<S, Name> | undefined>;
  }

  on<Name extends keyof S['events'] & string>(name: Name, listener: (payload: EventPayload<S, Name>) => void) {
    const receive = listener as (payload: unknown) => void;
    this.events.on(name, receive);
    return () => this.events.off(name, receive);
  }

  /** Call it once this tab holds the lock and has started the service. */
  own(service: S) {
    if (this.closed) return;
    this.local = service;
    for (const [name, listen] of Object.entries(service.events)) {
      const relay = (payload: unknown) => {
        this.channel.post({ type: 'event', name, payload });
        this.events.emit(name, payload);
      };
      this.stops.push(listen(relay));
    }
    this.stops.push(serveTabs(service, this.channel, this.tabId));
    this.follow(this.tabId);
  }

  close() {
    this.closed = true;
    for (const stop of this.stops.splice(0)) stop();
    for (const view of this.views.values()) this.detach(view);
    for (const call of this.calls.values()) call.reject(new CodedError('CANCELLED'));
    this.calls.clear();
  }

  private call(named: Named): Promise<unknown> {
    if (this.closed) return Promise.reject(new CodedError('CANCELLED'));
    return new Promise((resolve, reject) => {
      const callId = `${this.tabId}/${this.callCount++}`;
      const call = { ...named, taken: false, resolve, reject };
      this.calls.set(callId, call);
      this.dispatch(callId, call);
    });
  }

  private dispatch(callId: string, { name, args, resolve, reject }: Call) {
    if (this.local) {
      this.calls.delete(callId);
      runAction(this.local, { name, args }).then(resolve, reject);
    } else if (this.ownerId) this.channel.post({ type: 'call', ownerId: this.ownerId, callId, name, args });
  }

  private addView(key: string, named: Named): View {
    const view: View = {
      ...named,
      value: undefined,
      listeners: new Set(),
      get: () => view.value,
      subscribe: (listener) => {
        view.listeners.add(listener);
        if (!view.detach) this.attach(key, view);
        return () => {
          view.listeners.delete(listener);
          if (view.listeners.size === 0) this.detach(view);
        };
      },
    };
    this.views.set(key, view);
    return view;
  }

  private attach(key: string, view: View) {
    if (this.closed) return;
    const { tabId, channel } = this;
    if (this.local) {
      const source = openView(this.local, view);
      view.detach = source.subscribe(() => this.show(view, source.get()));
      this.show(view, source.get());
    } else if (this.ownerId) {
      channel.post({ type: 'watch', tabId, key, name: view.name, args: view.args });
      view.detach = () => channel.post({ type: 'unwatch', tabId, key });
    }
  }

  private detach(view: View) {
    view.detach?.();
    view.detach = undefined;
    // What nobody watches goes stale, and may since have been deleted.
    view.value = undefined;
  }

  private show(view: View, value: unknown) {
    view.value = value;
    for (const listener of [...view.listeners]) listener();
  }

  private follow(ownerId: string) {
    if (ownerId === this.ownerId) return;
    this.ownerId = ownerId;
    for (const [key, view] of this.views) if (view.listeners.size > 0) this.attach(key, view);
    for (const [callId, call] of [...this.calls]) {
      if (!call.taken) {
        this.dispatch(callId, call);
        continue;
      }
      // The last owner may have carried it out before closing, so it is not safe to repeat.
      this.calls.delete(callId);
      call.reject(new CodedError('UNAVAILABLE'));
    }
  }

  private receive(message: TabMessage) {
    if (this.local) return;
    if (message.type === 'owner') this.follow(message.ownerId);
    else if (message.type === 'event') this.events.emit(message.name, message.payload);
    else if (message.type === 'value') {
      const view = this.views.get(message.key);
      if (view?.detach) this.show(view, message.value);
    } else if (message.type === 'taken') {
      const call = this.calls.get(message.callId);
      if (call) call.taken = true;
    } else if (message.type === 'result') {
      const call = this.calls.get(message.callId);
      this.calls.delete(message.callId);
      if (message.error) call?.reject(CodedError.fromBody(message.error));
      else call?.resolve(message.value);
    }
  }
}
