import { Observable } from '@kosher/sdk/observable';
import { SharedService } from '@kosher/sdk/tabs/shared-service';
import { MessengerContext } from '../../src/hooks/chat/messenger';
import { AppLockContext } from '../../src/hooks/keys/app-lock';
import { joinTabs } from '../../src/platform/tabs';

export const PEER = {
  id: '00000000-0000-4000-8000-000000000002',
  username: 'yosef',
  displayName: 'יוסף לוי',
  avatarKey: null,
  type: 'regular',
};
const MORNING = Date.parse('2027-11-09T07:00:00Z');

export const chatMessage = (seq, text, fields = {}) => ({
  id: `message-${seq}`,
  peerId: PEER.id,
  own: false,
  seq,
  sentAt: MORNING + seq,
  status: 'read',
  error: null,
  content: { kind: 'text', text },
  cover: null,
  replyTo: null,
  forwarded: false,
  edited: false,
  wise: { mine: false, theirs: false },
  disappearAfter: 0,
  expiresAt: null,
  ...fields,
});

/** One chat behind the same shared service that the app uses. The test plays the engine. */
export function standInMessenger(messages, chatFields = {}, lockStatus = 'off') {
  const chat = {
    peerId: PEER.id,
    peer: PEER,
    closed: false,
    request: false,
    blocked: false,
    peerPictures: 'open',
    last: messages[0] ?? null,
    updatedAt: MORNING,
    unread: 0,
    muted: false,
    draft: '',
    disappearAfter: 0,
    typing: false,
    ...chatFields,
  };
  const state = new Observable({ loaded: true, chats: [chat], unsent: 0, trouble: null });
  const identity = new Observable({ status: 'ready', deviceId: 'device' });
  const recorded = ['send', 'edit', 'retry', 'markRead', 'typing', 'saveDraft', 'acceptRequest', 'deleteForBoth'];
  const actions = {
    ...Object.fromEntries(recorded.map((name) => [name, jest.fn(async () => undefined)])),
    open: async () => chat,
    messages: async () => ({ items: messages, nextCursor: null }),
    safetyOf: async () => null,
  };
  const lock = { state: new Observable({ status: lockStatus }) };
  let announce;
  const shared = new SharedService(joinTabs('test'), 'tab');
  shared.own({
    actions,
    views: { chats: () => state, identity: () => identity },
    events: { change: (listener) => ((announce = listener), () => undefined) },
  });
  return {
    actions,
    lock,
    upsert: (...upserted) => announce({ type: 'messages', peerId: PEER.id, upserted, removed: [], arrived: [] }),
    Wrapper: ({ children }) => (
      <MessengerContext value={shared}>
        <AppLockContext value={lock}>{children}</AppLockContext>
      </MessengerContext>
    ),
  };
}
