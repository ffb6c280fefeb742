// Hermes has neither crypto.subtle nor WebAssembly. This runs the same suites again without them.
import { afterAll, describe, expect, it, vi } from 'vitest';

const getRandomValues = crypto.getRandomValues.bind(crypto);
vi.stubGlobal('crypto', { getRandomValues });
vi.stubGlobal('WebAssembly', undefined);
vi.stubGlobal('CryptoKey', undefined);
afterAll(() => vi.unstubAllGlobals());

describe('without crypto.subtle or WebAssembly', async () => {
  it('has neither', () => {
    expect([crypto.subtle, globalThis.WebAssembly]).toEqual([undefined, undefined]);
  });
  await import('./lane.test');
  await import('./device-list.test');
  await import('./secrets.test');
});
