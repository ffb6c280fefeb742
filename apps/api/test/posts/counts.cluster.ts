import { afterAll, test } from 'vitest';
import { startPostgres } from '../support/postgres';
import { bootServer } from '../support/server';
import { expectExactCounts } from './exact-counts';

// The embedded database runs one transaction at a time. Only here do they truly overlap.
const postgres = await startPostgres();
const server = await bootServer({ DATABASE_URL: postgres.url });
afterAll(async () => {
  await server.stop();
  await postgres.stop();
});

test('counts stay exact on PostgreSQL', { repeats: 4 }, () => expectExactCounts(server));
