import { randomBytes } from 'node:crypto';
import { newChatter } from '../support/chatters';
import { makeFriends } from '../support/members';

/** Two friends, each connected to a server of their own. */
export async function friendsApart([first, second], secondProfile = {}) {
  const pair = await Promise.all([newChatter(first), newChatter(second, secondProfile)]);
  await makeFriends(...pair);
  return pair;
}

/** Queues a PDF of random bytes. */
export async function queueDocument(sender, recipient, size) {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)]);
  const details = { kind: 'file', type: 'application/pdf', name: 'שיעור.pdf' };
  return { ...(await sender.queueFile(recipient, new Uint8Array(bytes), details)), bytes };
}

export async function receivesWhole(recipient, sender, document) {
  const { content } = await recipient.sees(sender, document);
  return document.bytes.equals(await recipient.transfers.readAll(content.attachment));
}
