import { Phone } from '@kosher/sdk/calls/phone';
import { callRequests } from '@kosher/types/calls';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { newMember } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

let server;
beforeAll(async () => void (server = await bootServer()));
afterAll(() => server.stop());

/** Enough of a peer connection to follow the negotiation. The browser flows use the real one. */
class StandInPeer extends EventTarget {
  connectionState = 'new';
  signalingState = 'stable';
  localDescription = null;
  remoteDescription = null;
  createDataChannel = () => new EventTarget();
  addTransceiver = () => undefined;
  getTransceivers = () => [];
  createOffer = async () => ({ type: 'offer', sdp: 'an offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'an answer' });
  close = () => undefined;

  async setLocalDescription(description) {
    this.localDescription = description;
    this.dispatchEvent(new Event('icecandidate'));
    this.settle();
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    this.settle();
  }

  settle() {
    this.signalingState = this.remoteDescription ? 'stable' : 'have-local-offer';
    if (!this.localDescription || !this.remoteDescription) return;
    this.connectionState = 'connected';
    this.dispatchEvent(new Event('connectionstatechange'));
  }
}

const handsets = new Map();

async function handset(overrides = {}) {
  const member = await newMember(server);
  await member.connect();
  const state = { open: new Set(), opened: [], lines: [], sent: [], signalsToLose: 0 };
  async function open(kind) {
    const track = { kind, enabled: true };
    state.open.add(track);
    state.opened.push(kind);
    return track;
  }
  const phone = new Phone({
    client: member.client,
    userId: member.id,
    devices: {
      createPeer: () => new StandInPeer(),
      openMicrophone: () => open('audio'),
      openCamera: () => open('video'),
      releaseTrack: (track) => state.open.delete(track),
      ...overrides,
    },
    async sendSignal(peerId, signal) {
      state.sent.push(signal);
      if (state.signalsToLose-- <= 0) handsets.get(peerId).receiveSignal(member.id, signal);
    },
    writeCallLine: async (_peerId, line) => state.lines.push(line),
  });
  handsets.set(member.id, phone);
  const stop = phone.start();
  onTestFinished(() => {
    stop();
    member.client.realtime.stop();
  });
  const reaches = (phase) => until(() => phone.current.get()?.phase === phase && phone.current.get());
  return Object.assign(state, member, { phone, reaches });
}

const pair = (overrides?) => Promise.all([handset(), handset(overrides)]);

test('two people who call each other at once get one call, and only the one who chose video has a camera on', async () => {
  const [a, b] = await pair();
  await Promise.all([a.phone.place(b, true), b.phone.place(a, false)]);
  const [ofA, ofB] = await Promise.all([a.reaches('connected'), b.reaches('connected')]);
  expect(ofA.id).toBe(ofB.id);
  expect([a.opened, b.opened]).toEqual([['audio', 'video'], ['audio']]);

  ofB.hangUp();
  expect((await a.reaches('over')).view.get().outcome).toBe('ended');
  expect([...a.lines, ...b.lines]).toMatchObject([{ callId: ofA.id, outcome: 'ended' }]);
  expect([...a.open, ...b.open]).toEqual([]);
});

test('a lost offer is repeated, and one from another call, another person or the past is ignored', async () => {
  const [a, b] = await pair();
  a.signalsToLose = 1;
  await a.phone.place(b, false);
  const call = await b.reaches('incoming');
  expect(b.opened).toEqual([]);
  await call.answer(false);

  const offer = { ...(await until(() => a.sent[0])), round: 9 };
  b.phone.receiveSignal(a.id, { ...offer, callId: crypto.randomUUID() });
  b.phone.receiveSignal(crypto.randomUUID(), offer);
  b.phone.receiveSignal(a.id, { ...offer, expiresAt: 1 });
  b.phone.receiveSignal(a.id, 'nonsense');
  await a.reaches('connected');
  expect(b.sent.map(({ round }) => round)).not.toContain(9);
});

test('a refused microphone leaves the call ringing, to be declined', async () => {
  const refusal = new Error('refused');
  const [a, b] = await pair({ openMicrophone: () => Promise.reject(refusal) });
  await a.phone.place(b, false);
  const call = await b.reaches('incoming');
  await call.answer(false);
  expect(call.view.get()).toMatchObject({ phase: 'incoming', problem: refusal });
  call.hangUp();
  expect((await a.reaches('over')).view.get().outcome).toBe('declined');
  expect(a.lines).toMatchObject([{ outcome: 'declined', durationSec: 0 }]);
  expect(b.phone.current.get()).toBeNull();
});

test('a device that connects during the ringing rings, and a hang-up made offline is sent on its return', async () => {
  const [a, b] = await pair();
  b.client.realtime.stop();
  await b.phone.place(a, false);
  expect(b.phone.current.get().view.get()).toMatchObject({ outcome: 'notPlaced', problem: { code: 'OFFLINE' } });

  await a.phone.place(b, false);
  await b.connect();
  await (await b.reaches('incoming')).answer(false);
  const call = await b.reaches('connected');
  b.client.realtime.stop();
  call.hangUp();
  await b.connect();
  expect((await a.reaches('over')).view.get().outcome).toBe('ended');
});

test('hanging up while the microphone is still opening places no call and leaves nothing on', async () => {
  const track = { kind: 'audio' };
  const released = [];
  let allow;
  const [a, b] = await pair({
    openMicrophone: () => new Promise((resolve) => (allow = () => resolve(track))),
    releaseTrack: (held) => released.push(held),
  });
  const placing = b.phone.place(a, true);
  b.phone.current.get().hangUp();
  allow();
  await placing;
  expect([released, b.opened]).toEqual([[track], []]);
  expect(await a.client.realtime.request(callRequests.ringing, {})).toBeNull();
});
