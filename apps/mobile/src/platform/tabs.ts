import type { TabChannel } from '@kosher/sdk/tabs/protocol';

export interface Tabs extends TabChannel {
  /** Runs `work` once no other tab is running it, unless `signal` aborts first. */
  whenAlone(signal: AbortSignal, work: () => Promise<void>): Promise<void>;
  close(): void;
}

/** False on a website that is not served securely, where browsers give no locks and no ciphers. */
export const canKeepSecrets: boolean = true;

const turns = new Map<string, Promise<unknown>>();

/** A phone runs one copy of the app, so the only one to wait for is its own previous session. */
export function joinTabs(name: string): Tabs {
  return {
    post: () => undefined,
    listen: () => () => undefined,
    close: () => undefined,
    whenAlone(signal, work) {
      const turn = Promise.allSettled([turns.get(name)]).then(() => (signal.aborted ? undefined : work()));
      turns.set(name, turn);
      return turn;
    },
  };
}
