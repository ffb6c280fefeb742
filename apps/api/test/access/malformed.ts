// Seeded bad input to every route and event. MALFORMED_RUNS and MALFORMED_SEED give a longer or another search.
import { randomUUID } from 'node:crypto';
import { TUS_VERSION } from '@kosher/types/media';
import { profileRoutes } from '@kosher/types/profile';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { doors, type Door, type Knock } from './doors';
import { garbledInputs, garbledOffers, oddText } from './garble';
import type { Stage } from './stage';

const numRuns = Number(process.env.MALFORMED_RUNS ?? 14);
const firstSeed = Number(process.env.MALFORMED_SEED ?? 5787);

const sample = <Value>(door: Door, values: fc.Arbitrary<Value>, times = 1) =>
  fc.sample(values, {
    numRuns: numRuns * times,
    seed: firstSeed + Buffer.from(door.label).reduce((sum, byte) => sum + byte, 0),
  });

function doorOf(label: string) {
  const door = doors.find((entry) => entry.label === label);
  if (!door) throw new Error(`There is no ${label}.`);
  return door;
}

export function testMalformedInput({ server, cast, fixtures, knock }: Stage) {
  const callerOf = ({ access }: Door) => (access === 'staff' ? cast.moderator : cast.owner);

  /** The newest id in each table. */
  async function realIds() {
    const { rows } = await server.ctx.db.execute<{ name: string }>(
      sql`select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`,
    );
    const newest = rows.map(({ name }) => `(select id from ${name} order by id desc limit 1)`).join(' union all ');
    return (await server.ctx.sql.query<{ id: string }>(newest)).map(({ id }) => id);
  }

  async function expectNoFailure(door: Door, knocks: Knock[]) {
    const failures = [];
    for (const attempt of knocks) {
      const { status, outcome } = await knock(callerOf(door), door, attempt);
      if (status >= 500 || outcome === 'RATE_LIMITED')
        failures.push({ outcome, sent: JSON.stringify(attempt).slice(0, 1_500) });
    }
    expect(failures).toEqual([]);
  }

  async function withFixture(door: Door, use: (base: Knock) => Promise<void>) {
    const fixture = fixtures[door.label];
    try {
      await use((await fixture?.make(cast.owner)) ?? {});
    } finally {
      await fixture?.tidy?.(cast.owner);
    }
  }

  it.each(['POST /lives/:id/whep', 'POST /lives/:id/whip'])('%s outlasts garbled offers', (label) => {
    const door = doorOf(label);
    return withFixture(door, async (base) => {
      const offers = sample(door, garbledOffers(String(base.body)), 6);
      await expectNoFailure(
        door,
        offers.map((body) => ({ ...base, body })),
      );
      expect((await knock(cast.owner, door, base)).outcome).toBe('allowed');
    });
  });

  it.each(['POST /media/uploads', 'PATCH /media/uploads/:key', 'POST /media'])(
    '%s outlasts garbled headers',
    (label) => {
      const door = doorOf(label);
      const sound = {
        'tus-resumable': TUS_VERSION,
        'upload-length': '10',
        'content-type': 'multipart/form-data; boundary=b',
      };
      const names = fc.constantFrom(
        ...Object.keys(sound),
        'upload-offset',
        'upload-metadata',
        'upload-defer-length',
        'content-encoding',
      );
      return withFixture(door, (base) => {
        const knocks = sample(door, fc.tuple(names, oddText), 3).map(([name, odd]) => {
          const encoded = Buffer.from(odd).toString('base64');
          const value = name === 'upload-metadata' ? `name ${encoded}` : odd.replace(/[^ -~]/g, 'x');
          const body = `--b\r\ncontent-disposition: form-data; name="file"; filename="${odd}"\r\n\r\n${odd}\r\n--b--`;
          return { ...base, body, headers: { ...(base.headers ?? sound), [name]: value } };
        });
        return expectNoFailure(door, knocks);
      });
    },
  );

  // Those with fixtures go first, since the rest may block, delete or suspend what the fixtures need.
  const turnOf = ({ label, access }: Door) => (label in fixtures ? 0 : access === 'staff' ? 2 : 1);

  it.each(doors.toSorted((a, b) => turnOf(a) - turnOf(b)))('$label outlasts garbled input', (door) =>
    withFixture(door, async (base) => {
      const ids = [randomUUID(), cast.owner.id, ...(await realIds()).filter((id) => id !== cast.moderator.id)];
      const inputs = sample(door, garbledInputs(door.input, ids, base.input));
      await expectNoFailure(
        door,
        inputs.map((input) => ({ ...base, input })),
      );
    }),
  );

  it('has logged no error, and still serves both callers', async () => {
    expect(server.logs.filter((line) => JSON.parse(line).level >= 50 || line.includes('forwarder stopped'))).toEqual(
      [],
    );
    for (const { call, id } of [cast.owner, cast.moderator])
      expect(await call(profileRoutes.read, {})).toMatchObject({ id });
  });
}
