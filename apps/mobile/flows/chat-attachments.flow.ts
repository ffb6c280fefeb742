import { fixture, fixturePath, POSITION } from '@kosher/api/test/support/fixtures';
import { makeFriends } from '@kosher/api/test/support/members';
import { pdfOfSize } from '@kosher/api/test/support/pdf';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { chatOn } from './support/chat';
import { expect, test } from './support/test';

const file = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });
const tracksOf = (bytes: Buffer) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

test('a photo, videos, a voice note and documents are sent, shown and saved', async ({ newUser }) => {
  const [a, b] = await Promise.all([newUser(), newUser()]);
  await makeFriends(a, b);
  const [sender, reader] = [chatOn(a.page), chatOn(b.page)];
  await Promise.all([sender.open(b.id), reader.open(a.id)]);
  const latest = (chat: typeof sender, kind: string) => chat.page.getByTestId(`attachment-${kind}`).last();
  const send = async (upload: Parameters<typeof sender.attach>[0]) => {
    await sender.attach(upload);
    await sender.button('Send').click();
  };

  await test.step('what cannot be sent is refused with its limit, and the draft stays', async () => {
    await sender.composer.fill('Kept');
    const refusals = [
      [file('page.html', Buffer.from('<script>alert(1)</script>')), /Accepted types: JPG.*PDF/],
      [fixturePath('photo.heic'), /cannot convert this picture/],
      [fixturePath('eleven-minutes.mp4'), /limit is 10 minutes/],
    ] as const;
    for (const [upload, reason] of refusals) {
      await sender.attach(upload);
      await expect(a.page.getByText(reason)).toBeVisible();
      await sender.button(/^Remove /).click();
    }
    await expect(sender.composer).toHaveValue('Kept');
    await sender.composer.clear();
  });

  await test.step('documents keep their bytes and their Hebrew names', async () => {
    const names = { 'שיעור פרשת נח.pdf': 'שיעור פרשת נח.pdf', [`${'א'.repeat(200)}.pdf`]: `${'א'.repeat(100)}.pdf` };
    for (const [given, kept] of Object.entries(names)) {
      const bytes = pdfOfSize(300_000);
      await send(file(given, bytes));
      const saved = await reader.save(b.page.getByTestId('attachment-file').filter({ hasText: kept }));
      expect([saved.name, saved.bytes.equals(bytes)]).toEqual([kept, true]);
    }
  });

  await test.step('a geotagged photo named as a document arrives as a smaller, upright photo with no position', async () => {
    await send(file('scan.pdf', fixture('geotagged-portrait.jpg')));
    await reader.button('Open scan.jpg').click();
    const viewer = b.page.getByRole('dialog', { name: 'scan.jpg' });
    const picture = viewer.getByRole('img', { name: 'scan.jpg' });
    await expect(picture).toHaveJSProperty('naturalHeight', 1600);
    await expect(picture).toHaveJSProperty('naturalWidth', 1200);
    const { bytes } = await reader.save(viewer);
    expect([bytes.includes('Exif'), bytes.includes(POSITION)]).toEqual([false, false]);
    await b.page.keyboard.press('Escape');
  });

  await test.step('a geotagged video plays upright, with no position', async () => {
    await send(fixturePath('geotagged-portrait.mp4'));
    await expect(latest(reader, 'video')).toContainText('0:03');
    await reader.button('Download geotagged-portrait.mp4').click();
    const video = b.page.locator('video');
    await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);
    await expect(video).toHaveJSProperty('videoHeight', 320);
    const { bytes } = await reader.save(b.page.getByRole('dialog'));
    expect([bytes.includes(POSITION), bytes.includes('loci')]).toEqual([false, false]);
    await reader.button('Close').click();
  });

  await test.step('a large WebM video is compressed to H.264 and AAC', async () => {
    await send(fixturePath('full-hd.webm'));
    const { name, bytes } = await reader.save(reader.bubbles.filter({ has: reader.button('Save full-hd.mp4') }));
    const tracks = tracksOf(bytes);
    const [picture, sound] = await Promise.all([tracks.getPrimaryVideoTrack(), tracks.getPrimaryAudioTrack()]);
    const found = [name, await picture?.getCodec(), await picture?.getDisplayWidth(), await sound?.getCodec()];
    expect(found).toEqual(['full-hd.mp4', 'avc', 1280, 'aac']);
  });

  await test.step('a voice note is heard before it is sent, and shows its length before it is fetched', async () => {
    await sender.button(/^Record/).click();
    await expect(a.page.getByRole('timer')).toHaveText(/0:0[7-9]|0:[1-5]\d/);
    await sender.button('Stop and listen').click();
    const recording = a.page.getByRole('group', { name: 'Recording' });
    await recording.getByRole('button', { name: 'Play' }).click();
    await expect(recording.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    await sender.button('Send recording').click();

    const sent = await sender.save(latest(sender, 'audio'));
    const tracks = tracksOf(sent.bytes);
    expect(await (await tracks.getPrimaryAudioTrack())?.getCodec()).toBe('aac');
    const note = latest(reader, 'audio');
    const shown = Number(/0:(\d\d)/.exec(await note.innerText())?.[1]);
    expect(Math.abs(shown - (await tracks.computeDuration()))).toBeLessThan(0.6);
    expect(await reader.save(note)).toEqual(sent);

    await note.getByRole('slider').click();
    await expect(note.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    await reader.button('Speed 1x').click();
    await reader.button('Speed 1.5x').click();
    await expect(reader.button('Speed 2x')).toBeVisible();
    await reader.button('Play').click();
    // It plays to its end, and rests at the start again.
    await expect(note.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
    await expect(note.getByRole('alert')).toBeHidden();
  });

  await test.step('a dropped audio file arrives unchanged, with its length', async () => {
    const bytes = fixture('seven-seconds.mp3');
    const dataTransfer = await a.page.evaluateHandle(
      (content) => {
        const offer = new DataTransfer();
        offer.items.add(new File([Uint8Array.from(content)], 'ניגון.mp3'));
        return offer;
      },
      [...bytes],
    );
    await sender.log.dispatchEvent('drop', { dataTransfer });
    await sender.button('Send').click();
    const song = b.page.getByTestId('attachment-audio').filter({ hasText: 'ניגון.mp3' });
    await expect(song).toContainText('0:07');
    expect(await reader.save(song)).toEqual({ name: 'ניגון.mp3', bytes });
  });

  await test.step('Downloads frees the space, and a file can be fetched again', async () => {
    await b.page.goto('/downloads');
    await b.page.getByRole('radio', { name: /^Nothing/ }).click();
    await reader.button(/^Free /).click();
    await expect(reader.button(/^(Free|Clear) /)).toHaveCount(0);
    await reader.open(a.id);
    await reader.button('Download scan.jpg').click();
    await expect(reader.button('Open scan.jpg')).toBeVisible();
  });
});
