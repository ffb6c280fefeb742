import type { FileStore } from '@kosher/sdk/media/types';
import { Directory, File, Paths } from 'expo-file-system';
import { onDisk, readRange, writeRange } from './media/disk';

export function fileStoreFor(userId: string): FileStore {
  const folder = new Directory(Paths.document, 'files', userId);
  const read: FileStore['read'] = (name, offset, length) => readRange(new File(folder, name), offset, length);
  return {
    // Each part crosses to native code as base64, on the thread that also draws the screen.
    chunksPerPart: 2,
    sizeOf: (name) =>
      onDisk(() => {
        const file = new File(folder, name);
        return file.exists ? file.size : 0;
      }),
    read,
    bodyOf: async (name, offset, length) => (await read(name, offset, length)).buffer,
    write: (name, offset, bytes) => writeRange(new File(folder, name), offset, bytes),
    remove: (name) =>
      onDisk(() => {
        const file = new File(folder, name);
        if (file.exists) file.delete();
      }),
    list: () => onDisk(() => (folder.exists ? folder.list() : []).map(({ name, size }) => ({ name, size: size ?? 0 }))),
  };
}
