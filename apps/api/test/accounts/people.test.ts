import { notificationArrived, notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, describe, expect, test } from 'vitest';
import { AFTER_SABBATH, SABBATH } from '../support/clock';
import { makeFriends, newMember, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const server = await bootServer();
afterAll(() => server.stop());

const found = async (member, q) => (await member.call(peopleRoutes.search, { q })).items.map(({ id }) => id);
const relation = async (member, other) => (await member.call(peopleRoutes.profile, { id: other.id })).relation;
const bell = async (member) => (await member.call(notificationRoutes.list, {})).items.map(({ kind }) => kind);
const pair = () => Promise.all([newMember(server), newMember(server)]);

describe('search', () => {
  test('ignores niqqud, final letters and gershayim', async () => {
    const [seeker, rabbi] = [await newMember(server), await newMember(server, { displayName: 'אַבְרָהָם כ״ץ' })];
    for (const q of ['אברהם', 'אבר', 'כ"ץ', 'כץ אברהמ']) expect(await found(seeker, q), q).toEqual([rabbi.id]);
    expect(await found(seeker, "'&|!:*")).toEqual([]);
  });

  test('can be switched off, but an exact username always works', async () => {
    const seeker = await newMember(server);
    const hidden = await newMember(server, { displayName: 'נסתר ביותר', discoverable: false });
    expect(await found(seeker, 'נסתר')).toEqual([]);
    expect(await found(seeker, ` @${hidden.username.toUpperCase()} `)).toEqual([hidden.id]);
  });

  test('pages without repeats, and refuses a foreign cursor', async () => {
    const seeker = await newMember(server);
    const twins = await Promise.all([1, 2, 3].map(() => newMember(server, { displayName: 'תאום' })));
    const first = await seeker.call(peopleRoutes.search, { q: 'תאום', limit: 2 });
    const second = await seeker.call(peopleRoutes.search, { q: 'תאום', limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(twins.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
    expect(await refusalOf(seeker.call(peopleRoutes.search, { q: 'תאום', cursor: 'x' }))).toBe('BAD_CURSOR');
  });
});

describe('friendship', () => {
  test('a request rings the bell, and accepting unlocks a private profile', async () => {
    const [asker, asked] = [await newMember(server), await newMember(server, { isPrivate: true })];
    await asked.connect();
    const rung = asked.collect(notificationArrived);
    const view = () => asker.call(peopleRoutes.profile, { id: asked.id });
    expect(await view()).toMatchObject({ locked: true, acceptsContact: false });

    await asker.call(peopleRoutes.befriend, { id: asked.id });
    expect(await until(() => rung[0])).toMatchObject({ kind: 'friendRequest', from: { id: asker.id } });
    expect(await asked.call(notificationRoutes.unread, {})).toEqual({ count: 1 });
    await asked.call(peopleRoutes.befriend, { id: asker.id });
    expect(await view()).toMatchObject({ relation: 'friend', locked: false, acceptsContact: true });
    expect(await bell(asker)).toEqual(['friendAccepted']);

    await asker.call(peopleRoutes.unfriend, { id: asked.id });
    expect(await relation(asked, asker)).toBe('none');
  });

  test('a declined request is not announced, and asking again rings no bell', async () => {
    const [asker, asked] = await pair();
    await asker.call(peopleRoutes.befriend, { id: asked.id });
    await asked.call(peopleRoutes.unfriend, { id: asker.id });
    await asker.call(peopleRoutes.befriend, { id: asked.id });
    expect([await relation(asker, asked), await relation(asked, asker)]).toEqual(['requested', 'none']);
    expect(await bell(asked)).toEqual([]);
  });

  test('requests that cross make one friendship', async () => {
    const [a, b] = await pair();
    await Promise.all([a.call(peopleRoutes.befriend, { id: b.id }), b.call(peopleRoutes.befriend, { id: a.id })]);
    expect((await a.call(peopleRoutes.friends, {})).items.map(({ id }) => id)).toEqual([b.id]);
  });

  test('a block ends the friendship and hides the blocker, until it is lifted', async () => {
    const [blocker, blocked] = await pair();
    await makeFriends(blocker, blocked);
    await blocker.call(peopleRoutes.block, { id: blocked.id });
    expect(await found(blocked, blocker.username)).toEqual([]);
    expect(await refusalOf(blocked.call(peopleRoutes.befriend, { id: blocker.id }))).toBe('NOT_FOUND');
    expect(await bell(blocker)).toEqual([]);
    expect((await blocker.call(peopleRoutes.blocked, {})).items).toMatchObject([{ id: blocked.id }]);

    await blocker.call(peopleRoutes.unblock, { id: blocked.id });
    expect(await relation(blocked, blocker)).toBe('none');
  });
});

describe('the bell', () => {
  test('stays silent for a muted kind', async () => {
    const [asker, asked] = await pair();
    await asked.call(notificationRoutes.setPreferences, { muted: ['friendRequest'] });
    await asker.call(peopleRoutes.befriend, { id: asked.id });
    expect(await bell(asked)).toEqual([]);
  });

  test('waits for the end of the Sabbath', async () => {
    const [asker, observer] = [await newMember(server), await newMember(server, { sabbathObserving: true })];
    const { link } = await observer.connect();
    const rung = observer.collect(notificationArrived);
    await server.travel(SABBATH);
    await until(() => link.get() === 'resting');
    await asker.call(peopleRoutes.befriend, { id: observer.id });
    expect(await refusalOf(observer.call(profileRoutes.update, { sabbathObserving: false }))).toBe('RESTING');

    await server.travel(AFTER_SABBATH);
    await until(() => link.get() === 'online');
    expect(rung).toEqual([]);
    expect(await bell(observer)).toEqual(['friendRequest']);
  });
});
