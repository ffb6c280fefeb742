import { rm } from 'node:fs/promises';
import { and, eq, gt, inArray, isNotNull, isNull, lt, ne, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { parcels } from '../../db/schema/keys';
import { media } from '../../db/schema/media';
import { DAY, fromNow } from '../../lib/clock';
import { mediaStoreOf, thumbnailName } from '../../lib/media-store';
import { clearScratch, stagedPath } from '../../lib/staging';
import { releaseMedia, type MediaHolder } from './claims.service';

const UNSENT_LIFE = 7 * DAY;
const BATCH = 500;

/** The bytes go first: the row is the only record of them. */
export async function eraseMedia(ctx: Context, key: string): Promise<void> {
  const store = mediaStoreOf(ctx);
  await Promise.all([store.remove(key), store.remove(thumbnailName(key)), rm(stagedPath(ctx, key), { force: true })]);
  await ctx.db.delete(media).where(eq(media.id, key));
}

export async function eraseDoomed(ctx: Context): Promise<void> {
  for (;;) {
    const doomed = await ctx.db.select({ id: media.id }).from(media).where(eq(media.state, 'doomed')).limit(BATCH);
    for (const { id } of doomed) await eraseMedia(ctx, id);
    if (doomed.length < BATCH) return;
  }
}

export async function doomFilesOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(media).set({ state: 'doomed' }).where(eq(media.ownerId, userId));
}

/** Finds what no release has named: uploads that were never sent, and files whose items went by a cascade. */
export async function collectLooseMedia(ctx: Context): Promise<void> {
  await ctx.db
    .update(media)
    .set({ state: 'doomed' })
    .where(and(isNull(media.ownerId), ne(media.scope, 'library')));

  const due = or(isNotNull(media.claimedAt), lt(media.createdAt, fromNow(ctx.clock, -UNSENT_LIFE)));
  let after: string | undefined;
  do {
    const page = await ctx.db
      .select({ id: media.id })
      .from(media)
      .where(and(due, after ? gt(media.id, after) : undefined))
      .orderBy(media.id)
      .limit(BATCH);
    const keys = page.map(({ id }) => id);
    await releaseMedia(ctx, keys);
    after = keys[BATCH - 1];
  } while (after);
  await eraseDoomed(ctx);
  await clearScratch(ctx);
}

/** A history archive is read only by the account that made it. */
export const archiveHolder: MediaHolder = {
  async held(ctx, keys) {
    const rows = await ctx.db.select({ key: parcels.mediaId }).from(parcels).where(inArray(parcels.mediaId, keys));
    return rows.flatMap(({ key }) => key ?? []);
  },
  mayRead: () => Promise.resolve(false),
};
