import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { bytesToJson, jsonToBytes } from '@kosher/crypto/encoding';
import { seal, unseal } from '@kosher/crypto/lane';
import { createClient, memoryTokenStore, type Client } from '@kosher/sdk/client';
import { createIdentity } from '@kosher/sdk/identity/identity';
import { activeDeviceId, type VaultReader } from '@kosher/sdk/identity/types';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { scratchFolder } from '../support/data-folder';
import { folderFileStore } from '../support/file-store';
import { newMember, type Member } from '../support/members';

const running: { stop(): Promise<void> }[] = [];

export const stopDevices = () => Promise.all(running.splice(0).map((device) => device.stop()));

export function memoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key: string) => JSON.parse(values.get(key) ?? 'null'),
    async commit(changes: Record<string, unknown>) {
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) values.delete(key);
        else values.set(key, JSON.stringify(value));
      }
    },
  };
}

export async function uploadArchive(client: Client) {
  const folder = await scratchFolder();
  const transfers = createTransfers(client, folderFileStore(folder));
  try {
    const file = await transfers.sealArchive(jsonToBytes([]));
    await transfers.upload(file);
    return file.mediaId;
  } finally {
    await transfers.stop();
    await rm(folder, { recursive: true, force: true });
  }
}

/** An identity with no chats above it. It notes what it asks of them. */
export async function startDevice(userId: string, client: Client, name = 'Phone', store = memoryStore()) {
  const restored: VaultReader[] = [];
  const imported: string[] = [];
  const errors: unknown[] = [];
  const identity = createIdentity(client, {
    userId,
    deviceName: name,
    store,
    onError: (error) => errors.push(error),
    history: {
      restoreVault: async (vault) => void restored.push(vault),
      exportHistory: async () => ({ mediaId: await uploadArchive(client), ticket: `history of ${name}` }),
      importHistory: async (ticket) => void imported.push(ticket),
    },
  });
  const device = {
    ...identity.actions,
    identity,
    userId,
    client,
    store,
    restored,
    imported,
    errors,
    id: () => activeDeviceId(identity.state.get()) ?? '',
    status: () => identity.state.get().status,
    notices: identity.notices.get,
    async takeCode() {
      const state = identity.state.get();
      if (state.status !== 'showCode') throw new Error(`No code is shown: ${JSON.stringify(state)}`);
      await identity.actions.confirmCodeSaved();
      return state.code;
    },
    async stop() {
      await identity.stop();
      client.realtime.stop();
    },
  };
  running.push(device);
  await identity.start();
  return device;
}

export type Device = Awaited<ReturnType<typeof startDevice>>;

export async function firstDevice(server: { url: string }) {
  const member = await newMember(server);
  const phone = await startDevice(member.id, member.client);
  return { member, phone, code: await phone.takeCode() };
}

export async function signInElsewhere(
  { id, username, password, client }: Member,
  name = 'Laptop',
  store = memoryStore(),
) {
  const other = createClient(client.baseUrl, memoryTokenStore());
  await other.auth.signIn({ username, password });
  return startDevice(id, other, name, store);
}

/** Seals a text for each device on the latest list of an account, each over a new lane. */
export async function sealForAll(from: Device, userId: string, text: string) {
  const { devices } = await from.identity.recipientsOf(userId, { refresh: true });
  return Promise.all(
    devices.map(async (device) => {
      const laneId = randomUUID();
      const { state, welcome } = await from.identity.openLane(laneId, device);
      const { ciphertext } = await seal(state, jsonToBytes(text));
      return { to: device.id, laneId, senderId: from.userId, senderDeviceId: from.id(), welcome, ciphertext };
    }),
  );
}

type Letter = Awaited<ReturnType<typeof sealForAll>>[number];

export function letterTo(letters: Letter[], deviceId: string) {
  const letter = letters.find(({ to }) => to === deviceId);
  if (!letter) throw new Error('Nothing was sealed for that device.');
  return letter;
}

const textOf = async (state: Uint8Array, letter: Letter) =>
  bytesToJson((await unseal(state, letter.ciphertext)).plaintext);

export async function read(device: Device, letter: Letter) {
  const { state, changes } = await device.identity.joinLane(letter);
  await device.store.commit(changes);
  return textOf(state, letter);
}

export async function readFromVault(vault: VaultReader, letters: Letter[], overrides = {}) {
  const letter = letterTo(letters, vault.deviceId);
  return textOf(await vault.joinLane({ ...letter, ...overrides }), letter);
}
