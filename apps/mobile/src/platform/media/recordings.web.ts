import type { TransferOptions } from '@kosher/sdk/media/types';
import { CodedError } from '@kosher/types/errors';
import type { LocalFile } from './types';

// The codecs outweigh the rest of the app, so they load with the first video or voice note.
const codecs = () =>
  import('./browser-codecs').catch(() => {
    throw new CodedError('OFFLINE');
  });

export const videoSeconds = async (file: LocalFile) => (await codecs()).videoSeconds(file);
export const videoStill = async (file: LocalFile) => (await codecs()).videoStill(file);
export const toPortableSound = async (file: LocalFile) => (await codecs()).toPortableSound(file);
export const compressVideo = async (file: LocalFile, options: TransferOptions) =>
  (await codecs()).compressVideo(file, options);
