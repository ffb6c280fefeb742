import { expect, test } from 'vitest';
import { simulate } from './simulate';

const SEEDS_A_FILE = 50;
const MESSAGES_EACH = 100;
const SIDE_BY_SIDE = 5;

/** The 200 seeds are in four files, so that they use four cores. */
export function testSeedsFrom(start: number) {
  const rounds = Array.from({ length: SEEDS_A_FILE / SIDE_BY_SIDE }, (_, round) => start + round * SIDE_BY_SIDE);
  test.for(rounds)(
    'five seeds from %i: none lost, doubled, out of order or unreadable',
    async (first, { annotate }) => {
      const seeds = Array.from({ length: SIDE_BY_SIDE }, (_, offset) => first + offset);
      const { problems, faults } = await simulate(seeds, MESSAGES_EACH);
      await annotate(JSON.stringify(faults));
      expect(problems).toEqual([]);
    },
  );
}
