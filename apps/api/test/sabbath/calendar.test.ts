import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { cities } from '@kosher/rules/cities';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/lib/clock';
import { paths } from '../../src/paths';
import { restingCityIds, restingUntil, windowsBetween } from '../../src/policies/sabbath';
import { supportHours } from '../../src/policies/support-hours';
import { REFERENCE_TIMES } from './reference-times';

const JERUSALEM = { cityId: 'jerusalem', rabbeinuTam: false };
const between = (from, to, observance = JERUSALEM) => windowsBetween(observance, new Date(from), new Date(to));
const command = (TZ, ...words) =>
  promisify(execFile)(process.execPath, [paths.command, 'sabbath', ...words], { env: { TZ } });

function expectReferenceTimes(cityId, windows) {
  for (const occasion of REFERENCE_TIMES[cityId].trim().split(/\s+/)) {
    const [sunset, nightfall] = occasion.split('/');
    const start = Date.parse(`${sunset}Z`) - (cityId === 'jerusalem' ? 40 : 30) * MINUTE;
    const end = Date.parse(`${nightfall}Z`) + 2 * MINUTE;
    const found = windows.find((window) => Math.abs(+new Date(window.start) - start) < DAY / 2);
    expect(Math.abs(+new Date(found.start) - Math.floor(start / MINUTE) * MINUTE), occasion).toBeLessThanOrEqual(
      MINUTE,
    );
    expect(Math.abs(+new Date(found.end) - Math.ceil(end / MINUTE) * MINUTE), occasion).toBeLessThanOrEqual(MINUTE);
  }
}

test.each(Object.keys(REFERENCE_TIMES))('%s agrees with the reference times within a minute', (cityId) => {
  expectReferenceTimes(cityId, between('2027-01-01', '2028-12-31', { cityId, rabbeinuTam: false }));
});

test('Shavuot on Friday 11 June 2027 is one window, from Thursday evening to Saturday night', () => {
  const windows = between('2027-06-07', '2027-06-16');
  expect(windows.map(({ start, end }) => [start.getUTCDate(), end.getUTCDate()])).toEqual([[10, 12]]);
  expect(supportHours(new Date('2027-06-11T09:00Z'))).toEqual({ open: false, changesAt: windows[0].end });
  expect(supportHours(new Date('2027-06-10T09:00Z'))).toEqual({ open: true, changesAt: windows[0].start });
});

test('Purim, Hanukkah, the Ninth of Av and the intermediate days are working days', () => {
  for (const day of ['2027-03-23', '2027-12-27', '2027-08-12', '2027-04-25', '2027-10-18']) {
    expect(restingUntil(JERUSALEM, new Date(`${day}T09:00Z`)), day).toBeNull();
  }
});

describe('in any city and year', () => {
  const observances = fc.record({ cityId: fc.constantFrom(...cities.map(({ id }) => id)), rabbeinuTam: fc.boolean() });
  const moments = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2200-01-01') });
  const always = (check) => fc.assert(fc.property(observances, moments, check), { seed: 5788, numRuns: 200 });

  test('windows last one to three days, in order, with a working day between them', () => {
    always((observance, from) => {
      const windows = between(from, from + 60 * DAY, observance);
      expect(windows.length).toBeGreaterThanOrEqual(8);
      for (const [index, { start, end }] of windows.entries()) {
        expect([1, 2, 3]).toContain(Math.floor((+end - +start) / DAY));
        expect((+end - +start) % DAY).toBeGreaterThan(HOUR);
        expect((+end - +start) % DAY).toBeLessThan(2 * HOUR);
        if (index > 0) expect(+start - +windows[index - 1].end).toBeGreaterThan(21 * HOUR);
      }
    });
  });

  test('a window holds its first instant and not its last, and SQL filters agree', () => {
    always((observance, from) => {
      const [{ start, end }] = between(from, from + 8 * DAY, observance);
      for (const [moment, until] of [
        [+start - 1, null],
        [+start, end],
        [+end - 1, end],
        [+end, null],
      ]) {
        expect(restingUntil(observance, new Date(moment))).toEqual(until);
      }
      expect(restingCityIds(start, observance.rabbeinuTam)).toContain(observance.cityId);
      expect(restingCityIds(end, observance.rabbeinuTam)).not.toContain(observance.cityId);
    });
  });

  test('every Saturday is covered, and Rabbeinu Tam only ever ends it later', () => {
    always(({ cityId }, from) => {
      const saturday = new Date(from + (6 - new Date(from).getUTCDay()) * DAY).setUTCHours(9);
      const [usual] = between(saturday, saturday, { cityId, rabbeinuTam: false });
      const [later] = between(saturday, saturday, { cityId, rabbeinuTam: true });
      expect(later.start).toEqual(usual.start);
      expect(+later.end).toBeGreaterThan(+usual.end);
    });
  });
});

describe('the sabbath command', () => {
  test.each(['Asia/Jerusalem', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'gives the same times on a server in %s',
    async (zone) => {
      const { stdout } = await command(zone, 'jerusalem', '2027-01-01', '2028-12-31', '--json');
      expect(stdout.trim()).toBe(JSON.stringify(between('2027-01-01', '2028-12-31T23:59Z')));
      expectReferenceTimes('jerusalem', JSON.parse(stdout));
    },
  );

  test('prints a table in Israel time', async () => {
    const { stdout } = await command('UTC', 'ashdod', '2027-06-10', '2027-06-10');
    expect(stdout).toMatch(/Thu,? 10\/06\/2027, 19:16 +Sat,? 12\/06\/2027, 20:32 +49\.3 +6 Sivan 5787/);
  });

  test.each([
    [['atlantis', '2027-01-01', '2027-01-02'], 'is not a city'],
    [['haifa', '2027-02-30', '2027-03-01'], 'is not a date'],
    [['haifa', '2027-03-02', '2027-03-01'], 'is after'],
  ])('refuses %j', async (words, cause) => {
    await expect(command('UTC', ...words)).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
  });
});
