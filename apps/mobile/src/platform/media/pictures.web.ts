import { blobOf, browserFile } from './browser-file';
import { fitWithin, type LocalFile, type Pixels } from './types';

/** Draws the picture anew, upright and as a JPEG, so that only its pixels remain. */
export async function redrawPicture(file: LocalFile, edge: number, quality: number): Promise<LocalFile & Pixels> {
  const bitmap = await createImageBitmap(blobOf(file));
  const { width, height } = fitWithin(bitmap, edge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { ...browserFile(await canvas.convertToBlob({ type: 'image/jpeg', quality }), file.name), width, height };
}
