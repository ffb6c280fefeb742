import { useEffect } from 'react';
import { ContributionsContext } from '../contributions';
import { savedAccount } from '../store/saved-account';
import { areas } from './areas';
import { Container, joinScreens, ScreenStack } from './stack';

const screens = joinScreens(areas.map((area) => area.signedOutScreens));
const contributions = areas.map(({ slots }) => ({ slots: { welcomeLinks: slots?.welcomeLinks } }));

/** It follows no links, so the address that the user came for is still there after sign-in. */
export function SignedOut() {
  useEffect(() => void savedAccount.remove(), []);
  return (
    <ContributionsContext value={contributions}>
      <Container>
        <ScreenStack screens={screens} first="Welcome" />
      </Container>
    </ContributionsContext>
  );
}
