import { setTimeout as sleep } from 'node:timers/promises';
import { whep, whip } from '@kosher/sdk/live/signalling';
import { callEnded, callInvited, callRequests } from '@kosher/types/calls';
import { liveRoutes } from '@kosher/types/live';
import { privacyRoutes } from '@kosher/types/privacy';
import { profileRoutes } from '@kosher/types/profile';
import { cleanup } from 'node-datachannel';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMediaMtx } from '../live/mediamtx';
import { packetHost, packetViewer } from '../live/rtp-peers';
import { enter, goLive, newFriend } from '../live/stage';
import { anotherSession, stopChatters } from '../support/chatters';
import { newMember, refusalOf } from '../support/members';
import { freePort, spawnServer } from '../support/server-process';
import { until } from '../support/until';
import { friendsApart, queueDocument, receivesWhole } from './apart';
import { kept, startCoturn, startSeaweed, startShared, stopAll } from './engines';
import { relayedCall } from './relayed-call';

let shared, seaweed, mediaMtx, coturn, servers, metricsUrl;

beforeAll(async () => {
  [shared, seaweed, mediaMtx, coturn] = await Promise.all([
    startShared(),
    kept(startSeaweed()),
    kept(startMediaMtx()),
    kept(startCoturn()),
  ]);
  const settings = {
    ...shared.settings,
    TRUSTED_PROXIES: '1',
    S3_URL: seaweed.url,
    MEDIAMTX_URL: mediaMtx.url,
    TURN_URL: coturn.url,
    TURN_SECRET: coturn.secret,
  };
  const METRICS_PORT = `${await freePort()}`;
  metricsUrl = `http://127.0.0.1:${METRICS_PORT}/metrics`;
  // Together, so that they race to migrate the empty database.
  servers = await Promise.all([{ ...settings, METRICS_PORT }, settings].map((own) => kept(spawnServer(own))));
}, 300_000);
afterEach(async () => expect(await stopChatters()).toEqual([]));
afterAll(() => stopAll().then(cleanup));

test('chat and a download cross processes, and a deletion reaches sockets and files everywhere', async () => {
  const [a, b] = await friendsApart(servers);
  await b.sees(a, await a.say(b, 'שלום'));
  await a.sees(b, await b.say(a, 'שלום וברכה'));
  const document = await queueDocument(a, b, 12_000_000);
  expect(await receivesWhole(b, a, document)).toBe(true);
  const { mediaId } = document.attachment;
  expect(await seaweed.keys()).toContain(mediaId);

  const metrics = await (await fetch(metricsUrl)).text();
  expect(metrics).toMatch(/socket_events_total\{event="message:send"}/);
  expect(metrics).toMatch(/route="PUT \/friends\/:id"/);
  for (const personal of [a.id, b.id, a.username, mediaId, '127.0.0.1']) expect(metrics).not.toContain(personal);

  const elsewhere = await anotherSession({ ...a, client: b.client });
  await elsewhere.api.call(privacyRoutes.erase, { password: a.password });
  await until(() => a.client.auth.state.get().status === 'signedOut');
  expect(await refusalOf(a.call(profileRoutes.read, {}))).toBe('UNAUTHENTICATED');
  await until(async () => !(await seaweed.keys()).includes(mediaId), 90_000);
});

test('two people on different processes who call each other at once get one call', async () => {
  const pair = await Promise.all(servers.map((server) => newMember(server)));
  const lines = await Promise.all(pair.map((member) => member.connect()));
  onTestFinished(() => lines.forEach((line) => line.stop()));
  const [rings, endings] = [callInvited, callEnded].map((event) => pair.map((member) => member.collect(event)));

  const replies = await Promise.all(
    lines.map((line, side) => line.request(callRequests.invite, { calleeId: pair[1 - side].id, video: false })),
  );
  expect(replies.map(({ call }) => call.state).sort()).toEqual(['active', 'ringing']);
  expect(replies[0].call.id).toBe(replies[1].call.id);
  await lines[0].request(callRequests.end, { id: replies[0].call.id });
  await until(() => endings.every((heard) => heard.length === 1));
  expect(rings.flat()).toHaveLength(1);
});

test('two browsers that can reach only coturn hear and see each other, and again after it has crashed', async () => {
  const call = await relayedCall(servers);
  await call.bothSee('Connected');
  expect(await call.flows()).toEqual(['relay', 'relay']);

  await coturn.halt();
  await call.bothSee('Reconnecting');
  await coturn.resume();
  await call.bothSee('Connected');
  expect(await call.flows()).toEqual(['relay', 'relay']);
});

test('a broadcast through MediaMTX reaches a viewer on the other process, and their heart and comment come back', async () => {
  const { id, host } = await goLive(await newMember(servers[0]));
  const feed = await packetHost(whip(host.client.api, id));
  const viewer = await enter(await newFriend(servers[1], host), id);
  // MediaMTX offers a feed once it has seen its first packets.
  const watching = await until(() =>
    packetViewer(whep(viewer.client.api, id, viewer.seated().seatId)).catch((error) =>
      error.code === 'LIVE_NO_FEED' ? sleep(500) : Promise.reject(error),
    ),
  );
  onTestFinished(() => {
    for (const peer of [feed, watching]) peer.close();
    for (const { client } of [host, viewer]) client.realtime.stop();
  });
  await until(() => watching.got.audio.length > 0 && watching.got.video.length > 0);

  viewer.room.hearts.tap();
  await viewer.say('יישר כוח');
  await until(() => host.room.hearts.shown.get() === 1 && host.bodies().includes('יישר כוח'));
  await host.call(liveRoutes.end, { id });
  await until(() => viewer.outcome() !== 'seated');
  expect(viewer.outcome()).toBe('ended');
});

test('/health names the engine that is down', async () => {
  const health = async () => {
    const reply = await fetch(`${servers[1].url}/health`);
    return [reply.status, await reply.json()];
  };
  expect(await health()).toEqual([200, { status: 'ok', database: 'ok', media: 'ok', redis: 'ok' }]);
  await seaweed.halt();
  expect(await health()).toEqual([503, { status: 'down', database: 'ok', media: 'down', redis: 'ok' }]);
});

test('behind a proxy, guesses are counted across processes by the real address, and lock out nobody else', async () => {
  const [target, neighbour] = await Promise.all(servers.map((server) => newMember(server)));
  async function signIn(side, address, username, password) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    const body = JSON.stringify({ username, password });
    return (await fetch(`${servers[side].url}/api/v1/auth/login`, { method: 'POST', headers, body })).status;
  }
  const [filter, home] = ['192.0.2.1', '192.0.2.2'];
  for (let guess = 0; guess < 10; guess++)
    expect(await signIn(guess % 2, filter, target.username, 'a wrong guess')).toBe(401);
  expect(await signIn(0, `${home}, ${filter}`, target.username, 'a wrong guess')).toBe(429);
  expect(await signIn(0, filter, neighbour.username, neighbour.password)).toBe(200);
  expect(await signIn(1, home, target.username, target.password)).toBe(200);
});
