import { PURPOSES, type Send } from '@kosher/types/chat';
import { AMEND_WITHIN_MS } from '@kosher/types/chat-content';
import { CodedError } from '@kosher/types/errors';

/** How many messages a stranger may send before the request is accepted. */
export const UNANSWERED_LIMIT = 10;

export interface MailDevice {
  id: string;
  own: boolean;
  vault: boolean;
  sessionId: string | null;
}

/** What the database holds about one send, from its sender's side. Times are milliseconds. */
export interface SendFacts {
  senderDeviceId: string | null;
  ownList: number | null;
  peerList: number | null;
  devices: MailDevice[];
  peer: { friendsOnly: boolean; sabbathObserving: boolean; cityId: string | null; rabbeinuTam: boolean } | null;
  friends: boolean;
  blocksPeer: boolean;
  blockedByPeer: boolean;
  conversation: { id: string; isFirst: boolean; ownAccepted: boolean; peerAccepted: boolean; lastSeq: number } | null;
  /** The stored send that has the same id. */
  earlier: { own: boolean; seq: number; at: number; position: number } | null;
  target: { own: boolean; seq: number; at: number; removed: boolean; expiresAt: number | null } | null;
  /** The file that it names is a finished chat upload of the sender's. */
  mediaReady: boolean;
  /** It is a signal in a call that the peer placed. */
  answersCall: boolean | null;
}

const SHOWN: Send['purpose'][] = ['message', 'edit', 'reaction'];

/** Whether the person wants to hear from the sender, as a friend or by having written or accepted. */
export const isWelcome = ({ friends, conversation }: Pick<SendFacts, 'friends' | 'conversation'>) =>
  friends || Boolean(conversation?.peerAccepted);

// A person's block is never the cause here, so that it cannot be told from the answer.
function checkContact({ purpose }: Send, facts: SendFacts) {
  if (!facts.peer) throw new CodedError('CHAT_CLOSED');
  const shown = SHOWN.includes(purpose);
  if (shown && facts.blocksPeer) throw new CodedError('PEER_BLOCKED');
  if (isWelcome(facts) || facts.answersCall) return;
  if (facts.peer.friendsOnly && (shown || purpose === 'passing')) throw new CodedError('FRIENDS_ONLY');
  if (purpose === 'message' && (facts.conversation?.lastSeq ?? 0) >= UNANSWERED_LIMIT) {
    throw new CodedError('REQUEST_UNANSWERED');
  }
}

function checkTarget({ purpose, targetId }: Send, { target }: SendFacts, now: number) {
  const needed = PURPOSES[purpose].target;
  if (!needed) {
    if (targetId) throw new CodedError('INVALID_INPUT', undefined, `A ${purpose} has no target.`);
    return;
  }
  // A resend may bring word that its message is gone.
  if (!target || (target.removed && purpose !== 'resend')) throw new CodedError('NOT_FOUND');
  const late = purpose !== 'resend' && now - target.at > AMEND_WITHIN_MS;
  if (needed === 'own' && (!target.own || late)) throw new CodedError('TOO_LATE_TO_AMEND');
}

function checkCoverage({ purpose, lists, envelopes }: Send, facts: SendFacts) {
  const { reach, vault } = PURPOSES[purpose];
  if (lists.own !== facts.ownList || (reach !== 'own' && lists.peer !== facts.peerList)) {
    throw new CodedError('RECIPIENTS_MOVED');
  }
  const due = facts.devices.filter(
    (device) => device.id !== facts.senderDeviceId && (device.own || reach !== 'own') && (vault || !device.vault),
  );
  const covered = due.filter(({ id }) => envelopes.some(({ deviceId }) => deviceId === id));
  if (covered.length !== envelopes.length || (reach !== 'some' && covered.length !== due.length)) {
    throw new CodedError('INVALID_INPUT', undefined, 'A send needs one envelope for each device that it must reach.');
  }
  return covered;
}

/** Gives the devices that get the send, or throws why it is refused. A block silently leaves the peer's out. */
export function judgeSend(senderId: string, send: Send, facts: SendFacts, now: number): MailDevice[] {
  const { purpose } = send;
  if ((purpose === 'settings') !== (send.to === senderId)) throw new CodedError('NOT_YOURSELF');
  if (PURPOSES[purpose].reach !== 'own') checkContact(send, facts);
  if (!facts.conversation && !['message', 'settings', 'passing'].includes(purpose)) throw new CodedError('NOT_FOUND');
  if (!send.commitment && (purpose === 'message' || purpose === 'edit')) {
    throw new CodedError('INVALID_INPUT', undefined, 'A message needs a commitment.');
  }
  if (send.mediaId && !facts.mediaReady) throw new CodedError('MEDIA_NOT_UPLOADED', { key: send.mediaId });
  checkTarget(send, facts, now);
  const parted = facts.blockedByPeer || (facts.blocksPeer && purpose !== 'retract');
  return checkCoverage(send, facts).filter(({ own }) => own || !parted);
}
