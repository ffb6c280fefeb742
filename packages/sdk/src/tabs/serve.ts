import { CodedError } from '@kosher/types/errors';
import type { Unsubscribe } from '../observable';
import { openView, runAction, type Named, type Shareable, type TabChannel } from './protocol';

interface Watch {
  tabs: Set<string>;
  publish: () => void;
  stop: Unsubscribe;
}

/** Answers the other tabs on behalf of `service`. */
export function serveTabs(service: Shareable, channel: TabChannel, ownerId: string): Unsubscribe {
  const watches = new Map<string, Watch>();

  function startWatch(key: string, named: Named): Watch {
    const view = openView(service, named);
    const publish = () => channel.post({ type: 'value', key, value: view.get() });
    const watch = { tabs: new Set<string>(), publish, stop: view.subscribe(publish) };
    watches.set(key, watch);
    return watch;
  }

  async function answer(callId: string, named: Named) {
    channel.post({ type: 'taken', callId });
    try {
      channel.post({ type: 'result', callId, value: await runAction(service, named) });
    } catch (error) {
      const coded = error instanceof CodedError ? error : new CodedError('INTERNAL');
      channel.post({ type: 'result', callId, error: coded.toBody() });
    }
  }

  const stopListening = channel.listen((message) => {
    if (message.type === 'whoOwns') channel.post({ type: 'owner', ownerId });
    else if (message.type === 'call' && message.ownerId === ownerId) void answer(message.callId, message);
    else if (message.type === 'watch') {
      const watch = watches.get(message.key) ?? startWatch(message.key, message);
      watch.tabs.add(message.tabId);
      watch.publish();
    } else if (message.type === 'unwatch') {
      const watch = watches.get(message.key);
      if (!watch?.tabs.delete(message.tabId) || watch.tabs.size > 0) return;
      watch.stop();
      watches.delete(message.key);
    }
  });
  channel.post({ type: 'owner', ownerId });

  return () => {
    stopListening();
    for (const watch of watches.values()) watch.stop();
  };
}
