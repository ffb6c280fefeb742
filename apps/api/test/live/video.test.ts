import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { whep, whip } from '@kosher/sdk/live/signalling';
import { liveRoutes } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { peopleRoutes } from '@kosher/types/people';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { resendRequest, sequenceOf, SOURCE_OF, sourceOf } from '../../src/lib/live/forwarder/rtp';
import { newMember, refusalOf } from '../support/members';
import { bootServer, type TestServer } from '../support/server';
import { until } from '../support/until';
import { offeringPeer, packetHost, packetViewer } from './rtp-peers';
import { enter, goLive, newFriend } from './stage';

let server: TestServer;
beforeAll(async () => void (server = await bootServer()));
afterAll(() => server.stop());

function closedAfter<Peer extends { close(): void }>(peer: Peer) {
  onTestFinished(() => peer.close());
  return peer;
}

/** Waits until these viewers get nothing while `progress` rises by 20 packets. */
function fallSilent(viewers: { got: { audio: Buffer[]; video: Buffer[] } }[], progress: () => number) {
  const received = () => viewers.reduce((sum, { got }) => sum + got.audio.length + got.video.length, 0);
  return until(async () => {
    const [before, start] = [received(), progress()];
    await until(() => progress() > start + 20);
    return received() === before;
  }, 15_000);
}

async function onAir() {
  const { id, host } = await goLive(await newMember(server));
  const feed = closedAfter(await packetHost(whip(host.client.api, id)));
  async function watch(withVideo = true, reroute = (answer: string) => answer) {
    const viewer = await enter(await newFriend(server, host), id);
    const exchange = whep(viewer.client.api, id, viewer.seated().seatId);
    const peer = closedAfter(await packetViewer(async (offer) => reroute(await exchange(offer)), withVideo));
    await until(() => peer.got.audio.length > 0 && (!withVideo || peer.got.video.length > 0));
    return { ...viewer, peer, got: peer.got };
  }
  return { id, host, feed, watch };
}

test('a friend gets sound, picture and the reports that keep them in step; a stranger is refused three ways', async () => {
  const { id, host, feed, watch } = await onAir();
  const [viewer, listener] = [await watch(), await watch(false)];

  const [packet = Buffer.alloc(0)] = viewer.got.video;
  expect(packet.readUInt8(1) & 0x7f).toBe(viewer.peer.payloadTypes.video);
  expect(packet.subarray(14)).toEqual(Buffer.alloc(186, sequenceOf(packet) & 0xff));
  await until(() => new Set(viewer.got.reports.map(sourceOf)).size === 2);
  for (const report of viewer.got.reports) expect(report.readUInt32BE(16)).toBe(report.readUInt32BE(12) * 1_800);
  await until(() => feed.keyframeRequests > 0);
  expect(listener.got.video).toEqual([]);

  const stranger = await newMember(server);
  const socket = await stranger.connect();
  expect(await refusalOf(stranger.call(liveRoutes.read, { id }))).toBe('NOT_FOUND');
  expect(await refusalOf(socket.request(liveEvents.join, { id }))).toBe('NOT_FOUND');
  expect(await refusalOf(packetViewer(whep(stranger.client.api, id)))).toBe('NOT_FOUND');
  expect(await refusalOf(packetViewer(whep(stranger.client.api, id, viewer.seated().seatId)))).toBe('NOT_FOUND');
  expect((await stranger.call(liveRoutes.list, {})).items).toEqual([]);

  const unseated = await newFriend(server, host);
  expect(await refusalOf(packetViewer(whep(unseated.client.api, id)))).toBe('LIVE_NOT_JOINED');
  expect(await refusalOf(whip(viewer.client.api, id)(closedAfter(offeringPeer('SendOnly')).offer))).toBe('NOT_FOUND');

  const { offer } = closedAfter(offeringPeer('RecvOnly'));
  const post = whep(viewer.client.api, id);
  for (const bad of ['', 'hello', offer.replace(/opus/i, 'PCMU'), offer.replace(/a=ice-ufrag.*\r\n/g, '')]) {
    expect(await refusalOf(post(bad))).toBe('LIVE_BAD_OFFER');
  }
  expect(await refusalOf(post('a'.repeat(40_000)))).toBe('TOO_LARGE');
});

test('a packet lost on the way from the host, or on the way to a viewer, is sent again', async () => {
  const { feed, watch } = await onAir();
  const relay = closedAfter(createSocket('udp4').bind(0, '127.0.0.1'));
  await once(relay, 'listening');
  const route = { server: 0, viewer: 0, dropNext: false, dropped: -1 };
  relay.on('message', (packet, { port }) => {
    if (port !== route.server) route.viewer = port;
    const isPicture = port === route.server && packet.readUInt8(0) === 0x80 && sourceOf(packet) === SOURCE_OF.video;
    if (route.dropNext && isPicture && packet.length > 200)
      Object.assign(route, { dropNext: false, dropped: sequenceOf(packet) });
    else relay.send(packet, port === route.server ? route.viewer : route.server, '127.0.0.1');
  });
  const viewer = await watch(true, (answer) =>
    answer.replace(
      /(?<=127\.0\.0\.1 )\d+(?= typ)/g,
      (port) => ((route.server = Number(port)), `${relay.address().port}`),
    ),
  );
  const has = (sequence: number) => viewer.got.video.some((packet) => sequenceOf(packet) === sequence);

  const withheld = (feed.sequence + 2) & 0xffff;
  feed.withhold.add(withheld);
  await until(() => has(withheld));

  route.dropNext = true;
  await until(() => route.dropped >= 0);
  expect(has(route.dropped)).toBe(false);
  viewer.peer.video?.sendMessageBinary(resendRequest(SOURCE_OF.video, [route.dropped]));
  await until(() => has(route.dropped));
});

test('a ban, an unfriending, a block and the end each cut the picture', async () => {
  const { id, host, feed, watch } = await onAir();
  const [banned, unfriended, blocked, loyal] = [await watch(), await watch(), await watch(), await watch()];
  await host.room.restrict(banned.id, 'banned');
  await host.call(peopleRoutes.unfriend, { id: unfriended.id });
  await blocked.call(peopleRoutes.block, { id: host.id });

  const cut = [banned, unfriended, blocked];
  await fallSilent(cut, () => loyal.got.video.length);
  await expect
    .poll(() => cut.map((viewer) => viewer.outcome()), { timeout: 30_000 })
    .toEqual(['LIVE_BANNED', 'NOT_FOUND', 'NOT_FOUND']);
  expect(await refusalOf(packetViewer(whep(banned.client.api, id)))).toBe('LIVE_BANNED');

  await host.call(liveRoutes.end, { id });
  await fallSilent([loyal], () => feed.sent);
});

test('when the forwarder dies the API carries on, and the next feed starts another', async () => {
  const { id, host, watch } = await onAir();
  const viewer = await watch();
  const { forwarderPid } = server.logs.map((line) => JSON.parse(line)).findLast((entry) => entry.forwarderPid);
  process.kill(forwarderPid, 'SIGKILL');
  await until(() => server.logs.some((line) => line.includes('forwarder stopped')));

  await viewer.say('still here');
  const lostFeed = viewer.seated().stage.feedId;
  closedAfter(await packetHost(whip(host.client.api, id)));
  await until(() => viewer.seated().stage.feedId !== lostFeed);
  const { got } = closedAfter(await packetViewer(whep(viewer.client.api, id)));
  await until(() => got.video.length > 0);
  expect(got.audio.length + got.video.length).toBeGreaterThan(0);
});
