import { QueryClientProvider } from '@tanstack/react-query';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { Provider } from 'react-redux';
import { ConfirmHost } from '../../src/components/ui/Confirm';
import { ToastHost } from '../../src/components/ui/Toast';
import { AccountContext } from '../../src/hooks/account';
import { createQueryClient } from '../../src/hooks/api';
import { ClientContext } from '../../src/hooks/client';
import { SignOutStepsContext } from '../../src/hooks/sign-out';
import { Container } from '../../src/navigation/stack';
import { Themed } from '../../src/navigation/Themed';
import { createStore } from '../../src/store';
import { fixedAccount, standInClient } from './stand-in-client';

const Stack = createNativeStackNavigator();

/** Shows one screen, signed in and in English. `Wrapper` adds an area's own providers. */
export async function renderScreen(component, options = {}) {
  const { params, replies, account, language = 'en', Wrapper = Fragment, client = standInClient(replies) } = options;
  const store = createStore({ version: 1, language, theme: 'dark', textScale: 1, serverUrl: null });
  const queries = createQueryClient();
  // The timers that collect unused replies would keep Jest running.
  const { queries: reads, mutations } = queries.getDefaultOptions();
  queries.setDefaultOptions({ queries: { ...reads, gcTime: Infinity }, mutations: { ...mutations, gcTime: Infinity } });

  await render(
    <Provider store={store}>
      <ClientContext value={client}>
        <QueryClientProvider client={queries}>
          <AccountContext value={fixedAccount(account)}>
            <SignOutStepsContext value={new Set()}>
              <Themed>
                <Container>
                  <Wrapper>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen name="Tested" component={component} initialParams={params} />
                    </Stack.Navigator>
                  </Wrapper>
                </Container>
                <ConfirmHost />
                <ToastHost />
              </Themed>
            </SignOutStepsContext>
          </AccountContext>
        </QueryClientProvider>
      </ClientContext>
    </Provider>,
  );
  return { client, store };
}
