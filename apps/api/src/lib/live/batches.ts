import type { CodedError } from '@kosher/types/errors';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Gathers writes by broadcast, so that each broadcast costs one commit however many people write to it. */
export class Batches<Item extends { id: string }, Result> {
  private waiting = new Map<string, Waiting<Item, Result>[]>();

  /** `store` gives an outcome for each item, in order. */
  constructor(private readonly store: (liveId: string, items: Item[]) => Promise<(Result | CodedError)[]>) {}

  get empty(): boolean {
    return this.waiting.size === 0;
  }

  /** Settles once the item has been committed or refused. */
  add(item: Item): Promise<Result> {
    const batch = this.waiting.get(item.id) ?? [];
    this.waiting.set(item.id, batch);
    return new Promise((resolve, reject) => batch.push({ item, resolve, reject }));
  }

  /** Resolves to a function that settles what was added, so the caller can send what is more urgent first. */
  async flush(): Promise<() => void> {
    const batches = [...this.waiting];
    this.waiting = new Map();
    const settlers = await Promise.all(batches.map(([liveId, batch]) => this.storeBatch(liveId, batch)));
    return () => settlers.forEach((settle) => settle());
  }

  private async storeBatch(liveId: string, batch: Waiting<Item, Result>[]) {
    try {
      const items = batch.map(({ item }) => item);
      const outcomes = await this.store(liveId, items);
      return () =>
        outcomes.forEach((outcome, at) =>
          outcome instanceof Error ? batch[at]?.reject(outcome) : batch[at]?.resolve(outcome),
        );
    } catch (error) {
      return () => batch.forEach((waiting) => waiting.reject(error));
    }
  }
}
