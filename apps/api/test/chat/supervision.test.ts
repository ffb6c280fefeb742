import { chatRoutes } from '@kosher/types/chat';
import type { Attachment } from '@kosher/types/attachments';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { moderationRoutes, wordListChanged } from '@kosher/types/moderation';
import { beforeAll, expect, test } from 'vitest';
import { pictureRules } from '../../src/db/schema/chat';
import { restoreDevice, twoFriends } from '../support/chatters';
import { folderFileStore } from '../support/file-store';
import { newModerator, refusalOf, type Member } from '../support/members';
import type { TestServer } from '../support/server';
import { until } from '../support/until';
import { useServer } from './chat-server';

let server: TestServer;
let moderator: Member;
useServer((started) => (server = started));
beforeAll(async () => void (moderator = await newModerator(server)));

const queue = async () => (await moderator.call(moderationRoutes.queue, {})).items;
const caseOn = ({ id }: { id: string }) => until(async () => (await queue()).find(({ targetId }) => targetId === id));
const decide = async (message: { id: string }, decision: 'approve' | 'remove') =>
  moderator.call(moderationRoutes.decide, { id: (await caseOn(message)).id, decision, reason: 'A reason' });

test('a report shows one message, refuses altered text, and a removal clears both sides and the vault', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'private');
  const rude = await a.say(b, 'rude \u0000');
  await b.sees(a, rude);

  const { call } = b.client.api;
  b.client.api.call = (route, input) => {
    const altered = JSON.stringify(input).replace('rude', 'much worse');
    return call(route, JSON.parse(altered));
  };
  expect(await refusalOf(b.actions.report(a.id, [rude.id], 'Forged'))).toBe('FORGED_REPORT');
  b.client.api.call = call;
  expect(await refusalOf(a.actions.report(b.id, [rude.id], 'My own'))).toBe('NOT_FOUND');
  expect(await queue()).toEqual([]);

  const restored = await restoreDevice(b);
  await restored.actions.report(a.id, [rude.id], 'Rude');
  expect(await queue()).toMatchObject([{ targetType: 'message', text: 'rude \uFFFD', author: { id: a.id } }]);
  a.goOffline();
  await decide(rude, 'remove');
  await a.goOnline();
  for (const [device, peer] of [
    [a, b],
    [b, a],
    [restored, a],
  ] as const) {
    const seen = await device.sees(peer, rude, ({ content }) => content.kind === 'gone');
    expect(seen.content).toEqual({ kind: 'gone', why: 'removed' });
  }
  expect(await (await restoreDevice(a)).texts(b)).toEqual(['private']);
});

test('a listed word is stopped before sending and covered on arrival', async () => {
  const [a, b] = await twoFriends(server);
  const clean = await a.say(b, 'clean');
  a.goOffline();
  const changes = b.collect(wordListChanged);
  await moderator.call(moderationRoutes.addWord, { term: 'zorblat', kind: 'blocked' });
  const slipped = await a.queue(b, 'a zorblat from an outdated list');
  await until(() => changes.length);
  await a.goOnline();

  await b.sees(a, slipped, ({ cover }) => cover === 'words');
  await expect(b.queue(a, 'ZORBLAT')).rejects.toMatchObject({ code: 'UNFIT_WORDS', details: { words: ['zorblat'] } });
  await until(async () => (await refusalOf(a.actions.edit(b.id, clean.id, 'zorblat'))) === 'UNFIT_WORDS');
  expect(await refusalOf(b.actions.forward(a.id, slipped.id, moderator.id))).toBe('FORBIDDEN');
});

test('a reviewed picture shows moderators the file alone, and opens or goes as they decide', async () => {
  const [a, b] = await twoFriends(server);
  const earlier = await a.queuePhoto(b);
  await b.sees(a, earlier);
  await b.actions.setPictures({ rule: 'reviewed' });
  await b.flushed();
  await a.actions.open(b.id);
  await until(() => a.chatWith(b)?.peerPictures === 'reviewed');

  const [good, bad] = [await a.queuePhoto(b, 'a private caption'), await a.queuePhoto(b)];
  expect((await b.sees(a, good)).cover).toBe('review');
  const item = await caseOn(good);
  expect(item).toMatchObject({ targetType: 'chatMedia', text: '', reportCount: 0 });
  const transfers = createTransfers(moderator.client, folderFileStore(`${b.files}/moderator`));
  expect(await transfers.readAll(item.details.attachment as Attachment)).toEqual(
    await a.transfers.readAll(good.attachment),
  );

  await decide(good, 'approve');
  await decide(bad, 'remove');
  await b.sees(a, good, ({ cover }) => cover === null);
  await b.sees(a, bad, ({ content }) => content.kind === 'gone');
  expect((await b.find(a, earlier.id))?.cover).toBeNull();
  await (await restoreDevice(b)).sees(a, good, ({ cover }) => cover === null);
  expect(await queue()).toEqual([]);

  const otherPreview = { ...good.attachment, preview: 'AAAA' };
  expect(await b.call(chatRoutes.review, { id: good.id, attachment: otherPreview })).toEqual({ approved: false });
  expect(await refusalOf(a.call(chatRoutes.review, { id: good.id, attachment: good.attachment }))).toBe('NOT_FOUND');
});

test('a PIN locks "never" on every device, and the server cannot loosen it', async () => {
  const [a, b] = await twoFriends(server);
  await b.actions.setPictures({ rule: 'never', newPin: '4321' });
  await b.flushed();
  expect((await a.actions.open(b.id)).peerPictures).toBe('never');
  expect(await refusalOf(a.queuePhoto(b))).toBe('PICTURES_REFUSED');

  await server.ctx.db.delete(pictureRules);
  const laptop = await restoreDevice(b);
  expect(laptop.messenger.state.get().settings).toMatchObject({ pictures: 'never', picturesLocked: true });
  await a.say(b, 'hello');
  await a.actions.open(b.id);
  await until(() => a.chatWith(b)?.peerPictures === 'open');
  expect((await laptop.sees(a, await a.queuePhoto(b))).cover).toBe('never');

  const guesses = [];
  for (let count = 0; count < 6; count++)
    guesses.push(await refusalOf(laptop.actions.setPictures({ rule: 'friends', pin: '0000' })));
  expect(guesses).toEqual([...Array(5).fill('WRONG_PIN'), 'RATE_LIMITED']);
  await b.actions.setPictures({ rule: 'friends', pin: '4321', newPin: null });
  await until(() => !laptop.messenger.state.get().settings.picturesLocked);
});
