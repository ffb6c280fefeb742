import { CodedError } from '@kosher/types/errors';
import { browserFile } from './media/browser-file';
import type { FileWriter, LocalFile } from './media/types';

const SCRATCH = 'large-file';

export const clearLargeFiles = (): Promise<void> =>
  navigator.storage
    .getDirectory()
    .then((root) => root.removeEntry(SCRATCH))
    .catch(() => undefined);

/** On disk from the start, where a Blob of a gigabyte would stay in the browser's memory. */
export async function writeLargeFile(name: string, type: string, write: FileWriter): Promise<LocalFile> {
  const handle = await (await navigator.storage.getDirectory()).getFileHandle(SCRATCH, { create: true });
  const stream = await handle.createWritable();
  try {
    await write((bytes) => stream.write(bytes));
    await stream.close();
  } catch (error) {
    await stream.abort().finally(clearLargeFiles);
    throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new CodedError('DEVICE_FULL') : error;
  }
  const file = browserFile(new Blob([await handle.getFile()], { type }), name);
  return {
    ...file,
    release() {
      file.release();
      void clearLargeFiles();
    },
  };
}
