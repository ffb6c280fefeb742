interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: whatever arrives while one batch is being written makes up the next. A lone item waits for nothing.
 * `run` gives a result or an error for each item, in order.
 */
export class Batcher<Item, Result> {
  private readonly waiting: Waiter<Item, Result>[] = [];
  private running = false;

  constructor(
    private readonly run: (items: Item[]) => Promise<(Result | Error)[]>,
    private readonly largest: number,
  ) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      if (!this.running) this.schedule();
    });
  }

  // The embedded database never yields to the event loop, so sockets are read between batches.
  private schedule() {
    this.running = this.waiting.length > 0;
    if (this.running) setImmediate(() => void this.flush());
  }

  private async flush() {
    const batch = this.waiting.splice(0, this.largest);
    try {
      const outcomes = await this.run(batch.map(({ item }) => item));
      batch.forEach((waiter, at) => {
        const outcome = outcomes[at];
        if (outcome instanceof Error) waiter.reject(outcome);
        else waiter.resolve(outcome as Result);
      });
    } catch (error) {
      for (const waiter of batch) waiter.reject(error);
    }
    this.schedule();
  }
}
