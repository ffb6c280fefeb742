import { MAIL_SLICE, messageStatus, type Delivery } from '@kosher/types/chat';
import { CodedError } from '@kosher/types/errors';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { cutPage, readCursor } from '../../db/paging';
import { lanes } from '../../db/schema/chat';
import { devices } from '../../db/schema/keys';
import { Batcher } from '../../lib/batcher';
import { userRoom } from '../../lib/broadcaster';
import { resource } from '../../lib/resources';
import type { Actor } from '../gate.service';
import { undeliveredBefore } from './members';
import { stampFor } from './stamps';

const LARGEST_BATCH = 256;

const deliveriesIn = (slice: string, order: 'asc' | 'desc') => `
select e.position::float8 as position, e.lane_id as "laneId", e.lane_index as index, e.body,
  m.conversation_id as "conversationId", m.purpose, coalesce(m.target_id, m.id) as "messageId", m.seq,
  case when m.from_first then c.first_id else c.second_id end as "senderId",
  case when m.from_first then c.second_id else c.first_id end as "recipientId",
  m.sender_device_id as "senderDeviceId", m.between_friends as "betweenFriends", m.commitment,
  m.status = 'delivered' as delivered,
  (extract(epoch from m.created_at) * 1000)::float8 as at,
  (extract(epoch from m.expires_at) * 1000)::float8 as "expiresAt"
from (select * from envelopes where ${slice} order by position ${order} limit $1) e
join messages m on m.id = e.message_id
join conversations c on c.id = m.conversation_id
order by e.position ${order}`;

const MAILBOX = deliveriesIn('device_id = (select id from devices where session_id = $2)', 'asc');
const VAULT = deliveriesIn('device_id = $2 and position < $3', 'desc');

type Row = Omit<Delivery, 'body' | 'stamp'> & { body: Uint8Array; delivered: boolean };

const base64Of = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
const toDelivery = (ctx: Context, row: Row) => ({ ...row, body: base64Of(row.body), stamp: stampFor(ctx, row) });

/** The oldest slice. A device asks for the next once it has stored this one, so a long backlog starves no one. */
export async function fetchMail(ctx: Context, { sessionId }: Actor) {
  const rows = await ctx.sql.query<Row>(MAILBOX, [MAIL_SLICE, sessionId], 'chat-mailbox');
  return { items: rows.map((row) => toDelivery(ctx, row)) };
}

export async function readVault(ctx: Context, userId: string, vaultId: string, cursor?: string) {
  const own = and(eq(devices.id, vaultId), eq(devices.userId, userId), eq(devices.kind, 'vault'));
  if ((await ctx.db.$count(devices, own)) === 0) throw new CodedError('NOT_FOUND');
  const before = cursor ? readCursor(z.number().int(), cursor) : Number.MAX_SAFE_INTEGER;
  const rows = await ctx.sql.query<Row>(VAULT, [MAIL_SLICE + 1, vaultId, before]);
  const items = rows.map((row) => toDelivery(ctx, row));
  return cutPage(items, MAIL_SLICE, ({ position }) => position);
}

const ACKNOWLEDGE = `
with taken as (
  delete from envelopes e
  using unnest($1::uuid[], $2::bigint[]) as a(session_id, position),
    lateral (select id, user_id from devices where session_id = a.session_id limit 1) d
  where e.device_id = d.id and e.position = a.position
  returning e.message_id, d.user_id
), delivered as (
  update messages m set status = 'delivered'
  from taken, conversations c
  where m.id = taken.message_id and m.purpose = 'message' and m.status in ('sent', 'held')
    and c.id = m.conversation_id and taken.user_id = case when m.from_first then c.second_id else c.first_id end
  returning case when m.from_first then c.first_id else c.second_id end as sender_id, taken.user_id, m.seq,
    m.conversation_id, m.from_first
)
select sender_id as "senderId", user_id as "peerId", seq as "deliveredSeq",
  ${undeliveredBefore('mark.conversation_id', 'mark.from_first', 'mark.seq')} as undelivered
from (select sender_id, user_id, conversation_id, from_first, max(seq) as seq
  from delivered where sender_id is not null group by sender_id, user_id, conversation_id, from_first) mark`;

interface Acknowledgement {
  sessionId: string;
  positions: number[];
}

async function commitAcknowledgements(ctx: Context, batch: Acknowledgement[]) {
  const sessionIds = batch.flatMap(({ sessionId, positions }) => positions.map(() => sessionId));
  const marks = await ctx.sql.query<{ senderId: string; peerId: string; deliveredSeq: number; undelivered: number[] }>(
    ACKNOWLEDGE,
    [sessionIds, batch.flatMap(({ positions }) => positions)],
    'chat-acknowledge',
  );
  for (const { senderId, ...mark } of marks) ctx.broadcaster.emit(userRoom(senderId), messageStatus, mark);
  return batch.map(() => undefined);
}

const acknowledgements = resource(
  (ctx) => new Batcher((batch: Acknowledgement[]) => commitAcknowledgements(ctx, batch), LARGEST_BATCH),
);

export const acknowledgeMail = (ctx: Context, { sessionId }: Actor, positions: number[]) =>
  acknowledgements(ctx).add({ sessionId, positions });

export async function storeWelcome(ctx: Context, lane: { id: string; deviceId: string; welcome: string }) {
  await ctx.db
    .insert(lanes)
    .values({ ...lane, welcome: Buffer.from(lane.welcome, 'base64'), createdAt: ctx.clock.now() });
}

export async function readWelcome(ctx: Context, userId: string, laneId: string) {
  const [lane] = await ctx.db
    .select({ welcome: lanes.welcome })
    .from(lanes)
    .innerJoin(devices, eq(devices.id, lanes.deviceId))
    .where(and(eq(lanes.id, laneId), eq(devices.userId, userId)));
  if (!lane) throw new CodedError('NOT_FOUND');
  return { welcome: base64Of(lane.welcome) };
}
