import type { StoredKind } from '@kosher/types/media-limits';
import { runningTime } from '../../i18n/format';
import type { IconName } from '../ui/Icon';

export const KIND_ICONS: Record<StoredKind, IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
  file: 'document-text-outline',
  archive: 'archive-outline',
};

/** Isolated, so that the number stays before its unit in a Hebrew line. */
export function byteSize(bytes: number): string {
  const power = Math.min(3, Math.max(1, Math.floor(Math.log2(bytes || 1) / 10)));
  const amount = bytes / 1024 ** power;
  const shown = power > 1 && amount < 10 ? amount.toFixed(1) : Math.ceil(amount);
  return `\u2066${shown}\u00a0${['KB', 'MB', 'GB'][power - 1]}\u2069`;
}

export const sizeAndLength = ({ size, durationSec }: { size: number; durationSec?: number | null }) =>
  durationSec ? `${runningTime(durationSec)} · ${byteSize(size)}` : byteSize(size);

export const previewUri = (preview: string | undefined) => preview && `data:image/jpeg;base64,${preview}`;
