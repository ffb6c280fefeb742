import type { MediaItem } from '@kosher/types/media';
import type { MediaKind } from '@kosher/types/media-limits';
import { useTransfers } from './transfers';
import { useStagedFiles } from './use-staged-files';

interface UploadsOptions {
  max: number;
  kinds?: readonly MediaKind[];
  /** What the item being edited already has. It is read once. */
  initial?: MediaItem[];
}

/** The files of a post, comment, coupon or avatar. Each is uploaded as soon as it is picked. */
export function useUploads({ max, kinds, initial = [] }: UploadsOptions) {
  const transfers = useTransfers();
  const staged = useStagedFiles<MediaItem>({
    max,
    kinds,
    initial: initial.map((item) => ({ id: item.key, name: item.name, fraction: 1, result: item })),
    finish: (key, { source, details: { name, kind } }, options) =>
      transfers.uploadPlain(source, { key, name, kind }, options),
  });
  return {
    ...staged,
    keys: staged.results.map(({ key }) => key),
    reset: () => staged.forget(staged.files.map(({ id }) => id)),
  };
}

export type Uploads = ReturnType<typeof useUploads>;
