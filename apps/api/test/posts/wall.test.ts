import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { postRoutes } from '@kosher/types/posts';
import { afterAll, expect, test } from 'vitest';
import { AFTER_SABBATH, SABBATH } from '../support/clock';
import { makeFriends, newMember, newModerator, refusalOf, type Member } from '../support/members';
import { decideOn, mayFetch, uploadPicture } from '../support/publishing';
import { bootServer } from '../support/server';
import { expectExactCounts } from './exact-counts';

const server = await bootServer();
afterAll(() => server.stop());
const [moderator, author, friend, stranger] = [
  await newModerator(server),
  await newMember(server, { isPrivate: true }),
  await newMember(server),
  await newMember(server),
];
await makeFriends(author, friend);

const wallOf = async ({ call }: Member) => (await call(postRoutes.wall, { limit: 100 })).items.map(({ id }) => id);
const bellOf = async ({ call }: Member, targetId: string) =>
  (await call(notificationRoutes.list, {})).items.filter((item) => item.targetId === targetId).map(({ kind }) => kind);

test('only an account with neither friends nor posts starts empty, even above public posts', async () => {
  const newcomer = await newMember(server);
  const { id } = await stranger.call(postRoutes.create, { body: 'בוקר טוב' });
  expect(await newcomer.call(postRoutes.wall, {})).toMatchObject({ emptyStart: true, items: [{ id }] });
  expect((await friend.call(postRoutes.wall, {})).emptyStart).toBe(false);
  expect((await stranger.call(postRoutes.wall, {})).emptyStart).toBe(false);
});

test('a post with a photo waits, and only its author and moderators fetch the photo until it is approved', async () => {
  const key = await uploadPicture(author);
  const post = await author.call(postRoutes.create, { body: 'מהטיול', mediaKeys: [key] });
  const fetchers = () => Promise.all([author, moderator, friend, stranger].map((member) => mayFetch(member, key)));
  expect(post).toMatchObject({ modStatus: 'pending', channel: 'wall', media: [{ key, kind: 'image' }] });
  expect(await wallOf(author)).toContain(post.id);
  expect(await wallOf(friend)).not.toContain(post.id);
  expect(await fetchers()).toEqual([true, true, false, false]);
  const viewings = "select actor_id, subject_ids::text[] from access_log where action = 'view queued file'";
  expect(await server.ctx.sql.query(viewings)).toEqual([{ actor_id: moderator.id, subject_ids: [author.id] }]);
  expect(await refusalOf(author.call(postRoutes.comment, { id: post.id, body: 'early' }))).toBe('STILL_PENDING');

  await decideOn(moderator, post.id);
  expect(await wallOf(friend)).toContain(post.id);
  expect(await fetchers()).toEqual([true, false, true, false]);

  await author.call(postRoutes.delete, { id: post.id });
  expect(await fetchers()).toEqual([false, false, false, false]);
});

test('a private post reaches a stranger by no route, a share included', async () => {
  const { id } = await author.call(postRoutes.create, { body: 'לחברים בלבד', channel: 'blog' });
  const share = await friend.call(postRoutes.create, { sharedPostId: id });
  expect(share.shared?.body).toBe('לחברים בלבד');
  expect(await stranger.call(postRoutes.read, { id: share.id })).toMatchObject({ sharedPostId: id, shared: null });
  expect((await stranger.call(postRoutes.byAuthor, { id: author.id })).items).toEqual([]);
  expect((await stranger.call(postRoutes.blog, {})).items).toEqual([]);
  expect((await friend.call(postRoutes.blog, {})).items).toMatchObject([{ id }]);

  const attempts = [
    stranger.call(postRoutes.read, { id }),
    stranger.call(postRoutes.comments, { id }),
    stranger.call(postRoutes.comment, { id, body: 'שלום' }),
    stranger.call(postRoutes.markWise, { targetType: 'post', targetId: id }),
    stranger.call(postRoutes.create, { sharedPostId: share.id }),
    friend.call(postRoutes.delete, { id }),
  ];
  expect(new Set(await Promise.all(attempts.map(refusalOf)))).toEqual(new Set(['NOT_FOUND']));
});

test("empty, overlong and overloaded posts are refused, and so is someone else's file", async () => {
  const causesOf = (input: object) => friend.call(postRoutes.create, input).catch((error) => error.details.fields);
  expect(await causesOf({ body: '  ' })).toEqual({ body: 'NOTHING_TO_POST' });
  expect(await causesOf({ body: 'א'.repeat(5001) })).toEqual({ body: 'TOO_LONG' });
  const eleven = Array.from({ length: 11 }, () => crypto.randomUUID());
  expect(await causesOf({ body: 'א', mediaKeys: eleven })).toEqual({ mediaKeys: 'TOO_MANY_ATTACHMENTS' });
  const theirs = [await uploadPicture(stranger)];
  expect(await refusalOf(friend.call(postRoutes.create, { mediaKeys: theirs }))).toBe('MEDIA_NOT_UPLOADED');
});

test('comments and wise marks ring the bell, and a comment with a file counts once approved', async () => {
  const [post, entry] = [
    await author.call(postRoutes.create, { body: 'שאלה' }),
    await author.call(postRoutes.create, { body: 'מאמר', channel: 'blog' }),
  ];
  const key = await uploadPicture(friend);
  expect(await refusalOf(friend.call(postRoutes.comment, { id: post.id, mediaKeys: [key] }))).toBe(
    'FILES_ON_BLOG_ONLY',
  );
  const comment = await friend.call(postRoutes.comment, { id: entry.id, body: 'מצורף', mediaKeys: [key] });
  expect((await author.call(postRoutes.comments, { id: entry.id })).items).toEqual([]);
  expect(await bellOf(author, entry.id)).toEqual([]);

  await decideOn(moderator, comment.id);
  await friend.call(postRoutes.markWise, { targetType: 'post', targetId: entry.id });
  expect(await bellOf(author, entry.id)).toEqual(['wise', 'comment']);
  expect(await friend.call(postRoutes.read, { id: entry.id })).toMatchObject({
    commentCount: 1,
    wiseCount: 1,
    markedWise: true,
  });
  expect([await mayFetch(author, key), await mayFetch(stranger, key)]).toEqual([true, false]);

  expect(await refusalOf(stranger.call(postRoutes.deleteComment, { id: comment.id }))).toBe('NOT_FOUND');
  await author.call(postRoutes.deleteComment, { id: comment.id });
  await friend.call(postRoutes.markWise, { targetType: 'post', targetId: entry.id, markedWise: false });
  expect(await bellOf(author, entry.id)).toEqual([]);
  expect(await mayFetch(friend, key)).toBe(false);
});

test('pages hold each post once, newest first', async () => {
  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await friend.call(postRoutes.wall, { limit: 2, cursor });
    seen.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen.map(({ id }) => id)).toEqual(await wallOf(friend));
  const times = seen.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
});

test("a block hides posts and comments both ways, and the Sabbath hides an observer's until it ends", async () => {
  const [observer, blocker] = [await newMember(server, { sabbathObserving: true }), await newMember(server)];
  const [theirs, open] = [
    await observer.call(postRoutes.create, { body: 'שבת שלום' }),
    await blocker.call(postRoutes.create, { body: 'לכולם' }),
  ];
  await observer.call(postRoutes.comment, { id: open.id, body: 'תודה' });
  await blocker.call(peopleRoutes.block, { id: observer.id });
  expect(await wallOf(blocker)).not.toContain(theirs.id);
  expect(await wallOf(observer)).not.toContain(open.id);
  expect((await blocker.call(postRoutes.comments, { id: open.id })).items).toEqual([]);

  const shown = async () => [
    (await wallOf(stranger)).includes(theirs.id),
    (await stranger.call(postRoutes.comments, { id: open.id })).items.length,
  ];
  await server.travel(SABBATH);
  expect(await shown()).toEqual([false, 0]);
  expect(await refusalOf(observer.call(postRoutes.create, { body: 'עכשיו' }))).toBe('RESTING');
  await server.travel(AFTER_SABBATH);
  expect(await shown()).toEqual([true, 1]);
});

test('wise and comment counts stay exact under concurrent taps and deletions', () => expectExactCounts(server));
