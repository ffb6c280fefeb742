import { and, eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { envelopes } from '../../src/db/schema/chat';
import { devices } from '../../src/db/schema/keys';
import { stopChatters } from '../support/chatters';
import { bootServer, type TestServer } from '../support/server';

/** One server for the file. A test fails if any device's background work did. */
export function useServer(started: (server: TestServer) => void) {
  let server: TestServer;
  beforeAll(async () => started((server = await bootServer())));
  afterEach(async () => expect(await stopChatters()).toEqual([]));
  afterAll(() => server.stop());
}

export async function envelopeCount(server: TestServer, userId: string, kind: 'device' | 'vault') {
  const rows = await server.ctx.db
    .select({ position: envelopes.position })
    .from(envelopes)
    .innerJoin(devices, eq(devices.id, envelopes.deviceId))
    .where(and(eq(devices.userId, userId), eq(devices.kind, kind)));
  return rows.length;
}
