import { isDeepStrictEqual } from 'node:util';
import { CodedError } from '@kosher/types/errors';
import { profileChanged, type ProfileChange } from '@kosher/types/profile';
import type { OwnAccount } from '@kosher/types/users';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { businessProfiles, users } from '../db/schema/users';
import { transact } from '../db/transact';
import { searchWordsOf } from '../db/word-search';
import { userRoom } from '../lib/broadcaster';
import { hasConsent } from './consents.service';
import { claimMedia, releaseMedia } from './media/claims.service';
import { hiddenByReports, lockTarget, requeue } from './moderation/review.service';
import type { ReviewItem } from './moderation/reviewable';
import { findUnfitWords } from './moderation/words.service';
import { refreshSockets } from './sessions.service';
import { businessRenamed } from './topics';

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

type Account = Awaited<ReturnType<typeof readAccount>>;

/** What other people read and see of an account, and the changes to it that wait. */
type Face = Pick<OwnAccount, 'displayName' | 'avatarKey' | 'business' | 'pending'>;

const businessText = (business?: Face['business']) =>
  business
    ? [business.businessName, business.category, business.phone, business.website].filter(Boolean).join('\n')
    : '';

export const evidenceOf = (account: Face & { id: string; username: string }): ReviewItem => {
  const { id, username, displayName, avatarKey, business, pending } = account;
  const lines = [pending.displayName, businessText(pending.business), displayName, businessText(business), username];
  return {
    targetType: 'user',
    targetId: id,
    authorId: id,
    text: [...new Set(lines.filter(Boolean))].join('\n'),
    mediaKeys: avatarsOf({ avatarKey, pending }),
  };
};

const avatarsOf = ({ avatarKey, pending }: Pick<Face, 'avatarKey' | 'pending'>) =>
  [pending.avatarKey, avatarKey].flatMap((key) => key ?? []);

export async function saveFace(ctx: Context, before: Account, { business, ...face }: Face): Promise<void> {
  const { id: userId, username } = before;
  const businessName = business?.businessName ?? '';
  const nameWords = searchWordsOf(face.displayName, username, businessName);
  await ctx.db
    .update(users)
    .set({ ...face, nameWords })
    .where(eq(users.id, userId));
  await ctx.db.delete(businessProfiles).where(eq(businessProfiles.userId, userId));
  if (business) await ctx.db.insert(businessProfiles).values({ ...business, userId });
  if (businessName !== (before.business?.businessName ?? ''))
    await businessRenamed.publish(ctx, { userId, businessName });
  await releaseMedia(ctx, avatarsOf(before));
  ctx.broadcaster.emit(userRoom(userId), profileChanged, {});
}

/** A clean name or business shows at once. Flagged ones and every new avatar wait, while the old ones stay. */
async function screenFace(ctx: Context, before: Account, change: ProfileChange): Promise<Face> {
  const hidden = await hiddenByReports(ctx, evidenceOf(before));
  const waits = async (text: string, shown: string) =>
    text !== '' && text !== shown && (hidden || (await findUnfitWords(ctx, text)).length > 0);
  const { displayName, avatarKey, business } = before;
  const face: Face = { displayName, avatarKey, business, pending: { ...before.pending } };

  if (change.displayName !== undefined) {
    delete face.pending.displayName;
    ((await waits(change.displayName, displayName)) ? face.pending : face).displayName = change.displayName;
  }
  if (change.business !== undefined) {
    delete face.pending.business;
    if (change.business && (await waits(businessText(change.business), businessText(business)))) {
      face.pending.business = change.business;
    } else face.business = change.business;
  }
  if (change.avatarKey !== undefined) {
    delete face.pending.avatarKey;
    if (change.avatarKey === null) face.avatarKey = null;
    else if (change.avatarKey !== avatarKey) {
      await claimMedia(ctx, { ownerId: before.id, scope: 'public', keys: [change.avatarKey], kinds: ['image'] });
      face.pending.avatarKey = change.avatarKey;
    }
  }
  return face;
}

export const updateProfile = (ctx: Context, userId: string, change: ProfileChange) =>
  transact(ctx, async (tx) => {
    await lockTarget(tx, userId);
    const before = await readAccount(tx, userId);
    const { displayName, avatarKey: _avatarKey, business: _business, ...settings } = change;
    const after = { ...before, ...settings };
    if (after.sabbathObserving && !after.cityId) throw new CodedError('CITY_REQUIRED');
    if (change.sabbathObserving && !(await hasConsent(tx, userId, 'sabbath'))) throw new CodedError('CONSENT_REQUIRED');

    const isBusiness = after.type === 'business';
    const face = await screenFace(tx, before, isBusiness ? change : { ...change, business: null });
    if (isBusiness && !face.business && !face.pending.business) throw new CodedError('BUSINESS_DETAILS_REQUIRED');
    const evidence = evidenceOf({ ...before, ...face });
    if (!isDeepStrictEqual(evidence, evidenceOf(before))) {
      await requeue(tx, evidence, Object.keys(face.pending).length > 0);
    }
    await saveFace(tx, before, face);

    await tx.db
      .update(users)
      .set({
        ...settings,
        friendsOnly: change.friendsOnly ?? (before.friendsOnly || (after.isPrivate && !before.isPrivate)),
        profileComplete: before.profileComplete || displayName !== undefined,
      })
      .where(eq(users.id, userId));
    if (GATE_FIELDS.some((field) => before[field] !== after[field])) refreshSockets(tx, userId);
    return readAccount(tx, userId);
  });
