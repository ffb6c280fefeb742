import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveComments } from '../../db/schema/live';
import { users } from '../../db/schema/users';

const { id, body, replyToId, position, wiseCount, modStatus } = liveComments;

export const authorColumns = { id: users.id, displayName: users.displayName, avatarKey: users.avatarKey };

export const selectComments = (ctx: Context, condition: SQL | undefined) =>
  ctx.db
    .select({ id, body, replyToId, position, wiseCount, modStatus, author: authorColumns })
    .from(liveComments)
    .innerJoin(users, eq(users.id, liveComments.authorId))
    .where(condition);
