import { foldUsername } from '@kosher/rules/text';
import { CodedError } from '@kosher/types/errors';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { vaults } from '../db/schema/keys';
import { users } from '../db/schema/users';
import { transact } from '../db/transact';
import { hashPassword } from '../lib/passwords';
import { confirmPassword, findByUsername } from './auth.service';
import { hashResetProof } from './device-lists.service';
import { historyOf, requireDevice } from './devices.service';
import type { Actor } from './gate.service';
import { endSessions, startSession } from './sessions.service';

const RESET_ATTEMPTS = { name: 'password resets', points: 10, seconds: 900 };

async function storePassword(tx: Context, userId: string, passwordHash: string, keptSessionId?: string) {
  await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await endSessions(tx, userId, (id) => id !== keptSessionId);
}

async function proofHolds(ctx: Context, userId: string, resetProof: string) {
  const vaultId = (await historyOf(ctx, userId))?.list.vault.id;
  if (!vaultId) return false;
  return (
    (await ctx.db.$count(vaults, and(eq(vaults.id, vaultId), eq(vaults.resetProofHash, hashResetProof(resetProof))))) >
    0
  );
}

export async function resetPassword(
  ctx: Context,
  { username, resetProof, password }: { username: string; resetProof: string; password: string },
  address: string,
) {
  await ctx.limiter.spend(RESET_ATTEMPTS, `${foldUsername(username)} ${address}`);
  const user = await findByUsername(ctx, username);
  if (!user || !(await proofHolds(ctx, user.id, resetProof))) throw new CodedError('WRONG_RECOVERY_CODE');
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (tx) => {
    await storePassword(tx, user.id, passwordHash);
    return startSession(tx, user.id);
  });
}

export async function changePassword(ctx: Context, actor: Actor, current: string, password: string) {
  // Otherwise the password alone could sign out the devices that may cancel a new identity.
  if (await historyOf(ctx, actor.userId)) await requireDevice(ctx, actor);
  await confirmPassword(ctx, actor.userId, current);
  const passwordHash = await hashPassword(password);
  await transact(ctx, (tx) => storePassword(tx, actor.userId, passwordHash, actor.sessionId));
}
