import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import type { MediaHolder } from '../media/claims.service';
import { evidenceOf, readAccount, saveFace } from '../profile.service';
import { refreshSockets } from '../sessions.service';
import { blockedBy } from '../visibility';
import type { Reviewable } from './reviewable';

const shownTo = (viewerId: string) => and(isNull(users.deletedAt), sql`not ${blockedBy(users.id, viewerId)}`);

/** The account keeps working under its username. */
const blankFace = (username: string) => ({ displayName: username, avatarKey: null, business: null });

async function becomeRegular(ctx: Context, userId: string) {
  await ctx.db.update(users).set({ type: 'regular' }).where(eq(users.id, userId));
  refreshSockets(ctx, userId);
}

export const profileReview: Reviewable = {
  async find(ctx, id, viewerId) {
    const shown = await ctx.db.$count(users, and(eq(users.id, id), shownTo(viewerId)));
    return shown > 0 ? evidenceOf(await readAccount(ctx, id)) : null;
  },
  async hide(ctx, { targetId }) {
    const account = await readAccount(ctx, targetId);
    const { displayName, avatarKey, business, pending } = account;
    const shown = { displayName, ...(avatarKey && { avatarKey }), ...(business && { business }) };
    await saveFace(ctx, account, { ...blankFace(account.username), pending: { ...shown, ...pending } });
  },
  async approve(ctx, { targetId }) {
    const account = await readAccount(ctx, targetId);
    const { displayName, avatarKey, business, pending } = account;
    await saveFace(ctx, account, { displayName, avatarKey, business, ...pending, pending: {} });
  },
  /** A refused change leaves the profile as it was. A reported profile is cleared. */
  async remove(ctx, { targetId, reported }) {
    const account = await readAccount(ctx, targetId);
    const { displayName, avatarKey, business } = reported ? blankFace(account.username) : account;
    await saveFace(ctx, account, { displayName, avatarKey, business, pending: {} });
    if (account.type === 'business' && !business) await becomeRegular(ctx, targetId);
  },
};

const pendingAvatar = sql<string | null>`(${users.pending} ->> 'avatarKey')`;

export const avatarMedia: MediaHolder = {
  async held(ctx, keys) {
    const rows = await ctx.db
      .select({ shown: users.avatarKey, waiting: pendingAvatar })
      .from(users)
      .where(or(inArray(users.avatarKey, keys), inArray(pendingAvatar, keys)));
    return keys.filter((key) => rows.some(({ shown, waiting }) => shown === key || waiting === key));
  },
  mayRead: async (ctx, viewer, key) =>
    (await ctx.db.$count(users, and(eq(users.avatarKey, key), shownTo(viewer.userId)))) > 0,
};
