import type { FileStore } from '@kosher/sdk/media/types';
import { CodedError } from '@kosher/types/errors';

type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };

const isNamed = (error: unknown, name: string) => error instanceof DOMException && error.name === name;

function refuse(error: unknown): never {
  throw new CodedError(isNamed(error, 'QuotaExceededError') ? 'DEVICE_FULL' : 'DEVICE_STORAGE_FAILED');
}

const ifMissing =
  <Value>(value: Value) =>
  (error: unknown) =>
    isNamed(error, 'NotFoundError') ? value : refuse(error);

async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (folder as Folder).keys()) names.push(name);
  return names;
}

/** Chromium collects the buffers of its own APIs late, by the hundred megabytes. Posted to nobody, they go at once. */
function discard(buffers: Uint8Array[]) {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(
    null,
    buffers.map(({ buffer }) => buffer),
  );
  port1.close();
}

/**
 * The origin's private file system. Appending to a file there copies all of it first, so each file is a folder of
 * parts, named by their offsets. A part appears whole or not at all, and no tab holds a lock.
 */
export function fileStoreFor(userId: string): FileStore {
  const root = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(userId, { create: true });
  const folderOf = async (name: string, create = false) => (await root()).getDirectoryHandle(name, { create });
  const partAt = async (folder: FileSystemDirectoryHandle, offset: number) =>
    (await folder.getFileHandle(String(offset))).getFile();
  const offsetsIn = async (folder: FileSystemDirectoryHandle) =>
    (await namesIn(folder))
      .map(Number)
      .filter(Number.isInteger)
      .sort((a, b) => a - b);

  async function measure(name: string) {
    const folder = await folderOf(name);
    const last = (await offsetsIn(folder)).at(-1);
    return last === undefined ? 0 : last + (await partAt(folder, last)).size;
  }
  const sizeOf = (name: string) => measure(name).catch(ifMissing(0));

  async function rangeOf(name: string, offset: number, length: number): Promise<Blob> {
    const folder = await folderOf(name);
    const starts = (await offsetsIn(folder)).filter(
      (start, at, all) => start < offset + length && (all[at + 1] ?? Infinity) > offset,
    );
    const skipped = offset - (starts[0] ?? 0);
    return new Blob(await Promise.all(starts.map((start) => partAt(folder, start)))).slice(skipped, skipped + length);
  }

  async function writePart(name: string, offset: number, bytes: BufferSource) {
    const part = await (await folderOf(name, true)).getFileHandle(String(offset), { create: true });
    const stream = await part.createWritable();
    await stream.write(bytes);
    await stream.close();
  }

  return {
    chunksPerPart: 16,
    discard,
    sizeOf,
    read: (name, offset, length) =>
      rangeOf(name, offset, length)
        .then(async (range) => new Uint8Array(await range.arrayBuffer()))
        .catch(refuse),
    bodyOf: (name, offset, length) => rangeOf(name, offset, length).catch(refuse),
    write: (name, offset, bytes) => writePart(name, offset, bytes).catch(refuse),
    remove: (name) =>
      root()
        .then((folder) => folder.removeEntry(name, { recursive: true }))
        .catch(ifMissing(undefined)),
    async list() {
      const names = await root().then(namesIn).catch(refuse);
      return Promise.all(names.map(async (name) => ({ name, size: await sizeOf(name) })));
    },
  };
}
