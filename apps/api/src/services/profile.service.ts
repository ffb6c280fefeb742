import { CodedError } from '@kosher/types/errors';
import { profileChanged, type ProfileChange } from '@kosher/types/profile';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { businessProfiles, users } from '../db/schema/users';
import { transact } from '../db/transact';
import { searchWordsOf } from '../db/word-search';
import { userRoom } from '../lib/broadcaster';
import { hasConsent } from './consents.service';
import { refreshSockets } from './sessions.service';

/** The fields that a socket's Actor holds. */
const GATE_FIELDS = ['type', 'sabbathObserving', 'cityId', 'rabbeinuTam'] as const;

export async function readAccount(ctx: Context, userId: string) {
  const [row] = await ctx.db
    .select({ user: users, business: businessProfiles })
    .from(users)
    .leftJoin(businessProfiles, eq(businessProfiles.userId, users.id))
    .where(eq(users.id, userId));
  if (!row) throw new CodedError('NOT_FOUND');
  return { ...row.user, business: row.business };
}

export const updateProfile = (ctx: Context, userId: string, change: ProfileChange) =>
  transact(ctx, async (tx) => {
    const before = await readAccount(tx, userId);
    const after = { ...before, ...change };
    if (after.sabbathObserving && !after.cityId) throw new CodedError('CITY_REQUIRED');
    if (change.sabbathObserving && !(await hasConsent(tx, userId, 'sabbath'))) throw new CodedError('CONSENT_REQUIRED');
    const business = after.type === 'business' ? after.business : null;
    if (after.type === 'business' && !business) throw new CodedError('BUSINESS_DETAILS_REQUIRED');

    const { business: _business, ...fields } = change;
    await tx.db
      .update(users)
      .set({
        ...fields,
        friendsOnly: change.friendsOnly ?? (before.friendsOnly || (after.isPrivate && !before.isPrivate)),
        profileComplete: before.profileComplete || change.displayName !== undefined,
        nameWords: searchWordsOf(after.displayName, after.username, business?.businessName ?? ''),
      })
      .where(eq(users.id, userId));
    await tx.db.delete(businessProfiles).where(eq(businessProfiles.userId, userId));
    if (business) await tx.db.insert(businessProfiles).values({ ...business, userId });

    tx.broadcaster.emit(userRoom(userId), profileChanged, {});
    if (GATE_FIELDS.some((field) => before[field] !== after[field])) refreshSockets(tx, userId);
    return readAccount(tx, userId);
  });
