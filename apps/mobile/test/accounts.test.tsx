import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text, UserText } from '../src/components/ui/Text';
import { onNetworkReturn } from '../src/platform/connectivity';
import { ProfileSetup } from '../src/screens/accounts/ProfileSetup';
import { Welcome } from '../src/screens/accounts/Welcome';
import { renderScreen } from './support/render';
import { fixedAccount, standInClient } from './support/stand-in-client';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a phone with no server asks for its address first, and refuses one that is not a link', async () => {
  const { store } = await renderScreen(Welcome, { client: { ...standInClient(), baseUrl: '' } });
  expect(screen.queryByLabelText('Username')).toBeNull();

  await fireEvent.changeText(screen.getByLabelText('Server address'), 'not a link');
  await press('button', 'Save');
  expect(screen.getByText('This is not a website address.')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Server address'), 'chat.example.org/some/page');
  await press('button', 'Save');
  expect(store.getState().preferences.serverUrl).toBe('https://chat.example.org');
});

test('Profile setup records the Sabbath consent before it saves the switch', async () => {
  const calls = [];
  const replies = [
    [consentRoutes.set, (input) => void calls.push(input)],
    [profileRoutes.update, (input) => calls.push(input) && fixedAccount()],
  ];
  await renderScreen(ProfileSetup, { replies, account: { profileComplete: false } });

  await fireEvent.changeText(screen.getByLabelText('Display name'), 'שרה לוי');
  await press('switch', /Sabbath-observing/);
  await fireEvent.press(await screen.findByRole('button', { name: 'I agree' }));
  await screen.findByRole('switch', { name: /Sabbath-observing/, checked: true });
  await press('button', 'Save');

  await waitFor(() => expect(calls).toHaveLength(2));
  expect(calls).toMatchObject([
    { kind: 'sabbath', granted: true },
    { displayName: 'שרה לוי', sabbathObserving: true },
  ]);
});

test('what a person wrote keeps its direction in the other language', async () => {
  const mixed = 'המחיר 25 ₪ ב-SuperDeal!';
  await renderScreen(() => [<UserText key="theirs">{mixed}</UserText>, <Text key="ours">Ours</Text>]);
  expect(screen.getByText(mixed)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  expect(screen.getByText('Ours')).toHaveStyle({ writingDirection: 'ltr', textAlign: 'left' });
});

test('reachability is asked of our server alone, before anything listens', () => {
  onNetworkReturn('https://kosher.test', () => undefined)();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://kosher.test/health', useNativeReachability: false }),
  );
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
