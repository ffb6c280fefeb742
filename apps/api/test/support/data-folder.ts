import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { openEmbedded } from '../../src/db/embedded';
import { paths } from '../../src/paths';

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'kosher-'));

/** A migrated, empty database. Copying it is several times quicker than making one. */
export async function databaseTemplate() {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: paths.migrations }));
  const engine = readFileSync(join(paths.migrations, '../package.json'), 'utf8').match(/pglite.*/);
  const digest = createHash('sha256').update(`${migrations}${engine}`).digest('hex').slice(0, 16);
  const template = join(tmpdir(), `kosher-template-${digest}`);
  if (!existsSync(template)) {
    const draft = await scratchFolder();
    await (await openEmbedded(draft)).close();
    // Another test process may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  return template;
}

export async function newDataFolder() {
  const folder = await scratchFolder();
  await cp(await databaseTemplate(), folder, { recursive: true });
  return folder;
}

/** The files under `folder` that hold any of these texts or byte strings. */
export async function filesHolding(folder: string, needles: (string | Buffer)[]) {
  const found = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = await readFile(join(entry.parentPath, entry.name)).catch(() => Buffer.alloc(0));
    if (needles.some((needle) => bytes.includes(needle))) found.push(join(entry.parentPath, entry.name));
  }
  return found;
}
