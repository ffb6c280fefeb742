import { z } from 'zod';
import { clientEvent, noInput, serverEvent } from './contract';
import { byId, id, timestamp } from './fields';
import { person } from './users';

export const CALL_STATES = ['ringing', 'active', 'ended', 'missed', 'declined'] as const;
/** The Sabbath is never a cause: the other person must not learn of it. */
export const CALL_CAUSES = ['busy', 'failed'] as const;
export const RING_SECONDS = 45;

export const callRecord = z.object({
  id,
  callerId: id,
  calleeId: id,
  video: z.boolean(),
  state: z.enum(CALL_STATES),
  cause: z.enum(CALL_CAUSES).nullable(),
  startedAt: timestamp,
  answeredAt: timestamp.nullable(),
  endedAt: timestamp.nullable(),
});
export type CallRecord = z.infer<typeof callRecord>;

export const isUnderWay = ({ state }: Pick<CallRecord, 'state'>) => state === 'ringing' || state === 'active';

const iceServer = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof iceServer>;

const admission = z.object({ call: callRecord, iceServers: z.array(iceServer) });
export type Admission = z.infer<typeof admission>;

const invitation = z.object({ call: callRecord, from: person });
export type CallInvitation = z.infer<typeof invitation>;

export const callRequests = {
  /** If that person is ringing the caller at this moment, it answers their call instead. */
  invite: clientEvent({
    name: 'call:invite',
    access: 'unblocked',
    rate: { points: 30, seconds: 300 },
    input: z.object({ calleeId: id, video: z.boolean() }),
    reply: admission,
  }),
  answer: clientEvent({ name: 'call:answer', access: 'owner', input: byId, reply: admission }),
  /** Cancels, declines or hangs up, according to who sends it and when. */
  end: clientEvent({
    name: 'call:end',
    access: 'owner',
    whileSuspended: true,
    input: z.object({ id, failed: z.boolean().default(false) }),
    reply: callRecord,
  }),
  /** After a reconnection: keeps the call alive, or tells how it ended. */
  rejoin: clientEvent({ name: 'call:rejoin', access: 'owner', input: byId, reply: admission }),
  ringing: clientEvent({ name: 'call:ringing', access: 'member', input: noInput, reply: invitation.nullable() }),
};

export const callInvited = serverEvent('call:invite', invitation);
export const callAnswered = serverEvent('call:answer', callRecord);
export const callEnded = serverEvent('call:end', callRecord);

/** Travels only inside an encrypted lane, which is what vouches for the DTLS fingerprint in the SDP. */
export const callSignal = z.object({
  version: z.literal(1),
  callId: id,
  expiresAt: z.number(),
  /** Counts the offers of a call. An answer names the one that it answers. */
  round: z.number().int().min(1),
  type: z.enum(['offer', 'answer']),
  sdp: z.string().max(30_000),
});
export type CallSignal = z.infer<typeof callSignal>;
