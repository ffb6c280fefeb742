import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { Slot } from '../components/Slot';
import { Screen } from '../components/ui/Screen';
import { FailureCard } from '../components/ui/States';
import type { ScreenParams } from '../destinations';
import { AccountContext } from '../hooks/account';
import { useAccountSource } from '../hooks/accounts/account-source';
import { useStayConnected } from '../hooks/accounts/connection';
import { useClient } from '../hooks/client';
import { SignOutStepsContext, type SignOutStep } from '../hooks/sign-out';
import { openingLink } from '../platform/address';
import { prepareForOffline } from '../platform/offline';
import { preload } from './area';
import { areas } from './areas';
import { Waiting } from './Boundary';
import { Container, joinScreens, ScreenStack } from './stack';
import { Tabs } from './Tabs';

const screens = joinScreens([{ Home: { component: Tabs } }, ...areas.map((area) => area.screens)]);

const paths = {
  ...Object.fromEntries(Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
  Home: { screens: { Wall: '', Chats: 'chats', Coupons: 'coupons', Torah: 'torah', More: 'more' } },
};

const gatedApp = areas.reduceRight(
  (inner, { gate: Gate }) => (Gate ? <Gate>{inner}</Gate> : inner),
  <>
    <ScreenStack screens={screens} first="Home" />
    <Slot of="companion" />
  </>,
);

export function SignedIn({ userId }: { userId: string }) {
  const { baseUrl } = useClient();
  const { account, error, retry } = useAccountSource(userId);
  const [signOutSteps] = useState(() => new Set<RefObject<SignOutStep>>());
  useStayConnected();
  useEffect(() => prepareForOffline(preload), []);

  const linking = useMemo<LinkingOptions<ScreenParams>>(
    () => ({
      prefixes: ['koshersocial://', baseUrl],
      getInitialURL: openingLink,
      config: { initialRouteName: 'Home', screens: paths },
    }),
    [baseUrl],
  );

  if (account) {
    return (
      <AccountContext value={account}>
        <SignOutStepsContext value={signOutSteps}>
          <Container linking={linking}>{gatedApp}</Container>
        </SignOutStepsContext>
      </AccountContext>
    );
  }
  if (!error) return <Waiting />;
  return (
    <Screen>
      <FailureCard error={error} retry={retry} />
    </Screen>
  );
}
