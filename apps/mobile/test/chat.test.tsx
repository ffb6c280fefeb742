import { CodedError } from '@kosher/types/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Timeline } from '../src/hooks/chat/timeline';
import { Conversation } from '../src/screens/chat/Chats';
import { renderScreen } from './support/render';
import { chatMessage, PEER, standInMessenger } from './support/stand-in-messenger';

// These need the phone's WebRTC and notification service.
jest.mock('../src/screens/calls/CallButtons', () => ({ CallButtons: () => null }));
jest.mock('../src/platform/notifications', () => ({}));

async function openChat(messages, chat, lockStatus) {
  const messenger = standInMessenger(messages, chat, lockStatus);
  await renderScreen(Conversation, { params: { userId: PEER.id }, Wrapper: messenger.Wrapper });
  await screen.findByText(/end-to-end encrypted/);
  return messenger;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name: new RegExp(`${name}$`) }));
const composer = () => screen.getByLabelText('Write a message');

test('a message goes from the clock to read, and an open chat is marked read once the app is unlocked', async () => {
  AppState.currentState = 'active';
  const { actions, upsert, lock } = await openChat([chatMessage(1, 'מה נשמע?')], { unread: 1 }, 'locked');
  expect(actions.markRead).not.toHaveBeenCalled();
  await act(() => lock.state.set({ status: 'open' }));
  await waitFor(() => expect(actions.markRead).toHaveBeenCalledWith(PEER.id));
  expect(screen.getByText('New messages')).toBeOnTheScreen();

  await fireEvent.changeText(composer(), ' ברוך השם ');
  await press('Send');
  expect(actions.send).toHaveBeenCalledWith(PEER.id, { kind: 'text', text: 'ברוך השם' }, {});
  expect(composer()).toHaveDisplayValue('');

  const sent = chatMessage(2, 'ברוך השם', { own: true });
  await act(() => upsert({ ...sent, seq: null, status: 'queued' }));
  expect(screen.getByRole('img', { name: 'Waiting to send' })).toBeOnTheScreen();
  await act(() => upsert(sent));
  expect(screen.getByRole('img', { name: 'Read' })).toBeOnTheScreen();
  expect(screen.getAllByText('ברוך השם')).toHaveLength(1);
});

test('a refused reply returns to the composer with its reason, and is saved as a draft', async () => {
  const { actions } = await openChat([chatMessage(1, 'שאלה')]);
  actions.send.mockRejectedValue(new CodedError('UNFIT_WORDS', { words: ['casino'] }));
  await press('Message options');
  await press('Reply');
  await fireEvent.changeText(composer(), 'the casino');
  await press('Send');

  expect(await screen.findByText('Not sent, because it holds unfit words: casino')).toBeOnTheScreen();
  expect(actions.send.mock.calls[0][2]).toEqual({ replyTo: 'message-1' });
  expect(composer()).toHaveDisplayValue('the casino');
  expect(screen.getByText(/Replying to/)).toBeOnTheScreen();
  await screen.unmount();
  expect(actions.saveDraft).toHaveBeenLastCalledWith(PEER.id, 'the casino');
});

test('an edit leaves the draft alone, and a failed message can be sent again', async () => {
  const failed = chatMessage(2, 'שנייה', { own: true, seq: null, status: 'failed', error: 'FRIENDS_ONLY' });
  const { actions } = await openChat([failed, chatMessage(1, 'ראשונה', { own: true })], { draft: 'טיוטה' });
  const optionsOf = (index) => fireEvent.press(screen.getAllByRole('button', { name: 'Message options' })[index]);
  expect(screen.getByText('This person receives messages from friends only.')).toBeOnTheScreen();
  await optionsOf(0);
  await press('Send again');
  expect(actions.retry).toHaveBeenCalledWith(PEER.id, 'message-2');

  await optionsOf(1);
  await press('Edit');
  await fireEvent.changeText(composer(), 'מתוקנת');
  await press('Save');
  expect(actions.edit).toHaveBeenCalledWith(PEER.id, 'message-1', 'מתוקנת');
  await waitFor(() => expect(composer()).toHaveDisplayValue('טיוטה'));
});

test('a request has no composer, and what is covered shows in neither bubble, quote nor options', async () => {
  const covered = chatMessage(1, 'hidden words', { cover: 'words' });
  const quoting = chatMessage(2, 'plain', { replyTo: { id: covered.id, quoted: covered } });
  const waiting = chatMessage(3, '', { content: { kind: 'waiting' } });
  const { actions } = await openChat([waiting, quoting, covered], { request: true });
  expect(screen.queryByLabelText('Write a message')).toBeNull();
  expect(screen.getByText(/Waiting for this message/)).toBeOnTheScreen();
  await press('Accept');
  await waitFor(() => expect(actions.acceptRequest).toHaveBeenCalledWith(PEER.id));

  await fireEvent.press(screen.getAllByRole('button', { name: 'Message options' })[2]);
  expect(screen.getAllByText(/^Covered/)).toHaveLength(3);
  expect(screen.queryByText(/hidden words/)).toBeNull();
  expect(screen.queryByRole('button', { name: /Copy|Forward/ })).toBeNull();
});

test('a page that was read before a change does not undo it, and older changes wait for their page', async () => {
  let answer;
  const timeline = new Timeline(PEER.id, () => new Promise((resolve) => (answer = resolve)));
  const change = (upserted, removed = []) =>
    timeline.apply({ type: 'messages', peerId: PEER.id, upserted, removed, arrived: [] });
  const loading = timeline.reload();
  change([chatMessage(12, 'new'), chatMessage(11, 'edited'), chatMessage(3, 'old')], ['message-10']);
  answer({ items: [chatMessage(11, 'first'), chatMessage(10, 'deleted'), chatMessage(9, 'kept')], nextCursor: 'more' });
  await loading;
  expect(timeline.state.get().items.map(({ content }) => content.text)).toEqual(['new', 'edited', 'kept']);
});
