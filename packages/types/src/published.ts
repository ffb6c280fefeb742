import { z } from 'zod';
import { because, id } from './fields';
import { mediaItem } from './media';

/** The keys of finished uploads. Naming one twice attaches it once. */
export const mediaKeysField = (max: number) =>
  z
    .array(id)
    .max(max, because('TOO_MANY_ATTACHMENTS'))
    .default([])
    .transform((keys) => [...new Set(keys)]);

export const attachedMedia = { mediaKeys: z.array(id), media: z.array(mediaItem) };
