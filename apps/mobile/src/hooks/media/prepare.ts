import { toBase64 } from '@kosher/crypto/encoding';
import { HEAD_BYTES, isConvertiblePicture } from '@kosher/rules/file-types';
import { fileNameOf } from '@kosher/sdk/media/checks';
import { withoutPosition } from '@kosher/sdk/media/position';
import type { ByteSource, TransferOptions } from '@kosher/sdk/media/types';
import { MAX_PREVIEW_CHARACTERS, type AttachmentDetails } from '@kosher/types/attachments';
import { CodedError } from '@kosher/types/errors';
import { checkSize, checkType, checkVideoLength, MAX_PICTURE_EDGE, type MediaKind } from '@kosher/types/media-limits';
import { redrawPicture } from '../../platform/media/pictures';
import { compressVideo, videoSeconds, videoStill } from '../../platform/media/recordings';
import type { LocalFile } from '../../platform/media/types';
import { soundSeconds } from './sound-seconds';

export interface Prepared {
  source: ByteSource;
  details: AttachmentDetails;
  /** Deletes the picked copy, and all that was made from it. */
  release(): void;
}

type Keep = <File extends LocalFile>(file: File) => File;
type Content = { source: ByteSource; details: Omit<AttachmentDetails, 'name'> };

const PREVIEW_EDGES = [192, 64];

/** The larger preview, if it fits in a message. */
async function previewOf(picture: LocalFile, keep: Keep) {
  for (const edge of PREVIEW_EDGES) {
    const small = keep(await redrawPicture(picture, edge, 0.5));
    const preview = toBase64(await small.read(0, small.size));
    if (preview.length <= MAX_PREVIEW_CHARACTERS) return { preview, width: small.width, height: small.height };
  }
}

async function preparePicture(file: LocalFile, keep: Keep): Promise<Content> {
  const picture = keep(await redrawPicture(file, MAX_PICTURE_EDGE, 0.85));
  const { width, height } = picture;
  const preview = (await previewOf(picture, keep))?.preview;
  return { source: picture, details: { kind: 'image', type: 'image/jpeg', width, height, preview } };
}

async function prepareVideo(file: LocalFile, keep: Keep, options: TransferOptions): Promise<Content> {
  const durationSec = await videoSeconds(file);
  checkVideoLength(durationSec, 'chat');
  const video = keep(await compressVideo(file, options));
  const { type } = checkType(await video.read(0, HEAD_BYTES), '', ['video']);
  // A device may send a video that it cannot decode. That one goes without a preview.
  const look = await videoStill(video).then(
    (still) => previewOf(keep(still), keep),
    () => undefined,
  );
  return { source: await withoutPosition(video), details: { kind: 'video', type, durationSec, ...look } };
}

/**
 * The one way from a picked, dropped or pasted file to one that may leave the device. The bytes decide what it is, so
 * a photo sent as a file is shrunk and loses its position like any other.
 */
export async function prepareFile(
  file: LocalFile,
  kinds: readonly MediaKind[],
  options: TransferOptions,
): Promise<Prepared> {
  const made = [file];
  const keep: Keep = (derived) => (made.push(derived), derived);
  const release = () => made.splice(0).forEach((copy) => copy.release());
  let foreignPicture = false;

  async function convert(): Promise<Content> {
    const head = await file.read(0, HEAD_BYTES);
    foreignPicture = isConvertiblePicture(head) && kinds.includes('image');
    if (foreignPicture) return preparePicture(file, keep);
    const { kind, type } = checkType(head, file.name, kinds);
    if (kind === 'video') return prepareVideo(file, keep, options);
    checkSize(kind, file.size, 'chat');
    if (kind === 'image') return preparePicture(file, keep);
    return {
      source: file,
      details: { kind, type, durationSec: kind === 'audio' ? await soundSeconds(file.uri) : undefined },
    };
  }

  try {
    const { source, details } = await convert();
    checkSize(details.kind, source.size, 'chat');
    return { source, details: { ...details, name: fileNameOf({ ...details, name: file.name }) }, release };
  } catch (error) {
    release();
    if (options.signal?.aborted) throw new CodedError('CANCELLED');
    if (error instanceof CodedError) throw error;
    throw new CodedError(foreignPicture ? 'PICTURE_NOT_CONVERTIBLE' : 'MEDIA_UNREADABLE');
  }
}
