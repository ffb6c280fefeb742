import { CodedError } from '@kosher/types/errors';
import type { Channel } from '@kosher/types/posts';
import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newestFirst, type PageRequest } from '../../db/paging';
import { comments, posts, wiseMarks } from '../../db/schema/posts';
import { personColumns, users } from '../../db/schema/users';
import { withMedia } from '../moderation/attached-media';
import { friendIdsOf } from '../visibility';
import { commentIsShown, findPost, postIsShown } from './audience';

const markedBy = (viewerId: string, table: typeof posts | typeof comments) =>
  sql<boolean>`exists (select from ${wiseMarks} where ${and(eq(wiseMarks.userId, viewerId), eq(wiseMarks.targetId, table.id))})`;

const selectPosts = (ctx: Context, viewerId: string, which: SQL | undefined) =>
  ctx.db
    .select({ ...getTableColumns(posts), author: personColumns, markedWise: markedBy(viewerId, posts) })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(which, postIsShown(ctx, viewerId)));

/** The original of a share is judged for the reader, not for whoever shared it. */
async function complete(ctx: Context, viewerId: string, rows: Awaited<ReturnType<typeof selectPosts>>) {
  const sharedIds = rows.flatMap((row) => row.sharedPostId ?? []);
  const stillPublished = and(inArray(posts.id, sharedIds), eq(posts.modStatus, 'approved'));
  const originals = sharedIds.length > 0 ? await selectPosts(ctx, viewerId, stillPublished) : [];
  const all = await withMedia(ctx, [...rows, ...originals]);
  const shared = new Map(all.slice(rows.length).map((original) => [original.id, original]));
  return all.slice(0, rows.length).map((row) => ({ ...row, shared: shared.get(row.sharedPostId ?? '') ?? null }));
}

async function listPosts(ctx: Context, viewerId: string, which: SQL | undefined, request: PageRequest) {
  const page = newestFirst(posts, request);
  const { items, nextCursor } = page.cut(
    await selectPosts(ctx, viewerId, and(which, page.after))
      .orderBy(...page.order)
      .limit(page.take),
  );
  return { items: await complete(ctx, viewerId, items), nextCursor };
}

export const listChannel = (ctx: Context, viewerId: string, channel: Channel, request: PageRequest) =>
  listPosts(ctx, viewerId, and(eq(posts.channel, channel), ne(posts.modStatus, 'removed')), request);

export const listByAuthor = (ctx: Context, viewerId: string, authorId: string, request: PageRequest) =>
  listPosts(ctx, viewerId, eq(posts.authorId, authorId), request);

export async function readWall(ctx: Context, viewerId: string, request: PageRequest) {
  const hasPosts = sql`exists (select from ${posts} where ${eq(posts.authorId, viewerId)})`;
  const [page, { rows }] = await Promise.all([
    listChannel(ctx, viewerId, 'wall', request),
    ctx.db.execute<{ settled: boolean }>(sql`select exists ${friendIdsOf(viewerId)} or ${hasPosts} as settled`),
  ]);
  return { ...page, emptyStart: !rows[0]?.settled };
}

export async function readPost(ctx: Context, viewerId: string, id: string) {
  const [post] = await complete(ctx, viewerId, await selectPosts(ctx, viewerId, eq(posts.id, id)));
  if (!post) throw new CodedError('NOT_FOUND');
  return post;
}

export async function listComments(ctx: Context, viewerId: string, postId: string, request: PageRequest, which?: SQL) {
  if (!(await findPost(ctx, viewerId, eq(posts.id, postId)))) throw new CodedError('NOT_FOUND');
  const page = newestFirst(comments, request);
  const { items, nextCursor } = page.cut(
    await ctx.db
      .select({ ...getTableColumns(comments), author: personColumns, markedWise: markedBy(viewerId, comments) })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(and(eq(comments.postId, postId), which, page.after, commentIsShown(ctx, viewerId)))
      .orderBy(...page.order)
      .limit(page.take),
  );
  const targeted = items.map((row) => ({ ...row, targetType: 'post' as const, targetId: postId }));
  return { items: await withMedia(ctx, targeted), nextCursor };
}
