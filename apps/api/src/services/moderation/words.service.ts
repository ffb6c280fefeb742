import { createWordFilter, type WordFilter, type WordList } from '@kosher/rules/word-filter';
import { defaultWordList } from '@kosher/rules/word-list/index';
import { CodedError } from '@kosher/types/errors';
import { wordListChanged, type wordFields } from '@kosher/types/moderation';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { newestFirst, type PageRequest } from '../../db/paging';
import { filterWords } from '../../db/schema/moderation';
import { resource } from '../../lib/resources';

const MOST_ADDITIONS = 5_000;

/** Every socket that is not resting. */
export const FILTER_ROOM = 'filter';

export async function readWordList(ctx: Context): Promise<WordList> {
  const additions = await ctx.db.select().from(filterWords);
  const added = (kind: string) => additions.filter((entry) => entry.kind === kind).map(({ term }) => term);
  return {
    terms: [...defaultWordList.terms, ...added('blocked')],
    allowed: [...defaultWordList.allowed, ...added('allowed')],
  };
}

const compiled = resource((): { stamp?: string; filter?: WordFilter } => ({}));

/** Another process may have changed the list. Each change alters the count of rows or the newest id. */
export async function currentFilter(ctx: Context): Promise<WordFilter> {
  const [row] = await ctx.db
    .select({ stamp: sql<string>`concat(count(*), max(${filterWords.id}::text))` })
    .from(filterWords);
  const cache = compiled(ctx);
  if (cache.filter && cache.stamp === row?.stamp) return cache.filter;
  const filter = createWordFilter(await readWordList(ctx));
  Object.assign(cache, { stamp: row?.stamp, filter });
  return filter;
}

export const findUnfitWords = async (ctx: Context, text: string) => (await currentFilter(ctx)).find(text);

export async function listAdditions(ctx: Context, request: PageRequest) {
  const page = newestFirst(filterWords, request);
  return page.cut(
    await ctx.db
      .select()
      .from(filterWords)
      .where(page.after)
      .orderBy(...page.order)
      .limit(page.take),
  );
}

export async function addWord(ctx: Context, fields: z.output<typeof wordFields>) {
  if ((await ctx.db.$count(filterWords)) >= MOST_ADDITIONS) throw new CodedError('WORD_LIST_FULL');
  const entry = { ...fields, id: newId(), createdAt: ctx.clock.now() };
  await ctx.db.insert(filterWords).values(entry).onConflictDoUpdate({ target: filterWords.term, set: entry });
  ctx.broadcaster.emit(FILTER_ROOM, wordListChanged, {});
  return entry;
}

export async function deleteWord(ctx: Context, id: string) {
  await ctx.db.delete(filterWords).where(eq(filterWords.id, id));
  ctx.broadcaster.emit(FILTER_ROOM, wordListChanged, {});
}
