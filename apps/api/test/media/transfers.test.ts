import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SEALED_CHUNK_BYTES, sealedSizeOf } from '@kosher/crypto/attachment';
import { bytesSource } from '@kosher/sdk/media/sources';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { CodedError } from '@kosher/types/errors';
import { MEGABYTE } from '@kosher/types/media-limits';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { HOUR } from '../../src/lib/clock';
import { faultyProxy } from '../support/faulty-proxy';
import { folderFileStore } from '../support/file-store';
import { fixture } from '../support/fixtures';
import { newMember, refusalOf, type Member } from '../support/members';
import { pdfOfSize } from '../support/pdf';
import { bootServer, type TestServer } from '../support/server';
import { until } from '../support/until';

const PART = 16 * SEALED_CHUNK_BYTES;
const PDF = { kind: 'file', type: 'application/pdf', name: 'שיעור פרשת נח.pdf' } as const;

let server: TestServer, proxy: Awaited<ReturnType<typeof faultyProxy>>, member: Member, root: string;
beforeAll(async () => {
  server = await bootServer();
  proxy = await faultyProxy(server.url);
  member = await newMember(proxy);
  root = await mkdtemp(join(tmpdir(), 'devices-'));
});
beforeEach(() => void proxy.mend());
afterAll(async () => {
  proxy.stop();
  await server.stop();
  await rm(root, { recursive: true });
});

/** The same name again is the same device after a restart. */
const device = (name: string = randomUUID()) => createTransfers(member.client, folderFileStore(join(root, name)));

async function uploaded(bytes: Uint8Array) {
  const sender = device();
  const file = await sender.seal(bytesSource(bytes), PDF);
  await sender.upload(file);
  proxy.mend();
  return file;
}

test('a file arrives exactly, and is readable on no disk', async () => {
  const bytes = Buffer.concat([pdfOfSize(300_000), Buffer.from('MARKER-IN-FILE')]);
  const file = await uploaded(bytes);
  expect(file.name).toBe(PDF.name);
  expect(bytes.equals(await device().readAll(file))).toBe(true);

  for (const folder of [root, join(server.dataDir, 'media')]) {
    const files = (await readdir(folder, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile());
    expect(files.length).toBeGreaterThan(0);
    for (const entry of files)
      expect((await readFile(join(entry.parentPath, entry.name))).includes('MARKER')).toBe(false);
  }
  expect(await device().link(file.mediaId)).toMatchObject({ name: '', type: 'application/octet-stream' });
});

test('a 50 MB upload cut at 60% resumes after both ends restart, and repeats at most one part', async () => {
  const bytes = pdfOfSize(50 * MEGABYTE);
  const file = await device('cut').seal(bytesSource(bytes), PDF);
  proxy.cutAt = bytes.length * 0.6;
  await expect(device('cut').upload(file)).rejects.toMatchObject({ temporary: true });
  await server.halt();
  await server.resume();

  proxy.cutAt = Infinity;
  await device('cut').upload(file);
  expect(proxy.moved).toBeLessThanOrEqual(sealedSizeOf(bytes.length) + PART);
  expect(bytes.equals(await device().readAll(file))).toBe(true);
  proxy.mend();
  await device('cut').upload(file);
  expect(proxy.moved).toBe(0);
});

test('cancel stops the traffic, and removing deletes both copies', async () => {
  const sender = device();
  const file = await sender.seal(bytesSource(pdfOfSize(5 * PART)), PDF);
  proxy.fault = () => proxy.moved >= PART && (sender.cancel(file.mediaId), true);
  expect(await refusalOf(sender.upload(file))).toBe('CANCELLED');
  expect(proxy.moved).toBe(PART);
  expect(sender.stateOf(file).get().status).toBe('local');

  proxy.mend();
  await sender.freeSpace(['file']);
  expect((await sender.spaceUsed()).unsent).toBeGreaterThan(file.size);
  await sender.remove(file.mediaId);
  expect((await sender.spaceUsed()).unsent).toBe(0);
  await until(async () => {
    await server.runDueWork();
    return !(await readdir(join(server.dataDir, 'uploads'))).includes(file.mediaId);
  });
  expect(proxy.moved).toBe(0);
});

test('a download killed at 40% resumes after its link has expired', async () => {
  const bytes = pdfOfSize(5 * PART - 100_000);
  const file = await uploaded(bytes);
  proxy.cutAt = 2 * PART + 1_000;
  await expect(device('killed').download(file)).rejects.toMatchObject({ temporary: true });
  server.clock.advance(HOUR);

  proxy.mend();
  const reopened = device('killed');
  await until(() => reopened.stateOf(file).get().status !== 'unknown');
  expect(reopened.stateOf(file).get()).toEqual({ status: 'remote', fraction: expect.closeTo(0.4, 1) });
  // The new link expires as well, part of the way through.
  proxy.fault = () => void (proxy.moved === PART && proxy.requests < 6 && server.clock.advance(HOUR));
  expect(bytes.equals(await reopened.readAll(file))).toBe(true);
  expect(proxy.moved).toBe(sealedSizeOf(bytes.length) - 2 * PART);
});

test("a filter's page, a short reply and an altered chunk are never kept, and a retry gives the exact bytes", async () => {
  const bytes = pdfOfSize(600_000);
  const file = await uploaded(bytes);
  const reader = device();
  const answerWith = (status: number, type: string, body: string) =>
    (proxy.fault = ({ url }, response) =>
      url?.includes('/content') && response.writeHead(status, { 'content-type': type }).end(body));

  answerWith(200, 'text/html', '<h1>Blocked</h1>');
  expect(await refusalOf(reader.download(file))).toBe('FILTERED');
  answerWith(206, 'application/octet-stream', 'short');
  expect(await refusalOf(reader.download(file))).toBe('DOWNLOAD_DAMAGED');
  proxy.mend().flipBytes = true;
  expect(await refusalOf(reader.download(file))).toBe('DOWNLOAD_DAMAGED');
  expect(reader.stateOf(file).get()).toMatchObject({ status: 'failed' });
  expect((await reader.spaceUsed()).file).toBe(0);

  proxy.mend();
  const copies = await Promise.all([reader.readAll(file), reader.readAll(file)]);
  expect(copies.every((copy) => bytes.equals(copy))).toBe(true);
  expect(proxy.moved).toBe(sealedSizeOf(bytes.length));
});

test('both ends refuse a file that is not what its message says', async () => {
  const sender = device();
  const photo = bytesSource(fixture('geotagged-portrait.jpg'));
  const video = { kind: 'video', type: 'video/mp4', name: 'a.mp4', durationSec: 660 } as const;
  expect(await refusalOf(sender.seal(photo, PDF))).toBe('MEDIA_UNREADABLE');
  expect(await refusalOf(sender.seal(photo, { ...PDF, type: 'image/jpeg' }))).toBe('MEDIA_TYPE_REFUSED');
  expect(await refusalOf(sender.seal(bytesSource(fixture('eleven-minutes.mp4')), video))).toBe('MEDIA_TOO_LONG');
  await expect(sender.seal({ ...photo, size: 50 * MEGABYTE + 1 }, PDF)).rejects.toMatchObject({
    details: { limitMb: 50 },
  });

  const honest = await sender.seal(photo, { kind: 'image', type: 'image/jpeg', name: 'a.jpg' });
  await sender.upload(honest);
  expect(await refusalOf(device().readAll({ ...honest, ...PDF }))).toBe('MEDIA_UNREADABLE');
});

test('forwarding encrypts afresh, and an archive makes the round trip', async () => {
  const bytes = pdfOfSize(PART + 5);
  const [file, forwarder] = [await uploaded(bytes), device()];
  const copy = await forwarder.reseal(file);
  expect([copy.mediaId, copy.fileKey, copy.digest].filter((value) => Object.values(file).includes(value))).toEqual([]);
  const archive = await forwarder.sealArchive(bytes);
  for (const sealed of [copy, archive]) {
    await forwarder.upload(sealed);
    expect(bytes.equals(await device().readAll(sealed))).toBe(true);
  }
});

test('a full device keeps no half of a file', async () => {
  const store = folderFileStore(join(root, 'full'));
  const write: typeof store.write = (name, offset, bytes) =>
    offset > 0 ? Promise.reject(new CodedError('DEVICE_FULL')) : store.write(name, offset, bytes);
  const sealing = createTransfers(member.client, { ...store, write }).seal(bytesSource(pdfOfSize(2 * PART)), PDF);
  expect(await refusalOf(sealing)).toBe('DEVICE_FULL');
  expect(await store.list()).toEqual([]);
});

test('a plain file is uploaded in parts, and verified when it is saved', async () => {
  const bytes = pdfOfSize(PART + 70_000);
  const item = await device().uploadPlain(bytesSource(bytes), { ...PDF, key: randomUUID() });
  expect(item).toMatchObject({ ...PDF, size: bytes.length });
  proxy.flipBytes = true;
  expect(await refusalOf(device('plain').downloadPlain(item))).toBe('DOWNLOAD_DAMAGED');
  proxy.mend();
  expect(await device('plain').downloadPlain(item)).toBe(`${item.key}.plain.pdf`);
  expect(bytes.equals(await readFile(join(root, 'plain', `${item.key}.plain.pdf`)))).toBe(true);
  await device('plain').removePlain(item);
  expect(await readdir(join(root, 'plain'))).toEqual([]);
});
