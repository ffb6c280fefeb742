import { useEffect } from 'react';
import { savedAccount } from '../store/saved-account';
import { areas } from './areas';
import { Container, joinScreens, ScreenStack } from './stack';

const screens = joinScreens(areas.map((area) => area.signedOutScreens));

/** It follows no links, so the address that the user came for is still there after sign-in. */
export function SignedOut() {
  useEffect(() => void savedAccount.remove(), []);
  return (
    <Container>
      <ScreenStack screens={screens} first="Welcome" />
    </Container>
  );
}
