import type { ListedDevice } from '@kosher/crypto/device-list';
import { fromBase64, jsonToBytes, toBase64 } from '@kosher/crypto/encoding';
import { seal } from '@kosher/crypto/lane';
import { randomId } from '@kosher/crypto/random-id';
import { chatRoutes, PURPOSES } from '@kosher/types/chat';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { Changes } from '../storage/store';
import type { Outgoing } from './entries';
import type { Letter } from './notes';
import { storeKey } from './shelf';
import type { Workshop } from './workshop';

export const LANE_LIFE_MS = 7 * 86_400_000;
const LANE_ENVELOPES = 500;
const REPAIRS_AN_HOUR = 20;

interface OutLane {
  id: string;
  /** A device that joins again has a new id, and its old lanes are void. */
  from: string;
  state: string;
  next: number;
  openedAt: number;
}

const keyOf = (peerId: string, deviceId: string) => storeKey('out', peerId, deviceId);

/** Each chat has lanes of its own, so one chat's queue never holds up another's. Call it in the chat's turn. */
export class OutLanes {
  private readonly retired = new Set<string>();
  private readonly repairs = new Map<string, number[]>();

  constructor(private readonly shop: Workshop) {}

  /** The next send to that device opens a new lane. Gives false if it has asked too often. */
  retire(deviceId: string, laneId: string): boolean {
    if (this.retired.has(laneId)) return true;
    const now = this.shop.now();
    const recent = (this.repairs.get(deviceId) ?? []).filter((at) => now - at < 3_600_000);
    if (recent.length >= REPAIRS_AN_HOUR) return false;
    this.repairs.set(deviceId, [...recent, now]);
    this.retired.add(laneId);
    return true;
  }

  async retireCurrent(peerId: string, deviceId: string): Promise<boolean> {
    const lane = await this.read(peerId, deviceId);
    return !lane || this.retire(deviceId, lane.id);
  }

  async refreshLists(peerId: string) {
    const { identity } = this.shop;
    await identity.actions.sync();
    // A refusal to send to them is met again at sealing, if this send is for them at all.
    await identity.recipientsOf(peerId, { refresh: true }).catch((error: unknown) => {
      if (!hasCode(error, 'KEY_CHANGE_UNACCEPTED', 'NO_KEYS_YET')) throw error;
    });
  }

  /** Opens whichever lanes the send lacks. */
  async prepare({ peerId, purpose, deviceId }: Pick<Outgoing, 'peerId' | 'purpose' | 'deviceId'>) {
    const { identity, userId } = this.shop;
    const from = this.shop.requireOnline();
    const { reach, vault } = PURPOSES[purpose];
    const own = await identity.recipientsOf(userId);
    const peer = reach === 'own' ? null : await identity.recipientsOf(peerId);
    const devices = [...(peer?.devices ?? []), ...(purpose === 'passing' ? [] : own.devices)].filter(
      (device) => device.id !== from && (vault || !device.vault) && (deviceId ?? device.id) === device.id,
    );
    const opening = devices.map(async (device) => ({ device, lane: await this.laneTo(peerId, device, from) }));
    await Promise.allSettled(opening);
    return { from, lists: { own: own.listVersion, peer: peer?.listVersion ?? 0 }, lanes: await Promise.all(opening) };
  }

  /** Nothing sealed may leave the device before `changes` are stored. */
  async seal(outgoing: Outgoing) {
    const { peerId, purpose, note } = outgoing;
    const { from, lists, lanes } = await this.prepare(outgoing);
    const messageId = outgoing.targetId ?? outgoing.id;
    const letter: Letter = { format: 1, from: this.shop.userId, to: peerId, purpose, messageId, note };
    const plaintext = jsonToBytes(letter);
    const changes: Changes = {};
    const envelopes = [];
    for (const { device, lane } of lanes) {
      const { state, ciphertext } = await seal(fromBase64(lane.state), plaintext);
      changes[keyOf(peerId, device.id)] = { ...lane, state: toBase64(state), next: lane.next + 1 };
      envelopes.push({ deviceId: device.id, laneId: lane.id, index: lane.next, body: toBase64(ciphertext) });
    }
    const commitment = outgoing.extras?.commitment;
    return { changes, sealed: { by: from, at: this.shop.now(), lists, envelopes, commitment } };
  }

  private async read(peerId: string, deviceId: string) {
    return (await this.shop.ledger.shelf.get(keyOf(peerId, deviceId))) as OutLane | null;
  }

  private async laneTo(peerId: string, device: ListedDevice, from: string): Promise<OutLane> {
    const { identity, client, ledger } = this.shop;
    const openedAt = this.shop.now();
    const current = await this.read(peerId, device.id);
    const worn = current && (current.next >= LANE_ENVELOPES || openedAt - current.openedAt >= LANE_LIFE_MS);
    if (current?.from === from && !worn && !this.retired.has(current.id)) return current;

    const id = randomId();
    try {
      const { state, welcome } = await identity.openLane(id, device);
      await client.api.call(chatRoutes.openLane, { id, deviceId: device.id, welcome: toBase64(welcome) });
      const lane = { id, from, state: toBase64(state), next: 0, openedAt };
      await ledger.shelf.commit({ [keyOf(peerId, device.id)]: lane });
      return lane;
    } catch (error) {
      throw hasCode(error, 'NOT_FOUND') ? new CodedError('RECIPIENTS_MOVED') : error;
    }
  }
}
