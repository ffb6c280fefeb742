import { CodedError } from '@kosher/types/errors';
import { Observable } from '../observable';
import type { Run } from './parts';
import type { TransferOptions, TransferState } from './types';

interface Job {
  controller: AbortController;
  done: Promise<unknown>;
}

interface Tracked {
  state: Observable<TransferState>;
  /** What the store holds of the file. */
  look: () => Promise<TransferState>;
  job?: Job & { direction: Direction };
}

type Direction = 'uploading' | 'downloading';

export interface FileRef {
  mediaId: string;
  look: Tracked['look'];
}

/** Knows what is running, so that a file moves once however many ask, and anyone can watch or stop it. */
export class Tracker {
  private readonly files = new Map<string, Tracked>();
  private readonly jobs = new Set<Job>();

  stateOf(ref: FileRef): Observable<TransferState> {
    const file = this.track(ref);
    if (file.state.get().status === 'unknown') void this.refresh(file);
    return file.state;
  }

  /** Runs work that belongs to no stored file, or that many may do at once. */
  run<Result>(options: TransferOptions, work: (run: Run) => Promise<Result>): Promise<Result> {
    return this.start(options, work).done;
  }

  move<Result>(ref: FileRef, direction: Direction, options: TransferOptions, work: (run: Run) => Promise<Result>) {
    const file = this.track(ref);
    const running = file.job?.direction === direction ? file.job : this.begin(file, direction, work);
    const { signal, onProgress } = options;
    const abort = () => running.controller.abort();
    const unsubscribe = file.state.subscribe(() => {
      const state = file.state.get();
      if (state.status === direction) onProgress?.(state.fraction);
    });
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    return (running.done as Promise<Result>).finally(() => {
      unsubscribe();
      signal?.removeEventListener('abort', abort);
    });
  }

  isMoving(mediaId: string): boolean {
    return this.files.get(mediaId)?.job !== undefined;
  }

  async cancel(mediaId: string): Promise<void> {
    const job = this.files.get(mediaId)?.job;
    job?.controller.abort();
    await Promise.allSettled([job?.done]);
  }

  async cancelAll(): Promise<void> {
    for (const job of this.jobs) job.controller.abort();
    await Promise.allSettled([...this.jobs].map((job) => job.done));
  }

  async storeChanged(mediaIds: string[]): Promise<void> {
    await Promise.all(mediaIds.flatMap((id) => this.files.get(id) ?? []).map((file) => this.refresh(file)));
  }

  private track({ mediaId, look }: FileRef): Tracked {
    const file = this.files.get(mediaId) ?? { state: new Observable<TransferState>({ status: 'unknown' }), look };
    this.files.set(mediaId, file);
    return file;
  }

  private async refresh(file: Tracked): Promise<void> {
    const before = file.state.get();
    const found = await file.look().catch((error: unknown) => failure(error));
    if (!file.job && file.state.get() === before) file.state.set(found);
  }

  private start<Result>({ signal, onProgress }: TransferOptions, work: (run: Run) => Promise<Result>) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    const done = work({ signal: controller.signal, report: (fraction) => onProgress?.(fraction) }).finally(() => {
      this.jobs.delete(job);
      signal?.removeEventListener('abort', abort);
    });
    const job = { controller, done };
    this.jobs.add(job);
    return job;
  }

  private begin(file: Tracked, direction: Direction, work: (run: Run) => Promise<unknown>) {
    let shown = -1;
    const onProgress = (fraction: number) => {
      if (fraction < 1 && fraction - shown < 0.01) return;
      file.state.set({ status: direction, fraction: (shown = fraction) });
    };
    const job = this.start({ onProgress }, async (run) => {
      let outcome: TransferState | undefined;
      try {
        return await work(run);
      } catch (error) {
        if (!run.signal.aborted) outcome = failure(error);
        throw error;
      } finally {
        outcome ??= await file.look().catch(failure);
        file.job = undefined;
        file.state.set(outcome);
      }
    });
    return (file.job = { ...job, direction });
  }
}

const failure = (error: unknown): TransferState => ({
  status: 'failed',
  error: error instanceof CodedError ? error : new CodedError('DEVICE_STORAGE_FAILED'),
});
