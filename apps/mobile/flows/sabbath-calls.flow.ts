import { AFTER_SABBATH } from '@kosher/api/test/support/clock';
import { makeFriends } from '@kosher/api/test/support/members';
import { sabbathRoutes } from '@kosher/types/sabbath';
import { bothSee, callOn, dial, key } from './support/calling';
import { expect, test } from './support/test';

test('a call warns and ends as the Sabbath begins, and the next is declined while nothing reaches the observer', async ({
  server,
  newUser,
}) => {
  const [caller, observer] = await Promise.all([
    newUser({ displayName: 'Reuven' }),
    newUser({ sabbathObserving: true, cityId: 'safed' }),
  ]);
  await makeFriends(caller, observer);
  const [a, b] = [caller.page, observer.page];
  const start = Date.parse((await observer.call(sabbathRoutes.windows, {})).windows[0].start);
  const eventsBySocket = [];
  b.on('websocket', (socket) => {
    const names = [];
    eventsBySocket.push(names);
    socket.on('framereceived', ({ payload }) => names.push(...(/^42\["([^"]+)/.exec(String(payload))?.slice(1) ?? [])));
  });

  await server.travel(new Date(start - 9 * 60_000));
  await Promise.all([a.goto(`/people/${observer.id}`), b.goto('/chats')]);
  await dial(a, 'Voice call');
  await key(b, 'Answer').click();
  await bothSee([a, b], 'Connected');
  await expect(callOn(b).getByText(/begins within 10 minutes/)).toBeVisible();
  await expect(a.getByText(/Sabbath/)).toBeHidden();

  await server.travel(new Date(start));
  await expect(b.getByRole('heading', { name: 'Shabbat – see you after Havdalah' })).toBeVisible();
  await bothSee([a], 'Call ended');
  await key(a, 'Call again').click();
  await bothSee([a], 'Call declined');
  await expect(callOn(b)).toBeHidden();
  await expect.poll(() => eventsBySocket.at(-1)).toEqual(['connection:ready']);

  await server.travel(AFTER_SABBATH);
  await b.getByRole('tab', { name: /Chats/ }).click();
  await b.getByRole('button', { name: /Reuven/ }).click();
  await expect(b.getByText(/declined/i).last()).toBeVisible();
});
