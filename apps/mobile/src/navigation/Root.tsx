import type { Client } from '@kosher/sdk/client';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '../components/ui/Confirm';
import { ToastHost } from '../components/ui/Toast';
import { ContributionsContext } from '../contributions';
import { createQueryClient } from '../hooks/api';
import { ClientContext, useWatch } from '../hooks/client';
import { InputRoot } from '../platform/keyboard';
import { later, preload } from './area';
import { areas } from './areas';
import { Boundary } from './Boundary';
import { SignedOut } from './SignedOut';
import { Themed } from './Themed';

// Gates nest, so each would otherwise start to load only once the one around it had.
const neededAtOnce = areas.flatMap(({ gate, tabs }) => [gate, ...Object.values(tabs ?? {})]);
const SignedIn = later(async () => (await Promise.all([import('./SignedIn'), preload(neededAtOnce)]))[0], 'SignedIn');

/** Remounted for each account, so that no reply, question or toast of one is shown to the next. */
function AccountScope({ children }: PropsWithChildren) {
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  return (
    <QueryClientProvider client={queries}>
      <Boundary>{children}</Boundary>
      <ConfirmHost />
      <ToastHost />
    </QueryClientProvider>
  );
}

export function Root({ client }: { client: Client }) {
  const [restored, setRestored] = useState(false);
  const session = useWatch(client.auth.state);
  const userId = session.status === 'signedIn' ? session.userId : null;

  useEffect(() => {
    // A store that cannot be read holds no session, so the app asks for sign-in.
    const finish = () => setRestored(true);
    client.auth.restore().then(finish, finish);
  }, [client]);

  return (
    <InputRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ClientContext value={client}>
          <ContributionsContext value={areas}>
            <Themed>
              {restored && (
                <AccountScope key={userId}>{userId ? <SignedIn userId={userId} /> : <SignedOut />}</AccountScope>
              )}
            </Themed>
          </ContributionsContext>
        </ClientContext>
      </SafeAreaProvider>
    </InputRoot>
  );
}
