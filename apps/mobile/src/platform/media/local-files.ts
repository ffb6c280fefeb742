import { randomId } from '@kosher/crypto/random-id';
import { MEGABYTE } from '@kosher/types/media-limits';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onDisk, readRange, writeRange } from './disk';
import { HANDOVER_MS, type FileWriter, type LocalFile } from './types';

const READABLE = 'readable';
// Where this module, the pickers, the manipulator, the recorder and the thumbnailer put their copies.
const COPY_FOLDERS = [
  READABLE,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'Audio',
  'ExpoAudio',
  'VideoThumbnails',
];

function deleteQuietly(entry: File | Directory) {
  try {
    entry.delete();
  } catch {
    // It has gone already, or it is in use and goes at the next start.
  }
}

const describe = (file: File, name: string, holder: File | Directory = file): LocalFile => ({
  name,
  uri: file.uri,
  size: file.size,
  read: (offset, length) => readRange(file, offset, length),
  release: () => deleteQuietly(holder),
});

/** `uri` must be the app's own copy, since releasing deletes it. */
export const localFileAt = (uri: string, name: string): Promise<LocalFile> =>
  onDisk(() => describe(new File(uri), name));

/** In a folder of its own, so that players and other apps see the file's real name. */
export async function writeLocalFile(name: string, _type: string, write: FileWriter): Promise<LocalFile> {
  const folder = new Directory(Paths.cache, READABLE, randomId());
  const file = new File(folder, name);
  let written = 0;
  try {
    await write((bytes) => writeRange(file, (written += bytes.length) - bytes.length, bytes));
    return describe(file, name, folder);
  } catch (error) {
    deleteQuietly(folder);
    throw error;
  }
}

/** Android numbers a second copy by itself. iOS refuses it. */
function unusedName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name.normalize()));
  let candidate = name;
  for (let copy = 2; taken.has(candidate.normalize()); copy++) candidate = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  return candidate;
}

/** Takes the file over, and copies it to a folder that the user chooses. True if it did. */
export async function saveFile(file: LocalFile, type: string): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
      if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
      throw error;
    });
    if (!folder) return false;
    const copy = await onDisk(() => folder.createFile(unusedName(folder, file.name), type).open(FileMode.WriteOnly));
    try {
      for (let offset = 0; offset < file.size; offset += MEGABYTE) {
        const bytes = await file.read(offset, MEGABYTE);
        await onDisk(() => copy.writeBytes(bytes));
      }
    } finally {
      copy.close();
    }
    return true;
  } finally {
    file.release();
  }
}

/** Takes the file over. Null where there is no share sheet. */
export const shareFile: ((file: LocalFile, type: string) => Promise<void>) | null = (file, mimeType) =>
  shareAsync(file.uri, { mimeType, dialogTitle: file.name }).finally(() => {
    setTimeout(() => file.release(), HANDOVER_MS);
  });

/** Deletes the readable copies that a killed app left behind. */
export function clearLocalFiles(): void {
  for (const name of COPY_FOLDERS) deleteQuietly(new Directory(Paths.cache, name));
  for (const entry of Paths.cache.list()) if (entry.name.endsWith('.mp4')) deleteQuietly(entry);
}
