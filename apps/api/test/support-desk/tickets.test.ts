import { notificationRoutes } from '@kosher/types/notifications';
import { deskRoutes, dutyChanged, reportForDuty, supportChanged, supportRoutes } from '@kosher/types/support';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { AFTER_SABBATH, SABBATH, WEEKDAY } from '../support/clock';
import { newMember, newModerator, refusalOf } from '../support/members';
import { bootServer } from '../support/server';
import { until } from '../support/until';

const OBSERVING = { sabbathObserving: true };
let server;
beforeAll(async () => void (server = await bootServer()));
beforeEach(() => server.clock.set(WEEKDAY));
afterAll(() => server.stop());

const bodiesOf = ({ items }) => items.map(({ body }) => body).reverse();

async function connected(member) {
  onTestFinished(() => member.client.realtime.stop());
  return member.connect();
}

test('a ticket opens, is answered, reopens and closes, and stays private', async () => {
  const [user, other, staff] = await Promise.all([newMember(server), newMember(server), newModerator(server)]);
  expect(await refusalOf(user.call(supportRoutes.write, { body: ' ' }))).toBe('INVALID_INPUT');
  const [{ id }, second] = await Promise.all(['שלום', 'שלום'].map((body) => user.call(supportRoutes.write, { body })));
  expect(second).toMatchObject({ id, state: 'open', emergency: false });
  expect((await staff.call(deskRoutes.inbox, {})).items).toMatchObject([
    { id, subject: 'שלום', user: { id: user.id } },
  ]);

  await staff.call(deskRoutes.reply, { id, body: 'במה נעזור?' });
  expect((await user.call(supportRoutes.status, {})).ticket.state).toBe('answered');
  expect((await user.call(notificationRoutes.list, {})).items).toMatchObject([{ kind: 'support', from: null }]);
  expect(await user.call(supportRoutes.write, { body: 'הסתדר' })).toMatchObject({ id, state: 'open' });
  expect(bodiesOf(await user.call(supportRoutes.messages, {}))).toEqual(['שלום', 'שלום', 'במה נעזור?', 'הסתדר']);

  expect((await other.call(supportRoutes.messages, { ticketId: id })).items).toEqual([]);
  expect(await refusalOf(other.call(deskRoutes.messages, { id }))).toBe('FORBIDDEN');

  await staff.call(deskRoutes.close, { id });
  expect(await refusalOf(staff.call(deskRoutes.reply, { id, body: 'עוד דבר' }))).toBe('TICKET_CLOSED');
  expect((await user.call(supportRoutes.write, { body: 'שאלה חדשה' })).id).not.toBe(id);
});

test("support follows Jerusalem's window, festivals included, for people who do not observe too", async () => {
  const [user, staff] = await Promise.all([newMember(server, { cityId: 'eilat' }), newModerator(server)]);
  const { id } = await user.call(supportRoutes.write, { body: 'ערב שבת' });
  const { changesAt } = await user.call(supportRoutes.status, {});
  expect(changesAt).toBe('2027-11-12T14:01:00.000Z');

  const write = () => refusalOf(user.call(supportRoutes.write, { body: 'שלום' }));
  await server.travel(changesAt);
  expect(await write()).toBe('SUPPORT_CLOSED');
  expect(await refusalOf(staff.call(deskRoutes.reply, { id, body: 'שלום' }))).toBe('SUPPORT_CLOSED');
  await server.travel((await user.call(supportRoutes.status, {})).changesAt);
  expect(await write()).toBe('allowed');
  server.clock.set('2027-10-11T08:00:00Z'); // Yom Kippur, a Monday.
  expect(await write()).toBe('SUPPORT_CLOSED');
});

test('an emergency crosses the Sabbath for its author and the moderator on call, and nobody else', async () => {
  const [user, onCall, offCall] = await Promise.all([
    newMember(server, OBSERVING),
    newModerator(server, OBSERVING),
    newModerator(server, OBSERVING),
  ]);
  const ordinary = await user.call(supportRoutes.write, { body: 'שאלה של חול' });
  await onCall.call(deskRoutes.setOnCall, { onCall: true });
  await server.travel(SABBATH);
  const raise = () => user.call(supportRoutes.raiseEmergency, { description: 'הילד לא נושם' });

  const unheard = await raise();
  expect(unheard).toMatchObject({ emergency: true, alert: 'nobodyOnCall' });

  const [line] = await Promise.all([onCall, offCall, user].map(connected));
  const [alarms, strayAlarms, news] = [
    onCall.collect(dutyChanged),
    offCall.collect(dutyChanged),
    user.collect(supportChanged),
  ];
  expect(await line.request(reportForDuty, {})).toEqual({ onCall: true, waiting: 1 });
  const { id, alert } = await raise();
  expect(alert).toBe('alerting');
  await until(() => alarms.length === 1);

  const alertNow = async () => (await user.call(supportRoutes.status, {})).emergency.alert;
  await server.travel(121_000);
  expect(await alertNow()).toBe('unacknowledged');
  await until(() => news.length === 2);
  await onCall.call(deskRoutes.acknowledge, { id });
  expect(await alertNow()).toBe('acknowledged');

  const reply = () => refusalOf(onCall.call(deskRoutes.reply, { id, body: 'העזרה בדרך' }));
  expect(await reply()).toBe('RABBI_APPROVAL_REQUIRED');
  await onCall.call(deskRoutes.recordApproval, { id, rabbiApprovalNote: 'הרב כהן אישר בעל פה' });
  expect(await reply()).toBe('allowed');
  await user.call(supportRoutes.addToEmergency, { id, body: 'תודה' });
  expect(bodiesOf(await user.call(supportRoutes.messages, { ticketId: id }))).toEqual([
    'הילד לא נושם',
    'העזרה בדרך',
    'תודה',
  ]);

  expect(bodiesOf(await user.call(supportRoutes.messages, {}))).not.toContain('שאלה של חול');
  expect(await refusalOf(user.call(supportRoutes.addToEmergency, { id: ordinary.id, body: 'עוד' }))).toBe('NOT_FOUND');
  expect(await refusalOf(offCall.call(supportRoutes.addToEmergency, { id, body: 'עוד' }))).toBe('NOT_FOUND');
  expect((await onCall.call(deskRoutes.inbox, {})).items.map((ticket) => ticket.id)).toEqual([id, unheard.id]);
  expect(await refusalOf(onCall.call(deskRoutes.ticket, ordinary))).toBe('NOT_FOUND');
  expect(await refusalOf(offCall.call(deskRoutes.inbox, {}))).toBe('RESTING');
  expect(await offCall.client.realtime.request(reportForDuty, {})).toEqual({ onCall: false, waiting: 0 });
  expect(strayAlarms).toEqual([]);

  line.stop();
  await until(async () => {
    await server.travel(11_000);
    return (await offCall.call(supportRoutes.raiseEmergency, { description: 'עוד מקרה' })).alert === 'nobodyOnCall';
  });
  await server.travel(AFTER_SABBATH);
  expect(bodiesOf(await user.call(supportRoutes.messages, {}))).toContain('שאלה של חול');
});
