import { createHash } from 'node:crypto';
import { followList, ForgedList, ListOutOfTurn, type ListHistory, type SignedList } from '@kosher/crypto/device-list';
import { CodedError } from '@kosher/types/errors';
import { LISTS_PER_PAGE, type ListChange } from '@kosher/types/keys';
import { and, asc, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { approvalRequests, deviceLists, devices, freshStarts, identities, vaults } from '../db/schema/keys';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { confirmPassword } from './auth.service';
import { announceKeyChange, freeSession, historyOf, requireDevice, vaultEmptied } from './devices.service';
import type { Actor } from './gate.service';
import { dropArchive, storeParcel } from './parcels.service';
import { endSessions } from './sessions.service';

/** One list giving way to the next. */
interface Step {
  actor: Actor;
  change: ListChange;
  before: ListHistory | null;
  after: ListHistory;
}

/** The proof has 128 bits behind it, so a fast hash is enough. */
export const hashResetProof = (proof: string) => createHash('sha256').update(proof).digest('base64');

const invalid = (why: string) => new CodedError('INVALID_INPUT', undefined, why);
const startsIdentity = ({ after }: Step) => after.identitySince === after.list.version;

export async function readLists(ctx: Context, userId: string, after: number) {
  const { body, signature, handover, version } = deviceLists;
  const items = await ctx.db
    .select({ body, signature, handover })
    .from(deviceLists)
    .innerJoin(users, eq(users.id, deviceLists.userId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt), gt(version, after)))
    .orderBy(asc(version))
    .limit(LISTS_PER_PAGE);
  return { items };
}

function follow(userId: string, before: ListHistory | null, list: SignedList) {
  try {
    return followList(userId, before, list);
  } catch (error) {
    if (error instanceof ListOutOfTurn) throw new CodedError('DEVICE_LIST_MOVED');
    throw error instanceof ForgedList ? new CodedError('FORGED_DEVICE_LIST', undefined, error.message) : error;
  }
}

async function spendFreshStart(tx: Context, { sessionId }: Actor) {
  const [due] = await tx.db
    .delete(freshStarts)
    .where(and(eq(freshStarts.sessionId, sessionId), lte(freshStarts.readyAt, tx.clock.now())))
    .returning();
  if (!due) throw new CodedError('FRESH_START_NOT_DUE');
}

async function removeDevices(tx: Context, { actor, before, after }: Step, callerId: string) {
  const gone = before?.list.devices.filter(({ id }) => !after.list.devices.some((kept) => kept.id === id)) ?? [];
  if (gone.length === 0) return;
  if (after.list.accountKey === before?.list.accountKey && gone.some(({ id }) => id !== callerId)) {
    throw invalid('Revoking another device must replace the account key.');
  }
  const ids = gone.map(({ id }) => id);
  const rows = await tx.db.delete(devices).where(inArray(devices.id, ids)).returning({ sessionId: devices.sessionId });
  await endSessions(tx, actor.userId, (id) => id !== actor.sessionId && rows.some((row) => row.sessionId === id));
}

async function insertDevice(tx: Context, row: Omit<typeof devices.$inferInsert, 'createdAt' | 'lastSeenAt'>) {
  const now = tx.clock.now();
  const inserted = await tx.db
    .insert(devices)
    .values({ ...row, createdAt: now, lastSeenAt: now })
    .onConflictDoNothing()
    .returning({ id: devices.id });
  if (inserted.length === 0) throw new CodedError('CONFLICT');
}

async function spendApproval(tx: Context, userId: string, { id, key }: { id: string; key: string }) {
  const waiting = approvalRequests;
  const [request] = await tx.db
    .delete(waiting)
    .where(
      and(eq(waiting.userId, userId), eq(waiting.id, id), eq(waiting.key, key), gt(waiting.expiresAt, tx.clock.now())),
    )
    .returning();
  if (!request) throw new CodedError('WRONG_APPROVAL_CODE');
  return request;
}

async function addDevices(tx: Context, { actor, change, before, after }: Step) {
  for (const listed of after.list.devices) {
    if (before?.list.devices.some(({ id }) => id === listed.id)) continue;
    const { name, lastResort, sessionId } =
      listed.id === change.device?.id
        ? { ...change.device, sessionId: actor.sessionId }
        : await spendApproval(tx, actor.userId, listed);
    await freeSession(tx, sessionId);
    await tx.db.delete(freshStarts).where(eq(freshStarts.sessionId, sessionId));
    await tx.db.delete(approvalRequests).where(eq(approvalRequests.sessionId, sessionId));
    const { userId } = actor;
    await insertDevice(tx, { ...listed, userId, kind: 'device', receivesMail: true, name, lastResort, sessionId });
  }
}

async function settleVault(tx: Context, step: Step) {
  const { actor, change, before, after } = step;
  const { vault, keepsHistory: receivesMail } = after.list;
  if (before?.list.vault.id === vault.id) {
    if (before.list.keepsHistory === receivesMail) return;
    await tx.db.update(devices).set({ receivesMail }).where(eq(devices.id, vault.id));
    if (receivesMail) return;
    await dropArchive(tx, vault.id);
    return vaultEmptied.publish(tx, { deviceId: vault.id });
  }

  if (!change.vault) throw invalid('A list with a new vault must bring that vault.');
  if (before) {
    const old = eq(devices.id, before.list.vault.id);
    // An earlier identity's vault stays, in case its code turns up. A replaced code must open nothing.
    if (startsIdentity(step)) await tx.db.update(devices).set({ receivesMail: false }).where(old);
    else if (change.password) await tx.db.delete(devices).where(old);
    else throw new CodedError('WRONG_PASSWORD');
  }
  const { lastResort, sealed, resetProof } = change.vault;
  await insertDevice(tx, { ...vault, userId: actor.userId, kind: 'vault', receivesMail, name: '', lastResort });
  await tx.db.insert(vaults).values({ id: vault.id, sealed, resetProofHash: hashResetProof(resetProof) });
}

/** Clients check every list themselves. The server checks too, so that its tables always mirror a sound one. */
export async function publishList(ctx: Context, actor: Actor, change: ListChange) {
  const { userId } = actor;
  if (change.password) await confirmPassword(ctx, userId, change.password);
  await transact(ctx, async (tx) => {
    await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const before = await historyOf(tx, userId);
    const after = follow(userId, before, change.list);
    const step = { actor, change, before, after };
    if (before && startsIdentity(step)) await spendFreshStart(tx, actor);

    const caller = change.device ?? (await requireDevice(tx, actor));
    const isCaller = ({ id }: { id: string }) => id === caller.id;
    if (change.device && (before?.list.devices.some(isCaller) || !after.list.devices.some(isCaller))) {
      throw invalid('The list does not add the device that came with it.');
    }
    await removeDevices(tx, step, caller.id);
    await addDevices(tx, step);
    await settleVault(tx, step);
    for (const parcel of change.parcels) await storeParcel(tx, userId, caller.id, parcel);

    const { version } = after.list;
    const identity = { userId, listVersion: version, history: after };
    await tx.db.insert(deviceLists).values({ ...change.list, userId, version });
    await tx.db.insert(identities).values(identity).onConflictDoUpdate({ target: identities.userId, set: identity });
    announceKeyChange(tx, userId);
  });
}
