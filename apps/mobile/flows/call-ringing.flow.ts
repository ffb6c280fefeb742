import { makeFriends } from '@kosher/api/test/support/members';
import { bothSee, callOn, closeBoth, dial, key } from './support/calling';
import { KEYPAD_PHONE } from './support/device';
import { expect, test } from './support/test';

/** Notes what the page opens and plays. `window.noRoute` drops the other side's candidates, as a filter would. */
function watchMedia() {
  const seen = Object.assign(window, { peers: [], tracks: [], tones: [], noRoute: false, refuse: null });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      seen.peers.push(this);
    }
    setRemoteDescription({ type, sdp }) {
      return super.setRemoteDescription({ type, sdp: seen.noRoute ? sdp.replace(/a=candidate.*\r\n/g, '') : sdp });
    }
  };
  window.Audio = class extends Audio {
    constructor(source) {
      super(source);
      seen.tones.push(this);
    }
  };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (seen.refuse) throw new DOMException('', seen.refuse);
    const stream = await open(constraints);
    seen.tracks.push(...stream.getTracks());
    return stream;
  };
}

const devicesOn = (page) =>
  page.evaluate(() => window.tracks.filter((track) => track.readyState === 'live').map(({ kind }) => kind));
const rings = (page) => page.evaluate(() => window.tones.some((tone) => !tone.paused && tone.currentTime > 0));
const soundEnergy = (page) =>
  page.evaluate(async () => {
    const reports = [...(await window.peers.at(-1).getStats()).values()];
    return reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')?.totalAudioEnergy ?? 0;
  });

async function hears(page) {
  const before = await soundEnergy(page);
  await expect.poll(() => soundEnergy(page)).toBeGreaterThan(before + 0.001);
  expect(await page.getByTestId('remote-audio').evaluate((player) => player.paused || player.muted)).toBe(false);
}

const sees = (page) =>
  expect
    .poll(() =>
      page.getByTestId('remote-video').evaluate((player) => player.getVideoPlaybackQuality().totalVideoFrames),
    )
    .toBeGreaterThan(5);

test('voice and video calls, through a dropped network, a refused microphone and a filter', async ({ newUser }) => {
  const users = await Promise.all([
    newUser({ displayName: 'Reuven' }),
    newUser({ displayName: 'Shimon' }, { viewport: KEYPAD_PHONE }),
  ]);
  await makeFriends(...users);
  const pages = users.map(({ page }) => page);
  const [a, b] = pages;
  for (const page of pages) await page.addInitScript(watchMedia);
  await Promise.all([a.goto(`/people/${users[1].id}`), b.goto('/chats')]);
  await expect(b.getByRole('tablist')).toBeVisible();

  await test.step('a voice call rings, is answered from the keypad, carries sound both ways, and ends for both', async () => {
    await dial(a, 'Voice call');
    await expect(callOn(b).getByText('Incoming voice call')).toBeVisible();
    await expect.poll(() => rings(b)).toBe(true);
    expect(await devicesOn(b)).toEqual([]);
    await key(b, 'Answer').press('Enter');
    await bothSee(pages, 'Connected');
    await Promise.all(pages.map(hears));
    expect(await rings(b)).toBe(false);
    await key(b, 'Mute', 'switch').click();
    await expect(a.getByText('Their microphone is muted')).toBeVisible();

    await key(a, 'Camera', 'switch').click();
    await expect(key(b, 'Show their video')).toBeVisible();
    await key(b, 'Show their video').click();
    await sees(b);
    expect(await devicesOn(b)).toEqual(['audio']);

    await key(a, 'Hang up').click();
    await bothSee(pages, 'Call ended');
    expect(await Promise.all(pages.map(devicesOn))).toEqual([[], []]);
    await closeBoth(pages);
  });

  await test.step('the chat has a line for it, and a video call from there shows both pictures', async () => {
    await b.getByRole('button', { name: /Reuven/ }).click();
    await expect(b.getByText(/Voice call/).last()).toBeVisible();
    await dial(b, 'Video call');
    await key(a, 'Answer with video').click();
    await Promise.all(pages.map(sees));
    await Promise.all(pages.map(hears));
  });

  await test.step('after five seconds without a network, sound flows both ways', async () => {
    await b.context().setOffline(true);
    await b.waitForTimeout(5_000);
    await b.context().setOffline(false);
    await bothSee(pages, 'Connected');
    await Promise.all(pages.map(hears));
    await key(b, 'Hang up').click();
    await bothSee(pages, 'Call ended');
    await closeBoth(pages);
  });

  await test.step('a refused microphone is explained, and the call can be declined', async () => {
    await b.evaluate(() => (window.refuse = 'NotAllowedError'));
    await dial(a, 'Voice call');
    await key(b, 'Answer').click();
    await expect(callOn(b).getByText('Microphone access is denied')).toBeVisible();
    await key(b, 'Decline').click();
    await bothSee([a], 'Call declined');
    await b.evaluate(() => (window.refuse = null));
  });

  await test.step('a call that finds no route says so, and offers a voice note', async () => {
    for (const page of pages) await page.evaluate(() => (window.noRoute = true));
    await a.clock.install();
    await key(a, 'Call again').click();
    await key(b, 'Answer').click();
    await bothSee(pages, 'Connecting…');
    await a.clock.runFor(31_000);
    await bothSee(pages, 'The call could not connect');
    await key(a, 'Send a voice note').click();
    await expect(a).toHaveURL(new RegExp(`chat/${users[1].id}`));
  });
});
