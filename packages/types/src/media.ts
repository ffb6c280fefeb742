import { z } from 'zod';
import { noInput, noReply, route } from './contract';
import { id, text, timestamp } from './fields';
import { MEDIA_SCOPES, STORED_KINDS } from './media-limits';

export const TUS_VERSION = '1.0.0';

/** A stored file. An encrypted one has no name, dimensions or duration here, and its size is the encrypted size. */
export const mediaItem = z.object({
  key: id,
  kind: z.enum(STORED_KINDS),
  type: z.string(),
  name: z.string(),
  size: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
});
export type MediaItem = z.infer<typeof mediaItem>;

export const mediaLink = mediaItem.extend({
  /** A path on this server, with its signature. */
  url: z.string(),
  /** For pictures that are not encrypted: at most 480 px. */
  thumbnailUrl: z.string().nullable(),
  /** In base64, for files that are not encrypted: the SHA-256 of the SHA-256 hashes of each 256 KiB. */
  digest: z.string().nullable(),
  expiresAt: timestamp,
});
export type MediaLink = z.infer<typeof mediaLink>;

/** The form fields of `POST /media`, and the Upload-Metadata of tus. */
export const uploadFields = z.object({
  /** A client that chooses the key can resume after a restart with no other record. */
  key: id.lowercase().optional(),
  scope: z.enum(MEDIA_SCOPES).default('public'),
  /** Required for `chat`. Otherwise the bytes decide. */
  kind: z.enum(STORED_KINDS).optional(),
  name: text(1, 1_000).optional(),
});
export type UploadFields = z.output<typeof uploadFields>;

const byKey = z.object({ key: id.lowercase() });
const UPLOAD_RATE = { points: 600, seconds: 3600 };
const PART_RATE = { points: 6_000, seconds: 60 };

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    summary: 'Upload one file as multipart/form-data, with the optional fields key, scope, kind and name before it',
    access: 'member',
    rate: UPLOAD_RATE,
    status: 201,
    input: noInput,
    reply: mediaItem,
  }),
  link: route({
    method: 'GET',
    path: '/media/:key',
    summary: 'A short-lived signed URL for a file',
    access: 'owner',
    rate: { points: 3_000, seconds: 60 },
    whileSuspended: true,
    input: byKey,
    reply: mediaLink,
  }),
  content: route({
    method: 'GET',
    path: '/media/:key/content',
    summary: 'The bytes behind a signed URL, with ranges',
    access: 'anyone',
    rate: { points: 60_000, seconds: 60 },
    input: byKey.extend({ pass: text(1, 200), size: z.literal('small').optional() }),
    reply: noReply,
  }),
  usage: route({
    method: 'GET',
    path: '/media/usage',
    summary: "The bytes that this account's uploads take, and its quota",
    access: 'member',
    input: noInput,
    reply: z.object({ used: z.number(), quota: z.number() }),
  }),
};

/** The tus protocol, with its creation and termination extensions, and one last call that runs the checks. */
export const uploadRoutes = {
  begin: route({
    method: 'POST',
    path: '/media/uploads',
    summary: 'Begin a tus upload. Repeated with the same key, it answers with the Upload-Offset reached',
    access: 'member',
    rate: { points: 3_000, seconds: 3600 },
    input: noInput,
    reply: noReply,
  }),
  offset: route({
    method: 'GET',
    path: '/media/uploads/:key',
    summary: 'The Upload-Offset of a tus upload (tus clients use HEAD)',
    access: 'owner',
    input: byKey,
    reply: noReply,
  }),
  append: route({
    method: 'PATCH',
    path: '/media/uploads/:key',
    summary: 'Append a part to a tus upload',
    access: 'owner',
    rate: PART_RATE,
    input: byKey,
    reply: noReply,
  }),
  finish: route({
    method: 'POST',
    path: '/media/uploads/:key/finish',
    summary: 'Check and store a tus upload whose bytes have all arrived',
    access: 'owner',
    input: byKey,
    reply: mediaItem,
  }),
  abandon: route({
    method: 'DELETE',
    path: '/media/uploads/:key',
    summary: 'Delete an upload that nothing uses',
    access: 'owner',
    input: byKey,
    reply: noReply,
  }),
};
