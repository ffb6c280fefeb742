import { splitIntoChunks, type Primitives } from '@kosher/crypto/attachment';
import { CodedError } from '@kosher/types/errors';
import type { Client } from '../client';
import type { Bytes, FileStore } from './types';

/** What every transfer works with. */
export interface Workbench {
  client: Client;
  store: FileStore;
  primitivesFor: (size: number) => Promise<Primitives>;
  /** Runs one request that moves a part, when its turn comes. */
  inTurn: <Result>(request: () => Promise<Result>) => Promise<Result>;
}

export interface Run {
  signal: AbortSignal;
  report: (fraction: number) => void;
}

export interface Part {
  offset: number;
  length: number;
}

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CodedError('CANCELLED');
}

/** The ranges from `start` to `end`, cut at each multiple of `partBytes`. */
export function partsOf(start: number, end: number, partBytes: number): Part[] {
  const parts: Part[] = [];
  for (let offset = start; offset < end;) {
    const next = Math.min(end, offset - (offset % partBytes) + partBytes);
    parts.push({ offset, length: next - offset });
    offset = next;
  }
  return parts;
}

/** Handles the parts in order, fetching each while the one before it is handled. */
export async function eachPart<Value>(
  parts: Part[],
  signal: AbortSignal,
  fetchPart: (part: Part) => Promise<Value>,
  handle: (value: Value, part: Part) => Promise<void>,
): Promise<void> {
  let handling = Promise.resolve();
  for (const part of parts) {
    const fetching = signal.aborted ? Promise.reject(new CodedError('CANCELLED')) : fetchPart(part);
    // Both must end before a failure is passed on, or a write could land after the clean-up.
    await Promise.allSettled([fetching, handling]);
    await handling;
    handling = handle(await fetching, part);
  }
  await handling;
}

export const hashChunks = (primitives: Primitives, bytes: Uint8Array, chunkBytes: number) =>
  Promise.all(splitIntoChunks(bytes, chunkBytes).map((chunk) => primitives.hash(chunk)));

/** Joins the chunks, and discards them. */
export function joinChunks(store: FileStore, chunks: Uint8Array[]): Bytes {
  const joined = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  store.discard?.(chunks);
  return joined;
}
