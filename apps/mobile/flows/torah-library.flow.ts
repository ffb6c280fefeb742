import { fixturePath } from '@kosher/api/test/support/fixtures';
import { makeStaff } from '@kosher/api/test/support/members';
import { lessonRoutes } from '@kosher/types/lessons';
import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/test';

const PAGE = (fill: string) => `<</Length 30>>stream\n${fill} rg 0 0 200 200 re f      \nendstream`;
const TWO_PAGES = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 200 200]>>',
  '<</Type/Page/Parent 2 0 R/Contents 5 0 R>>',
  '<</Type/Page/Parent 2 0 R/Contents 6 0 R>>',
  PAGE('1 0 0'),
  PAGE('0 0 1'),
];
const pdf = `%PDF-1.4\n${TWO_PAGES.map((body, n) => `${n + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer<</Root 1 0 R>>\n%%EOF`;

test('each kind of lesson plays, keeps its place, and opens offline once saved', async ({ server, newUser }, info) => {
  await writeFile(info.outputPath('sheet.pdf'), pdf);
  const rows = [
    'title,series,speaker,topic,file,text',
    `Sample sound,Samples,הרב לדוגמה,Tests,${fixturePath('seven-seconds.mp3')},`,
    `Sample film,Samples,הרב לדוגמה,Tests,${fixturePath('eleven-minutes.mp4')},`,
    'Sample sheet,Samples,,Tests,sheet.pdf,',
    'Sample text,Samples,,Tests,,וּבַמַּחְבֶּרֶת כתוב טקסט לדוגמה',
  ];
  await writeFile(info.outputPath('catalogue.csv'), rows.join('\n'));
  expect((await server.command('import-lessons', info.outputPath('catalogue.csv'))).err).toBe('');

  const { page } = await newUser({}, { serviceWorkers: 'allow' });
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const saveAndLeave = async () => {
    await press('Save for offline');
    await expect(page.getByRole('button', { name: /^Saved offline/ })).toBeVisible();
    await press(/^Back$/);
  };
  const pageColour = () =>
    page
      .locator('canvas')
      .evaluate((canvas: HTMLCanvasElement) => canvas.getContext('2d')?.getImageData(50, 50, 1, 1).data.join());
  const videoTime = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  const soundTime = async () => Number(await page.getByRole('slider').getAttribute('aria-valuenow'));

  await page.getByRole('tab', { name: 'Torah' }).click();
  await page.getByLabel('Search lessons, rabbis and topics').fill('מחברת');
  await expect(page.getByRole('button', { name: /^Sample sound/ })).toBeHidden();
  await press(/^Sample text/);
  await expect(page.getByText('כתוב טקסט לדוגמה')).toBeVisible();
  await saveAndLeave();

  await page.getByLabel('Search lessons, rabbis and topics').clear();
  await page.getByRole('radio', { name: 'Series' }).click();
  await press(/^Samples/);
  await press(/^Sample sound/);
  await page.getByRole('slider').click();
  await expect.poll(soundTime).toBeGreaterThan(2);
  await saveAndLeave();

  await press(/^Sample film/);
  await expect.poll(videoTime).toBeGreaterThan(0);
  await page.locator('video').evaluate((video: HTMLVideoElement) => void (video.currentTime = 620));
  await expect.poll(videoTime).toBeGreaterThan(621);
  await saveAndLeave();

  await press(/^Sample sheet/);
  await expect.poll(pageColour).toBe('255,0,0,255');
  await press('Next page');
  await expect.poll(pageColour).toBe('0,0,255,255');
  await saveAndLeave();

  await page.waitForFunction(() => navigator.serviceWorker.ready.then(({ active }) => active?.state === 'activated'));
  await server.halt();
  try {
    await page.goto('/');
    await page.getByRole('tab', { name: 'Torah' }).click();
    await page.getByRole('radio', { name: 'Saved' }).click();
    await press(/^Sample text/);
    await expect(page.getByText('כתוב טקסט לדוגמה')).toBeVisible();
    await press(/^Back$/);

    await press(/^Sample sheet/);
    await expect.poll(pageColour).toBe('0,0,255,255');
    await press(/^Back$/);

    await press(/^Sample film/);
    await expect.poll(videoTime).toBeGreaterThan(620);
    await press(/^Back$/);

    await press(/^Sample sound/);
    await expect.poll(soundTime).toBeGreaterThan(2);
    const stoppedAt = await soundTime();
    await press(/^Play$/);
    await expect.poll(soundTime, { intervals: [100] }).toBeGreaterThan(stoppedAt);
  } finally {
    await server.resume();
  }
});

test('a moderator adds, edits and removes a lesson', async ({ server, newUser }) => {
  const { page, id, call } = await newUser();
  await makeStaff(server, id);
  await page.reload();
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('tab', { name: 'Torah' }).click();

  await press('Add a lesson');
  await page.getByLabel('Title').fill('Uploaded');
  const chooser = page.waitForEvent('filechooser');
  await press('Choose an audio, video or PDF file');
  await (await chooser).setFiles(fixturePath('seven-seconds.mp3'));
  await expect(page.getByText('seven-seconds.mp3')).toBeVisible();
  await press('Save');

  await press(/^Uploaded/);
  await press('Edit the lesson');
  await page.getByLabel('Title').fill('Renamed');
  await press('Save');
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();

  await press('Edit the lesson');
  await press('Remove the lesson');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove the lesson' }).click();
  await expect.poll(async () => (await call(lessonRoutes.list, { q: 'Renamed' })).items).toEqual([]);
  await expect(page.getByRole('tablist')).toBeVisible();
});
