import { liveRoutes } from '@kosher/types/live';
import { liveEnded, liveEvents, liveFrame } from '@kosher/types/live-room';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { tick } from '../src/platform/haptics';
import { GoLive } from '../src/screens/live/GoLive';
import { WatchLive } from '../src/screens/live/WatchLive';
import { renderScreen } from './support/render';
import { standInClient } from './support/stand-in-client';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn(), enumerateDevices: jest.fn() } }));
jest.mock('../src/platform/haptics', () => ({ tick: jest.fn() }));
jest.mock('../src/screens/sabbath/RestWarning', () => ({ RestWarning: () => null }));

const id = '0198a1c2-0000-7000-8000-000000000001';
const host = {
  id: '0198a1c2-0000-7000-8000-000000000002',
  username: 'rav',
  displayName: 'Rav',
  avatarKey: null,
  type: 'regular',
};
const live = {
  id,
  host,
  title: 'A lesson',
  description: '',
  status: 'live',
  scheduledFor: null,
  startedAt: '2027-11-09T08:00:00Z',
  viewerCount: 1,
  heartCount: 0,
  summary: null,
};
const stage = {
  camera: true,
  microphone: true,
  commentsOn: true,
  slowSeconds: 0,
  pinnedId: null,
  feedId: null,
  hostAway: false,
  underReview: false,
  moderatorPresent: false,
};
const noLives = [[liveRoutes.list, { items: [], nextCursor: null }]];

test('a viewer feels a heart, reads a comment, and gets the summary', async () => {
  const client = standInClient([[liveRoutes.read, live]]);
  const tallies = { revision: 0, hearts: 0, viewers: 1 };
  client.realtime.answer(liveEvents.join, () => ({
    ...tallies,
    seatId: id,
    role: 'viewer',
    live,
    stage,
    muted: false,
    comments: [],
    markedWise: [],
  }));
  client.realtime.answer(liveEvents.heart, ({ upTo }) => ({ hearts: upTo }));
  client.realtime.start();
  await renderScreen(WatchLive, { client, params: { id } });

  await fireEvent.press(await screen.findByRole('button', { name: 'Send a wise heart' }));
  expect(tick).toHaveBeenCalledTimes(1);
  await screen.findByLabelText('1 heart');

  const comments = [{ id, author: host, body: 'Welcome', replyToId: null, position: 1, wiseCount: 0 }];
  await act(() => client.realtime.emit(liveFrame, { ...tallies, id, after: 0, revision: 1, comments, removedIds: [] }));
  await screen.findByText('Welcome');
  const summary = { reason: 'host', seconds: 65, peakViewers: 1, hearts: 1, comments: 1, shares: 0 };
  await act(() => client.realtime.emit(liveEnded, { id, summary }));
  await screen.findByText('1:05');
});

test('a refused microphone is explained, with a way to Settings', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(GoLive, { replies: noLives });
  await fireEvent.press(await screen.findByRole('button', { name: /Settings/ }));
  expect(openSettings).toHaveBeenCalled();
});

test('a phone without a camera can start with sound only, and lets go of the microphone afterwards', async () => {
  const track = { stop: jest.fn(), release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue({ getTracks: () => [track], release: jest.fn() });
  mediaDevices.enumerateDevices.mockResolvedValue([{ kind: 'audioinput' }]);
  const client = standInClient(noLives);
  client.realtime.start();
  await renderScreen(GoLive, { client });
  await screen.findByText(/No camera was found/);
  expect(screen.getByRole('button', { name: /Start broadcast/ })).toBeEnabled();
  await screen.unmount();
  await waitFor(() => expect(track.release).toHaveBeenCalled());
});
