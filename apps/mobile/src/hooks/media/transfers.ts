import type { Client } from '@kosher/sdk/client';
import { createTransfers } from '@kosher/sdk/media/transfers';
import type { Transfers } from '@kosher/sdk/media/types';
import { fileStoreFor } from '../../platform/files';
import { clearLocalFiles } from '../../platform/media/local-files';
import { primitivesFor } from '../../platform/media/primitives';
import { useClient, useWatch } from '../client';

let current: { client: Client; userId: string; transfers: Transfers } | undefined;

/** One for the signed-in account in this tab, so that the outbox and the screens see the same progress. */
export function transfersFor(client: Client, userId: string): Transfers {
  if (current?.client !== client || current.userId !== userId) {
    void current?.transfers.stop();
    clearLocalFiles();
    const transfers = createTransfers(client, fileStoreFor(userId), primitivesFor);
    current = { client, userId, transfers: { ...transfers, wipe: () => transfers.wipe().finally(clearLocalFiles) } };
  }
  return current.transfers;
}

export function useSignedInId(): string {
  const state = useWatch(useClient().auth.state);
  // A screen may render once more on its way out.
  return state.status === 'signedIn' ? state.userId : (current?.userId ?? '');
}

export const useTransfers = () => transfersFor(useClient(), useSignedInId());
