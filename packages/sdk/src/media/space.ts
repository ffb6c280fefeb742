import type { StoredKind } from '@kosher/types/media-limits';
import { readName, unsentMark } from './names';
import type { FileStore, SpaceUsed } from './types';

/** Every stored file, with what it counts as. */
export async function inventory(store: FileStore) {
  const files = await store.list();
  const names = new Set(files.map(({ name }) => name));
  return files.map((file) => {
    const { mediaId, suffix } = readName(file.name);
    return { ...file, mediaId, group: names.has(unsentMark(mediaId)) ? 'unsent' : (suffix as StoredKind | 'plain') };
  }) satisfies { group: keyof SpaceUsed }[];
}

export async function spaceUsed(store: FileStore): Promise<SpaceUsed> {
  const used: SpaceUsed = { image: 0, video: 0, audio: 0, file: 0, archive: 0, plain: 0, unsent: 0 };
  for (const { group, size } of await inventory(store)) used[group] += size;
  return used;
}
