import { expect, type Page } from '@playwright/test';

/** Records each peer connection that the page makes from its next load on, so that flows can read its statistics. */
export const trackPeers = (page: Page) =>
  page.addInitScript(() => {
    const peers: RTCPeerConnection[] = [];
    const RTCPeerConnection = new Proxy(window.RTCPeerConnection, {
      construct: (Peer, [configuration]) => peers[peers.push(new Peer(configuration)) - 1] as RTCPeerConnection,
    });
    Object.assign(window, { peers, RTCPeerConnection });
  });

export function liveOn(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const box = page.getByRole('textbox', { name: /^(Comment|תגובה)$/ });
  const comment = (text: string) => page.getByTestId('live-comments').getByRole('button').filter({ hasText: text });

  /** What the page's open connection has decoded. `inStep` means that both tracks have the host's clock. */
  const decoded = () =>
    page.evaluate(async () => {
      const { peers } = window as unknown as { peers: RTCPeerConnection[] };
      const peer = peers.findLast(({ connectionState }) => connectionState === 'connected');
      const stats = [...((await peer?.getStats())?.values() ?? [])];
      const inbound = (kind: string) => stats.find((entry) => entry.type === 'inbound-rtp' && entry.kind === kind);
      return {
        peer: peer ? peers.indexOf(peer) : -1,
        frames: Number(inbound('video')?.framesDecoded ?? 0),
        sound: Number(inbound('audio')?.totalAudioEnergy ?? 0),
        inStep: stats.filter(({ type }) => type === 'remote-outbound-rtp').length === 2,
      };
    });

  return {
    button,
    box,
    comment,
    decoded,
    figure: (name: string) => page.getByRole('img', { name, exact: true }),
    async seesAndHears() {
      await expect.poll(async () => (await decoded()).frames).toBeGreaterThan(5);
      await expect.poll(async () => (await decoded()).sound).toBeGreaterThan(0);
    },
    async start(title: string) {
      await page.getByRole('textbox', { name: 'Title' }).fill(title);
      await button('Start broadcast').click();
      await expect(button('End')).toBeVisible();
    },
    async say(text: string) {
      await box.fill(text);
      await box.press('Enter');
      await expect(box).toHaveValue('');
    },
    async onComment(text: string, action: string) {
      await comment(text).last().click();
      await page.getByRole('dialog').getByRole('button', { name: action }).click();
    },
  };
}
