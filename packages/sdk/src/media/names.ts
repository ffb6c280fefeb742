import type { SealedFile } from '@kosher/types/attachments';

// A name in the store is the media id and one suffix: the kind, `plain`, or `unsent` for the mark on a file that
// exists nowhere else yet.
export const sealedName = ({ mediaId, kind }: Pick<SealedFile, 'mediaId' | 'kind'>) => `${mediaId}.${kind}`;
export const plainName = (key: string) => `${key}.plain`;
export const unsentMark = (mediaId: string) => `${mediaId}.unsent`;

export function readName(name: string) {
  const [mediaId = '', suffix = ''] = name.split('.');
  return { mediaId, suffix };
}
