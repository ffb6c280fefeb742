import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@kosher/types/chat';
import { mediaRoutes } from '@kosher/types/media';
import { privacyRoutes } from '@kosher/types/privacy';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../src/lib/clock';
import { newChatter, restoreDevice, signInAgain, startMessenger, textOf, twoFriends } from '../support/chatters';
import { makeFriends, refusalOf } from '../support/members';
import type { TestServer } from '../support/server';
import { until } from '../support/until';
import { envelopeCount, useServer } from './chat-server';

let server: TestServer;
useServer((started) => (server = started));

test('reply, edit, wise and both deletions show on every device of both people', async () => {
  const [a, b] = await twoFriends(server);
  const laptop = await restoreDevice(a);
  const question = await a.say(b, 'מתי השיעור?');
  await b.sees(a, question);
  const reply = await b.actions.send(a.id, { kind: 'text', text: 'בשמונה' }, { replyTo: question.id });
  expect(await laptop.sees(b, reply)).toMatchObject({
    replyTo: { quoted: { own: true, content: { text: 'מתי השיעור?' } } },
  });

  await b.settled(a, reply);
  await b.actions.edit(a.id, reply.id, 'בתשע');
  await laptop.actions.setWise(b.id, reply.id, true);
  await a.sees(b, reply, (seen) => seen.edited && seen.wise.mine && textOf(seen) === 'בתשע');
  await b.sees(a, reply, ({ wise }) => wise.theirs && !wise.mine);
  expect(await refusalOf(a.actions.edit(b.id, reply.id, 'not mine'))).toBe('TOO_LATE_TO_AMEND');

  await laptop.actions.deleteForBoth(b.id, question.id);
  for (const [device, peer] of [
    [a, b],
    [b, a],
  ] as const) {
    await device.sees(peer, question, ({ content }) => content.kind === 'gone');
    expect((await device.find(peer, reply.id))?.replyTo).toEqual({ id: question.id, quoted: null });
  }
  await a.actions.deleteForMe(b.id, reply.id);
  await until(async () => !(await laptop.find(b, reply.id)));
  expect(await b.texts(a)).toEqual(['(gone)', 'בתשע']);

  await laptop.sees(b, await b.say(a, 'unread'));
  await laptop.actions.markRead(b.id);
  await laptop.actions.setMuted(b.id, true);
  await until(() => a.chatWith(b)?.muted);
  expect(a.chatWith(b)?.unread).toBe(0);
  await a.actions.deleteChat(b.id);
  await until(() => !laptop.chatWith(b));
  await laptop.sees(b, await b.say(a, 'again'));
  expect(await laptop.texts(b)).toEqual(['again']);
});

test('an edit that reaches the server after 24 hours is undone', async () => {
  const [a, b] = await twoFriends(server);
  const message = await a.say(b, 'original');
  a.goOffline();
  await a.actions.edit(b.id, message.id, 'too late');
  await server.travel(25 * HOUR);
  await a.goOnline();
  await a.flushed();
  expect([await a.texts(b), await b.texts(a)]).toEqual([['original'], ['original']]);
  expect(await refusalOf(a.actions.deleteForBoth(b.id, message.id))).toBe('TOO_LATE_TO_AMEND');
});

test('forwarding, search, the media list, drafts, cards and the export', async () => {
  const [[a, b], c] = await Promise.all([twoFriends(server), newChatter(server)]);
  await makeFriends(b, c);
  const verse = await a.say(b, 'בְּרֵאשִׁית בָּרָא אֱלֹהִים');
  const photo = await a.queuePhoto(b, 'שלום');
  await b.sees(a, photo);
  expect((await b.actions.search('בראשית')).map(({ id }) => id)).toEqual([verse.id]);
  expect((await b.actions.search('שלומ', a.id)).map(({ id }) => id)).toEqual([photo.id]);
  expect((await b.actions.media(a.id)).items.map(({ id }) => id)).toEqual([photo.id]);

  const copy = await c.sees(b, await b.actions.forward(a.id, photo.id, c.id));
  if (copy.content.kind !== 'attachment') throw new Error('The copy has no file.');
  expect(copy.forwarded).toBe(true);
  expect(copy.content.attachment.fileKey).not.toBe(photo.attachment.fileKey);
  expect(await c.transfers.readAll(copy.content.attachment)).toEqual(await a.transfers.readAll(photo.attachment));

  const card = { type: 'coupon', id: randomUUID(), title: 'חלות' } as const;
  const id = randomUUID();
  await b.actions.send(c.id, { kind: 'card', card, text: '' }, { id });
  await b.settled(c, { id });
  await b.actions.send(c.id, { kind: 'card', card, text: '' }, { id });
  expect((await c.call(chatRoutes.standing, { id: b.id })).couponId).toBe(card.id);

  const exported = [];
  for (let page = await b.actions.everything(); ; page = await b.actions.everything(page.nextCursor)) {
    exported.push(...page.items.map((message) => message.id));
    if (!page.nextCursor) break;
  }
  expect(exported.sort()).toEqual([verse.id, photo.id, copy.id, id].sort());

  await b.actions.saveDraft(a.id, 'half a thought');
  await b.stop();
  const reopened = await startMessenger(b.id, b.client, b.store, b.files);
  expect(reopened.chatWith(a)?.draft).toBe('half a thought');
  await reopened.queue(a, 'half a thought');
  expect(reopened.chatWith(a)?.draft).toBe('');
  expect(await refusalOf(reopened.queue(a, 'x'.repeat(4_001)))).toBe('INVALID_INPUT');
});

test("a disappearing message's timer starts when it is read, also with read marks off", async () => {
  const [a, b] = await twoFriends(server);
  await b.actions.setMarks({ readMarks: false });
  await a.actions.setDisappearing(b.id, 300);
  const fleeting = await a.say(b, 'fleeting');
  await server.travel(HOUR);
  expect(await b.sees(a, fleeting)).toMatchObject({ disappearAfter: 300, expiresAt: null });
  expect(b.chatWith(a)?.disappearAfter).toBe(300);

  await b.call(chatRoutes.standing, { id: a.id });
  await b.actions.markRead(a.id);
  expect((await a.sees(b, fleeting, ({ expiresAt }) => expiresAt)).status).toBe('delivered');
  await b.flushed();
  await server.travel(4 * MINUTE);
  expect(await envelopeCount(server, a.id, 'vault')).toBe(2);
  await server.travel(2 * MINUTE);
  expect(await envelopeCount(server, a.id, 'vault')).toBe(1);
  for (const [device, peer] of [
    [a, b],
    [b, a],
  ] as const) {
    await device.call(chatRoutes.standing, { id: peer.id });
    expect(await device.texts(peer)).toEqual(['(timer)']);
    expect(JSON.stringify(await Promise.all((await device.store.keys('')).map(device.store.get)))).not.toContain(
      'fleeting',
    );
  }
});

test('text and a PDF sent to someone with no device open after a restore, with the sender offline', async () => {
  const [a, b] = await twoFriends(server);
  await b.identity.leave();
  await b.stop();
  const pdf = Buffer.from(`%PDF-1.4\n${'x'.repeat(5_000)}`);
  await a.say(b, 'שלום');
  const file = await a.queueFile(b, pdf, { kind: 'file', type: 'application/pdf', name: 'שיעור פרשת נח.pdf' }, 'מצורף');
  await a.flushed();
  await a.stop();

  const restored = await restoreDevice(b);
  expect(await restored.texts(a)).toEqual(['שלום', 'מצורף']);
  expect(restored.chatWith(a)).toMatchObject({ unread: 2, peer: { id: a.id } });
  expect(Buffer.from(await restored.transfers.readAll(file.attachment))).toEqual(pdf);
});

test('a restore leaves out what was deleted or has expired, has the edits, and reads a revoked device’s mail', async () => {
  const [a, b] = await twoFriends(server);
  const laptop = await restoreDevice(a);
  const edited = await laptop.say(b, 'draft');
  const forBoth = await a.settled(b, await a.queuePhoto(b, 'for both'));
  const forMe = await a.say(b, 'for me');
  await b.sees(a, forMe);
  await b.actions.setWise(a.id, edited.id, true);
  await laptop.actions.edit(b.id, edited.id, 'final');
  await a.actions.deleteForBoth(b.id, forBoth.id);
  await b.actions.deleteForMe(a.id, forMe.id);
  await a.actions.setDisappearing(b.id, 300);
  await b.sees(a, await a.say(b, 'expires'));
  await b.actions.markRead(a.id);
  await Promise.all([a.flushed(), b.flushed(), laptop.flushed()]);
  await server.travel(6 * MINUTE);

  await a.identity.actions.revokeDevice(laptop.deviceId());
  await laptop.stop();
  await b.actions.setDisappearing(a.id, 0);
  await b.say(a, 'after the revocation');
  const [newA, newB] = await Promise.all([restoreDevice(a), restoreDevice(b)]);
  expect(await newA.texts(b)).toEqual(['final', 'for me', '(timer)', '(timer)', 'after the revocation']);
  expect(await newB.texts(a)).toEqual(['final', '(timer)', '(timer)', 'after the revocation']);
  expect(await newA.find(b, edited.id)).toMatchObject({ edited: true, sentAt: edited.sentAt, wise: { theirs: true } });
  expect(await laptop.texts(b)).not.toContain('after the revocation');
  const key = forBoth.content.kind === 'attachment' ? forBoth.content.attachment.mediaId : '';
  expect(await refusalOf(a.call(mediaRoutes.link, { key }))).toBe('MEDIA_GONE');
});

test('history follows an approval, and a new recovery code, without what was deleted since', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'kept');
  const deleted = await b.say(a, 'deleted later');
  const laptop = await signInAgain(a);
  const { secret } = await laptop.identity.actions.requestApproval();
  await a.identity.actions.approveDevice(secret);
  await laptop.sees(b, deleted);
  expect(await laptop.texts(b)).toEqual(['kept', 'deleted later']);

  await a.identity.actions.replaceCode(a.password);
  const state = a.identity.state.get();
  await until(
    async () =>
      (
        await server.ctx.sql.query(
          `select from parcels p join devices d on d.id = p.device_id where d.kind = 'vault' and p.kind = 'history' and d.user_id = $1`,
          [a.id],
        )
      ).length,
  );
  await b.actions.deleteForBoth(a.id, deleted.id);
  await b.say(a, 'newer');
  const restored = await restoreDevice({ ...a, recoveryCode: state.status === 'showCode' ? state.code : '' });
  expect(await restored.texts(b)).toEqual(['kept', 'newer']);
});

test('with the vault off, the server keeps nothing', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'before');
  await b.identity.actions.setKeepsHistory(false);
  await b.sees(a, await a.say(b, 'after'));
  expect([await envelopeCount(server, a.id, 'vault'), await envelopeCount(server, b.id, 'vault')]).toEqual([2, 0]);
});

test('what a deleted account wrote is restored under no name, without its files, and can still be deleted', async () => {
  const [a, b] = await twoFriends(server);
  await b.say(a, 'mine');
  const photo = await a.queuePhoto(b, 'theirs');
  await b.sees(a, photo);
  await a.stop();
  await a.call(privacyRoutes.erase, { password: a.password });
  await server.travel(MINUTE);
  expect(await b.say(a, 'anyone there?')).toMatchObject({ status: 'failed', error: 'CHAT_CLOSED' });

  const restored = await restoreDevice(b);
  const [chat] = restored.messenger.state.get().chats;
  expect(chat).toMatchObject({ closed: true, peer: null });
  expect(await restored.texts({ id: chat?.peerId ?? '' })).toEqual(['mine', 'theirs']);
  expect(await refusalOf(restored.transfers.download(photo.attachment))).toBe('MEDIA_GONE');
  expect(JSON.stringify(await b.call(chatRoutes.conversations, {}))).not.toContain(a.id);

  await b.actions.open(a.id);
  await until(() => b.chatWith(a)?.closed);
  await b.actions.deleteChat(a.id);
  await until(() => restored.messenger.state.get().chats.length === 0);
  await b.flushed();
  expect(await envelopeCount(server, b.id, 'vault')).toBe(0);
});
