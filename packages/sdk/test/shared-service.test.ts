import { CodedError } from '@kosher/types/errors';
import { expect, test, vi } from 'vitest';
import { Observable } from '../src/observable';
import { SharedService } from '../src/tabs/shared-service';

function browser() {
  const listeners = new Set();
  return (tabId) =>
    new SharedService(
      {
        post(message) {
          const copy = structuredClone(message);
          setImmediate(() => [...listeners].forEach((other) => other.tabId !== tabId && other.listener(copy)));
        },
        listen(listener) {
          const entry = { tabId, listener };
          listeners.add(entry);
          return () => listeners.delete(entry);
        },
      },
      tabId,
    );
}

function notebook(lines = []) {
  const written = new Observable(lines);
  return {
    written,
    views: { lines: () => written },
    actions: {
      write: async (line) => written.set([...written.get(), line]),
      refuse: () => Promise.reject(new CodedError('TOO_LONG', { limit: 3 })),
      hang: vi.fn(() => new Promise(() => undefined)),
    },
    events: { wrote: (listener) => written.subscribe(() => listener(written.get().at(-1))) },
  };
}

test('a second tab calls, watches and hears through the owner', async () => {
  const openTab = browser();
  const [first, second] = [openTab('first'), openTab('second')];
  const heard = [];
  second.on('wrote', (line) => heard.push(line));
  second.view('lines').subscribe(() => undefined);
  const early = second.actions.write('before any owner');
  first.own(notebook());
  await early;
  await first.actions.write('from the owner');

  await expect.poll(second.view('lines').get).toEqual(['before any owner', 'from the owner']);
  await expect.poll(() => heard).toEqual(['before any owner', 'from the owner']);
  await expect(second.actions.refuse()).rejects.toMatchObject({ code: 'TOO_LONG', details: { limit: 3 } });
});

test('after a takeover, a call that never arrived runs once and one that may have run is not repeated', async () => {
  const openTab = browser();
  const [first, second, third] = ['first', 'second', 'third'].map(openTab);
  const before = notebook();
  first.own(before);
  third.view('lines').subscribe(() => undefined);
  const doubtful = third.actions.hang().catch((error) => error.code);
  await third.actions.write('one');

  first.close();
  const missed = third.actions.write('two');
  const after = notebook(before.written.get());
  second.own(after);
  await missed;

  expect(await doubtful).toBe('UNAVAILABLE');
  expect(after.actions.hang).not.toHaveBeenCalled();
  await expect.poll(third.view('lines').get).toEqual(['one', 'two']);
});
