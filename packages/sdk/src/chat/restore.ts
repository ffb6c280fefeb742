// History for a new device: from the vault with the recovery code, or as an archive from the device that approved it.
import { bytesToJson, jsonToBytes } from '@kosher/crypto/encoding';
import { sealedFile } from '@kosher/types/attachments';
import { chatRoutes } from '@kosher/types/chat';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { VaultReader } from '../identity/types';
import { applyNote } from './apply';
import { expireDue } from './expiry';
import { eraseMessage, placeMessage } from './history-changes';
import type { Inbox } from './inbox';
import { mergeSettings, type CarriedSettings, type Note } from './notes';
import { address, joinLaneOf, openMail, type InLane, type Mail } from './opening';
import type { Outbox } from './outbox';
import { isIntact, pageOf, type Head, type IntactMessage } from './records';
import { refreshStandings } from './standing';
import { breathe, type Workshop } from './workshop';

const IMPORTED_AT_ONCE = 250;
const OPENED_BETWEEN_FRAMES = 4;

interface Archive {
  format: 1;
  settings: CarriedSettings;
  chats: { head: Head; messages: IntactMessage[] }[];
}

function checkRunning({ signal }: Workshop) {
  if (signal.aborted) throw new CodedError('OFFLINE');
}

/** A copy may be older than a deletion, so the server is asked what has gone since. */
async function dropWhatHasGone(shop: Workshop, peerIds: Iterable<string>) {
  const { ledger, client } = shop;
  for (const peerId of peerIds) {
    const id = ledger.headOf(peerId).conversationId;
    if (!id) continue;
    const { seqs } = await client.api.call(chatRoutes.gone, { id }).catch((error: unknown) => {
      if (hasCode(error, 'NOT_FOUND')) return { seqs: [] };
      throw error;
    });
    const gone = new Set(seqs);
    await ledger.change(async (edit) => {
      const chat = edit.chat(peerId);
      for (const page of new Set(seqs.map(pageOf))) {
        const stale = (await chat.page(page)).filter((message) => gone.has(message.seq) && isIntact(message));
        for (const message of stale) await eraseMessage(chat, message);
      }
    });
  }
  await expireDue(shop);
  await refreshStandings(shop);
}

export async function restoreVault(shop: Workshop, vault: VaultReader) {
  // Each lane as it was when joined. A page starts from there and skips forward.
  const joined = new Map<string, InLane | null>();

  async function laneOf(mail: Mail) {
    if (!joined.has(mail.laneId)) {
      const state = await joinLaneOf(shop, mail, (invitation) => vault.joinLane(invitation));
      joined.set(mail.laneId, state && { state, next: 0, senderDeviceId: mail.senderDeviceId });
    }
    return joined.get(mail.laneId);
  }

  async function restorePage(cursor?: string) {
    const { items, nextCursor } = await shop.client.api.call(chatRoutes.vault, { id: vault.deviceId, cursor });
    const advanced = new Map<string, InLane>();
    const notes: { mail: Mail; note: Note; delivered: boolean }[] = [];
    for (const [count, item] of items.reverse().entries()) {
      if (count % OPENED_BETWEEN_FRAMES === 0) await breathe();
      checkRunning(shop);
      const mail = address(shop, item);
      const lane = advanced.get(mail.laneId) ?? (await laneOf(mail));
      const opened = lane && (await openMail(shop, mail, lane));
      if (opened) advanced.set(mail.laneId, opened.lane);
      if (opened?.note) notes.push({ mail, note: opened.note, delivered: item.delivered });
      else shop.report(new Error(`The vault's envelope at ${mail.position} does not open.`));
    }
    await shop.ledger.change(async (edit) => {
      for (const { mail, note, delivered } of notes) {
        if (!(await applyNote(edit, mail, note))) continue;
        const chat = edit.chat(mail.peerId);
        chat.reload = true;
        if (!chat.head.peer) chat.head.friends ||= mail.betweenFriends;
        // Receipts are not in the vault, so only what never reached a device counts as unread.
        if (delivered || mail.own) chat.head.readSeq = Math.max(chat.head.readSeq, mail.seq);
      }
    });
    return nextCursor;
  }

  let cursor = await restorePage();
  await refreshStandings(shop);
  while (cursor) cursor = await restorePage(cursor);
  await dropWhatHasGone(shop, shop.ledger.heads.keys());
}

/** Mail that was sealed before the new device was listed reaches it only this way, so all of that is collected first. */
export async function exportHistory(shop: Workshop, inbox: Inbox, outbox: Outbox) {
  const { ledger, options, signal } = shop;
  await outbox.settleSealed();
  await inbox.catchUp();
  const archive: Archive = { format: 1, settings: ledger.settings, chats: [] };
  for (const head of [...ledger.heads.values()].filter(({ lastSeq }) => lastSeq > 0)) {
    const messages: IntactMessage[] = [];
    for (const page of ledger.shelf.pagesOf(head.peerId)) {
      const stored = (await ledger.shelf.page(head.peerId, page)).filter(isIntact);
      messages.push(...stored.map(({ sentTo, repeats, ...message }) => message));
    }
    archive.chats.push({ head, messages });
  }
  if (archive.chats.length === 0 && archive.settings.changedAt === 0) return null;
  const file = await options.transfers.sealArchive(jsonToBytes(archive));
  try {
    await options.transfers.upload(file, { signal });
  } finally {
    await options.transfers.remove(file.mediaId);
  }
  return { mediaId: file.mediaId, ticket: JSON.stringify(file) };
}

export async function importHistory(shop: Workshop, ticket: string) {
  const { ledger, options, signal } = shop;
  const file = sealedFile.parse(JSON.parse(ticket));
  // Only a listed device of this account can have written it.
  const archive = bytesToJson(await options.transfers.readAll(file, { signal })) as Archive;
  if (archive.format !== 1) throw new Error('This archive has an unknown format.');

  await ledger.change((edit) => {
    edit.settings = mergeSettings(edit.settings, archive.settings);
    for (const { head: theirs } of archive.chats) {
      const { head } = edit.chat(theirs.peerId);
      for (const mark of ['readSeq', 'deliveredSeq', 'peerReadSeq'] as const)
        head[mark] = Math.max(head[mark], theirs[mark]);
      for (const flag of ['accepted', 'muted', 'closed', 'friends'] as const) head[flag] ||= theirs[flag];
      head.conversationId ??= theirs.conversationId;
      if (theirs.timer.seq > head.timer.seq) head.timer = theirs.timer;
    }
  });
  for (const { head, messages } of archive.chats) {
    for (let from = 0; from < messages.length; from += IMPORTED_AT_ONCE) {
      await breathe();
      checkRunning(shop);
      await ledger.change(async (edit) => {
        const chat = edit.chat(head.peerId);
        chat.reload = true;
        for (const message of messages.slice(from, from + IMPORTED_AT_ONCE)) await placeMessage(chat, message);
      });
    }
  }
  await options.transfers.remove(file.mediaId);
  await dropWhatHasGone(
    shop,
    archive.chats.map(({ head }) => head.peerId),
  );
}
