import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { localFileAt } from './local-files';
import { fitWithin, type LocalFile, type Pixels } from './types';

/** Draws the picture anew, upright and as a JPEG, so that only its pixels remain. */
export async function redrawPicture(file: LocalFile, edge: number, quality: number): Promise<LocalFile & Pixels> {
  const context = ImageManipulator.manipulate(file.uri);
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const fitted = await context.resize(fitWithin(upright, edge)).renderAsync();
    held.push(fitted);
    const { uri, width, height } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { ...(await localFileAt(uri, file.name)), width, height };
  } finally {
    for (const native of held) native.release();
  }
}
