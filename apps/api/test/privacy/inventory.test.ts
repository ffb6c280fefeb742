import { STORED_KINDS } from '@kosher/types/media-limits';
import { toSnakeCase } from 'drizzle-orm/casing';
import { afterAll, expect, test } from 'vitest';
import { inventory } from '../../src/db/inventory';
import { storedFiles } from '../../src/db/inventory/files';
import { primaryKeyOf, tablesReferredToBy } from '../../src/db/table-keys';
import { bootServer } from '../support/server';

const server = await bootServer({ PRIVACY_OFFICER_CONTACT: 'officer@example.org' });
afterAll(() => server.stop());

const inDatabase = await server.ctx.sql.query(
  `select table_name as table, column_name as column from information_schema.columns where table_schema = 'public'`,
);

test('the inventory lists every column of the database once, and every kind of file', () => {
  const listed = inventory.flatMap(({ name, columns }) => columns.map(({ key }) => `${name}.${toSnakeCase(key)}`));
  expect(listed.sort()).toEqual(inDatabase.map(({ table, column }) => `${table}.${column}`).sort());
  expect(new Set(Object.values(storedFiles).flatMap(({ kinds }) => kinds))).toEqual(new Set(STORED_KINDS));
});

test('each table has a key to page by, and stands after those that it refers to', () => {
  for (const [position, { name, table }] of inventory.entries()) {
    const earlier = inventory.slice(0, position).map((entry) => entry.table);
    expect(primaryKeyOf(table).length, name).toBeGreaterThan(0);
    expect(
      tablesReferredToBy(table).every((other) => earlier.includes(other)),
      name,
    ).toBe(true);
  }
});

test('each table that refers to a user says whose its rows are', () => {
  const users = inventory[0].table;
  const unowned = inventory.filter(({ table, ownedBy }) => tablesReferredToBy(table).includes(users) && !ownedBy);
  expect(unowned.map(({ name }) => name)).toEqual([]);
});

test('the definition document matches the schema', async () => {
  const { out } = await server.command('privacy-report');
  for (const { table, column } of inDatabase)
    expect(out.split(`### ${table}\n`)[1].split('###')[0]).toContain(`| ${column} |`);
  expect(out).toContain('officer@example.org');
});

test('the operator is told on nearing 100,000 people', async () => {
  const warned = () => server.logs.some((line) => line.includes('Privacy Protection Authority'));
  await server.runDueWork();
  expect(warned()).toBe(false);
  await server.ctx.sql.script(`
    drop index users_name_words_index;
    insert into users (id, auth_subject, username, password_hash, display_name, notice_version, created_at)
    select lpad(n::text, 32, '0')::uuid, n, n, '', '', '1', now() from generate_series(1, 90000) n`);
  await server.runDueWork();
  expect(warned()).toBe(true);
  expect((await server.command('privacy-report')).out).toContain('**The database holds 90000 people.');
});
