import { rm } from 'node:fs/promises';
import { createMessenger } from '@kosher/sdk/chat/messenger';
import type { ChatChange, ChatMessage } from '@kosher/sdk/chat/types';
import { createClient, memoryTokenStore, type Client } from '@kosher/sdk/client';
import { activeDeviceId } from '@kosher/sdk/identity/types';
import { bytesSource } from '@kosher/sdk/media/sources';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { memoryStore } from '@kosher/sdk/storage/memory';
import type { Store } from '@kosher/sdk/storage/store';
import { hasCode } from '@kosher/types/errors';
import { scratchFolder } from './data-folder';
import { folderFileStore } from './file-store';
import { fixture } from './fixtures';
import { makeFriends, newMember, type Member } from './members';
import { until } from './until';

const running = new Set<{ stop(): Promise<void> }>();
const folders: string[] = [];
const failures: unknown[] = [];

/** Call it after each test or file. Gives what failed in the devices' background work. */
export async function stopChatters() {
  await Promise.all([...running].map((device) => device.stop()));
  await Promise.all(folders.splice(0).map((folder) => rm(folder, { recursive: true, force: true })));
  return failures.splice(0);
}

export const textOf = ({ content }: ChatMessage) => ('text' in content ? content.text : `(${content.kind})`);

type Peer = { id: string };

/** A connected messenger. The same `store` and `folder` again are that device after a restart. */
export async function startMessenger(id: string, client: Client, store: Store = memoryStore(), folder?: string) {
  const files = folder ?? (await scratchFolder());
  folders.push(files);
  const transfers = createTransfers(client, folderFileStore(files));
  const changes: ChatChange[] = [];
  // Tests take devices off the list, and fill their stores, in the middle of background work.
  const onError = (error: unknown) => hasCode(error, 'DEVICE_NOT_LISTED', 'DEVICE_FULL') || failures.push(error);
  const messenger = createMessenger(client, { userId: id, deviceName: 'Test device', store, transfers, onError });
  messenger.onChange((change) => changes.push(change));
  const { actions, identity, state } = messenger;

  /** The whole chat, oldest first. */
  const history = async (peer: Peer) => (await actions.messages(peer.id, { limit: 1e6 })).items.reverse();

  const device = {
    ...{ id, client, store, files, transfers, messenger, identity, actions, changes, history },
    deviceId: () => activeDeviceId(identity.state.get()) ?? '',
    chatWith: (peer: Peer) => state.get().chats.find(({ peerId }) => peerId === peer.id),
    texts: async (peer: Peer) => (await history(peer)).map(textOf),
    find: async (peer: Peer, messageId: string) => (await history(peer)).find((message) => message.id === messageId),
    /** Waits until the message is here and passes `check`. */
    sees: (peer: Peer, { id: messageId }: { id: string }, check = (_message: ChatMessage): unknown => true) =>
      until(async () => (await history(peer)).find((message) => message.id === messageId && check(message))),
    queue: (peer: Peer, text: string) => actions.send(peer.id, { kind: 'text', text }),
    /** Resolves once the server has stored or refused it. */
    say: async (peer: Peer, text: string) => device.settled(peer, await device.queue(peer, text)),
    settled: (peer: Peer, message: { id: string }): Promise<ChatMessage> =>
      device.sees(peer, message, ({ status }) => status !== 'queued'),
    async queueFile(peer: Peer, bytes: Uint8Array, details: Parameters<typeof transfers.seal>[1], text = '') {
      const attachment = await transfers.seal(bytesSource(bytes), details);
      return { ...(await actions.send(peer.id, { kind: 'attachment', attachment, text })), attachment };
    },
    queuePhoto: (peer: Peer, text = '') =>
      device.queueFile(
        peer,
        fixture('geotagged-portrait.jpg'),
        { kind: 'image', type: 'image/jpeg', name: 'a.jpg' },
        text,
      ),
    /** Resolves once the server has everything in the outbox, receipts and deletions included. */
    flushed: () => until(async () => (await store.keys('chat1/outbox/')).length === 0),
    goOffline: () => client.realtime.stop(),
    async goOnline() {
      client.realtime.start();
      await until(() => client.realtime.link.get() !== 'offline');
    },
    async stop() {
      running.delete(device);
      client.realtime.stop();
      await messenger.stop();
      await transfers.stop();
    },
  };
  running.add(device);
  await messenger.start();
  await device.goOnline();
  return device;
}

export type ChatDevice = Awaited<ReturnType<typeof startMessenger>>;

export async function takeRecoveryCode({ identity }: ChatDevice) {
  const state = identity.state.get();
  if (state.status !== 'showCode') throw new Error(`No recovery code is shown: ${JSON.stringify(state)}`);
  await identity.actions.confirmCodeSaved();
  return state.code;
}

/** Gives an account its first device. */
export async function withMessenger(member: Member) {
  const device = await startMessenger(member.id, member.client);
  return { ...member, ...device, recoveryCode: await takeRecoveryCode(device) };
}

/** A new account whose messenger is ready and connected. `profile` is the input of PATCH /me. */
export const newChatter = async (server: { url: string }, profile: Record<string, unknown> = {}) =>
  withMessenger(await newMember(server, profile));

export type Chatter = Awaited<ReturnType<typeof newChatter>>;

export async function twoFriends(server: { url: string }, secondProfile = {}) {
  const pair = await Promise.all([newChatter(server), newChatter(server, secondProfile)]);
  await makeFriends(...pair);
  return pair;
}

export async function anotherSession({ username, password, client }: Member) {
  const other = createClient(client.baseUrl, memoryTokenStore());
  await other.auth.signIn({ username, password });
  return other;
}

/** The account on a clean device, which has no keys yet. */
export const signInAgain = async (member: Member) => startMessenger(member.id, await anotherSession(member));

/** The account on a clean device, once the vault has been read. */
export async function restoreDevice(chatter: Member & { recoveryCode: string }) {
  const device = await signInAgain(chatter);
  await device.identity.actions.joinWithCode(chatter.recoveryCode);
  await until(() => device.identity.notices.get().history === 'complete');
  return device;
}
