import { bytesToJson, fromBase64 } from '@kosher/crypto/encoding';
import { commitmentHolds } from '@kosher/crypto/franking';
import { unseal } from '@kosher/crypto/lane';
import { chatRoutes, PURPOSES, type Delivery } from '@kosher/types/chat';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { Invitation } from '../identity/types';
import { frankedPartOf, letter, type Note } from './notes';
import { headByConversation } from './standing';
import type { Workshop } from './workshop';

// A device's removal is dated by the device that signed it, a moment before the server hears of it.
const REMOVAL_GRACE_MS = 10 * 60_000;

export interface InLane {
  state: Uint8Array;
  /** The index that the next envelope should have. */
  next: number;
  senderDeviceId: string;
}

/** An envelope, placed in its chat. */
export interface Mail extends Delivery {
  peerId: string;
  own: boolean;
  /** The other account was deleted before this device knew it, so the chat is named by its conversation. */
  orphan: boolean;
}

export function address(shop: Workshop, delivery: Delivery): Mail {
  const own = delivery.senderId === shop.userId;
  const named = own ? delivery.recipientId : delivery.senderId;
  // A known chat keeps its pinned keys, whatever the server says has become of the account.
  const peerId = named ?? headByConversation(shop, delivery.conversationId)?.peerId ?? delivery.conversationId ?? '';
  return { ...delivery, own, peerId, orphan: peerId === delivery.conversationId };
}

const authorOf = ({ userId }: Workshop, { own, orphan, peerId }: Mail) => (own ? userId : orphan ? null : peerId);

/** The failure lies with the connection or this device's store, and the envelope may yet open. */
const mayPass = (error: unknown) =>
  error instanceof CodedError &&
  (error.temporary || hasCode(error, 'UNAUTHENTICATED', 'DEVICE_NOT_LISTED', 'DEVICE_FULL', 'CANCELLED'));

function nullIfHopeless(error: unknown): null {
  if (mayPass(error)) throw error;
  return null;
}

/** Null if the lane cannot be joined. */
export async function joinLaneOf<Joined>(
  shop: Workshop,
  mail: Mail,
  join: (invitation: Invitation) => Promise<Joined>,
) {
  const { laneId, senderDeviceId } = mail;
  try {
    const { welcome } = await shop.client.api.call(chatRoutes.lane, { id: laneId });
    return await join({ laneId, senderId: authorOf(shop, mail), senderDeviceId, welcome: fromBase64(welcome) });
  } catch (error) {
    return nullIfHopeless(error);
  }
}

async function isFromListedDevice(shop: Workshop, mail: Mail, lane: InLane) {
  if (lane.senderDeviceId !== mail.senderDeviceId) return false;
  const author = authorOf(shop, mail);
  if (!author) return true;
  const device = await shop.identity.senderDevice(author, lane.senderDeviceId).catch(nullIfHopeless);
  return device !== null && mail.at <= (device.removedAt ?? Infinity) + REMOVAL_GRACE_MS;
}

function readLetter(shop: Workshop, mail: Mail, plaintext: Uint8Array): Note | null {
  const { from, to, purpose, messageId, note } = letter.parse(bytesToJson(plaintext));
  const [self, other] = mail.own ? [from, to] : [to, from];
  const routed = self === shop.userId && (mail.orphan || other === mail.peerId || other === mail.conversationId);
  if (!routed || purpose !== mail.purpose || messageId !== mail.messageId) return null;
  if (PURPOSES[purpose].reach === 'own' && !mail.own) return null;
  if (note.type !== 'message') return note;
  // A message that could not be reported is never shown.
  const franked = frankedPartOf(from, to, messageId, note);
  return mail.commitment && commitmentHolds(note.frankingKey, franked, mail.commitment) ? note : null;
}

/** Null if it does not open. `note` is null if it opens and is not what its routing says, or not from a listed device. */
export async function openMail(shop: Workshop, mail: Mail, lane: InLane) {
  const opened = await unseal(lane.state, fromBase64(mail.body)).catch(() => null);
  if (!opened) return null;
  const advanced = { ...lane, state: opened.state, next: mail.index + 1 };
  if (!(await isFromListedDevice(shop, mail, lane))) return { lane: advanced, note: null };
  try {
    return { lane: advanced, note: readLetter(shop, mail, opened.plaintext) };
  } catch {
    return { lane: advanced, note: null };
  }
}
