import { CodedError } from '@kosher/types/errors';
import { MEGABYTE } from '@kosher/types/media-limits';
import { FileMode, Paths, type File, type FileHandle } from 'expo-file-system';

const NEARLY_FULL = 16 * MEGABYTE;

/** expo-file-system is synchronous, so each call first lets the screen draw. Its errors do not name a full disk. */
export async function onDisk<Result>(work: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve));
  try {
    return work();
  } catch {
    throw new CodedError(Paths.availableDiskSpace < NEARLY_FULL ? 'DEVICE_FULL' : 'DEVICE_STORAGE_FAILED');
  }
}

function at<Result>(file: File, mode: FileMode, offset: number, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export const readRange = (file: File, offset: number, length: number) =>
  onDisk(() => at(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)));

export const writeRange = (file: File, offset: number, bytes: Uint8Array) =>
  onDisk(() => {
    if (!file.exists) file.create({ intermediates: true });
    at(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  });
