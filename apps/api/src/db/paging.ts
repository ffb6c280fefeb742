import { CodedError } from '@kosher/types/errors';
import type { Page } from '@kosher/types/fields';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export function readCursor<Schema extends z.ZodType>(schema: Schema, cursor: string): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new CodedError('BAD_CURSOR');
  }
}

/** Cuts a page from up to `limit + 1` rows. `keyOf` gives the sort key that the next page starts after. */
export function cutPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

const timeKey = z.tuple([z.iso.datetime().regex(/^[12]/), z.uuid()]);

/** The parts of a newest-first query whose hundredth page costs the same as its first. */
export function newestFirst(table: { createdAt: PgColumn; id: PgColumn }, { cursor, limit }: PageRequest) {
  const key = cursor ? readCursor(timeKey, cursor) : undefined;
  const after: SQL | undefined =
    key && sql`(${table.createdAt}, ${table.id}) < (${key[0]}::timestamptz, ${key[1]}::uuid)`;
  return {
    after,
    order: [desc(table.createdAt), desc(table.id)],
    take: limit + 1,
    cut: <Row extends { createdAt: Date; id: string }>(rows: Row[]) =>
      cutPage(rows, limit, (row) => [row.createdAt, row.id]),
  };
}
