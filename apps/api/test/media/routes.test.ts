import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaRoutes, uploadRoutes } from '@kosher/types/media';
import { MEGABYTE } from '@kosher/types/media-limits';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { users } from '../../src/db/schema/users';
import { DAY, MINUTE } from '../../src/lib/clock';
import { mediaStoreOf } from '../../src/lib/media-store';
import { claimMedia, holdsMedia, releaseMedia } from '../../src/services/media/claims.service';
import { importFile } from '../../src/services/media/uploads.service';
import { accountClosed } from '../../src/services/topics';
import { fixture, fixturePath, POSITION } from '../support/fixtures';
import { newMember, refusalOf, type Member } from '../support/members';
import { pdfOfSize } from '../support/pdf';
import { bootServer, type TestServer } from '../support/server';

let server: TestServer, owner: Member, reader: Member;
/** Stands for an area: the keys that its items point to, and who is shown each. */
const shownTo = new Map<string, string>();

beforeAll(async () => {
  server = await bootServer({ STORAGE_QUOTA_MB: '120' });
  [owner, reader] = await Promise.all([newMember(server), newMember(server)]);
  server.ctx.events.add([
    holdsMedia('public', {
      held: async (_ctx, keys) => keys.filter((key) => shownTo.has(key)),
      mayRead: async (_ctx, viewer, key) => shownTo.get(key) === viewer.userId,
    }),
  ]);
});
afterAll(() => server.stop());

async function post(bytes: Uint8Array | string, name: string, fields = {}, member = owner) {
  const data = new FormData();
  for (const [field, value] of Object.entries(fields)) data.append(field, String(value));
  data.append('file', new Blob([bytes as BlobPart]), name);
  return (await member.client.api.send({ method: 'POST', url: '/media', data })).data;
}

const urlOf = async (key: string, member = owner) => server.url + (await member.call(mediaRoutes.link, { key })).url;
const bytesAt = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());
const onDisk = async (key: string) =>
  (await readdir(server.dataDir, { recursive: true })).some((path) => path.includes(key));

const begin = (size: number, fields: Record<string, string>, member = owner) =>
  member.client.api.send({
    method: 'POST',
    url: '/media/uploads',
    headers: {
      'tus-resumable': '1.0.0',
      'upload-length': size,
      'upload-metadata': Object.entries(fields)
        .map(([name, value]) => `${name} ${btoa(value)}`)
        .join(),
    },
  });

test('a document keeps its bytes and Hebrew name, answers ranges, and cannot run in our origin', async () => {
  const bytes = pdfOfSize(5_000);
  const item = await post(bytes, 'שיעור פרשת נח.pdf');
  expect(item).toMatchObject({ kind: 'file', type: 'application/pdf', name: 'שיעור פרשת נח.pdf', size: 5_000 });
  const url = await urlOf(item.key);
  expect(bytes.equals(await bytesAt(url))).toBe(true);

  const start = await fetch(url, { headers: { range: 'bytes=0-1' } });
  expect([start.status, await start.text()]).toEqual([206, '%P']);
  expect(Object.fromEntries(start.headers)).toMatchObject({
    'content-range': 'bytes 0-1/5000',
    'content-disposition': expect.stringContaining(encodeURIComponent('שיעור פרשת נח.pdf')),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
  expect((await fetch(url, { headers: { range: 'bytes=5000-' } })).status).toBe(416);

  server.clock.advance(10 * MINUTE);
  expect((await fetch(url)).status).toBe(403);
  const rest = await fetch(await urlOf(item.key), { headers: { range: 'bytes=4000-' } });
  expect(bytes.subarray(4_000).equals(await rest.arrayBuffer().then(Buffer.from))).toBe(true);
});

test('pictures, video and sound lose their metadata, and stay upright', async () => {
  const sent = ['geotagged-portrait.jpg', 'geotagged-portrait.mp4', 'seven-seconds.mp3'];
  expect(sent.map((name) => fixture(name).includes(POSITION))).toEqual([true, true, false]);
  const [photo, video, sound] = await Promise.all(sent.map((name) => post(fixture(name), name)));
  expect(photo).toMatchObject({ kind: 'image', width: 1200, height: 1600 });
  expect(video).toMatchObject({ kind: 'video', width: 180, height: 320, durationSec: expect.closeTo(3, 0) });
  expect(sound).toMatchObject({ kind: 'audio', durationSec: expect.closeTo(7, 0) });

  const picture = await urlOf(photo.key);
  expect((await sharp(await bytesAt(picture)).metadata()).exif).toBeUndefined();
  expect(await sharp(await bytesAt(`${picture}&size=small`)).metadata()).toMatchObject({ height: 480 });
  expect((await bytesAt(await urlOf(video.key))).includes(POSITION)).toBe(false);
  expect((await bytesAt(await urlOf(sound.key))).includes('secret artist')).toBe(false);
});

test('other types get 415 and larger files 413, naming the limit, and leave nothing behind', async () => {
  const refused = (upload: Promise<unknown>) => upload.catch(({ status, message }) => `${status} ${message}`);
  expect(await refused(post('<script>alert(1)</script>', 'page.html'))).toMatch(/^415 .*JPG.*PDF/);
  expect(await refused(post('<svg onload="alert(1)"/>', 'photo.png'))).toMatch(/^415/);
  expect(await refused(post(fixture('photo.heic'), 'photo.heic'))).toMatch(/^415/);
  expect(await refused(post(fixture('geotagged-portrait.jpg').subarray(0, 900), 'cut.jpg'))).toMatch(/^415 .*damaged/);
  expect(await refused(post(fixture('geotagged-portrait.mp4').subarray(0, 900), 'cut.mp4'))).toMatch(/^415 .*damaged/);
  expect(await refused(post('', 'empty.txt'))).toMatch(/^400 .*empty/);
  expect(await refused(post(fixture('eleven-minutes.mp4'), 'long.mp4'))).toMatch(/^413 .*10 minutes/);
  expect(await refused(post(pdfOfSize(50 * MEGABYTE + 1), 'big.pdf'))).toMatch(/^413 .*50 MB/);
  expect(await refused(begin(201 * MEGABYTE, { scope: 'chat', kind: 'video' }))).toMatch(/^413 .*200 MB/);
  expect(await refused(begin(51 * MEGABYTE, { scope: 'chat', kind: 'file' }))).toMatch(/^413 .*50 MB/);
  expect(await refused(begin(1, { scope: 'library' }))).toMatch(/^403/);
  expect(await refused(owner.call(mediaRoutes.upload, {}))).toMatch(/^400/);
  expect(await readdir(join(server.dataDir, 'uploads'))).toEqual([]);
});

test('a standard tus client can upload, and only its own account can touch the upload', async () => {
  const path = String((await begin(10, { filename: 'note.txt' })).headers.location).replace('/api/v1', '');
  const key = path.slice(-36);
  const tus = { 'tus-resumable': '1.0.0', 'content-type': 'application/offset+octet-stream' };
  const append = (offset: number, data: string, member = owner) =>
    refusalOf(
      member.client.api.send({ method: 'PATCH', url: path, data, headers: { ...tus, 'upload-offset': offset } }),
    );

  expect(await append(0, 'hello')).toBe('allowed');
  expect((await owner.client.api.send({ method: 'HEAD', url: path })).headers['upload-offset']).toBe('5');
  expect(await append(5, 'thief', reader)).toBe('MEDIA_NOT_UPLOADED');
  const decoy = String((await begin(10, {}, reader)).headers.location).replace('/api/v1', '');
  const sly = { method: 'PATCH', url: `${decoy}?/${key}`, data: 'thief', headers: { ...tus, 'upload-offset': 5 } };
  expect(await refusalOf(reader.client.api.send(sly))).toBe('UPLOAD_INTERRUPTED');
  expect(await refusalOf(begin(10, { key }, reader))).toBe('CONFLICT');
  expect(await append(2, 'wrong')).toBe('UPLOAD_INTERRUPTED');
  expect(await append(5, 'far too long')).toBe('INVALID_INPUT');
  expect(await refusalOf(owner.call(uploadRoutes.finish, { key }))).toBe('UPLOAD_INTERRUPTED');
  expect(await append(5, 'world')).toBe('allowed');

  const noRoom = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(mediaStoreOf(server.ctx), 'put').mockRejectedValueOnce(noRoom);
  expect(await refusalOf(owner.call(uploadRoutes.finish, { key }))).toBe('SERVER_DISK_FULL');
  expect(await owner.call(uploadRoutes.finish, { key })).toMatchObject({ name: 'note.txt', type: 'text/plain' });
  expect(await append(10, 'more')).toBe('UPLOAD_INTERRUPTED');
  expect(String(await bytesAt(await urlOf(key)))).toBe('helloworld');
});

test('uploads begun together cannot pass the quota', async () => {
  const member = await newMember(server);
  const attempts = [1, 2, 3].map(() => refusalOf(begin(45 * MEGABYTE, { scope: 'chat', kind: 'file' }, member)));
  expect((await Promise.all(attempts)).sort()).toEqual(['STORAGE_QUOTA_REACHED', 'allowed', 'allowed']);
  expect(await member.call(mediaRoutes.usage, {})).toEqual({ used: 90 * MEGABYTE, quota: 120 * MEGABYTE });
});

test('a file lives while an item holds it, and an unsent one for a week', async () => {
  const [{ key }, unsent] = [await post('kept', 'a.txt'), await post('never sent', 'b.txt')];
  const claim = (ownerId: string) => refusalOf(claimMedia(server.ctx, { ownerId, scope: 'public', keys: [key] }));
  expect([await claim(reader.id), await claim(owner.id)]).toEqual(['MEDIA_NOT_UPLOADED', 'allowed']);
  expect(await refusalOf(urlOf(key, reader))).toBe('MEDIA_GONE');
  shownTo.set(key, reader.id);
  await owner.call(uploadRoutes.abandon, { key });

  await server.travel(6 * DAY);
  expect(await onDisk(unsent.key)).toBe(true);
  await server.travel(2 * DAY);
  expect(await onDisk(unsent.key)).toBe(false);
  const url = await urlOf(key, reader);
  expect(String(await bytesAt(url))).toBe('kept');

  shownTo.delete(key);
  await releaseMedia(server.ctx, [key]);
  expect((await fetch(url)).status).toBe(404);
  await server.runDueWork();
  expect(await onDisk(key)).toBe(false);
});

test("links die with the reader's session and with the owner's account", async () => {
  const [leaver, viewer] = await Promise.all([newMember(server), newMember(server)]);
  const { key } = await post('mine', 'a.txt', {}, leaver);
  shownTo.set(key, viewer.id);
  const [own, viewers] = [await urlOf(key, leaver), await urlOf(key, viewer)];
  expect((await fetch(own.replace(key, (await post('other', 'b.txt')).key))).status).toBe(403);

  await server.ctx.db.update(users).set({ deletedAt: server.clock.now() }).where(eq(users.id, leaver.id));
  expect([(await fetch(own)).status, (await fetch(viewers)).status]).toEqual([403, 404]);
  await viewer.client.auth.signOut();
  expect((await fetch(viewers)).status).toBe(403);
  await accountClosed.publish(server.ctx, { userId: leaver.id });
  await server.runDueWork();
  expect(await onDisk(key)).toBe(false);
});

test('the library takes a long recording from a local file, unchanged', async () => {
  const item = await importFile(server.ctx, fixturePath('eleven-minutes.mp4'));
  expect(item).toMatchObject({ kind: 'video', durationSec: 660, size: fixture('eleven-minutes.mp4').length });
});
