// Changes to a chat's history. Each gives the same result in any order and when repeated, because a restore reads
// newest first while live mail arrives.
import type { ChatEdit } from './chat-edit';
import { blankMessage, isEnded, isIntact, pageOf, type IntactMessage, type StoredMessage } from './records';

type Place = Pick<StoredMessage, 'id' | 'seq'>;

const withoutText = ({ content }: IntactMessage) => JSON.stringify({ ...content, text: '' });

export const wasCleared = ({ head: { cleared } }: ChatEdit, { seq, sentAt }: StoredMessage) =>
  seq <= cleared.upTo && sentAt <= cleared.at;

/** Adds a message, or a later edition of one. Gives true if it is new. */
export async function placeMessage(chat: ChatEdit, message: IntactMessage): Promise<boolean> {
  const { head } = chat;
  const { content, seq, own, disappearAfter } = message;
  if (content.kind === 'timer' && seq > head.timer.seq) head.timer = { seconds: content.seconds, seq };
  if (own) head.accepted = true;
  const old = await chat.get(message);
  if (wasCleared(chat, message) || (old && isEnded(old))) return false;
  if (old && isIntact(old)) {
    // An edit changes words only, so that an approved picture cannot be swapped.
    const isEdit = message.revision >= Math.max(1, old.revision) && withoutText(old) === withoutText(message);
    if (isEdit) await chat.put({ ...old, content, revision: message.revision, proof: message.proof });
    return false;
  }
  // A receipt can arrive before the server's answer to the send.
  const wasRead = own && disappearAfter > 0 && seq <= head.peerTimers.upTo;
  const expiresAt = message.expiresAt ?? (wasRead ? head.peerTimers.at + disappearAfter * 1000 : null);
  await chat.put({ ...message, expiresAt, wise: { ...message.wise, ...old?.wise } });
  return true;
}

/** Leaves a line that says why it is gone. `seen` describes it, for a device that never had it. */
export async function withdrawMessage(
  chat: ChatEdit,
  seen: Place & Pick<StoredMessage, 'own' | 'sentAt'>,
  why: 'deleted' | 'removed',
) {
  const old = await chat.get(seen);
  const known = old?.content.kind === 'absent' ? undefined : old;
  if (known ? isEnded(known) || known.own !== seen.own : seen.seq <= chat.head.cleared.upTo) return;
  const { own, sentAt } = known ?? seen;
  await chat.put({ ...blankMessage(seen.id, seen.seq), own, sentAt, content: { kind: 'gone', why } });
}

export const eraseMessage = (chat: ChatEdit, { id, seq }: Place) =>
  chat.put({ ...blankMessage(id, seq), content: { kind: 'erased' } });

export async function markWise(chat: ChatEdit, place: Place, whose: 'mine' | 'theirs', on: boolean, at: number) {
  const message = (await chat.get(place)) ?? blankMessage(place.id, place.seq);
  if (isEnded(message) || (message.wise[whose]?.at ?? -1) >= at) return;
  await chat.put({ ...message, wise: { ...message.wise, [whose]: { on, at } } });
}

/** Starts the timers of the messages that one side has read. Gives those that it started. */
export async function startTimers(chat: ChatEdit, ofOwnMessages: boolean, upTo: number, at: number) {
  const started: { seq: number; at: number }[] = [];
  const pages = new Set([
    ...Object.keys(chat.head.timers).map(Number),
    ...[...chat.changed.values()].map(({ seq }) => pageOf(seq)),
  ]);
  for (const page of pages) {
    for (const message of await chat.page(page)) {
      const { own, seq, disappearAfter, expiresAt } = message;
      if (own !== ofOwnMessages || seq > upTo || disappearAfter === 0 || expiresAt !== null) continue;
      const deadline = Math.round(at + disappearAfter * 1000);
      await chat.put({ ...message, expiresAt: deadline });
      started.push({ seq, at: deadline });
    }
  }
  return started;
}
