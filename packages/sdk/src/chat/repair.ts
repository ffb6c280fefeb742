// An envelope that does not open is asked for again, over fresh lanes in both directions.
import { randomId } from '@kosher/crypto/random-id';
import { chatFor, placeOf } from './apply';
import { wasCleared, withdrawMessage } from './history-changes';
import type { Edit } from './ledger';
import { frank, type Note } from './notes';
import type { Mail } from './opening';
import type { OutLanes } from './out-lanes';
import { blankMessage, isEnded, isIntact } from './records';
import type { Workshop } from './workshop';

const MOST_ASKS = 3;
const MOST_RESENDS = 12;

export class Repairs {
  private readonly brokenLanes = new Set<string>();

  constructor(
    private readonly shop: Workshop,
    private readonly lanes: OutLanes,
  ) {}

  /** `passed` says that its lane has moved beyond it, which is how a replay looks. */
  async noteUnopened(edit: Edit, mail: Mail, passed: boolean) {
    const { peerId, laneId, senderDeviceId: deviceId, purpose } = mail;
    // The server has checked its author, and could withhold the message anyway.
    if (purpose === 'retract') await withdrawMessage(chatFor(edit, mail), placeOf(mail), 'deleted');
    const wanted = ['message', 'edit', 'resend'].includes(purpose) && (await this.awaitMessage(edit, mail, passed));
    // Answering an ask with an ask could go on for ever.
    if (!wanted && (passed || purpose === 'ask' || this.brokenLanes.has(laneId))) return;
    if (!this.brokenLanes.has(laneId) && !(await this.lanes.retireCurrent(peerId, deviceId))) return;
    edit.afterwards.push(() => this.brokenLanes.add(laneId));
    const message = wanted ? { id: mail.messageId, seq: mail.seq } : null;
    edit.enqueue({ id: randomId(), peerId, purpose: 'ask', deviceId, note: { type: 'ask', laneId, message } });
  }

  async answer(edit: Edit, mail: Mail, { laneId, message: place }: Extract<Note, { type: 'ask' }>) {
    const { peerId, senderDeviceId: deviceId } = mail;
    if (!this.lanes.retire(deviceId, laneId) || !place) return;
    const chat = edit.chat(peerId);
    const message = await chat.get(place);
    const resend = { id: randomId(), peerId, purpose: 'resend' as const, targetId: place.id, deviceId };
    if (message && isEnded(message)) return void edit.enqueue({ ...resend, note: { type: 'gone' } });
    const repeats = message?.repeats ?? 0;
    if (!message || !isIntact(message) || !message.sentTo?.includes(deviceId) || repeats >= MOST_RESENDS) return;
    await chat.put({ ...message, repeats: repeats + 1 });
    edit.enqueue({ ...resend, ...frank(this.shop.userId, peerId, message.id, message) });
  }

  /** Shows that the message is awaited, and gives true if it is worth asking for. */
  private async awaitMessage(edit: Edit, mail: Mail, passed: boolean): Promise<boolean> {
    const chat = chatFor(edit, mail);
    const place = placeOf(mail);
    const old = (await chat.get(place)) ?? blankMessage(place.id, place.seq);
    const repeats = old.repeats ?? 0;
    if (old.content.kind === 'absent') {
      const waiting = { ...old, ...place, content: { kind: 'waiting' as const }, repeats: 1 };
      if (wasCleared(chat, waiting)) return false;
      await chat.put(waiting);
      return true;
    }
    if (passed || isEnded(old) || repeats >= MOST_ASKS || (isIntact(old) && mail.purpose === 'message')) return false;
    await chat.put({ ...old, repeats: repeats + 1 });
    return true;
  }
}
