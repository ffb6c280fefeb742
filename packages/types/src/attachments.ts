import { z } from 'zod';
import { id } from './fields';
import { MAX_MEGABYTES, MEDIA_KINDS, MEGABYTE, STORED_KINDS } from './media-limits';

export const WAVEFORM_BARS = 40;
export const MAX_PREVIEW_CHARACTERS = 8_000;

const thirtyTwoBytes = z.base64().length(44);
const pixels = z.number().int().min(1).max(20_000);

/** All that is needed to fetch, check and decrypt one encrypted upload. It must only travel inside an envelope. */
export const sealedFile = z.object({
  version: z.literal(1),
  mediaId: id,
  kind: z.enum(STORED_KINDS),
  /** Before encryption. */
  size: z
    .number()
    .int()
    .min(1)
    .max(MAX_MEGABYTES.archive * MEGABYTE),
  fileKey: thirtyTwoBytes,
  /** Covers the key and every chunk, so one digest can only ever mean one content. */
  digest: thirtyTwoBytes,
});
export type SealedFile = z.infer<typeof sealedFile>;

/** A file as a message describes it. It holds enough to draw the message without fetching anything. */
export const attachment = sealedFile.extend({
  kind: z.enum(MEDIA_KINDS),
  type: z.string().max(100),
  name: z.string().min(1).max(255),
  width: pixels.optional(),
  height: pixels.optional(),
  durationSec: z.number().min(0).max(1e6).optional(),
  /** A very small JPEG. */
  preview: z.base64().max(MAX_PREVIEW_CHARACTERS).optional(),
  /** Loudness from 0 to 100. Only a recorded voice note has it. */
  waveform: z.array(z.number().int().min(0).max(100)).max(WAVEFORM_BARS).optional(),
});
export type Attachment = z.infer<typeof attachment>;

export type AttachmentDetails = Omit<Attachment, Exclude<keyof SealedFile, 'kind'>>;
