import { createMessenger } from '@kosher/sdk/chat/messenger';
import type { Client } from '@kosher/sdk/client';
import type { Store } from '@kosher/sdk/storage/store';
import { deviceName } from '../../platform/device-name';
import { openAccountStorage, wipeAccountStorage } from '../../platform/storage/account-storage';
import { transfersFor } from '../media/transfers';
import type { RunningService } from './service';

/** Opens on first use, so that a store which cannot be read is the identity's to report, and can be tried again. */
function storeOf(userId: string): Store {
  let opening: Promise<Store> | null = null;
  const opened = () =>
    (opening ??= openAccountStorage(userId).catch((error: unknown) => {
      opening = null;
      throw error;
    }));
  return {
    get: async (key) => (await opened()).get(key),
    keys: async (prefix) => (await opened()).keys(prefix),
    commit: async (changes) => (await opened()).commit(changes),
  };
}

/** Only the tab that holds the account's lock may call this. */
export async function startMessenger(client: Client, userId: string): Promise<RunningService> {
  const transfers = transfersFor(client, userId);
  const messenger = createMessenger(client, { userId, deviceName: deviceName(), store: storeOf(userId), transfers });
  const { identity } = messenger;
  let announceWipe: (userId: string) => void = () => undefined;

  async function leaveAndWipe() {
    await identity.leave();
    await messenger.stop();
    await wipeAccountStorage(userId);
    await transfers.wipe();
    // After the caller has had its answer.
    setTimeout(announceWipe, 0, userId);
  }

  await messenger.start();
  return {
    stop: () => messenger.stop(),
    service: {
      views: { chats: () => messenger.state, identity: () => identity.state, notices: () => identity.notices },
      actions: { ...identity.actions, ...messenger.actions, leaveAndWipe },
      events: {
        change: (listener) => messenger.onChange(listener),
        safetyChange: (listener) => identity.onSafetyChange(listener),
        wiped(listener) {
          announceWipe = listener;
          return () => (announceWipe = () => undefined);
        },
      },
    },
  };
}
