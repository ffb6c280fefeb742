// For every table that has a `mediaKeys` column.
import { arrayOverlaps } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { reviewCases } from '../../db/schema/moderation';
import { describeMedia, type MediaHolder } from '../media/claims.service';
import { recordAccess } from '../privacy/access-log.service';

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

/** Moderators may fetch a file for as long as it is in the queue, and no longer. Each link is logged. */
export const queuedMedia: MediaHolder = {
  held: keysHeldIn(reviewCases),
  async mayRead(ctx, { userId, role, staffVerifiedUntil }, key) {
    if (role !== 'moderator' || staffVerifiedUntil === null || staffVerifiedUntil <= ctx.clock.now()) return false;
    const cases = await ctx.db
      .select({ authorId: reviewCases.authorId })
      .from(reviewCases)
      .where(carries(reviewCases, key));
    if (cases.length === 0) return false;
    await recordAccess(ctx, userId, 'view queued file', true, cases);
    return true;
  },
};
