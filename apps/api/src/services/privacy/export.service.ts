import { exportAsJson } from '@kosher/rules/export-json';
import { CodedError } from '@kosher/types/errors';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { inventory } from '../../db/inventory';
import { isExported, type Holding } from '../../db/inventory/holding';
import { cutPage, readCursor } from '../../db/paging';
import { primaryKeyOf } from '../../db/table-keys';

const ROWS_AT_ONCE = 1_000;

const personalHoldings = inventory.filter((entry) => entry.ownedBy && entry.columns.some(isExported));

const plain = (value: unknown) => (value instanceof Uint8Array ? Buffer.from(value).toString('base64') : value);

async function pageOf(
  ctx: Context,
  userId: string,
  { table, columns, ownedBy, shownAs }: Holding,
  cursor?: string | null,
) {
  const key = primaryKeyOf(table);
  const after = cursor
    ? readCursor(z.array(z.string().regex(/^[\w :.+\\/=-]*$/)).length(key.length), cursor)
    : undefined;
  const rows = await ctx.db
    .select({
      key: sql<string[]>`array[${sql.join(
        key.map((column) => sql`${column}::text`),
        sql`, `,
      )}]`,
      row: Object.fromEntries(
        columns.filter(isExported).map((entry) => [entry.key, shownAs?.[entry.key] ?? entry.column]),
      ),
    })
    .from(table)
    .where(and(ownedBy?.(userId) ?? sql`false`, after && sql`(${sql.join(key, sql`, `)}) > ${after}`))
    .orderBy(...key)
    .limit(ROWS_AT_ONCE + 1);
  const { items, nextCursor } = cutPage(rows, ROWS_AT_ONCE, (last) => last.key);
  return {
    rows: items.map(({ row }) => Object.fromEntries(Object.entries(row).map(([name, value]) => [name, plain(value)]))),
    nextCursor,
  };
}

const headingOf = (ctx: Context, userId: string) => ({ version: 1 as const, userId, exportedAt: ctx.clock.now() });

/** For a device, which cannot hold a long reply. A table with nothing of anyone's is empty. */
export async function exportPage(ctx: Context, userId: string, table: string, cursor?: string) {
  const entry = inventory.find(({ name }) => name === table);
  if (!entry) throw new CodedError('NOT_FOUND', undefined, 'There is no such table.');
  if (!personalHoldings.includes(entry)) return { ...headingOf(ctx, userId), tables: {}, nextCursor: null };
  const { rows, nextCursor } = await pageOf(ctx, userId, entry, cursor);
  return { ...headingOf(ctx, userId), tables: { [table]: rows }, nextCursor };
}

export const exportText = (ctx: Context, userId: string) =>
  exportAsJson(
    headingOf(ctx, userId),
    personalHoldings.map(({ name }) => name),
    async (table, cursor) => {
      const page = await exportPage(ctx, userId, table, cursor);
      return { items: page.tables[table] ?? [], nextCursor: page.nextCursor };
    },
  );
