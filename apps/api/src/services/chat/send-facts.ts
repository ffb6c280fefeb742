import type { Context } from '../../context';
import type { SendFacts } from '../../policies/sending';

export interface SendRoute {
  senderId: string;
  recipientId: string;
  sessionId?: string;
  id?: string;
  targetId?: string;
  mediaId?: string;
  purpose?: string;
}

// Scalar subqueries keep every look-up on its index, whatever the planner believes of a batch's size.
const FACTS = `
select
  (select id from devices where session_id = s.session_id) as "senderDeviceId",
  (select list_version from identities where user_id = s.sender_id) as "ownList",
  (select list_version from identities where user_id = s.recipient_id) as "peerList",
  (select coalesce(json_agg(json_build_object(
      'id', id, 'own', user_id = s.sender_id, 'vault', kind = 'vault', 'sessionId', session_id)), '[]')
    from devices where user_id in (s.sender_id, s.recipient_id) and receives_mail) as devices,
  (select json_build_object('friendsOnly', friends_only, 'sabbathObserving', sabbath_observing,
      'cityId', city_id, 'rabbeinuTam', rabbeinu_tam)
    from users where id = s.recipient_id and deleted_at is null) as peer,
  coalesce((select status = 'accepted' from friendships
    where least(requester_id, addressee_id) = least(s.sender_id, s.recipient_id)
      and greatest(requester_id, addressee_id) = greatest(s.sender_id, s.recipient_id)), false) as friends,
  coalesce((select true from blocks where blocker_id = s.sender_id and blocked_id = s.recipient_id), false)
    as "blocksPeer",
  coalesce((select true from blocks where blocker_id = s.recipient_id and blocked_id = s.sender_id), false)
    as "blockedByPeer",
  case when c.id is not null then json_build_object('id', c.id, 'lastSeq', c.last_seq, 'isFirst', c.is_first,
    'ownAccepted', case when c.is_first then c.first_accepted else c.second_accepted end,
    'peerAccepted', case when c.is_first then c.second_accepted else c.first_accepted end) end as conversation,
  (select json_build_object('own', coalesce(conversation_id = c.id and from_first = c.is_first, false),
      'seq', seq, 'position', position, 'at', extract(epoch from created_at) * 1000)
    from messages where id = s.id) as earlier,
  (select json_build_object('own', from_first = c.is_first, 'seq', seq, 'removed', status = 'removed',
      'at', extract(epoch from created_at) * 1000, 'expiresAt', extract(epoch from expires_at) * 1000)
    from messages where id = s.target_id and conversation_id = c.id and purpose = 'message') as target,
  coalesce((select owner_id = s.sender_id and scope = 'chat' and state = 'ready' from media where id = s.media_id), false)
    as "mediaReady",
  s.purpose = 'passing' and exists (select from calls where ended_at is null and state = 'active'
    and caller_id = s.recipient_id and callee_id = s.sender_id) as "answersCall"
from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::text[])
  with ordinality as s(session_id, sender_id, recipient_id, id, target_id, media_id, purpose, turn)
left join lateral (
  select *, first_id = s.sender_id as is_first from conversations
  where first_id = least(s.sender_id, s.recipient_id) and second_id = greatest(s.sender_id, s.recipient_id)
  union all
  select *, first_id is not null from conversations
  where id = s.recipient_id and (first_id is null or second_id is null) and coalesce(first_id, second_id) = s.sender_id
  limit 1
) c on true
order by s.turn`;

const COLUMNS = ['sessionId', 'senderId', 'recipientId', 'id', 'targetId', 'mediaId', 'purpose'] as const;

/** One statement for a whole batch. Nothing is cached, so a block or revocation on any process holds at once. */
export const readSendFacts = (ctx: Context, routes: SendRoute[]) =>
  ctx.sql.query<SendFacts>(
    FACTS,
    COLUMNS.map((column) => routes.map((route) => route[column] ?? null)),
    'chat-send-facts',
  );
