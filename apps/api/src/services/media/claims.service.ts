import { CodedError } from '@kosher/types/errors';
import type { MediaItem } from '@kosher/types/media';
import type { MediaScope, StoredKind } from '@kosher/types/media-limits';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { media, mediaItemColumns } from '../../db/schema/media';
import { Topic, type Subscription } from '../../lib/events';
import type { Actor } from '../gate.service';

/** An area whose rows point to files. A file lives for as long as any holder has it. */
export interface MediaHolder {
  /** Those of `keys` that this area's rows still point to. Use the context given: it may be a transaction. */
  held(ctx: Context, keys: string[]): Promise<string[]>;
  /** Whether this area shows the file to `viewer`. The uploader may always read it, and is not asked about. */
  mayRead(ctx: Context, viewer: Actor, key: string): Promise<boolean>;
}

const rollCall = new Topic<{ scope: MediaScope; holders: MediaHolder[] }>();

/** List the result among the area's `subscriptions`. */
export const holdsMedia = (scope: MediaScope, holder: MediaHolder): Subscription =>
  rollCall.subscribe((_ctx, call) => call.scope === scope && call.holders.push(holder));

export async function holdersOf(ctx: Context, scope: MediaScope): Promise<MediaHolder[]> {
  const holders: MediaHolder[] = [];
  await rollCall.publish(ctx, { scope, holders });
  return holders;
}

export interface Claim {
  ownerId: string;
  scope: MediaScope;
  keys: string[];
  kinds?: readonly StoredKind[];
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/**
 * Call it in the transaction that stores the keys. Each must be a finished upload of the owner's, and may have been
 * claimed before. Library files have no owner, so any of them may be claimed.
 */
export async function claimMedia(ctx: Context, { ownerId, scope, keys, kinds }: Claim): Promise<MediaItem[]> {
  if (keys.length === 0) return [];
  const claimed = await ctx.db
    .update(media)
    .set({ claimedAt: ctx.clock.now(), ...(scope === 'library' && { ownerId: null }) })
    .where(
      and(
        inArray(
          media.id,
          keys.filter((key) => UUID.test(key)),
        ),
        eq(media.scope, scope),
        eq(media.state, 'ready'),
        scope === 'library' ? undefined : eq(media.ownerId, ownerId),
        kinds && inArray(media.kind, [...kinds]),
      ),
    )
    .returning(mediaItemColumns);
  return keys.map((key) => {
    const item = claimed.find((row) => row.key === key);
    if (!item) throw new CodedError('MEDIA_NOT_UPLOADED', { key });
    return item;
  });
}

/** For a page of items: one query, by key. Files that have gone are left out. */
export async function describeMedia(ctx: Context, keys: string[]): Promise<Map<string, MediaItem>> {
  if (keys.length === 0) return new Map();
  const items = await ctx.db
    .select(mediaItemColumns)
    .from(media)
    .where(and(inArray(media.id, keys), eq(media.state, 'ready')));
  return new Map(items.map((item) => [item.key, item]));
}

/** Call it after deleting rows that pointed to files. Those that nothing else holds become unreadable, then go. */
export async function releaseMedia(ctx: Context, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  // The lock makes a claim that is under way commit first, so that its rows are seen below.
  await ctx.db.transaction(async (db) => {
    const rows = await db
      .select({ id: media.id, scope: media.scope })
      .from(media)
      .where(and(inArray(media.id, keys), ne(media.state, 'doomed')))
      .orderBy(media.id)
      .for('update');
    const loose = new Set(rows.map(({ id }) => id));
    for (const scope of new Set(rows.map((row) => row.scope))) {
      for (const holder of await holdersOf(ctx, scope)) {
        if (loose.size > 0) for (const key of await holder.held({ ...ctx, db }, [...loose])) loose.delete(key);
      }
    }
    if (loose.size === 0) return;
    await db
      .update(media)
      .set({ state: 'doomed' })
      .where(inArray(media.id, [...loose]));
  });
}
