import { constants } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from '@kosher/sdk/media/types';

/** A device's file store in a folder. A second store on the same folder is that device after a restart. */
export function folderFileStore(folder: string, chunksPerPart = 16): FileStore {
  const sizeOf = (name: string) =>
    stat(join(folder, name)).then(
      ({ size }) => size,
      () => 0,
    );

  async function read(name: string, offset: number, length: number) {
    const file = await open(join(folder, name));
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, offset).finally(() => file.close());
    return bytesRead === length ? bytes : bytes.slice(0, bytesRead);
  }

  return {
    chunksPerPart,
    sizeOf,
    read,
    bodyOf: async (name, offset, length) => (await read(name, offset, length)).buffer,
    async write(name, offset, bytes) {
      await mkdir(folder, { recursive: true });
      const file = await open(join(folder, name), constants.O_WRONLY | constants.O_CREAT);
      await file.write(bytes, 0, bytes.length, offset).finally(() => file.close());
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    async list() {
      const names = await readdir(folder).catch(() => []);
      return Promise.all(names.map(async (name) => ({ name, size: await sizeOf(name) })));
    },
  };
}
