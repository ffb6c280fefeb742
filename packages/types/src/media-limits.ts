import { FILE_TYPES, recogniseFile, type FileType } from '@kosher/rules/file-types';
import { CodedError } from './errors';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'file'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** `archive` is a chat history on its way to another device. */
export const STORED_KINDS = [...MEDIA_KINDS, 'archive'] as const;
export type StoredKind = (typeof STORED_KINDS)[number];

/** `chat` is encrypted on the device. The server checks and cleans the others; `library` is for staff. */
export const MEDIA_SCOPES = ['chat', 'public', 'library'] as const;
export type MediaScope = (typeof MEDIA_SCOPES)[number];

export const MEGABYTE = 1024 * 1024;
export const MAX_MEGABYTES: Record<StoredKind, number> = { image: 50, video: 200, audio: 50, file: 50, archive: 1024 };
export const MAX_LIBRARY_MEGABYTES = 2048;
export const MAX_PICTURE_EDGE = 1600;
export const MAX_VIDEO_MINUTES = 10;

export const megabyteLimit = (kind: StoredKind, scope: MediaScope) =>
  scope === 'library' ? MAX_LIBRARY_MEGABYTES : MAX_MEGABYTES[kind];

export const tooLarge = (limitMb: number) =>
  new CodedError('MEDIA_TOO_LARGE', { limitMb }, `The file is over the limit of ${limitMb} MB.`);

export function checkSize(kind: StoredKind, size: number, scope: MediaScope): void {
  if (size === 0) throw new CodedError('MEDIA_EMPTY');
  if (size > megabyteLimit(kind, scope) * MEGABYTE) throw tooLarge(megabyteLimit(kind, scope));
}

export function checkVideoLength(seconds: number, scope: MediaScope): void {
  // A recorder that is stopped at the limit runs a few frames past it.
  if (scope === 'library' || seconds <= MAX_VIDEO_MINUTES * 60 + 1) return;
  const message = `The video is over the limit of ${MAX_VIDEO_MINUTES} minutes.`;
  throw new CodedError('MEDIA_TOO_LONG', { limitMinutes: MAX_VIDEO_MINUTES }, message);
}

export function typeRefused(kinds: readonly MediaKind[] = MEDIA_KINDS): CodedError {
  const types = FILE_TYPES.filter(({ kind }) => kinds.includes(kind));
  const accepted = types.map(({ extensions }) => extensions[0].toUpperCase()).join(', ');
  return new CodedError('MEDIA_TYPE_REFUSED', { accepted }, `Only these types are accepted: ${accepted}.`);
}

/** The type that the first bytes show. It throws if that is not one of `kinds`. */
export function checkType(head: Uint8Array, name: string, kinds: readonly MediaKind[] = MEDIA_KINDS): FileType {
  if (head.length === 0) throw new CodedError('MEDIA_EMPTY');
  const found = recogniseFile(head, name);
  if (!found || !kinds.includes(found.kind)) throw typeRefused(kinds);
  return found;
}
