// A backup is a tar file encrypted with age: a manifest, every table as pages of JSON rows, then the media.
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { Encrypter } from 'age-encryption';
import { eq, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { pack, type Pack } from 'tar-stream';
import { z } from 'zod';
import type { Context } from '../../context';
import { inventory } from '../../db/inventory';
import { media, type MediaRow } from '../../db/schema/media';
import { primaryKeyOf } from '../../db/table-keys';
import { transact } from '../../db/transact';
import { readLedger } from '../../lib/erasure-ledger';
import { mediaStoreOf, thumbnailName } from '../../lib/media-store';
import { masterSecret } from '../../lib/secrets';
import { paths } from '../../paths';
import { hasThumbnail } from '../media/links.service';

const ROWS_AT_ONCE = 500;

export const backupManifest = z.object({
  version: z.literal(1),
  migrations: z.number(),
  masterSecret: z.string(),
  erasures: z.array(z.string()),
});

export const migrationCount = () => readMigrationFiles({ migrationsFolder: paths.migrations }).length;

export const throughWebStream = async (
  input: Readable,
  change: (stream: ReadableStream<Uint8Array>) => Promise<ReadableStream>,
) => Readable.fromWeb((await change(Readable.toWeb(input) as ReadableStream<Uint8Array>)) as NodeReadableStream);

const addEntry = (archive: Pack, name: string, size: number, content: Readable) =>
  pipeline(content, archive.entry({ name, size }));
const addBytes = (archive: Pack, name: string, bytes: Buffer) =>
  addEntry(archive, name, bytes.length, Readable.from([bytes]));

/** One snapshot of every table. Gives the count of rows, and the files that the snapshot names. */
const addTables = (ctx: Context, archive: Pack) =>
  transact(ctx, async ({ db }) => {
    await db.execute(sql`set transaction isolation level repeatable read`);
    let rows = 0;
    for (const { name, table } of inventory) {
      await db.execute(
        sql`declare dump no scroll cursor for select to_jsonb(${table})::text as json from ${table} order by ${sql.join(primaryKeyOf(table), sql`, `)}`,
      );
      for (let page = 0; ; page++) {
        const fetched = await db.execute<{ json: string }>(sql.raw(`fetch ${ROWS_AT_ONCE} from dump`));
        if (fetched.rows.length === 0) break;
        await addBytes(
          archive,
          `tables/${name}/${page}.json`,
          Buffer.from(`[${fetched.rows.map(({ json }) => json).join()}]`),
        );
        rows += fetched.rows.length;
      }
      await db.execute(sql`close dump`);
    }
    const { id, size, kind, scope } = media;
    return { rows, files: await db.select({ id, size, kind, scope }).from(media).where(eq(media.state, 'ready')) };
  });

/** False if its owner deleted the file after the snapshot. */
async function addFile(
  ctx: Context,
  archive: Pack,
  file: Pick<MediaRow, 'id' | 'size' | 'kind' | 'scope'>,
): Promise<boolean> {
  const open = (name: string) =>
    mediaStoreOf(ctx)
      .read(name)
      .catch((error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
  const content = await open(file.id);
  if (content) await addEntry(archive, `media/${file.id}`, file.size, content);
  const thumbnail = hasThumbnail(file as MediaRow) && (await open(thumbnailName(file.id)));
  if (thumbnail) await addBytes(archive, `media/${thumbnailName(file.id)}`, await buffer(thumbnail));
  return content !== null;
}

async function fill(ctx: Context, archive: Pack) {
  const manifest: z.infer<typeof backupManifest> = {
    version: 1,
    migrations: migrationCount(),
    masterSecret: await masterSecret(ctx.config),
    erasures: await readLedger(ctx.config),
  };
  await addBytes(archive, 'manifest.json', Buffer.from(JSON.stringify(manifest)));
  const snapshot = await addTables(ctx, archive);
  let files = 0;
  for (const file of snapshot.files) if (await addFile(ctx, archive, file)) files++;
  archive.finalize();
  return { rows: snapshot.rows, files, missingFiles: snapshot.files.length - files };
}

export async function writeBackup(ctx: Context, path: string, passphrase: string) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  const archive = pack();
  const draft = `${path}.partial`;
  try {
    const encrypted = await throughWebStream(Readable.from(archive, { objectMode: false }), (plain) =>
      encrypter.encrypt(plain),
    );
    const [totals] = await Promise.all([
      fill(ctx, archive),
      pipeline(encrypted, createWriteStream(draft, { mode: 0o600, flush: true })),
    ]);
    await rename(draft, path);
    return totals;
  } catch (error) {
    archive.destroy();
    await rm(draft, { force: true });
    throw error;
  }
}
