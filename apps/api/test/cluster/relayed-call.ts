import { chromium } from '@playwright/test';
import { onTestFinished } from 'vitest';
import { callOn, dial, key } from '../../../mobile/flows/support/calling';
import { openDevice } from '../../../mobile/flows/support/device';
import { passGates, signIn } from '../../../mobile/flows/support/entering';
import { shownCode } from '../../../mobile/flows/support/keys';
import browserSettings from '../../../mobile/playwright.config';
import { makeFriends, newMember } from '../support/members';
import { until } from '../support/until';

function allowOnlyRelays() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: 'relay' });
      window.peer = this;
    }
  };
}

async function readReception() {
  const stats = await window.peer.getStats();
  const find = (type, kind?) => [...stats.values()].find((report) => report.type === type && report.kind === kind);
  return {
    route: stats.get(stats.get(find('transport').selectedCandidatePairId)?.localCandidateId)?.candidateType,
    sound: find('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
    picture: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
  };
}

/** A video call on the real website, with one browser at each server. */
export async function relayedCall(servers) {
  const browser = await chromium.launch(browserSettings.use.launchOptions);
  onTestFinished(() => browser.close());
  const members = await Promise.all(servers.map((server) => newMember(server)));
  await makeFriends(...members);
  const pages = await Promise.all(
    servers.map(async ({ url }, side) => {
      const page = await openDevice(browser, url, []);
      await signIn(page, members[side]);
      await page.getByRole('tablist').or(shownCode(page)).waitFor();
      await passGates(page);
      await page.addInitScript(allowOnlyRelays);
      await page.goto(`/people/${members[1 - side].id}`);
      await page.getByRole('button', { name: 'Video call' }).waitFor();
      return page;
    }),
  );
  await dial(pages[0], 'Video call');
  await key(pages[1], 'Answer with video').click();
  const reception = () => Promise.all(pages.map((page) => page.evaluate(readReception)));

  return {
    bothSee: (text) => Promise.all(pages.map((page) => callOn(page).getByText(text).waitFor())),
    /** Waits for new sound and picture at both ends, and gives the route that each took. */
    async flows() {
      const before = await reception();
      const ends = await until(async () => {
        const now = await reception();
        return (
          now.every(
            ({ sound, picture }, side) => sound > before[side].sound + 0.001 && picture > before[side].picture,
          ) && now
        );
      });
      return ends.map(({ route }) => route);
    },
  };
}
