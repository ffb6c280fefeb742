import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../config';

export class DirectoryInUse extends OperatorError {}

/** The operating system holds the lock, so it ends with the process, even a killed one. Returns its release. */
export function lockDirectory(directory: string): () => void {
  const descriptor = openSync(join(directory, 'lock'), 'w');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new DirectoryInUse(`Another process is using ${directory}. Stop it, or set another DATA_DIR.`);
}
