import { Observable } from '@kosher/sdk/observable';
import { SharedService } from '@kosher/sdk/tabs/shared-service';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { Text } from 'react-native';
import { MessengerContext } from '../src/hooks/chat/messenger';
import { AppLock } from '../src/hooks/keys/app-lock';
import { joinTabs } from '../src/platform/tabs';
import { KeysGate } from '../src/screens/keys/KeysGate';
import { renderScreen } from './support/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-secure-store', () => {
  const held = new Map();
  return {
    getItemAsync: jest.fn(async (key) => held.get(key) ?? null),
    setItemAsync: async (key, value) => void held.set(key, value),
    deleteItemAsync: async (key) => void held.delete(key),
  };
});

function showGate(initial, actions = {}) {
  const identity = new Observable(initial);
  const notices = new Observable({ freshStart: null, newDevices: [], history: 'complete' });
  const shared = new SharedService(joinTabs('test'), 'tab');
  const confirmCodeSaved = async () => identity.set({ status: 'ready', deviceId: 'device' });
  shared.own({
    actions: { confirmCodeSaved, ...actions },
    views: { identity: () => identity, notices: () => notices },
    events: {},
  });
  return renderScreen(() => (
    <MessengerContext value={shared}>
      <KeysGate>
        <Text>The app</Text>
      </KeysGate>
    </MessengerContext>
  ));
}

describe('the gate', () => {
  it('prints the recovery code, and opens only once it is saved', async () => {
    await showGate({ status: 'showCode', deviceId: 'device', code: '123456'.repeat(7) });
    await fireEvent.press(await screen.findByRole('button', { name: /Print/ }));
    await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('123456 123456') }));
    await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(screen.queryByText('The app')).toBeNull();
    await fireEvent.press(screen.getByRole('checkbox'));
    await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(await screen.findByText('The app')).toBeTruthy();
  });

  it('shows the digits and the QR code of an approval', async () => {
    const requestApproval = async () => ({ secret: '13579'.repeat(5), expiresAt: '2100-01-01T00:00:00Z' });
    await showGate({ status: 'needsKeys' }, { requestApproval });
    await fireEvent.press(await screen.findByRole('button', { name: /Approve from another device/ }));
    expect(await screen.findByText(/13579 13579/)).toBeTruthy();
    expect(screen.getByRole('img', { name: /scan this/ })).toBeTruthy();
  });

  it('stays locked when secure storage throws', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keystore is locked.'));
    await showGate({ status: 'ready', deviceId: 'device' });
    expect(await screen.findByText('The app is locked')).toBeTruthy();
    expect(screen.queryByText('The app')).toBeNull();
  });
});

describe('the app lock', () => {
  async function lockOf(userId) {
    const clock = { time: 0, now: () => clock.time };
    const lock = new AppLock(userId, clock);
    await lock.turnOn('4821');
    return { lock, clock };
  }

  it('locks after the chosen time away, and not before', async () => {
    const { lock, clock } = await lockOf('away');
    for (const [awayMs, status] of [
      [59_000, 'open'],
      [60_000, 'locked'],
    ]) {
      lock.leave();
      clock.time += awayMs;
      await lock.comeBack();
      expect(lock.state.get().status).toBe(status);
    }
  });

  it('doubles the wait from the fifth wrong guess', async () => {
    const { lock, clock } = await lockOf('guessing');
    const wrong = () => expect(lock.unlock('0000')).rejects.toMatchObject({ code: 'WRONG_LOCK_PIN' });
    for (let guess = 0; guess < 4; guess++) await wrong();
    for (const seconds of [30, 60]) {
      await wrong();
      await expect(lock.unlock('4821')).rejects.toMatchObject({ code: 'LOCK_PIN_WAIT', details: { seconds } });
      clock.time += seconds * 1_000;
    }
    await lock.turnOff('4821');
    await lock.start();
    expect(lock.state.get().status).toBe('off');
  });
});
