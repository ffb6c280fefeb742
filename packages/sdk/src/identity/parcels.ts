// A parcel is a lane of one message between an account's own devices. It travels with the list change that
// calls for it, so that neither can arrive without the other.
import type { ListedDevice } from '@kosher/crypto/device-list';
import { bytesToJson, fromBase64, jsonToBytes, toBase64 } from '@kosher/crypto/encoding';
import { seal, unseal, type OpenedLane } from '@kosher/crypto/lane';
import type { OutgoingParcel, Parcel } from '@kosher/types/keys';
import { z } from 'zod';
import type { Keyring } from './keyring';
import { joinLaneAs, openLaneTo } from './lanes';
import type { LaneEnd } from './record';

type Kind = Parcel['kind'];

export const parcelLaneId = (kind: Kind, deviceId: string) => `parcel/${kind}/${deviceId}`;

export async function wrap(lane: OpenedLane, deviceId: string, kind: Kind, text: string): Promise<OutgoingParcel> {
  const { ciphertext } = await seal(lane.state, jsonToBytes(text));
  return { deviceId, kind, body: `${toBase64(lane.welcome)}.${toBase64(ciphertext)}` };
}

/** Uses the last-resort package, so that the parcel can be read again after a crash. */
export const parcelFor = async (ring: Keyring, from: LaneEnd, to: ListedDevice, kind: Kind, text: string) =>
  wrap(await openLaneTo(ring, from, parcelLaneId(kind, to.id), to, true), to.id, kind, text);

/** The text of the parcel of this kind, or null if there is none. */
export async function unwrap(ring: Keyring, own: LaneEnd, parcels: Parcel[], kind: Kind): Promise<string | null> {
  const parcel = parcels.find((entry) => entry.kind === kind);
  if (!parcel) return null;
  const [welcome = '', ciphertext = ''] = parcel.body.split('.');
  const state = await joinLaneAs(ring, own, {
    laneId: parcelLaneId(kind, own.id),
    senderId: ring.options.userId,
    senderDeviceId: parcel.fromDeviceId,
    welcome: fromBase64(welcome),
  });
  return z.string().parse(bytesToJson((await unseal(state, fromBase64(ciphertext))).plaintext));
}
