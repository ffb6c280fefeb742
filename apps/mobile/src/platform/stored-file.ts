import { File, Paths } from 'expo-file-system';

export type StoredFileUri = (
  userId: string,
  name: string,
  file: { size: number; type: string },
) => Promise<{ uri: string; release(): void }>;

/** A file of the account's store, as a player takes it. It is not copied: a lesson can be 2 GB. */
export const openStoredFile: StoredFileUri = (userId, name) =>
  Promise.resolve({ uri: new File(Paths.document, 'files', userId, name).uri, release: () => undefined });
