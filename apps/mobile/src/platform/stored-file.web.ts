import { fileStoreFor } from './files';
import { browserFile } from './media/browser-file';
import type { StoredFileUri } from './stored-file';

export const openStoredFile: StoredFileUri = async (userId, name, { size, type }) =>
  browserFile(new Blob([await fileStoreFor(userId).bodyOf(name, 0, size)], { type }), name);
