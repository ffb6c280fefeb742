import { fileTypeOf } from '@kosher/rules/file-types';
import type { SealedFile } from '@kosher/types/attachments';
import type { PlainFile } from './types';

// A name in the store is the media id and a suffix: the kind, `plain`, or `unsent` for the mark on a file that
// exists nowhere else yet.
export const sealedName = ({ mediaId, kind }: Pick<SealedFile, 'mediaId' | 'kind'>) => `${mediaId}.${kind}`;
export const unsentMark = (mediaId: string) => `${mediaId}.unsent`;

/** iOS plays a local file only if its name ends in the right extension. */
export const plainName = ({ key, type }: PlainFile) => `${key}.plain.${fileTypeOf(type ?? '')?.extensions[0] ?? 'bin'}`;

export function readName(name: string) {
  const [mediaId = '', suffix = ''] = name.split('.');
  return { mediaId, suffix };
}
