import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { moderationRoutes } from '@kosher/types/moderation';
import { notificationRoutes } from '@kosher/types/notifications';
import { privacyRoutes } from '@kosher/types/privacy';
import { staffRoutes } from '@kosher/types/staff';
import { URI } from 'otpauth';
import { afterAll, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock';
import { newMember, newModerator, PASSWORD, refusalOf } from '../support/members';
import { bootServer } from '../support/server';

const server = await bootServer({ CONTROLLER_NAME: 'The Community' });
afterAll(() => server.stop());

const staffCall = (member) => refusalOf(member.call(staffRoutes.corrections, {}));
const bell = async (member) => (await member.call(notificationRoutes.list, {})).items;

async function enrolled() {
  const member = await newMember(server);
  await server.command('grant-moderator', member.username);
  const totp = URI.parse((await member.call(staffRoutes.enrol, { password: PASSWORD })).uri);
  const code = () => totp.generate({ timestamp: server.clock.now().getTime() });
  return { ...member, code, verify: (typed = code()) => refusalOf(member.call(staffRoutes.verify, { code: typed })) };
}

describe('staff sign-in', () => {
  test('needs a fresh code, and ends when idle or revoked', async () => {
    const staff = await enrolled();
    expect(await staffCall(staff)).toBe('SECOND_FACTOR_REQUIRED');
    const used = staff.code();
    expect([await staff.verify(used), await staffCall(staff)]).toEqual(['allowed', 'allowed']);
    expect(await staff.verify(used)).toBe('WRONG_STAFF_CODE');
    expect(await refusalOf(staff.call(staffRoutes.enrol, { password: PASSWORD }))).toBe('ALREADY_ENROLLED');

    for (const [idle, outcome] of [
      [14, 'allowed'],
      [14, 'allowed'],
      [16, 'SECOND_FACTOR_REQUIRED'],
    ]) {
      server.clock.advance(idle * MINUTE);
      expect(await staffCall(staff)).toBe(outcome);
    }
    expect(await staff.verify(staff.code().replace(/.../, '$& '))).toBe('allowed');
    await server.command('revoke-moderator', staff.username);
    expect(await staffCall(staff)).toBe('FORBIDDEN');
  });

  test('locks after five wrong codes', async () => {
    const staff = await enrolled();
    for (let guess = 0; guess < 5; guess++) expect(await staff.verify('1')).toBe('WRONG_STAFF_CODE');
    expect(await staff.verify()).toBe('STAFF_LOCKED');
    server.clock.advance(16 * MINUTE);
    expect(await staff.verify()).toBe('allowed');
  });

  test('is closed to members', async () => {
    expect(await refusalOf((await newMember(server)).call(staffRoutes.enrol, { password: PASSWORD }))).toBe(
      'FORBIDDEN',
    );
  });
});

test('a correction request is answered with a reason, alerts staff when overdue, and shows who looked', async () => {
  const [member, staff] = [await newMember(server), await newModerator(server, { displayName: 'המפקח' })];
  const { id } = await member.call(privacyRoutes.askCorrection, { text: 'תאריך ההצטרפות שגוי' });
  await staff.call(notificationRoutes.markRead, {});
  await server.travel(29 * DAY);
  expect(await bell(staff)).toMatchObject([{ targetId: id, read: true }]);
  await server.travel(2 * DAY);
  expect(await bell(staff)).toMatchObject([{ targetId: id, read: false }]);
  expect((await member.call(privacyRoutes.staffVisits, {})).items).toEqual([]);

  expect((await staff.call(staffRoutes.corrections, {})).items).toMatchObject([{ id, from: { id: member.id } }]);
  expect(await refusalOf(staff.call(staffRoutes.answerCorrection, { id, state: 'refused', answer: ' ' }))).toBe(
    'INVALID_INPUT',
  );
  await staff.call(staffRoutes.answerCorrection, { id, state: 'refused', answer: 'התאריך נכון' });
  expect((await member.call(privacyRoutes.corrections, {})).items).toMatchObject([
    { state: 'refused', answer: 'התאריך נכון' },
  ]);
  expect((await member.call(privacyRoutes.staffVisits, {})).items).toMatchObject(
    Array(2).fill({ staffName: 'המפקח', purpose: 'privacy' }),
  );
});

test('an incident drill gives the report, the list of people and the notice', async () => {
  const [hit, spared] = [await newMember(server, { displayName: '=1+1' }), await newMember(server)];
  const out = join(server.dataDir, 'drill');
  const drill = (users) =>
    server.command(
      'incident',
      '--title',
      'Lost disk',
      '--description',
      'A disk left the building.',
      '--severe',
      '--users',
      users,
      '--out',
      out,
    );
  expect((await drill('nobody')).err).toContain('do not exist: nobody');
  await drill(`${hit.username.toUpperCase()}, `);

  const [list, report] = await Promise.all(
    (await readdir(out)).sort().map((name) => readFile(join(out, name), 'utf8')),
  );
  expect(report).toMatch(/The Community[^]*People affected: 1[^]*A disk left the building/);
  expect(list).toContain(`${hit.id},${hit.username},'=1+1`);
  expect(await bell(hit)).toMatchObject([{ kind: 'privacy', targetType: 'incident' }]);
  expect((await hit.call(privacyRoutes.incidents, {})).items).toMatchObject([{ title: 'Lost disk' }]);
  expect((await spared.call(privacyRoutes.incidents, {})).items).toEqual([]);
});

describe('the access log', () => {
  const verify = () => server.command('verify-log');

  test('records a denial, and is trimmed after 24 months without breaking', async () => {
    const member = await newMember(server);
    await staffCall(member);
    const entries = () =>
      server.ctx.sql.query('select action, allowed from access_log where actor_id = $1', [member.id]);
    await server.travel(729 * DAY);
    expect(await entries()).toEqual([{ action: 'GET /privacy/corrections', allowed: false }]);
    await server.travel(3 * DAY);
    expect([await entries(), (await verify()).failed]).toEqual([[], false]);
  });

  test.each([
    [
      'an edited entry',
      'update access_log set allowed = not allowed where seq = (select min(seq) + 1 from access_log)',
      /was changed/,
    ],
    ['a removed entry', 'delete from access_log where seq = (select min(seq) + 1 from access_log)', /missing/],
    ['a removed last entry', 'delete from access_log where seq = (select max(seq) from access_log)', /missing/],
    [
      'a removed first entry',
      'delete from access_log where seq = (select min(seq) from access_log); update access_log_bounds set first_seq = first_seq + 1',
      /ends was changed/,
    ],
  ])('shows %s, even after later use', async (_name, tampering, fault) => {
    await server.ctx.sql.script('delete from access_log; delete from access_log_bounds');
    const staff = await newModerator(server);
    for (let n = 0; n < 3; n++) await staffCall(staff);
    expect((await verify()).out).toContain('3 entries');
    await server.ctx.sql.script(tampering);
    await staffCall(staff);
    expect(await verify()).toMatchObject({ failed: true, err: expect.stringMatching(fault) });
  });
});

test('deciding a case counts as looking at its author', async () => {
  const [author, reporter, staff] = [await newMember(server), await newMember(server), await newModerator(server)];
  await reporter.call(moderationRoutes.report, { targetType: 'user', targetId: author.id, reason: 'a reason' });
  const [{ id }] = (await staff.call(moderationRoutes.queue, {})).items;
  await staff.call(moderationRoutes.decide, { id, decision: 'approve' });
  expect((await author.call(privacyRoutes.staffVisits, {})).items).toMatchObject(
    Array(2).fill({ purpose: 'moderation' }),
  );
});
