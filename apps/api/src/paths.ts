import { join } from 'node:path';

// This file and the bundle that holds it both stand one folder below the API's root.
const apiRoot = join(import.meta.dirname, '..');

export const paths = {
  migrations: join(apiRoot, 'drizzle'),
  website: join(apiRoot, '..', 'mobile', 'dist'),
  command: join(apiRoot, 'dist', 'main.js'),
  /** The built form of `<name>.worker.ts`. */
  worker: (name: string) => join(apiRoot, 'dist', `${name}.worker.js`),
};
