import { act, fireEvent, screen } from '@testing-library/react-native';
import { Observable } from '@kosher/sdk/observable';
import { Slot } from '../src/components/Slot';
import { ContributionsContext } from '../src/contributions';
import { useWatch } from '../src/hooks/client';
import { preload } from '../src/navigation/area';
import { areas } from '../src/navigation/areas';
import { renderScreen } from './support/render';

const PATIENT = { timeout: 60_000 };
const SOME_ID = '00000000-0000-4000-8000-000000000002';

const screens = areas.flatMap(({ screens, signedOutScreens, tabs }) => [
  ...Object.entries({ ...screens, ...signedOutScreens }).map(([name, { component }]) => [name, component]),
  ...Object.entries(tabs ?? {}),
]);

const gates = areas.flatMap((area) => area.gate ?? []);

const SignedInApp = ({ children }) => (
  <ContributionsContext value={areas}>
    {gates.reduceRight(
      (inner, Gate) => (
        <Gate>{inner}</Gate>
      ),
      <>
        {children}
        <Slot of="companion" />
      </>,
    )}
  </ContributionsContext>
);

const UNTRANSLATED = /^[a-z]+\.[a-z]\w+$/i;

// One app shows them in turn, because starting the messenger costs far more than a screen does.
test('every screen opens on a phone with the server out of reach', async () => {
  for (const result of await preload()) if (result.status === 'rejected') throw result.reason;
  const shown = new Observable(() => null);
  function Stage(props) {
    const Shown = useWatch(shown);
    return <Shown {...props} />;
  }
  await renderScreen(Stage, {
    params: { id: SOME_ID, userId: SOME_ID, by: 'series' },
    account: { role: 'moderator', type: 'business' },
    Wrapper: SignedInApp,
  });
  await fireEvent.press(await screen.findByText(/^Continue without chats/, {}, PATIENT));

  for (const [name, component] of screens) {
    await act(() => shown.set(component));
    // react-query reports a failed request from a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    await screen.findAllByText(/\w/, {}, PATIENT);
    expect([name, ...screen.queryAllByText(UNTRANSLATED).map(({ props }) => props.children)]).toEqual([name]);
  }
}, 300_000);
