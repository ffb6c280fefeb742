import { randomBytes } from 'node:crypto';
import { newChatter, stopChatters } from '@kosher/api/test/support/chatters';
import { filesHolding } from '@kosher/api/test/support/data-folder';
import { fixture } from '@kosher/api/test/support/fixtures';
import { PASSWORD, refusalOf } from '@kosher/api/test/support/members';
import { pdfOfSize } from '@kosher/api/test/support/pdf';
import { messageNew } from '@kosher/types/chat';
import { mediaRoutes } from '@kosher/types/media';
import type { Page } from '@playwright/test';
import { chatOn } from './support/chat';
import { DESKTOP } from './support/device';
import { passGates } from './support/entering';
import { tapLine } from './support/tap-line';
import { expect, test } from './support/test';

const MIXED = 'המחיר 25 ₪ ב-SuperDeal!';
const PDF_NAME = 'שיעור פרשת נח.pdf';

async function signUp(page: Page, username: string, displayName: string) {
  const { button } = chatOn(page);
  await button('Create an account').click();
  await page.getByLabel('Username', { exact: true }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button('Sign up').click();
  await passGates(page, page.getByRole('heading', { name: 'Profile setup' }));
  await page.getByLabel('Display name').fill(displayName);
  await expect(page.getByRole('radio', { name: /^Open from friends/ })).toBeChecked();
  await button('Save').click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** A needle as it could lie in a store or a request: raw, in a URL, in hex, or anywhere inside base64. */
function disguisesOf(needle: string | Buffer) {
  const bytes = Buffer.from(needle);
  const inBase64 = [0, 1, 2].map((skip) => bytes.subarray(skip).toString('base64').slice(0, -4));
  const inUrl = typeof needle === 'string' ? [encodeURIComponent(needle)] : [];
  return [bytes, bytes.toString('hex'), ...inBase64, ...inUrl];
}

test.afterEach(stopChatters);

test('two people sign up, become friends, and exchange text, a photo, a video, a voice note and a PDF', async ({
  server,
  newDevice,
}) => {
  const line = await tapLine(server.url);
  const third = await newChatter(server);
  const mailForThird = third.collect(messageNew);
  const [avi, beni] = (
    await Promise.all([newDevice({ origin: line.url }), newDevice({ origin: line.url, viewport: DESKTOP })])
  ).map(chatOn);
  const marker = `marker${randomBytes(8).toString('hex')}`;
  const pdf = pdfOfSize(700_000);
  // Browsers mask what they send over a WebSocket, so its frames are also read before that. A reload makes this apply.
  const frames: Buffer[] = [];

  await Promise.all([signUp(avi.page, 'אבי.מסע', 'Avi Journey'), signUp(beni.page, 'beni.journey', 'Beni Journey')]);
  for (const { page } of [avi, beni]) {
    page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => frames.push(Buffer.from(payload))));
    await page.reload();
  }

  await test.step('they find each other', async () => {
    await beni.tab.click();
    await expect(beni.page.getByText('No chats yet')).toBeVisible();
    await avi.page.getByRole('tab', { name: 'More' }).click();
    await avi.button('Find people').click();
    await avi.page.getByRole('searchbox').fill('beni.journey');
    await avi.button(/Beni Journey/).click();
    await avi.button('Add friend').click();
    await beni.button('Notifications, 1 unread').click();
    await beni.button(/Friend request.*Avi Journey/).click();
    await beni.button('Accept').click();
    await expect(avi.page.getByText('Your friend')).toBeVisible();
    await beni.button('Back').click();
    await beni.button('Back').click();
  });

  await test.step('mixed text reads right to left in the composer, the bubble and the preview', async () => {
    await avi.button('Message').click();
    await avi.composer.fill(MIXED);
    await expect(avi.composer).toHaveCSS('direction', 'rtl');
    await avi.button('Send').click();
    await expect(avi.mark(MIXED, 'Delivered')).toBeVisible();

    const row = beni.button(/Avi Journey.*1 unread message/);
    await expect(row.getByText(MIXED)).toHaveCSS('direction', 'rtl');
    await expect(beni.tab).toContainText('1');
    await row.click();
    await expect(beni.log.getByText(MIXED)).toHaveCSS('direction', 'rtl');
    await expect(avi.mark(MIXED, 'Read')).toBeVisible();
    await expect(beni.tab).not.toContainText('1');

    await beni.composer.fill(marker);
    await expect(avi.button('Beni Journey typing…')).toBeVisible();
    await beni.composer.press('Shift+Enter');
    await beni.composer.pressSequentially('שלום');
    await beni.composer.press('Enter');
    await expect(avi.bubble(marker)).toContainText(/\nשלום/);
  });

  await test.step('files arrive, play and are saved as they were sent', async () => {
    await avi.attach(
      { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: fixture('geotagged-portrait.jpg') },
      { name: 'video.mp4', mimeType: 'video/mp4', buffer: fixture('geotagged-portrait.mp4') },
      { name: PDF_NAME, mimeType: 'application/pdf', buffer: pdf },
    );
    await avi.say('לשבת');
    await avi.button('Record a voice note').click();
    await expect(avi.page.getByRole('timer')).toHaveText(/0:0[1-9]/);
    await avi.button('Send recording').click();

    const [photo, video, file, voice] = ['image', 'video', 'file', 'audio'].map((kind) =>
      beni.log.getByTestId(`attachment-${kind}`),
    );
    expect(await beni.save(file)).toEqual({ name: PDF_NAME, bytes: pdf });
    const heard = await beni.save(voice);
    expect(heard.bytes.length).toBeGreaterThan(1000);
    expect(heard).toEqual(await avi.save(avi.log.getByTestId('attachment-audio')));
    await expect(beni.bubble('לשבת').getByTestId('attachment-image')).toBeVisible();
    await expect
      .poll(() => photo.locator('img[src^="blob:"]').evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);

    await video.getByRole('button', { name: /^(Download|Open) / }).click();
    await expect
      .poll(() => beni.page.locator('video').evaluate((player: HTMLVideoElement) => player.currentTime))
      .toBeGreaterThan(0);
    await beni.page.keyboard.press('Escape');
  });

  await test.step('a file is pasted and another dropped, and the media page has them all', async () => {
    for (const way of ['paste', 'drop']) {
      await beni.composer.evaluate((input, way) => {
        const offer = new DataTransfer();
        offer.items.add(new File([`%PDF-1.4\n${way}`], `${way}.pdf`));
        const init = { bubbles: true, clipboardData: offer, dataTransfer: offer };
        input.dispatchEvent(way === 'paste' ? new ClipboardEvent(way, init) : new DragEvent(way, init));
      }, way);
    }
    await beni.button('Send').click();
    await expect(avi.bubble(/(paste|drop)\.pdf/)).toHaveCount(2);
    await avi.button('Chat options').click();
    await avi.button('Media and files').click();
    const shelved = avi.page
      .getByRole('main')
      .getByTestId(/^attachment-/)
      .filter({ visible: true });
    await expect(shelved).toHaveCount(6);
    await avi.page.getByRole('radio', { name: 'Documents' }).click();
    // Files that upload together arrive as each one finishes.
    await expect(shelved).toHaveText([/(drop|paste)\.pdf/, /(drop|paste)\.pdf/, new RegExp(PDF_NAME)]);
    for (const name of ['drop.pdf', 'paste.pdf']) await expect(shelved.filter({ hasText: name })).toHaveCount(1);
  });

  await test.step('the server, its logs and the network saw none of it, and a third account gets nothing', async () => {
    const needles = [marker, MIXED, 'שיעור פרשת נח', pdf.subarray(5000, 5048)].flatMap(disguisesOf);
    const seen = Buffer.concat([line.traffic(), ...frames, Buffer.from(server.logs.join(''))]);
    expect([seen.includes('beni.journey'), seen.includes('message:send')]).toEqual([true, true]);
    expect(needles.filter((needle) => seen.includes(needle))).toEqual([]);
    expect(await filesHolding(server.dataDir, needles)).toEqual([]);
    expect(await filesHolding(server.dataDir, ['beni.journey'])).not.toEqual([]);

    expect([third.messenger.state.get().chats, mailForThird]).toEqual([[], []]);
    const keys = new Set(
      [...seen.toString('latin1').matchAll(/GET \/api\/v1\/media\/([\da-f-]{36}) /g)].map(([, key]) => key),
    );
    expect(keys.size).toBeGreaterThanOrEqual(4);
    for (const key of keys) expect(await refusalOf(third.call(mediaRoutes.link, { key }))).toBe('MEDIA_GONE');
  });
  line.stop();
});
