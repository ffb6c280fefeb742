import { createReadStream, createWriteStream } from 'node:fs';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Decrypter } from 'age-encryption';
import { sql } from 'drizzle-orm';
import { extract } from 'tar-stream';
import { OperatorError } from '../../config';
import type { Context } from '../../context';
import { inventory } from '../../db/inventory';
import { transact } from '../../db/transact';
import { appendToLedger, readLedger } from '../../lib/erasure-ledger';
import { mediaStoreOf } from '../../lib/media-store';
import { saveMasterSecret } from '../../lib/secrets';
import { scratchName, stagedPath } from '../../lib/staging';
import { backupManifest, migrationCount, throughWebStream } from './backup.service';
import { reapplyErasures } from './erasure.service';

const MEDIA_ENTRY = /^media\/([0-9a-f-]{36}(?:\.small)?)$/;

async function openBackup(path: string, passphrase: string) {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  const plain = await throughWebStream(createReadStream(path), (sealed) => decrypter.decrypt(sealed)).catch(
    (error: Error) => {
      throw new OperatorError(
        `${path} did not open: the passphrase is wrong, or it is not a backup (${error.message}).`,
      );
    },
  );
  const entries = extract();
  plain.on('error', () => entries.destroy(new OperatorError(`${path} is damaged or cut short. Nothing was restored.`)));
  return plain.pipe(entries);
}

function readManifest(ctx: Context, contents: unknown) {
  const manifest = backupManifest.safeParse(contents).data;
  if (!manifest || manifest.migrations > migrationCount())
    throw new OperatorError('A newer release made this backup. Upgrade first.');
  if (ctx.config.SERVER_SECRET && ctx.config.SERVER_SECRET !== manifest.masterSecret) {
    throw new OperatorError(
      'This backup was made under another secret. Restore with SERVER_SECRET unset, then take it from secrets.json.',
    );
  }
  return manifest;
}

/** It names the columns that the backup has, so that those added since take their defaults. */
async function insertRows({ db }: Context, tableName: string | undefined, rowsJson: string): Promise<number> {
  const table = inventory.find(({ name }) => name === tableName)?.table;
  if (!table) throw new OperatorError(`The backup has a table that this release lacks: ${tableName}.`);
  const rows = JSON.parse(rowsJson) as object[];
  const columns = sql.join(
    Object.keys(rows[0] ?? {}).map((name) => sql.identifier(name)),
    sql`, `,
  );
  await db.execute(
    sql`insert into ${table} (${columns}) overriding system value select ${columns} from jsonb_populate_recordset(null::${table}, ${rowsJson}::text::jsonb)`,
  );
  return rows.length;
}

async function advanceSequences({ db }: Context) {
  const { rows } = await db.execute<{ table: string; column: string; sequence: string | null }>(
    sql`select table_name as table, column_name as column, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
        from information_schema.columns where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`,
  );
  for (const { table, column, sequence } of rows) {
    await db.execute(
      sql`select setval(${sequence}, coalesce(max(${sql.identifier(column)}), 0) + 1, false) from ${sql.identifier(table)}`,
    );
  }
}

/** Fills an empty installation, in one transaction: a damaged backup restores no rows. */
export const restoreBackup = (ctx: Context, path: string, passphrase: string, laterErasures: string[]) =>
  transact(ctx, async (tx) => {
    const totals = { rows: 0, files: 0 };
    let manifest: ReturnType<typeof readManifest> | undefined;
    await tx.db.execute(
      sql`truncate ${sql.join(
        inventory.map(({ table }) => table),
        sql`, `,
      )}`,
    );

    for await (const entry of await openBackup(path, passphrase)) {
      const { name } = entry.header;
      const mediaName = MEDIA_ENTRY.exec(name)?.[1];
      if (!manifest) manifest = readManifest(tx, await json(entry));
      else if (!mediaName) totals.rows += await insertRows(tx, name.split('/')[1], await text(entry));
      else {
        const staged = stagedPath(tx, scratchName(tx));
        await pipeline(entry, createWriteStream(staged));
        await mediaStoreOf(tx).put(mediaName, staged);
        if (!mediaName.includes('.')) totals.files++;
      }
    }
    if (!manifest) throw new OperatorError(`${path} is empty.`);

    await advanceSequences(tx);
    const known = new Set(await readLedger(tx.config));
    await appendToLedger(
      tx.config,
      [...new Set([...manifest.erasures, ...laterErasures])].filter((entry) => !known.has(entry)),
    );
    await saveMasterSecret(tx.config, manifest.masterSecret);
    return { ...totals, erasedAgain: await reapplyErasures(tx) };
  });
