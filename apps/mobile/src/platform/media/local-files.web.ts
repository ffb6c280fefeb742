import { browserFile } from './browser-file';
import { HANDOVER_MS, type FileWriter, type LocalFile } from './types';

export const localFileAt = async (uri: string, name: string): Promise<LocalFile> =>
  browserFile(await (await fetch(uri)).blob(), name, uri);

/** Each piece becomes a Blob at once, which moves it out of this tab's memory. */
export async function writeLocalFile(name: string, type: string, write: FileWriter): Promise<LocalFile> {
  const pieces: Blob[] = [];
  await write((bytes) => void pieces.push(new Blob([bytes])));
  return browserFile(new Blob(pieces, { type }), name);
}

/** Takes the file over. The browser shows the download itself, so there is nothing to confirm. */
export function saveFile(file: LocalFile): Promise<boolean> {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  setTimeout(() => file.release(), HANDOVER_MS);
  return Promise.resolve(false);
}

export const shareFile = null;

/** Blobs go with the page. */
export const clearLocalFiles = () => undefined;
