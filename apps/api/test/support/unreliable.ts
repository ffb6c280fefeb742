import type { Client } from '@kosher/sdk/client';
import { memoryStore } from '@kosher/sdk/storage/memory';
import type { Store } from '@kosher/sdk/storage/store';
import { chatEvents, messageNew } from '@kosher/types/chat';
import { CodedError } from '@kosher/types/errors';
import { startMessenger, takeRecoveryCode } from './chatters';
import { newMember } from './members';

/** A device whose line and power a test can cut. Each counter says how many of that thing are still to go wrong. */
export async function unreliableDevice(
  userId: string,
  real: Client,
  disk = new Map<string, string>(),
  folder?: string,
) {
  const faults = {
    /** The server gets the send, and its answer is lost. */
    lostAnswers: 0,
    lostAcknowledgements: 0,
    lostPushes: 0,
    damagedEnvelopes: 0,
    /** The process dies once this many more writes have been stored. */
    writesToLive: Infinity,
    dead: false,
  };
  const strikes = (fault: 'lostAnswers' | 'lostAcknowledgements' | 'lostPushes' | 'damagedEnvelopes') =>
    faults[fault] > 0 && faults[fault]-- > 0;
  const cut = () => Promise.reject(new CodedError('OFFLINE'));

  const memory = memoryStore(disk);
  const store: Store = {
    ...memory,
    async commit(changes) {
      faults.dead ||= faults.writesToLive-- <= 0;
      if (faults.dead) return cut();
      await memory.commit(changes);
      faults.dead = faults.writesToLive === 0;
    },
  };

  const damage = <Mail>(mail: Mail): Mail => {
    for (const item of (mail as { items: { purpose: string; body: string }[] }).items) {
      if (item.purpose !== 'message' || !strikes('damagedEnvelopes')) continue;
      const bytes = Buffer.from(item.body, 'base64');
      bytes.writeUInt8(bytes.readUInt8(bytes.length - 1) ^ 1, bytes.length - 1);
      item.body = bytes.toString('base64');
    }
    return mail;
  };

  const { realtime, api } = real;
  const client: Client = {
    ...real,
    api: { ...api, call: (route, input, options) => (faults.dead ? cut() : api.call(route, input, options)) },
    realtime: {
      link: realtime.link,
      start: () => realtime.start(),
      stop: () => realtime.stop(),
      on: (event, listener) =>
        realtime.on(event, (payload) => {
          if (event.name !== messageNew.name) listener(payload);
          else if (!strikes('lostPushes')) listener(damage(payload));
        }),
      async request(event, input) {
        if (faults.dead || (event.name === chatEvents.acknowledge.name && strikes('lostAcknowledgements')))
          return cut();
        const reply = await realtime.request(event, input);
        if (event.name === chatEvents.send.name && strikes('lostAnswers')) return cut();
        return event.name === chatEvents.fetch.name ? damage(reply) : reply;
      },
    },
  };

  const device = await startMessenger(userId, client, store, folder);
  async function kill() {
    faults.dead = true;
    await device.stop();
  }
  const restart = async (): Promise<Unreliable> => {
    await kill();
    return unreliableDevice(userId, real, disk, device.files);
  };
  const unreliable: Unreliable = { ...device, faults, disk, kill, restart };
  return unreliable;
}

export type Unreliable = Awaited<ReturnType<typeof startMessenger>> & {
  faults: Record<
    'lostAnswers' | 'lostAcknowledgements' | 'lostPushes' | 'damagedEnvelopes' | 'writesToLive',
    number
  > & {
    dead: boolean;
  };
  disk: Map<string, string>;
  kill(): Promise<void>;
  /** Kills it, and starts it again on what it had stored. */
  restart(): Promise<Unreliable>;
};

/** A new account on such a device. */
export async function unreliableChatter(server: { url: string }) {
  const member = await newMember(server);
  const device = await unreliableDevice(member.id, member.client);
  return { member: { ...member, recoveryCode: await takeRecoveryCode(device) }, device };
}
