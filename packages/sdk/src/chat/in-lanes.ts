import { fromBase64, toBase64 } from '@kosher/crypto/encoding';
import type { Changes } from '../storage/store';
import { joinLaneOf, openMail, type InLane, type Mail } from './opening';
import { storeKey } from './shelf';
import type { Workshop } from './workshop';

// A sender uses a lane for a week, and may hold what it has sealed for another.
const KEPT_UNUSED_MS = 30 * 86_400_000;

type StoredLane = Omit<InLane, 'state'> & { state: string; usedAt: number };

const keyOf = (laneId: string) => storeKey('in', laneId);

/** The lanes that lead to this device, as one batch of mail advances them. Store `changes` with what the mail said. */
export class InLanes {
  readonly changes: Changes = {};
  private readonly lanes = new Map<string, InLane | null>();

  constructor(private readonly shop: Workshop) {}

  async stored(laneId: string): Promise<InLane | null> {
    const known = this.lanes.get(laneId);
    if (known) return known;
    const stored = (await this.shop.ledger.shelf.get(keyOf(laneId))) as StoredLane | null;
    const lane = stored && { ...stored, state: fromBase64(stored.state) };
    if (lane) this.lanes.set(laneId, lane);
    return lane;
  }

  /** Gives what the envelope says, or whether its lane had already `passed` it. */
  async open(mail: Mail) {
    const lane = (await this.stored(mail.laneId)) ?? (await this.join(mail));
    const opened = lane && (await openMail(this.shop, mail, lane));
    if (!opened) return { passed: lane !== null && mail.index < lane.next };
    this.keep(mail.laneId, opened.lane);
    return { note: opened.note };
  }

  private async join(mail: Mail): Promise<InLane | null> {
    if (this.lanes.has(mail.laneId)) return null;
    this.lanes.set(mail.laneId, null);
    const joined = await joinLaneOf(this.shop, mail, (invitation) => this.shop.identity.joinLane(invitation));
    if (!joined) return null;
    const lane = { state: joined.state, next: 0, senderDeviceId: mail.senderDeviceId };
    Object.assign(this.changes, joined.changes);
    this.keep(mail.laneId, lane);
    return lane;
  }

  private keep(laneId: string, lane: InLane) {
    this.lanes.set(laneId, lane);
    const stored: StoredLane = { ...lane, state: toBase64(lane.state), usedAt: this.shop.now() };
    this.changes[keyOf(laneId)] = stored;
  }
}

/** Call it only with the mailbox empty: an old lane may still have mail waiting. */
export async function dropOldLanes(shop: Workshop) {
  const { shelf } = shop.ledger;
  for (const key of [...(await shelf.keys(keyOf(''))), ...(await shelf.keys(storeKey('out', '')))]) {
    const lane = (await shelf.get(key)) as { usedAt?: number; openedAt?: number } | null;
    const since = lane?.usedAt ?? lane?.openedAt ?? Infinity;
    if (shop.now() - since > KEPT_UNUSED_MS) await shelf.commit({ [key]: null });
  }
}
