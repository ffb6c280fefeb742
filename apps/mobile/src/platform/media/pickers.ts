import { CodedError } from '@kosher/types/errors';
import { MAX_VIDEO_MINUTES } from '@kosher/types/media-limits';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { localFileAt } from './local-files';
import type { LocalFile, PickOptions, PickRoute } from './types';

export const PICK_ROUTES: readonly PickRoute[] = ['gallery', 'camera', 'files'];

async function fromCamera(options: ImagePicker.ImagePickerOptions) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const shot = granted && (await ImagePicker.launchCameraAsync(options).catch(() => null));
  if (!shot) throw new CodedError('CAMERA_REFUSED');
  return shot;
}

/** Both pickers hand over a copy in the app's cache. */
export async function pickFiles(route: PickRoute, { kinds, multiple }: PickOptions): Promise<LocalFile[]> {
  if (route === 'files') {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return Promise.all((assets ?? []).map(({ uri, name }) => localFileAt(uri, name)));
  }
  const mediaTypes: ImagePicker.MediaType[] = kinds.includes('video') ? ['images', 'videos'] : ['images'];
  const { assets } = await (route === 'camera'
    ? fromCamera({ mediaTypes, videoMaxDuration: MAX_VIDEO_MINUTES * 60 })
    : ImagePicker.launchImageLibraryAsync({ mediaTypes, allowsMultipleSelection: multiple }));
  return Promise.all((assets ?? []).map(({ uri, fileName, type }) => localFileAt(uri, fileName ?? type ?? '')));
}

/** Nothing is dropped or pasted on a phone. */
export const watchOfferedFiles: (receive: (files: LocalFile[]) => void) => () => void = () => () => undefined;
