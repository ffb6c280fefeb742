import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { resource } from './resources';
import { s3Store } from './s3-store';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Finished files. Nothing in it ever changes. */
export interface MediaStore {
  /** Takes over a file from the staging folder, and resolves once it would survive a power cut. */
  put(name: string, stagedPath: string): Promise<void>;
  /** Rejects with the code ENOENT if there is no such file. */
  read(name: string, range?: ByteRange): Promise<Readable>;
  remove(name: string): Promise<void>;
}

async function flush(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

function folderStore(root: string): MediaStore {
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  return {
    async put(name, stagedPath) {
      const path = pathOf(name);
      await mkdir(dirname(path), { recursive: true });
      await flush(stagedPath);
      await rename(stagedPath, path);
      await flush(dirname(path));
    },
    read: async (name, range) =>
      createReadStream('', { fd: await open(pathOf(name)), ...range, highWaterMark: 1 << 18 }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

export const mediaStoreOf = resource(({ config }) =>
  config.S3_URL ? s3Store(config.S3_URL) : folderStore(join(config.DATA_DIR, 'media')),
);

export const thumbnailName = (key: string) => `${key}.small`;
