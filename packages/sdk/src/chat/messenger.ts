import { messageNew, messageStatus } from '@kosher/types/chat';
import type { MessageContent } from '@kosher/types/chat-content';
import { CodedError } from '@kosher/types/errors';
import { wordListChanged } from '@kosher/types/moderation';
import { relationChanged } from '@kosher/types/people';
import { createIdentity } from '../identity/identity';
import type { HistoryHooks } from '../identity/types';
import type { Unsubscribe } from '../observable';
import { watchExpiry } from './expiry';
import { Feed } from './feed';
import { Inbox } from './inbox';
import { Ledger } from './ledger';
import { managingActions } from './managing';
import { Outbox } from './outbox';
import { readingActions } from './reading';
import { Repairs } from './repair';
import { exportHistory, importHistory, restoreVault } from './restore';
import { settingsActions } from './settings';
import { Shelf } from './shelf';
import { noteDelivery, refreshStanding, refreshStandings } from './standing';
import { loadWordList, refreshWordList, Reviews } from './supervision';
import type { ChatActions, CreateMessenger } from './types';
import { Workshop } from './workshop';
import { writingActions } from './writing';

/** An action that comes before the store has been read would take an old chat for a new one. */
function whenLoaded(actions: ChatActions, load: () => Promise<void>): ChatActions {
  const waiting = Object.entries(actions).map(([name, action]: [string, (...args: unknown[]) => unknown]) => [
    name,
    (...args: unknown[]) => load().then(() => action(...args)),
  ]);
  return Object.fromEntries(waiting) as ChatActions;
}

/** Keeps the chats in step with the server for as long as the subscriptions that it gives last. */
function follow(shop: Workshop, inbox: Inbox, outbox: Outbox, feed: Feed): Unsubscribe[] {
  const { identity, ledger } = shop;
  const { realtime } = shop.client;
  const refreshWords = async () => (await refreshWordList(shop)) && feed.showAll();
  let connectedAs: string | null = null;

  async function catchUp() {
    if (!shop.online) return;
    try {
      await identity.actions.sync();
      inbox.receive([]);
      await Promise.all([refreshStandings(shop), refreshWords()]);
      shop.succeeded('catch up');
    } catch (error) {
      shop.retryLater('catch up', error, () => shop.inBackground(catchUp));
      throw error;
    }
  }

  function checkConnection() {
    const before = connectedAs;
    connectedAs = shop.online ? shop.deviceId : null;
    if (!connectedAs || connectedAs === before) return;
    inbox.receive([]);
    outbox.wakeAll();
    shop.inBackground(catchUp);
  }

  checkConnection();
  return [
    realtime.link.subscribe(checkConnection),
    identity.state.subscribe(checkConnection),
    identity.onSafetyChange((peerId) => outbox.wake(peerId)),
    realtime.on(messageNew, ({ items }) => inbox.receive(items)),
    realtime.on(wordListChanged, () => shop.inBackground(refreshWords)),
    realtime.on(relationChanged, ({ userId }) => {
      if (ledger.heads.has(userId)) shop.inBackground(() => refreshStanding(shop, userId));
    }),
    realtime.on(messageStatus, (mark) =>
      shop.inBackground(() => ledger.change((edit) => noteDelivery(edit.chat(mark.peerId), mark))),
    ),
  ];
}

/** One account's chats on one device. It starts once: after `stop`, make another. */
export const createMessenger: CreateMessenger = (client, options) => {
  const { userId, deviceName, transfers, onError } = options;
  const shelf = new Shelf(options.store);
  const ledger = new Ledger(shelf, () => client.clock.now());
  const history: HistoryHooks = {
    restoreVault: (vault) => restoreVault(shop, vault),
    exportHistory: () => exportHistory(shop, inbox, outbox),
    importHistory: (ticket) => importHistory(shop, ticket),
  };
  const identity = createIdentity(client, { userId, deviceName, store: shelf, history, onError });
  const shop: Workshop = new Workshop(client, options, ledger, identity);
  const feed = new Feed(shop);
  const reviews = new Reviews(shop);
  const outbox: Outbox = new Outbox(shop);
  const inbox: Inbox = new Inbox(shop, new Repairs(shop, outbox.lanes), reviews);
  let subscriptions: Unsubscribe[] = [];
  let loading: Promise<void> | undefined;

  ledger.onCommit(({ chats }) => {
    for (const { droppedFiles, head } of chats.values()) {
      for (const mediaId of droppedFiles) shop.inBackground(() => transfers.remove(mediaId));
      if (Object.keys(head.timers).length > 0) watchExpiry(shop);
    }
  });

  const load = () =>
    (loading ??= Promise.all([ledger.load(), loadWordList(shop)]).then(
      () => feed.showAll(),
      (error: unknown) => {
        shop.report(error);
        shop.events.emit('trouble', 'KEYS_UNREADABLE');
        throw new CodedError('KEYS_UNREADABLE');
      },
    ));

  async function stop() {
    for (const unsubscribe of subscriptions) unsubscribe();
    await Promise.all([shop.stop(), identity.stop()]);
    await ledger.idle();
    shelf.close();
  }

  function stopForAnotherAccount() {
    const auth = client.auth.state.get();
    if (auth.status === 'signedIn' && auth.userId !== userId) void stop();
  }

  const writing = writingActions(shop);
  const actions: ChatActions = {
    ...writing,
    ...readingActions(shop, reviews),
    ...managingActions(shop, outbox, feed),
    ...settingsActions(shop),
    setDisappearing: async (peerId, seconds) =>
      void (await writing.send(peerId, { kind: 'timer', seconds } as MessageContent)),
  };

  return {
    state: feed.state,
    actions: whenLoaded(actions, load),
    identity,
    onChange(listener) {
      shop.events.on('change', listener);
      return () => shop.events.off('change', listener);
    },
    async start() {
      // With an unreadable store no mail may move, and the identity shows the cause.
      const readable = await load().then(
        () => true,
        () => false,
      );
      if (shop.signal.aborted) return;
      subscriptions = [client.auth.state.subscribe(stopForAnotherAccount)];
      if (readable) subscriptions.push(...follow(shop, inbox, outbox, feed));
      watchExpiry(shop);
      await identity.start();
    },
    stop,
  };
};
