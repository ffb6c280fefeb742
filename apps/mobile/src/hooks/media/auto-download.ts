import { Observable } from '@kosher/sdk/observable';
import type { Attachment } from '@kosher/types/attachments';
import { MEGABYTE } from '@kosher/types/media-limits';
import { z } from 'zod';
import { savedValue } from '../../store/saved';
import { useWatch } from '../client';

export const AUTO_DOWNLOAD_CHOICES = ['never', 'pictures', 'small'] as const;
export type AutoDownload = (typeof AUTO_DOWNLOAD_CHOICES)[number];

/** Anything larger always waits for a press. */
export const AUTO_DOWNLOAD_MEGABYTES = 5;

const saved = savedValue('auto-download', z.object({ version: z.literal(1), choice: z.enum(AUTO_DOWNLOAD_CHOICES) }));

/** Null until it has been read, when nothing downloads. */
const choice = new Observable<AutoDownload | null>(null);
void saved.load().then((stored) => choice.set(choice.get() ?? stored?.choice ?? 'pictures'));

export const useAutoDownload = () => useWatch(choice);

export function chooseAutoDownload(chosen: AutoDownload): void {
  choice.set(chosen);
  void saved.save({ version: 1, choice: chosen });
}

export const downloadsItself = ({ kind, size }: Attachment, chosen: AutoDownload | null) =>
  size <= AUTO_DOWNLOAD_MEGABYTES * MEGABYTE && (chosen === 'small' || (chosen === 'pictures' && kind === 'image'));
