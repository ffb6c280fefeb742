import type { Send } from '@kosher/types/chat';
import type { Context } from '../../context';
import type { MailDevice, SendFacts } from '../../policies/sending';

export interface AdmittedSend {
  senderId: string;
  senderDeviceId: string;
  conversationId: string | null;
  /** The sender is the conversation's first member. */
  isFirst: boolean;
  send: Send;
  facts: SendFacts;
  devices: MailDevice[];
  /** The recipient's Sabbath window is running. */
  held: boolean;
}

export interface StoredSend {
  id: string;
  seq: number;
  position: number;
}

// Conversations are locked in order of id, so that two processes never deadlock and `seq` follows the commits.
// The lists are checked again, since a device that joined after the facts were read would miss the send. They
// stay locked until the commit. Devices are locked before them, as a list change does, so the two never deadlock.
const STORE = `
with mail as (
  select * from json_to_recordset($2::json) as e(message uuid, "deviceId" uuid, "laneId" uuid, index int, body text)
), reached as (
  select from devices where id = any(array(select "deviceId" from mail)) for key share
), input as (
  select * from json_to_recordset($1::json) as i(
    turn int, id uuid, conversation uuid, sender uuid, recipient uuid, device uuid, purpose text, target uuid, seq int,
    status text, friends boolean, withheld boolean, commitment text, media uuid, coupon uuid, expires timestamptz,
    accepts boolean, is_first boolean, own_list int, peer_list int)
  where (select count(*) from reached) >= 0
    and own_list = (select list_version from identities where user_id = i.sender for share)
    and peer_list is not distinct from (select list_version from identities where user_id = i.recipient for share)
), locked as (
  select id from conversations where id = any(array(select conversation from input)) order by id for no key update
), totals as (
  select conversation, count(*) filter (where seq is null) as added, max(coupon::text)::uuid as coupon,
    bool_or(accepts and is_first) as first_accepts, bool_or(accepts and not is_first) as second_accepts
  from input group by conversation
), moved as (
  update conversations c set
    last_seq = c.last_seq + t.added,
    last_message_at = case when t.added > 0 then $3::timestamptz else c.last_message_at end,
    coupon_id = coalesce(t.coupon, c.coupon_id),
    first_accepted = c.first_accepted or t.first_accepts,
    second_accepted = c.second_accepted or t.second_accepts
  from totals t where c.id = t.conversation and c.id = any(array(select id from locked))
  returning c.id, c.last_seq - t.added as base
), stored as (
  insert into messages (id, conversation_id, from_first, sender_device_id, purpose, target_id, seq, status,
    between_friends, erased_by_recipient, commitment, media_id, expires_at, created_at)
  select i.id, i.conversation, is_first, device, purpose, target,
    coalesce(seq, base + row_number() over (partition by conversation, purpose order by turn)),
    status, friends, withheld, commitment, media, expires, $3::timestamptz
  from input i join moved on moved.id = i.conversation order by turn
  on conflict (id) do nothing
  returning id, seq, position
), claimed as (
  update media set claimed_at = $3::timestamptz where id = any(array(select media from input where media is not null))
), posted as (
  insert into envelopes (device_id, position, message_id, lane_id, lane_index, body)
  select e."deviceId", stored.position, stored.id, e."laneId", e.index, decode(e.body, 'base64')
  from mail e join stored on stored.id = e.message
)
select id, seq, position::float8 as position from stored`;

function rowOf({ senderId, senderDeviceId, conversationId, isFirst, send, facts, held }: AdmittedSend, turn: number) {
  const isMessage = send.purpose === 'message';
  const expiresAt = facts.target?.expiresAt;
  return {
    turn,
    id: send.id,
    conversation: conversationId,
    sender: senderId,
    recipient: send.to,
    device: senderDeviceId,
    purpose: send.purpose,
    target: send.targetId,
    seq: isMessage ? undefined : (facts.target?.seq ?? 0),
    status: held ? 'held' : 'sent',
    friends: facts.friends,
    withheld: facts.blockedByPeer,
    commitment: send.commitment,
    media: isMessage ? send.mediaId : undefined,
    coupon: isMessage && !facts.blockedByPeer ? send.couponId : undefined,
    expires: expiresAt ? new Date(expiresAt) : undefined,
    accepts: isMessage || Boolean(send.acceptsRequest),
    is_first: isFirst,
    own_list: facts.ownList,
    peer_list: facts.peerList,
  };
}

export const envelopesOf = ({ send, devices }: AdmittedSend) =>
  send.envelopes.filter(({ deviceId }) => devices.some(({ id }) => id === deviceId));

/** One statement, and so one commit. It leaves out a send that lost a race with its twin or with a list change. */
export async function storeSends(ctx: Context, batch: AdmittedSend[], now: Date): Promise<Map<string, StoredSend>> {
  if (batch.length === 0) return new Map();
  const mail = batch.flatMap((item) => envelopesOf(item).map((envelope) => ({ ...envelope, message: item.send.id })));
  const values = [JSON.stringify(batch.map(rowOf)), JSON.stringify(mail), now.toISOString()];
  const rows = await ctx.sql.query<StoredSend>(STORE, values, 'chat-store-sends');
  return new Map(rows.map((row) => [row.id, row]));
}
