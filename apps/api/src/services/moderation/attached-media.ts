// For every table that has a `mediaKeys` column.
import { arrayOverlaps } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { reviewCases } from '../../db/schema/moderation';
import { describeMedia, type MediaHolder } from '../media/claims.service';

type WithKeys = PgTable & { mediaKeys: AnyPgColumn<{ data: string[]; notNull: true }> };

export async function withMedia<Row extends { mediaKeys: string[] }>(ctx: Context, rows: Row[]) {
  const described = await describeMedia(
    ctx,
    rows.flatMap((row) => row.mediaKeys),
  );
  return rows.map((row) => ({ ...row, media: row.mediaKeys.flatMap((key) => described.get(key) ?? []) }));
}

export const carries = (table: WithKeys, ...keys: string[]) => arrayOverlaps(table.mediaKeys, keys);

export const keysHeldIn =
  (table: WithKeys): MediaHolder['held'] =>
  async (ctx, keys) => {
    const rows = await ctx.db
      .select({ mediaKeys: table.mediaKeys })
      .from(table)
      .where(carries(table, ...keys));
    const held = new Set(rows.flatMap((row) => row.mediaKeys));
    return keys.filter((key) => held.has(key));
  };

/** Moderators may fetch a file for as long as it is in the queue, and no longer. */
export const queuedMedia: MediaHolder = {
  held: keysHeldIn(reviewCases),
  mayRead: async (ctx, { role, staffVerifiedUntil }, key) =>
    role === 'moderator' &&
    staffVerifiedUntil !== null &&
    staffVerifiedUntil > ctx.clock.now() &&
    (await ctx.db.$count(reviewCases, carries(reviewCases, key))) > 0,
};
