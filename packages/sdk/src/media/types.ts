import type { Attachment, AttachmentDetails, SealedFile } from '@kosher/types/attachments';
import type { CodedError } from '@kosher/types/errors';
import type { MediaItem, MediaLink } from '@kosher/types/media';
import type { MediaKind, StoredKind } from '@kosher/types/media-limits';
import type { Watchable } from '../observable';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read a piece at a time. Each read gives a new buffer, which the caller owns. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
}

/** One account's files on this device. Chat files are kept here as they travel: encrypted. */
export interface FileStore {
  /** How many chunks move in one request and one write. Writes start at multiples of that, and go in order. */
  chunksPerPart: number;
  /** Zero if there is no such file. */
  sizeOf(name: string): Promise<number>;
  read(name: string, offset: number, length: number): Promise<Bytes>;
  /** The same range in the form that is cheapest to upload. */
  bodyOf(name: string, offset: number, length: number): Promise<Blob | ArrayBuffer>;
  /** Throws DEVICE_FULL when there is no room. */
  write(name: string, offset: number, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<{ name: string; size: number }[]>;
  /** Frees buffers that are no longer needed, where the collector would let them pile up. */
  discard?(buffers: Uint8Array[]): void;
}

export interface TransferOptions {
  /** Aborting fails the call with CANCELLED, and keeps what has moved so far. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type TransferState =
  /** The store has not been looked at yet. */
  | { status: 'unknown' }
  /** Not on this device, or only in part. */
  | { status: 'remote'; fraction: number }
  | { status: 'uploading' | 'downloading'; fraction: number }
  | { status: 'failed'; error: CodedError }
  | { status: 'local' };

/** Receives a file's content in order. It must copy what it keeps, and drop it all if the read then fails. */
export type ByteSink = (bytes: Bytes) => void | Promise<void>;

/** A file that is not encrypted, such as a lesson. */
export type PlainFile = Pick<MediaItem, 'key' | 'size'> & { type?: string };

export type SpaceUsed = Record<StoredKind | 'plain' | 'unsent', number>;

/** Every method fails with a CodedError. After a `temporary` one, the same call carries on where it stopped. */
export interface Transfers {
  /** Checks type, size and length, and encrypts into the store under a new key. It needs no network. */
  seal(source: ByteSource, details: AttachmentDetails, options?: TransferOptions): Promise<Attachment>;
  sealArchive(bytes: Uint8Array): Promise<SealedFile>;
  /** For forwarding: downloads if need be, and encrypts afresh. */
  reseal(attachment: Attachment, options?: TransferOptions): Promise<Attachment>;
  /** Sends a sealed file. It resumes, also after a restart, and does little if the server has it all. */
  upload(file: SealedFile, options?: TransferOptions): Promise<void>;
  /** Fetches and verifies. It resumes, and does nothing if the file is here. MEDIA_GONE is final. */
  download(file: SealedFile, options?: TransferOptions): Promise<void>;
  /** Downloads if need be, then decrypts. An attachment whose bytes are not of its stated type is refused. */
  read(file: SealedFile | Attachment, sink: ByteSink, options?: TransferOptions): Promise<void>;
  readAll(file: SealedFile | Attachment, options?: TransferOptions): Promise<Bytes>;

  /** Posts, coupons, avatars and lessons. Call it again with the same `key` to resume. */
  uploadPlain(
    source: ByteSource,
    upload: { key: string; name: string; kind: MediaKind; scope?: 'public' | 'library' },
    options?: TransferOptions,
  ): Promise<MediaItem>;
  /** Resumable and verified. Gives the file's name in the store. */
  downloadPlain(file: PlainFile, options?: TransferOptions): Promise<string>;
  removePlain(file: PlainFile): Promise<void>;
  /** With absolute URLs. */
  link(key: string): Promise<MediaLink>;

  /** The same object for the same file. Looking fetches nothing. */
  stateOf(file: SealedFile | PlainFile): Watchable<TransferState>;
  /** Stops this file's upload or download, whoever began it. */
  cancel(mediaId: string): void;
  /** Stops a sealed file, and deletes this device's copy. An upload that was never finished is deleted on the server too. */
  remove(mediaId: string): Promise<void>;
  spaceUsed(): Promise<SpaceUsed>;
  /** Deletes copies that can be downloaded again. Files that wait to be sent stay. */
  freeSpace(kinds: readonly StoredKind[]): Promise<void>;
  /** Stops everything, and resolves when the store is no longer touched. */
  stop(): Promise<void>;
  /** Stops everything and deletes every file, as at sign-out. */
  wipe(): Promise<void>;
}
