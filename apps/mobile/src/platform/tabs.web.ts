import type { TabMessage } from '@kosher/sdk/tabs/protocol';
import type { Tabs } from './tabs';

export const canKeepSecrets = window.isSecureContext;

export function joinTabs(name: string): Tabs {
  const channel = new BroadcastChannel(name);
  let open = true;
  return {
    post(message) {
      if (open) channel.postMessage(message);
    },
    listen(listener) {
      const receive = (event: MessageEvent<TabMessage>) => listener(event.data);
      channel.addEventListener('message', receive);
      return () => channel.removeEventListener('message', receive);
    },
    async whenAlone(signal, work) {
      try {
        await navigator.locks.request(name, { signal }, work);
      } catch (error) {
        if (error !== signal.reason) throw error;
      }
    },
    close() {
      open = false;
      channel.close();
    },
  };
}
