import { Phone } from '@kosher/sdk/calls/phone';
import { callInvited, callRequests } from '@kosher/types/calls';
import { sabbathRoutes } from '@kosher/types/sabbath';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { PhoneContext } from '../src/hooks/calls/phone';
import { openCamera, openMicrophone } from '../src/platform/capture';
import { routeSound } from '../src/platform/speaker';
import { createPeer, releaseTrack } from '../src/platform/webrtc';
import { CallLayer } from '../src/screens/calls/CallLayer';
import { RestWarning } from '../src/screens/sabbath/RestWarning';
import { SabbathGate } from '../src/screens/sabbath/SabbathGate';
import { renderScreen } from './support/render';
import { fixedAccount, standInClient } from './support/stand-in-client';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn(), enumerateDevices: jest.fn() } }));
jest.mock('../src/platform/tones', () => ({ startTone: () => () => undefined }));
jest.mock('../src/platform/speaker', () => ({ hasEarpiece: true, routeSound: jest.fn(async () => undefined) }));

const ID = '0198a1c2-0000-7000-8000-000000000001';
const PEER = { id: '0198a1c2-0000-7000-8000-000000000002', username: 'shimon', displayName: 'Shimon', avatarKey: null, type: 'regular' };
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name: new RegExp(name) }));

async function showPhone() {
  const client = standInClient();
  const userId = fixedAccount().id;
  const call = { id: ID, callerId: userId, calleeId: PEER.id, video: false, state: 'ringing', cause: null };
  Object.assign(call, { startedAt: '2027-11-09T08:00:00Z', answeredAt: null, endedAt: null });
  client.realtime.answer(callRequests.invite, () => ({ call, iceServers: [] }));
  client.realtime.start();
  const devices = { createPeer, openCamera, openMicrophone, releaseTrack };
  const phone = new Phone({ client, userId, devices, sendSignal: async () => {}, writeCallLine: async () => {} });
  phone.start();
  await renderScreen(CallLayer, { client, Wrapper: ({ children }) => <PhoneContext value={phone}>{children}</PhoneContext> });
  return { phone, client, call };
}

test('a refused microphone is explained, with a way to Settings', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { client, call } = await showPhone();
  await act(() => client.realtime.emit(callInvited, { call: { ...call, callerId: PEER.id, calleeId: call.callerId }, from: PEER }));
  await press('Answer');
  await screen.findByText('Microphone access is denied');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Decline');
});

test('a phone with no camera offers a voice call, which starts at the ear and frees the microphone', async () => {
  const track = { enabled: true, stop: jest.fn(), release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue({ getTracks: () => [track], release: jest.fn() });
  mediaDevices.enumerateDevices.mockResolvedValue([{ kind: 'audioinput' }]);
  const { phone, client } = await showPhone();
  await act(() => phone.place(PEER, true));
  expect(screen.getByText('No camera is available')).toBeOnTheScreen();

  await press('Continue with voice only');
  await screen.findByText('Ringing…');
  expect(routeSound).toHaveBeenLastCalledWith('earpiece');
  await press('Speaker', 'switch');
  expect(routeSound).toHaveBeenLastCalledWith('speaker');
  await press('Hang up');
  expect(routeSound).toHaveBeenLastCalledWith(null);
  expect(track.release).toHaveBeenCalledTimes(2);

  await act(() => client.realtime.stop());
  await press('Call again');
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('by the clock alone, the app warns at ten minutes and one, locks, and opens again', async () => {
  const [start, end] = ['2027-11-12T14:01:00Z', '2027-11-13T15:22:00Z'];
  const schedule = { cityId: 'jerusalem', rabbeinuTam: false, windows: [{ start, end }] };
  const client = standInClient([[sabbathRoutes.windows, schedule]]);
  const reach = (time, secondsBefore, text) => {
    client.clock.learn(Date.parse(time) - secondsBefore * 1_000);
    return screen.findByText(text, {}, { timeout: 20_000 });
  };
  client.clock.learn(Date.parse(start) - 3_600_000);
  client.realtime.start();
  await renderScreen(RestWarning, { client, Wrapper: SabbathGate, account: { sabbathObserving: true, cityId: 'jerusalem' } });

  await reach(start, 600, /within 10 minutes/);
  await reach(start, 60, /within a minute/);
  await reach(start, 0, 'Shabbat – see you after Havdalah');
  client.clock.learn(Date.parse(end));
  await waitFor(() => expect(screen.queryByText(/Havdalah/)).toBeNull(), { timeout: 20_000 });
}, 90_000);
