import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('under seeded faults, no message is lost, doubled, out of order or unreadable', { timeout: 400_000 }, async () => {
  const { problems, faults } = await simulate([2, 3], 30);
  expect(problems).toEqual([]);
  expect(Object.keys(faults)).toEqual(expect.arrayContaining(['killServer', 'killClient', 'loseAnswer', 'addDevice']));
});
