import { createApi, type Api } from './api';
import { ServerAuth, type Auth, type TokenStore } from './auth';
import { createHttp } from './http';
import { SocketRealtime, type Realtime } from './realtime';
import { ServerClock } from './server-clock';

/** One device's line to the server. The app, the tests and the benchmarks all use it. */
export interface Client {
  baseUrl: string;
  clock: ServerClock;
  auth: Auth;
  api: Api;
  realtime: Realtime;
}

export function createClient(baseUrl: string, tokenStore: TokenStore): Client {
  const clock = new ServerClock();
  const http = createHttp(baseUrl, clock);
  const auth = new ServerAuth(http, tokenStore);
  const realtime = new SocketRealtime(baseUrl, auth, clock);
  auth.state.subscribe(() => {
    if (auth.state.get().status === 'signedOut') realtime.stop();
  });
  return { baseUrl, clock, auth, api: createApi(http, auth), realtime };
}

/** For programs with no secure store: the session lasts as long as the process. */
export function memoryTokenStore(): TokenStore {
  let held: Awaited<ReturnType<TokenStore['load']>> = null;
  return {
    useCookie: false,
    load: () => Promise.resolve(held),
    save(tokens) {
      held = tokens;
      return Promise.resolve();
    },
  };
}
