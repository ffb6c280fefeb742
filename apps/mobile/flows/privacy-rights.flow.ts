import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { busyAccount } from '@kosher/api/test/privacy/busy-account';
import { stopChatters } from '@kosher/api/test/support/chatters';
import { newMember } from '@kosher/api/test/support/members';
import { bootServer } from '@kosher/api/test/support/server';
import { consentRoutes } from '@kosher/types/consents';
import { postRoutes } from '@kosher/types/posts';
import { strFromU8, unzipSync } from 'fflate';
import { TOTP } from 'otpauth';
import { openDevice } from './support/device';
import { passGates, signIn } from './support/entering';
import { connectWithCode } from './support/keys';
import { expect, test } from './support/test';

test.afterEach(stopChatters);

test('an account that used every feature exports its data, then is deleted', async ({ server, newDevice }) => {
  const { user, friend, pdf, sentFile, photo, post } = await busyAccount(server, 'quokka');
  const page = await newDevice();
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await signIn(page, user);
  await connectWithCode(page, user.recoveryCode);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name: friend.username }).first().click();
  await expect(page.getByRole('log').getByText('a reply')).toBeVisible();

  await page.goto('/privacy/export');
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await press('Build the ZIP');
  await expect(page.getByText('The password is wrong')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  const download = page.waitForEvent('download');
  await press('Build the ZIP');
  const zip = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(zip['data.json'])).tables.users).toMatchObject([{ displayName: 'quokka name' }]);
  expect(strFromU8(zip['chats/1.html'])).toContain('a reply');
  expect(pdf.equals(zip[`files/${sentFile.id}/שיעור.pdf`])).toBe(true);

  const link = await user.transfers.link(photo.key);
  await page.goto('/privacy/delete');
  await expect(page.getByText('Recipients keep the messages')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await press('Delete account');
  await press('Delete for good');
  await signIn(page, user);
  await expect(page.getByText('The username or password is wrong')).toBeVisible();

  expect((await fetch(link.url)).ok).toBe(false);
  await expect.poll(() => user.client.realtime.link.get()).toBe('offline');
  expect((await friend.call(postRoutes.wall, {})).items.map(({ id }) => id)).not.toContain(post.id);
  const left = await page.evaluate(async () => JSON.stringify([{ ...localStorage }, await indexedDB.databases()]));
  expect(left).not.toMatch(new RegExp(`${user.id}|quokka`));
});

test('a member asks for a correction, and a moderator enrols a second factor to answer', async ({
  server,
  newUser,
}) => {
  const [member, staff] = await Promise.all([newUser(), newUser({ displayName: 'The moderator' })]);
  await server.ctx.sql.query(`update users set notice_version = 'older' where id = $1`, [member.id]);
  await member.page.goto('/privacy');
  await member.page.getByRole('button', { name: 'I have read it and agree' }).click();
  await expect(member.page.getByText('The privacy notice has changed')).toBeHidden();
  await member.page.getByRole('switch', { name: /Crash reports/ }).click();
  await member.page.getByRole('button', { name: 'Consent history' }).click();
  await expect(member.page.getByText('Given')).toHaveCount(4);
  await member.page.goto('/privacy/corrections');
  await member.page.getByLabel('What should be corrected?').fill('My joining date');
  await member.page.getByRole('button', { name: 'Send' }).click();
  await expect(member.page.getByText(/^Open, due/)).toBeVisible();

  await server.command('grant-moderator', staff.username);
  const { page } = staff;
  await page.goto('/privacy/desk');
  await page.getByLabel('Password', { exact: true }).fill(staff.password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const secret = (await page.getByTestId('totp-secret').innerText()).replaceAll(' ', '');
  await page
    .getByLabel('Six-digit code')
    .fill(new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() }));
  await page.getByRole('button', { name: 'Verify' }).click();
  await page.getByLabel('What was corrected, or why not').first().fill('It was right');
  await page.getByRole('button', { name: 'Refused' }).first().click();
  await expect(page.getByText('My joining date')).toBeHidden();

  await page.getByRole('button', { name: 'Register an incident' }).click();
  await page.getByLabel('Title').fill('A lost disk');
  await page.getByLabel(/^What happened/).fill('This is only a drill.');
  await page.getByRole('switch', { name: /Severe/ }).click();
  await page.getByLabel('Usernames affected').fill(member.username);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Report for the Authority' }).first().click();
  await expect(page.getByText(/severe, report at once/)).toBeVisible();

  for (const [path, words] of [
    ['corrections', 'It was right'],
    ['visits', 'The moderator'],
    ['incidents', 'A lost disk'],
    ['data', 'Support tickets'],
  ]) {
    await member.page.goto(`/privacy/${path}`);
    await expect(member.page.getByText(words).first()).toBeVisible();
  }
});

test('crash reports need consent, hold the account id alone, and stop on withdrawal', async ({ browser }) => {
  const reports: string[] = [];
  const receiver = createServer(async (request, response) => {
    reports.push(`${request.url} ${request.headers.referer ?? ''} ${await text(request)}`);
    response.setHeader('access-control-allow-origin', '*').end('{}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  const server = await bootServer({
    SENTRY_DSN: `http://key@127.0.0.1:${(receiver.address() as { port: number }).port}/1`,
  });
  const [member, page] = await Promise.all([newMember(server), openDevice(browser, server.url, [])]);
  await signIn(page, member);
  await passGates(page);
  await page.goto('/privacy?q=wombat');

  let crashes = 0;
  const crash = (name: string) =>
    page.evaluate(
      ([type, count]) =>
        void setTimeout(() => {
          throw Object.assign(new Error(`wombat ${count}`), { name: type });
        }),
      [name, crashes++],
    );
  const consent = page.getByRole('switch', { name: /Crash reports/ });
  async function allowAndCrash(name: string) {
    await consent.click();
    await expect.poll(async () => (await crash(name), reports.join())).toContain(name);
  }

  await crash('BeforeConsent');
  await allowAndCrash('WithConsent');
  const answered = page.waitForResponse('**/me/crash-reporting');
  await consent.click();
  await answered;
  await expect(consent).not.toBeChecked();
  expect((await member.call(consentRoutes.history, {})).items[0]).toMatchObject({
    kind: 'crashReports',
    granted: false,
  });
  await crash('AfterWithdrawal');
  await allowAndCrash('GivenAgain');

  expect(reports.join()).toContain(member.id);
  expect(reports.join()).not.toMatch(new RegExp(`wombat|privacy|BeforeConsent|AfterWithdrawal|${member.username}`));
  await page.context().close();
  await server.stop();
  receiver.close();
});
