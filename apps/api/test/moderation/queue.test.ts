import { moderationRoutes, wordListChanged } from '@kosher/types/moderation';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { postRoutes } from '@kosher/types/posts';
import { profileRoutes } from '@kosher/types/profile';
import { afterAll, expect, test } from 'vitest';
import { newBusiness, newMember, newModerator, refusalOf, type Member } from '../support/members';
import { caseAbout, decideOn, mayFetch, uploadPicture } from '../support/publishing';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const server = await bootServer();
afterAll(() => server.stop());
const [moderator, author] = [await newModerator(server), await newMember(server)];
const [first, second, third] = [await newMember(server), await newMember(server), await newMember(server)];

const report = ({ call }: Member, targetType: 'post' | 'comment' | 'user', targetId: string) =>
  refusalOf(call(moderationRoutes.report, { targetType, targetId, reason: 'לא מתאים' }));

async function latestVerdict({ call }: Member) {
  const [item] = (await call(notificationRoutes.list, {})).items.filter(({ kind }) => kind === 'moderation');
  return call(moderationRoutes.verdict, { id: item?.targetId ?? '' });
}

test('flagged text waits with its reason, and its author is told why it was removed', async () => {
  const post = await author.call(postRoutes.create, { body: 'בואו לְקָזִינוֹ' });
  expect(post.modStatus).toBe('pending');
  const item = await caseAbout(moderator, post.id);
  expect(item).toMatchObject({ flaggedWords: ['לקזינו'], held: true, author: { id: author.id } });
  const removal = { id: item?.id ?? '', decision: 'remove' as const, reason: 'הימורים' };
  expect(await refusalOf(first.call(moderationRoutes.queue, {}))).toBe('FORBIDDEN');
  expect(await refusalOf(author.call(moderationRoutes.decide, removal))).toBe('FORBIDDEN');
  await expect(moderator.call(moderationRoutes.decide, { ...removal, reason: '' })).rejects.toMatchObject({
    details: { fields: { reason: 'REASON_REQUIRED' } },
  });

  const both = await Promise.all([1, 2].map(() => refusalOf(moderator.call(moderationRoutes.decide, removal))));
  expect(both.sort()).toEqual(['CASE_CLOSED', 'allowed']);
  const verdict = await latestVerdict(author);
  expect(verdict).toMatchObject({ decision: 'remove', reason: 'הימורים', excerpt: post.body });
  expect(await refusalOf(first.call(moderationRoutes.verdict, { id: verdict.id }))).toBe('NOT_FOUND');
  expect(await refusalOf(first.call(postRoutes.read, { id: post.id }))).toBe('NOT_FOUND');
});

test('reports from three accounts hide an item, and after approval they cannot report it again', async () => {
  const { id } = await author.call(postRoutes.create, { body: 'דעה' });
  const comment = await author.call(postRoutes.comment, { id, body: 'ועוד דעה' });
  for (const reporter of [first, second, third]) await report(reporter, 'comment', comment.id);
  expect((await first.call(postRoutes.read, { id })).commentCount).toBe(0);

  const shown = async () => (await refusalOf(first.call(postRoutes.read, { id }))) === 'allowed';
  expect(await report(author, 'post', id)).toBe('NOT_YOURSELF');
  const repeated = await Promise.all([first, first, first, second].map((member) => report(member, 'post', id)));
  expect(repeated.sort()).toEqual(['ALREADY_REPORTED', 'ALREADY_REPORTED', 'allowed', 'allowed']);
  expect(await shown()).toBe(true);
  await report(third, 'post', id);
  expect(await shown()).toBe(false);
  expect(await caseAbout(moderator, id)).toMatchObject({ reportCount: 3, reasons: Array(3).fill('לא מתאים') });

  await decideOn(moderator, id);
  await decideOn(moderator, comment.id);
  expect((await first.call(postRoutes.read, { id })).commentCount).toBe(1);
  expect(await report(first, 'post', id)).toBe('ALREADY_REPORTED');
  expect(await report(first, 'post', crypto.randomUUID())).toBe('NOT_FOUND');
});

test('a new account gets ten reports a day', async () => {
  const newcomer = await newMember(server);
  const outcomes = [];
  for (let count = 0; count < 11; count++) {
    const { id } = await author.call(postRoutes.create, { body: `הודעה ${count}` });
    outcomes.push(await report(newcomer, 'post', id));
    await author.call(postRoutes.delete, { id });
    expect(await caseAbout(moderator, id)).toBeUndefined();
  }
  expect(outcomes).toEqual([...Array(10).fill('allowed'), 'RATE_LIMITED']);
});

test('a warning is remembered, and a suspension stops the account until it is lifted', async () => {
  const rude = await newMember(server);
  const write = () => rude.call(postRoutes.create, { body: 'you idiot' });
  await decideOn(moderator, (await write()).id, 'warn');
  const again = await write();
  expect((await caseAbout(moderator, again.id))?.strikes).toBe(1);
  await decideOn(moderator, again.id, 'suspend');
  expect(await refusalOf(write())).toBe('SUSPENDED');
  expect(await latestVerdict(rude)).toMatchObject({ decision: 'suspend', suspendedUntil: expect.any(String) });
  await server.command('lift-suspension', rude.username);
  expect(await refusalOf(write())).toBe('allowed');
});

test('an edit of the word list applies at once, and devices hear of it', async () => {
  const heard = first.collect(wordListChanged);
  await first.connect();
  const statusOf = async (body: string) => (await author.call(postRoutes.create, { body })).modStatus;
  const added = await moderator.call(moderationRoutes.addWord, { term: 'גזר גמדי', kind: 'blocked' });
  await moderator.call(moderationRoutes.addWord, { term: 'פוקר', kind: 'allowed' });
  expect([await statusOf('והגזר הגמדי'), await statusOf('פני פוקר')]).toEqual(['pending', 'approved']);
  await until(() => heard.length === 2);
  first.client.realtime.stop();
  expect((await first.call(moderationRoutes.wordList, {})).terms).toContain('גזר גמדי');

  await moderator.call(moderationRoutes.deleteWord, { id: added.id });
  expect(await statusOf('גזר גמדי')).toBe('approved');
  expect(await refusalOf(moderator.call(moderationRoutes.addWord, { term: 'א*', kind: 'blocked' }))).toBe(
    'INVALID_INPUT',
  );
});

test('a flagged name and any avatar wait, while others see the old profile', async () => {
  const member = await newMember(server, { displayName: 'נחום' });
  const seen = () => first.call(peopleRoutes.profile, { id: member.id });
  const avatarKey = await uploadPicture(member);
  const change = { displayName: 'מלך הקזינו', avatarKey };
  expect((await member.call(profileRoutes.update, change)).pending).toEqual(change);
  expect(await seen()).toMatchObject({ displayName: 'נחום', avatarKey: null });
  expect([await mayFetch(first, avatarKey), await mayFetch(moderator, avatarKey)]).toEqual([false, true]);

  const stale = await caseAbout(moderator, member.id);
  await member.call(profileRoutes.update, { displayName: 'נחום לוי' });
  const approval = moderator.call(moderationRoutes.decide, { id: stale?.id ?? '', decision: 'approve' });
  expect(await refusalOf(approval)).toBe('CASE_CLOSED');
  await decideOn(moderator, member.id);
  expect(await seen()).toMatchObject({ displayName: 'נחום לוי', avatarKey });
  expect(await mayFetch(first, avatarKey)).toBe(true);

  for (const reporter of [first, second, third]) await report(reporter, 'user', member.id);
  await member.call(profileRoutes.update, { displayName: 'שם אחר' });
  expect(await seen()).toMatchObject({ displayName: member.username, avatarKey: null });
  await decideOn(moderator, member.id, 'remove');
  expect(await member.call(profileRoutes.read, {})).toMatchObject({ displayName: member.username, avatarKey: null });
  expect(await mayFetch(member, avatarKey)).toBe(false);
});

test('a business whose only details are refused becomes a regular account', async () => {
  const shop = await newBusiness(server, { business: { businessName: 'Casino Royal', category: 'בידור' } });
  expect((await first.call(peopleRoutes.profile, { id: shop.id })).business).toBeNull();
  await shop.call(profileRoutes.update, { isPrivate: true });
  await decideOn(moderator, shop.id, 'remove');
  expect(await shop.call(profileRoutes.read, {})).toMatchObject({ type: 'regular', business: null });
});

test('the operator grants and revokes the role', async () => {
  const role = async () => (await second.call(profileRoutes.read, {})).role;
  await server.command('grant-moderator', second.username.toUpperCase());
  expect(await role()).toBe('moderator');
  await server.command('revoke-moderator', second.username);
  expect(await role()).toBe('user');
  expect(await server.command('grant-moderator', 'nobody')).toMatchObject({
    failed: true,
    err: expect.stringContaining('nobody'),
  });
});
