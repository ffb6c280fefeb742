import { callAnswered, callInvited, isUnderWay, RING_SECONDS } from '@kosher/types/calls';
import { CodedError } from '@kosher/types/errors';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { calls } from '../../db/schema/calls';
import { observanceColumns, personColumns, users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import type { Line } from '../../lib/attendance';
import { userRoom } from '../../lib/broadcaster';
import { fromNow, SECOND } from '../../lib/clock';
import { iceServersFor } from '../../lib/turn';
import { observanceOf, restingUntil } from '../../policies/sabbath';
import { viewProfile } from '../people.service';
import {
  ABSENCE_MS,
  callSockets,
  endCalls,
  involves,
  markSeen,
  ringBell,
  roomsOf,
  underWay,
  type CallRow,
} from './ending.service';

/** One side of a call: an account, and the socket of the device that it uses. */
export interface Party {
  userId: string;
  line: Line;
}

function admit(ctx: Context, { userId, line }: Party, call: CallRow) {
  const calling = call.callerId === userId;
  // A callee who has not answered must not keep the ringing alive.
  if (!isUnderWay(call) || (!calling && call.state === 'ringing')) return { call, iceServers: [] };
  callSockets(ctx).record(line, { callId: call.id, deadline: calling ? 'callerDeadline' : 'calleeDeadline' });
  return { call, iceServers: iceServersFor(ctx.config, call.id, ctx.clock.now()) };
}

async function ownCall(ctx: Context, userId: string, callId: string): Promise<CallRow> {
  const [call] = await ctx.db
    .select()
    .from(calls)
    .where(and(eq(calls.id, callId), involves(userId)));
  if (!call) throw new CodedError('NOT_FOUND');
  return call;
}

const ringingAt = (ctx: Context, calleeId: string) =>
  and(eq(calls.calleeId, calleeId), underWay, eq(calls.state, 'ringing'), gt(calls.calleeDeadline, ctx.clock.now()));

async function pickUp(ctx: Context, calleeId: string, callId: string): Promise<CallRow> {
  const [call] = await ctx.db
    .update(calls)
    .set({ state: 'active', answeredAt: ctx.clock.now(), calleeDeadline: fromNow(ctx.clock, ABSENCE_MS) })
    .where(and(eq(calls.id, callId), ringingAt(ctx, calleeId)))
    .returning();
  if (!call) throw new CodedError('CALL_NOT_RINGING');
  await markSeen(ctx, call);
  ctx.broadcaster.emit(roomsOf(call), callAnswered, call);
  return call;
}

async function startCall(tx: Context, callerId: string, calleeId: string, video: boolean): Promise<CallRow> {
  // Both accounts are locked, so two people who call each other at once take turns.
  const pair = await tx.db
    .select({ person: personColumns, rest: observanceColumns })
    .from(users)
    .where(inArray(users.id, [callerId, calleeId]))
    .orderBy(users.id)
    .for('no key update');
  const [caller, callee] = [callerId, calleeId].map((id) => pair.find(({ person }) => person.id === id));
  if (!caller || !callee) throw new CodedError('NOT_FOUND');

  const running = await tx.db
    .select()
    .from(calls)
    .where(and(underWay, or(involves(callerId), involves(calleeId))));
  const own = running.find((call) => call.callerId === callerId || call.calleeId === callerId);
  if (own?.state === 'ringing' && own.callerId === calleeId) return pickUp(tx, callerId, own.id);
  if (own) throw new CodedError('ALREADY_IN_CALL');

  const { relation, acceptsContact } = await viewProfile(tx, callerId, calleeId);
  if (!acceptsContact) throw new CodedError(relation === 'blocked' ? 'FORBIDDEN' : 'CALLS_FROM_FRIENDS_ONLY');

  const now = tx.clock.now();
  const outcome = restingUntil(observanceOf(callee.rest), now)
    ? { state: 'declined' as const, endedAt: now }
    : running.length > 0
      ? { state: 'missed' as const, cause: 'busy' as const, endedAt: now }
      : { state: 'ringing' as const };
  const [call] = (await tx.db
    .insert(calls)
    .values({
      ...{ callerId, calleeId, video, startedAt: now, ...outcome },
      callerDeadline: fromNow(tx.clock, ABSENCE_MS),
      calleeDeadline: fromNow(tx.clock, RING_SECONDS * SECOND),
    })
    .returning()) as [CallRow];

  if (call.state === 'ringing') tx.broadcaster.emit(userRoom(calleeId), callInvited, { call, from: caller.person });
  await ringBell(tx, call, call.state === 'ringing' ? 'call' : 'missedCall');
  return call;
}

export async function invite(ctx: Context, caller: Party, { calleeId, video }: { calleeId: string; video: boolean }) {
  if (caller.userId === calleeId) throw new CodedError('NOT_YOURSELF');
  return admit(ctx, caller, await transact(ctx, (tx) => startCall(tx, caller.userId, calleeId, video)));
}

export async function answer(ctx: Context, callee: Party, callId: string) {
  await ownCall(ctx, callee.userId, callId);
  return admit(ctx, callee, await transact(ctx, (tx) => pickUp(tx, callee.userId, callId)));
}

export const rejoin = async (ctx: Context, party: Party, callId: string) =>
  admit(ctx, party, await ownCall(ctx, party.userId, callId));

export const hangUp = (ctx: Context, userId: string, { id, failed }: { id: string; failed: boolean }) =>
  transact(ctx, async (tx) => {
    const { calleeId } = await ownCall(tx, userId, id);
    const unanswered = calleeId === userId ? 'declined' : 'missed';
    await endCalls(tx, eq(calls.id, id), { unanswered, cause: failed ? 'failed' : null });
    return ownCall(tx, userId, id);
  });

/** For a device that connects while its account is being called. */
export async function findRinging(ctx: Context, userId: string) {
  const [invitation = null] = await ctx.db
    .select({ call: calls, from: personColumns })
    .from(calls)
    .innerJoin(users, eq(users.id, calls.callerId))
    .where(ringingAt(ctx, userId));
  return invitation;
}
