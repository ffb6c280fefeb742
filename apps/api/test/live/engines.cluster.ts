import { whep, whip } from '@kosher/sdk/live/signalling';
import { liveRoutes } from '@kosher/types/live';
import { expect, onTestFinished, test } from 'vitest';
import { startShared, stopAll } from '../cluster/engines';
import { newMember, refusalOf } from '../support/members';
import { spawnServer } from '../support/server-process';
import { until } from '../support/until';
import { startMediaMtx } from './mediamtx';
import { packetHost, packetViewer } from './rtp-peers';
import { enter, goLive, newFriend } from './stage';

test('two API processes on the standard engines agree on viewers, hearts and comments, and either can cut the picture', async () => {
  const [shared, mediaMtx] = [await startShared(), await startMediaMtx()];
  const settings = { ...shared.settings, MEDIAMTX_URL: mediaMtx.url };
  const servers = [await spawnServer(settings), await spawnServer(settings)] as const;
  onTestFinished(async () => {
    for (const running of [...servers, mediaMtx]) await running.stop();
    await stopAll();
  });

  const { id, host } = await goLive(await newMember(servers[0]));
  const viewers = [];
  for (const server of [...servers, ...servers, ...servers])
    viewers.push(await enter(await newFriend(server, host), id));
  const everyone = [host, ...viewers];
  await Promise.all(
    viewers.map(async (viewer, at) => {
      for (let tap = 0; tap < 25; tap++) viewer.room.hearts.tap();
      await Promise.all([0, 1, 2].map((turn) => viewer.say(`${at}.${turn}`)));
    }),
  );
  await until(() => everyone.every(({ room, bodies }) => room.hearts.shown.get() === 150 && bodies().length === 18));
  for (const { bodies } of viewers) expect(bodies()).toEqual(host.bodies());
  await until(() => everyone.every(({ seated }) => seated().viewers === 6));
  expect(await host.call(liveRoutes.read, { id })).toMatchObject({ heartCount: 150, viewerCount: 6 });

  const feed = await packetHost(whip(host.client.api, id));
  onTestFinished(feed.close);
  const far = await enter(await newFriend(servers[1], host), id);
  const peer = await until(() => packetViewer(whep(far.client.api, id)).catch(() => undefined));
  onTestFinished(() => peer?.close());
  const received = () => Math.min(peer?.got.audio.length ?? 0, peer?.got.video.length ?? 0);
  await until(() => received() > 10);

  await host.room.restrict(far.id, 'banned');
  await until(async () => {
    const [before, start] = [received(), feed.sent];
    await until(() => feed.sent > start + 25);
    return received() === before;
  }, 15_000);
  await until(() => far.outcome() === 'LIVE_BANNED');
  expect(await refusalOf(packetViewer(whep(far.client.api, id)))).toBe('LIVE_BANNED');
  expect(await refusalOf(far.say('still here?'))).toBe('LIVE_BANNED');
});
