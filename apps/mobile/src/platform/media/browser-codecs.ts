import type { TransferOptions } from '@kosher/sdk/media/types';
import { CodedError } from '@kosher/types/errors';
import { checkSize, MEGABYTE } from '@kosher/types/media-limits';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import * as bunny from 'mediabunny';
import { blobOf, browserFile } from './browser-file';
import { fitWithin, VIDEO_BITS_PER_SECOND, VIDEO_EDGE, VOICE_BITS_PER_SECOND, type LocalFile } from './types';

// Browsers record Opus, which iPhones do not play, and many have no AAC encoder of their own.
registerAacEncoder();

async function reading<Result>(file: LocalFile, work: (input: bunny.Input) => Promise<Result>): Promise<Result> {
  const formats = [bunny.MP4, bunny.QTFF, bunny.WEBM, bunny.MATROSKA, bunny.OGG];
  const input = new bunny.Input({ source: new bunny.BlobSource(blobOf(file)), formats });
  return work(input).finally(() => input.dispose());
}

async function pictureTrack(input: bunny.Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new CodedError('MEDIA_UNREADABLE');
  return track;
}

/** Writes the main tracks, and no tags, to an MP4. It grows as a Blob, outside this tab's memory. */
async function toMp4(
  input: bunny.Input,
  tracks: Pick<bunny.ConversionOptions, 'video' | 'audio'>,
  { signal, onProgress }: TransferOptions = {},
): Promise<Blob> {
  let blob = new Blob();
  const writable = new WritableStream<bunny.StreamTargetChunk>({
    write({ data, position }) {
      blob = new Blob([blob.slice(0, position), data, blob.slice(position + data.length)]);
    },
  });
  const target = new bunny.StreamTarget(writable, { chunked: true, chunkSize: 4 * MEGABYTE });
  const output = new bunny.Output({ format: new bunny.Mp4OutputFormat({ fastStart: false }), target });
  const conversion = await bunny.Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    showWarnings: false,
    ...tracks,
  });
  if (conversion.discardedTracks.length > 0) throw new CodedError('MEDIA_UNREADABLE');
  if (signal?.aborted) throw new CodedError('CANCELLED');
  if (onProgress) conversion.onProgress = (fraction) => onProgress(fraction);
  signal?.addEventListener('abort', () => void conversion.cancel());
  await conversion.execute();
  return blob;
}

export const videoSeconds = (file: LocalFile) => reading(file, (input) => input.computeDuration());

/** Gives H.264 and AAC in MP4. The picture is copied as it is if it is small already, or cannot be encoded here. */
export const compressVideo = (file: LocalFile, options: TransferOptions) =>
  reading(file, async (input): Promise<LocalFile> => {
    const track = await pictureTrack(input);
    const shown = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
    const fitted = fitWithin(shown, VIDEO_EDGE);
    const even = (pixels: number) => Math.max(2, pixels - (pixels % 2));
    const size = { width: even(fitted.width), height: even(fitted.height) };

    const ownRate = Math.round((file.size * 8) / Math.max(1, await input.computeDuration()));
    const small = (await track.getCodec()) === 'avc' && ownRate <= VIDEO_BITS_PER_SECOND * 1.25;
    const encode = !small && (await track.canDecode()) && (await bunny.canEncodeVideo('avc', size));
    if (!encode) checkSize('video', file.size, 'chat');

    const quality = new bunny.Quality({ bitrate: Math.min(VIDEO_BITS_PER_SECOND, 2 * ownRate) });
    const video: bunny.ConversionVideoOptions = encode ? { ...size, fit: 'fill', codec: 'avc', quality } : {};
    const blob = await toMp4(input, { video, audio: { codec: 'aac' } }, options);
    return browserFile(blob, file.name);
  });

export const videoStill = (file: LocalFile) =>
  reading(file, async (input): Promise<LocalFile> => {
    const track = await pictureTrack(input);
    const frame = await new bunny.CanvasSink(track).getCanvas(Math.max(0, await track.getFirstTimestamp()));
    const canvas = frame?.canvas as HTMLCanvasElement | undefined;
    const blob = canvas && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg')));
    if (!blob) throw new CodedError('MEDIA_UNREADABLE');
    return browserFile(blob, file.name);
  });

export const toPortableSound = (recording: LocalFile) =>
  reading(recording, async (input): Promise<LocalFile> => {
    const quality = new bunny.Quality({ bitrate: VOICE_BITS_PER_SECOND });
    const blob = await toMp4(input, { audio: { codec: 'aac', numberOfChannels: 1, quality } });
    recording.release();
    return browserFile(blob.slice(0, blob.size, 'audio/mp4'), recording.name);
  });
