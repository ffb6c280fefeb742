import { ServerClock } from '@kosher/sdk/server-clock';
import { FIXED_USER_ID, fixedUserAuth } from '@kosher/sdk/stand-ins/fixed-user';
import { LocalEmitter } from '@kosher/sdk/stand-ins/local-emitter';
import type { Route } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import { ownAccount } from '@kosher/types/users';

const WEEKDAY = '2027-11-09T08:00:00Z';

export const fixedAccount = (fields = {}) =>
  ownAccount.parse({
    id: FIXED_USER_ID,
    username: 'moshe',
    displayName: 'משה כהן',
    avatarKey: null,
    type: 'regular',
    authSubject: 'moshe',
    role: 'user',
    isPrivate: false,
    sabbathObserving: false,
    rabbeinuTam: false,
    cityId: 'jerusalem',
    discoverable: true,
    friendsOnly: false,
    profileComplete: true,
    noticeVersion: '1',
    pending: {},
    business: null,
    suspendedUntil: null,
    createdAt: WEEKDAY,
    ...fields,
  });

/** A route, and its reply or a function of the input that gives it. */
export type Replies = [Route, unknown][];

/** A client whose server is the test. Inputs and replies pass the route's schemas; other routes fail as OFFLINE. */
export function standInClient(replies: Replies = []) {
  const clock = new ServerClock();
  clock.learn(Date.parse(WEEKDAY));
  const realtime = new LocalEmitter();
  realtime.start();
  const answers = new Map(replies);
  const api = {
    send: () => Promise.reject(new CodedError('OFFLINE')),
    async call(route: Route, input: unknown) {
      if (!answers.has(route)) throw new CodedError('OFFLINE');
      const answer = answers.get(route);
      return route.reply.parse(typeof answer === 'function' ? await answer(route.input.parse(input)) : answer);
    },
  };
  return { baseUrl: 'https://kosher.test', clock, auth: fixedUserAuth(), realtime, api };
}
