import { chatRoutes } from '@kosher/types/chat';
import { mediaRoutes } from '@kosher/types/media';
import { privacyRoutes } from '@kosher/types/privacy';
import { expect, test } from 'vitest';
import { MINUTE } from '../../src/lib/clock';
import { restoreDevice, signInAgain, twoFriends } from '../support/chatters';
import { refusalOf } from '../support/members';
import type { TestServer } from '../support/server';
import { until } from '../support/until';
import { envelopeCount, useServer } from './chat-server';

let server: TestServer;
useServer((started) => (server = started));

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
