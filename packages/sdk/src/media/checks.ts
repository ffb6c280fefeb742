import { fileTypeOf, safeFileName } from '@kosher/rules/file-types';
import type { AttachmentDetails } from '@kosher/types/attachments';
import { CodedError } from '@kosher/types/errors';
import { checkSize, checkType, checkVideoLength, typeRefused } from '@kosher/types/media-limits';

/** The name to show and save under. What a sender wrote is never used as it is. */
export function fileNameOf({ name, type }: Pick<AttachmentDetails, 'name' | 'type'>): string {
  const known = fileTypeOf(type);
  return known ? safeFileName(name, known) : 'file';
}

/** Both ends run this, because the server cannot look inside. */
export function checkDetails(details: AttachmentDetails, size: number): void {
  if (fileTypeOf(details.type)?.kind !== details.kind) throw typeRefused();
  checkSize(details.kind, size, 'chat');
  if (details.kind === 'video') checkVideoLength(details.durationSec ?? 0, 'chat');
}

/** Stops a picture from passing as a document, and so from passing the recipient's choice about pictures. */
export function checkHead(details: AttachmentDetails, head: Uint8Array): void {
  if (checkType(head, fileNameOf(details)).type !== details.type) throw new CodedError('MEDIA_UNREADABLE');
}
