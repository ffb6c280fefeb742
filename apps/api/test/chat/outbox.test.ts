import { randomUUID } from 'node:crypto';
import { placeMessage } from '@kosher/sdk/chat/history-changes';
import { Ledger } from '@kosher/sdk/chat/ledger';
import { blankMessage } from '@kosher/sdk/chat/records';
import { Shelf } from '@kosher/sdk/chat/shelf';
import { memoryStore } from '@kosher/sdk/storage/memory';
import type { Store } from '@kosher/sdk/storage/store';
import { CodedError } from '@kosher/types/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newChatter, startMessenger, twoFriends } from '../support/chatters';
import { makeFriends, refusalOf } from '../support/members';
import type { TestServer } from '../support/server';
import { unreliableChatter } from '../support/unreliable';
import { until } from '../support/until';
import { useServer } from './chat-server';

let server: TestServer;
useServer((started) => (server = started));

const step = fc.record({
  action: fc.constantFrom('send', 'send', 'send', 'edit', 'delete', 'offline', 'online', 'restart', 'loseAnswer'),
  which: fc.nat(),
});

test('whatever is written, changed and interrupted, both sides end with the same messages in the order written', async () => {
  const [{ member, device }, b] = await Promise.all([unreliableChatter(server), newChatter(server)]);
  await makeFriends(member, b);
  let a = device;
  const model = new Map<string, string>();
  const written = async (texts: Promise<string[]>) => (await texts).filter((text) => text !== '(gone)');

  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    for (const { action, which } of steps) {
      const text = randomUUID();
      const id = [...model.keys()].reverse()[which % 3];
      if (action === 'send') model.set((await a.queue(b, text)).id, text);
      if (action === 'edit' && id && (await refusalOf(a.actions.edit(b.id, id, text))) === 'allowed')
        model.set(id, text);
      if (action === 'delete' && id && model.delete(id)) await a.actions.deleteForBoth(b.id, id);
      if (action === 'offline') a.goOffline();
      if (action === 'online') await a.goOnline();
      if (action === 'restart') a = await a.restart();
      if (action === 'loseAnswer') a.faults.lostAnswers = 1;
    }
    await a.goOnline();
    const last = await a.say(b, 'last');
    model.set(last.id, 'last');
    await b.sees(a, last);
    expect(await written(a.texts(b))).toEqual([...model.values()]);
    expect(await written(b.texts(a))).toEqual([...model.values()]);
  });
  await fc.assert(property, { seed: 613, numRuns: 12, endOnFailure: true });
});

test('20,000 messages open with a few reads, and a full store gives up old history but never the outbox', async () => {
  const [a, b] = await twoFriends(server);
  await a.say(b, 'first');
  await Promise.all([a.stop(), b.stop()]);
  const disk = new Map<string, string>();
  for (const key of await a.store.keys('')) disk.set(key, JSON.stringify(await a.store.get(key)));
  const memory = memoryStore(disk);

  const ledger = new Ledger(new Shelf(memory), Date.now);
  await ledger.load();
  await ledger.change(async (edit) => {
    for (let seq = 2; seq <= 20_000; seq++) {
      const content = { kind: 'text' as const, text: `old ${seq}` };
      await placeMessage(edit.chat(b.id), { ...blankMessage(randomUUID(), seq), own: true, content });
    }
  });
  await server.ctx.sql.query('update conversations set last_seq = 20000 where $1 in (first_id, second_id)', [a.id]);

  const sizeOf = (values: Map<string, string>) => [...values.values()].reduce((sum, value) => sum + value.length, 0);
  let room = sizeOf(disk) + 200_000;
  let pagesRead = 0;
  const store: Store = {
    keys: memory.keys,
    get: (key) => ((pagesRead += Number(key.includes('/page/'))), memory.get(key)),
    async commit(changes) {
      const after = new Map(disk);
      await memoryStore(after).commit(changes);
      const oversized = Object.keys(changes).some((key) => (after.get(key)?.length ?? 0) > 2_000_000);
      if (oversized || sizeOf(after) > Math.max(room, sizeOf(disk))) throw new CodedError('DEVICE_FULL');
      await memory.commit(changes);
    },
  };
  const cramped = await startMessenger(a.id, a.client, store);
  cramped.goOffline();
  expect((await cramped.actions.messages(b.id)).items[0]).toMatchObject({ seq: 20_000 });
  expect(pagesRead).toBeLessThan(6);

  const queued = Array.from({ length: 100 }, (_, count) => `${count} ${'א'.repeat(3_900)}`);
  for (const text of queued) await cramped.queue(b, text);
  await cramped.stop();
  const reopened = await startMessenger(a.id, a.client, store);
  reopened.goOffline();
  const texts = await reopened.texts(b);
  expect(texts.slice(-101)).toEqual(['old 20000', ...queued]);
  expect(texts.length).toBeGreaterThan(10_000);
  expect(texts).not.toContain('first');

  room = 0;
  await until(async () => (await refusalOf(reopened.queue(b, 'no room'))) === 'DEVICE_FULL');
  expect((await reopened.texts(b)).slice(-150)).toEqual(texts.slice(-150));
});
