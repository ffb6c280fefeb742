import { CodedError } from '@kosher/types/errors';
import { SHELVES, type Shelf } from '@kosher/types/lessons';
import { and, asc, count, desc, eq, gt, lt, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { cutPage, readCursor, type PageRequest } from '../../db/paging';
import { lessons } from '../../db/schema/lessons';
import { media } from '../../db/schema/media';
import { matchesSearch } from '../../db/word-search';

const { id, position, title, series, speaker, topic, mediaType, mediaKey, durationSec, publishedAt } = lessons;
const summaryColumns = { id, position, title, series, speaker, topic, mediaType, mediaKey, durationSec, publishedAt };

const NEARBY_LESSONS = 600;

const listKey = z.tuple([z.int().min(0).max(1), z.int().min(0).max(2_000_000_000)]);
const shelfKey = z.string().refine((name) => !name.includes('\0'));

type Query = PageRequest & { q?: string } & Partial<Record<Shelf, string>>;

export async function listLessons(ctx: Context, query: Query) {
  const { q, cursor, limit } = query;
  const onShelf = and(...SHELVES.map((shelf) => (query[shelf] ? eq(lessons[shelf], query[shelf]) : undefined)));
  const inOrder = Boolean(q || query.series);
  const tiers: (SQL | undefined)[] = q
    ? [
        matchesSearch(lessons.headingWords, q),
        and(matchesSearch(lessons.allWords, q, { wholeWords: true }), not(matchesSearch(lessons.headingWords, q))),
      ]
    : [undefined];
  const [firstTier, after] = cursor ? readCursor(listKey, cursor) : [0, undefined];

  const rows = [];
  for (let tier = firstTier; tier < tiers.length && rows.length <= limit; tier++) {
    const rest = tier === firstTier && after !== undefined ? (inOrder ? gt : lt)(position, after) : undefined;
    const find = (order: SQL, within?: SQL) =>
      ctx.db
        .select(summaryColumns)
        .from(lessons)
        .where(and(not(lessons.hidden), onShelf, tiers[tier], rest, within))
        .orderBy(order)
        .limit(limit + 1);
    // A common word fills the page from the next few lessons. For a rare one the planner would read them all in order,
    // so `+ 0` hides that index and leaves it the search index.
    const nearby = q ? lt(position, (rest ? (after ?? 0) : 0) + NEARBY_LESSONS) : undefined;
    let found = await find((inOrder ? asc : desc)(position), nearby);
    if (q && found.length <= limit) found = await find(sql`${position} + 0`);
    rows.push(...found.map((row) => ({ ...row, tier })));
  }
  return cutPage(rows, limit, (last) => [last.tier, last.position]);
}

export async function listShelves(ctx: Context, { by, cursor, limit }: PageRequest & { by: Shelf }) {
  const rows = await ctx.db
    .select({ id: lessons[by], count: count() })
    .from(lessons)
    .where(and(not(lessons.hidden), gt(lessons[by], cursor ? readCursor(shelfKey, cursor) : '')))
    .groupBy(lessons[by])
    .orderBy(lessons[by])
    .limit(limit + 1);
  return cutPage(rows, limit, (last) => last.id);
}

export async function readLesson(ctx: Context, lessonId: string, { evenHidden = true } = {}) {
  const [found] = await ctx.db
    .select({
      ...summaryColumns,
      text: lessons.text,
      credit: lessons.credit,
      file: { key: media.id, size: media.size, type: media.type },
    })
    .from(lessons)
    .leftJoin(media, eq(media.id, mediaKey))
    .where(and(eq(id, lessonId), evenHidden ? undefined : not(lessons.hidden)));
  if (!found) throw new CodedError('NOT_FOUND');
  return found;
}
