import { readFile, writeFile } from 'node:fs/promises';
import { importFile } from '@kosher/api/services/media/uploads.service';
import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { fixture, fixturePath } from '@kosher/api/test/support/fixtures';
import { makeFriends } from '@kosher/api/test/support/members';
import { pdfOfSize } from '@kosher/api/test/support/pdf';
import { until } from '@kosher/api/test/support/until';
import { SEALED_CHUNK_BYTES } from '@kosher/crypto/attachment';
import { MEGABYTE } from '@kosher/types/media-limits';
import { postRoutes } from '@kosher/types/posts';
import type { Page, Request, Route } from '@playwright/test';
import { chatOn } from './support/chat';
import { expect, test } from './support/test';

const PART = 16 * SEALED_CHUNK_BYTES;
const HOUR = 3_600_000;
const CONTENT = /\/media\/.*\/content/;
const UPLOAD = /\/media\/uploads\/[^/]+$/;

test.afterEach(stopChatters);

function partOf(request: Request) {
  const { range, 'upload-offset': offset } = request.headers();
  return Math.floor(Number(offset ?? /\d+/.exec(range ?? '')?.[0]) / PART);
}

/** Lists the parts that the page asks to move. Those from `stallAt` on never get an answer. */
async function watchParts(page: Page, url: RegExp, stallAt = Infinity) {
  const parts: number[] = [];
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(url, async (route) => {
    const part = partOf(route.request());
    if (!Number.isNaN(part)) parts.push(part);
    if (!(part >= stallAt)) await route.continue();
  });
  return parts;
}

test('transfers resume after the app is killed, and nothing damaged is saved', async ({
  server,
  newUser,
}, testInfo) => {
  const [user, friend] = await Promise.all([newUser(), newChatter(server)]);
  await makeFriends(user, friend);
  const { page } = user;
  const chat = chatOn(page);
  await chat.open(friend.id);
  const card = (name: string) => page.getByTestId('attachment-file').filter({ hasText: name });
  /** Leaves the page first, so that no stalled request is let through. */
  const killAndReopen = async (url: RegExp) => {
    await page.goto('about:blank');
    const parts = await watchParts(page, url);
    await chat.open(friend.id);
    return parts;
  };
  const bytes = pdfOfSize(50 * MEGABYTE);
  const path = testInfo.outputPath('large.pdf');
  await writeFile(path, bytes);

  await test.step('text overtakes a 50 MB upload, which resumes from 60%', async () => {
    const before = await watchParts(page, UPLOAD, 8);
    await chat.attach(path);
    await chat.button('Send').click();
    await until(() => before.includes(8));
    await expect(card('large.pdf').getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^6\d$/);
    await chat.say('Before the file');
    await until(async () => (await friend.texts(user)).includes('Before the file'));

    const after = await killAndReopen(UPLOAD);
    const content = await until(async () =>
      (await friend.history(user)).map((message) => message.content).find((each) => each.kind === 'attachment'),
    );
    expect(after).toEqual([8, 9, 10, 11, 12]);
    expect(bytes.equals(await friend.transfers.readAll(content.attachment))).toBe(true);
  });

  await test.step('cancel stops an upload, and deletes what the server had', async () => {
    const parts = await watchParts(page, UPLOAD, 1);
    await chat.attach(path);
    await chat.button('Send').click();
    await until(() => parts.includes(1));
    const abandoned = page.waitForResponse(
      (response) => response.request().method() === 'DELETE' && UPLOAD.test(response.url()),
    );
    await chat.button('Cancel sending').click();
    expect((await abandoned).status()).toBe(204);
    await expect(card('large.pdf')).toHaveCount(1);
    expect(parts).toEqual([0, 1]);
  });

  await test.step('a download killed at 40% resumes after its link has expired', async () => {
    const lesson = bytes.subarray(0, 20 * MEGABYTE);
    await friend.queueFile(user, lesson, { kind: 'file', type: 'application/pdf', name: 'lesson.pdf' });
    const before = await watchParts(page, CONTENT, 3);
    await chat.button('Save lesson.pdf').click();
    // A part is asked for only once the one before the last has been stored.
    await until(() => before.includes(3));
    server.clock.advance(HOUR);
    const after = await killAndReopen(CONTENT);
    await until(() => after.includes(4));
    expect(after[0]).toBeGreaterThanOrEqual(2);
    expect((await chat.save(card('lesson.pdf'))).bytes.equals(lesson)).toBe(true);
  });

  await test.step("a filter's page and a truncated reply save nothing, and a retry gives the exact bytes", async () => {
    const small = pdfOfSize(90_000);
    await friend.queueFile(user, small, { kind: 'file', type: 'application/pdf', name: 'small.pdf' });
    const downloads: Promise<Buffer>[] = [];
    page.on('download', (download) => downloads.push(download.path().then(readFile)));
    const faults: [RegExp, (route: Route) => Promise<void>][] = [
      [/filter/, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Blocked</h1>' })],
      [/arrived damaged/, (route) => route.fulfill({ status: 206, body: Buffer.alloc(1_000) })],
    ];
    for (const [reason, answer] of faults) {
      await page.route(CONTENT, answer, { times: 1 });
      await chat.button('Save small.pdf').click();
      await expect(card('small.pdf').getByRole('alert')).toHaveText(reason);
    }
    await chat.save(card('small.pdf'));
    expect(await Promise.all(downloads)).toEqual([small]);
  });
});

test('a chat with 100 voice notes and a 200 MB video opens without fetching any', async ({ server, newUser }) => {
  const [user, friend] = await Promise.all([newUser(), newChatter(server)]);
  await makeFriends(user, friend);
  const fetched: string[] = [];
  user.page.on('request', (request) => request.url().includes('/api/v1/media/') && fetched.push(request.url()));

  const note = { kind: 'audio', type: 'audio/mpeg', name: 'note.mp3', durationSec: 7 } as const;
  for (let count = 0; count < 100; count++)
    await friend.queueFile(user, fixture('seven-seconds.mp3'), { ...note, waveform: [10, 90] });
  await friend.flushed();
  const video = Buffer.alloc(200 * MEGABYTE);
  fixture('geotagged-portrait.mp4').copy(video);
  await friend.queueFile(user, video, { kind: 'video', type: 'video/mp4', name: 'wedding.mp4', durationSec: 540 });

  const chat = chatOn(user.page);
  await chat.open(friend.id);
  await expect(user.page.getByTestId('attachment-video')).toContainText(/9:00.*200\sMB/);
  await expect(user.page.getByTestId('attachment-audio').last()).toContainText('0:07');
  expect(fetched).toEqual([]);
});

test('a streamed video plays and seeks after its first URL has expired', async ({ server, newUser }) => {
  const { id, page, call } = await newUser();
  const { key, name } = await importFile(server.ctx, fixturePath('geotagged-portrait.mp4'), id);
  await call(postRoutes.create, { body: 'A clip', mediaKeys: [key] });
  await page.reload();
  const statuses: number[] = [];
  page.on('response', (response) => response.url().includes(`${key}/content`) && statuses.push(response.status()));
  await page.route(`**/${key}/content*`, (route) => (server.clock.advance(HOUR), route.continue()), { times: 1 });

  await page
    .getByRole('button', { name: `Open ${name}` })
    .first()
    .click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('ended', true);
  await video.evaluate((element: HTMLVideoElement) => void (element.currentTime = 1));
  await expect(video).toHaveJSProperty('seeking', false);
  await expect(video).toHaveJSProperty('currentTime', 1);
  expect(statuses.slice(0, 2)).toEqual([403, 206]);
});
