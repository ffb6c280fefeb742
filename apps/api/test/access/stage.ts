import { afterAll } from 'vitest';
import { stopChatters } from '../support/chatters';
import { bootServer } from '../support/server';
import { newCast } from './cast';
import { chatFixtures } from './chat-fixtures';
import { knockOn, type Door, type Knock } from './doors';
import { liveFixtures } from './live-fixtures';
import { publicFixtures } from './public-fixtures';

/** A server with the cast on it, for the length of a test file. Rate limits are tested elsewhere. */
export async function setStage() {
  const server = await bootServer({ RATE_LIMIT_FACTOR: '1000' });
  afterAll(async () => {
    await stopChatters();
    await server.stop();
  });
  const cast = await newCast(server);
  return {
    server,
    cast,
    fixtures: { ...publicFixtures(cast, server), ...chatFixtures(cast, server), ...liveFixtures(cast, server) },
    knock: (who: Parameters<typeof knockOn>[1], door: Door, knock: Knock) => knockOn(server.url, who, door, knock),
  };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;
