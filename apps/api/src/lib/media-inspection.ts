import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { CHUNK_BYTES, hashOfHashes } from '@kosher/crypto/attachment';
import { toBase64 } from '@kosher/crypto/encoding';
import { HEAD_BYTES, type FileType } from '@kosher/rules/file-types';
import { CodedError } from '@kosher/types/errors';
import { checkVideoLength, MAX_PICTURE_EDGE, type MediaScope } from '@kosher/types/media-limits';
import * as bunny from 'mediabunny';
import sharp from 'sharp';

export const THUMBNAIL_EDGE = 480;
const MAX_PIXELS = 120_000_000;

// The cache would keep deleted pictures in memory, and their files open.
sharp.cache(false);

export async function readHead(path: string): Promise<Uint8Array> {
  const file = await open(path);
  const { buffer, bytesRead } = await file.read(new Uint8Array(HEAD_BYTES)).finally(() => file.close());
  return buffer.subarray(0, bytesRead);
}

export async function digestOf(path: string): Promise<string> {
  const hashes: Uint8Array[] = [];
  for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    hashes.push(
      createHash('sha256')
        .update(chunk as Buffer)
        .digest(),
    );
  }
  return toBase64(hashOfHashes(hashes));
}

/** Draws the picture anew, upright and as a JPEG, so that only its pixels remain. */
export async function redrawPicture(from: string, to: string, edge = MAX_PICTURE_EDGE) {
  const { width, height } = await sharp(from, { limitInputPixels: MAX_PIXELS })
    .rotate()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toFile(to);
  return { width, height };
}

const CONTAINERS: Record<string, new () => bunny.OutputFormat> = {
  'video/quicktime': bunny.MovOutputFormat,
  'video/webm': bunny.WebMOutputFormat,
  'audio/aac': bunny.AdtsOutputFormat,
  'audio/mpeg': bunny.Mp3OutputFormat,
  'audio/wav': bunny.WavOutputFormat,
  'audio/ogg': bunny.OggOutputFormat,
  'audio/flac': bunny.FlacOutputFormat,
};

/**
 * Measures a video or a sound. With `repackTo`, it also copies the main picture and sound tracks there, and nothing
 * else: no position, tags, cover art or further tracks that a moderator would not see.
 */
export async function inspectRecording(path: string, { kind, type }: FileType, scope: MediaScope, repackTo?: string) {
  const formats = [bunny.MP4, bunny.QTFF, bunny.WEBM, bunny.MP3, bunny.WAVE, bunny.OGG, bunny.FLAC, bunny.ADTS];
  const input = new bunny.Input({ source: new bunny.FilePathSource(path), formats });
  try {
    const video = kind === 'video' ? await input.getPrimaryVideoTrack() : null;
    const main = kind === 'video' ? video : await input.getPrimaryAudioTrack();
    if (!main) throw new CodedError('MEDIA_UNREADABLE');
    const durationSec = await input.computeDuration();
    if (video) checkVideoLength(durationSec, scope);

    if (repackTo) {
      const format = new (CONTAINERS[type] ?? bunny.Mp4OutputFormat)();
      const conversion = await bunny.Conversion.init({
        input,
        output: new bunny.Output({ format, target: new bunny.FilePathTarget(repackTo) }),
        tracks: 'primary',
        video: { discard: !video },
        copy: { mode: 'forced', shiftTolerance: Infinity },
        tags: {},
        showWarnings: false,
      });
      const lost = conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user');
      if (lost) throw new CodedError('MEDIA_UNREADABLE');
      await conversion.execute();
    }
    return { durationSec, width: await video?.getDisplayWidth(), height: await video?.getDisplayHeight() };
  } finally {
    input.dispose();
  }
}
