import { blobSource } from '@kosher/sdk/media/sources';
import type { LocalFile } from './types';

export function browserFile(blob: Blob, name: string, uri = URL.createObjectURL(blob)): LocalFile & { blob: Blob } {
  return { ...blobSource(blob), blob, name, uri, release: () => URL.revokeObjectURL(uri) };
}

/** In a browser, every LocalFile was made above. */
export const blobOf = (file: LocalFile) => (file as ReturnType<typeof browserFile>).blob;
