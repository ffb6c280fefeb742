import { afterAll, test } from 'vitest';
import { bootServer } from '../support/server';
import { expectExactCounts } from './exact-counts';

const server = await bootServer();
afterAll(() => server.stop());

test('wise and comment counts stay exact under concurrent taps and deletions', () => expectExactCounts(server));
