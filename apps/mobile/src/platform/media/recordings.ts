import type { TransferOptions } from '@kosher/sdk/media/types';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { localFileAt } from './local-files';
import { VIDEO_BITS_PER_SECOND, VIDEO_EDGE, type LocalFile } from './types';

export const videoSeconds = async (file: LocalFile): Promise<number> => (await getVideoMetaData(file.uri)).duration;

/** Gives H.264 and AAC in MP4. The result may still hold the position. */
export async function compressVideo(file: LocalFile, { signal, onProgress }: TransferOptions): Promise<LocalFile> {
  // A video that is already sparse must not grow.
  const ownRate = Math.round((file.size * 8) / Math.max(1, await videoSeconds(file)));
  const uri = await Video.compress(
    file.uri,
    {
      compressionMethod: 'manual',
      maxSize: VIDEO_EDGE,
      bitrate: Math.min(VIDEO_BITS_PER_SECOND, ownRate),
      getCancellationId: (id) => signal?.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  );
  return localFileAt(uri, file.name);
}

/** An upright picture of the first frame. */
export const videoStill = async (file: LocalFile): Promise<LocalFile> =>
  localFileAt((await getThumbnailAsync(file.uri)).uri, file.name);

/** Phones record AAC in MP4, which every platform plays. */
export const toPortableSound = (recording: LocalFile): Promise<LocalFile> => Promise.resolve(recording);
