export type Unsubscribe = () => void;

/** A value that changes, in the shape that React's useSyncExternalStore takes. */
export interface Watchable<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export class Observable<Value> implements Watchable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }
}
