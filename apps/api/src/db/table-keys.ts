import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

export function primaryKeyOf(table: PgTable): PgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const names = primaryKeys[0]?.columns.map(({ name }) => name);
  return names
    ? names.flatMap((name) => columns.filter((column) => column.name === name))
    : columns.filter((column) => column.primary);
}

export const tablesReferredToBy = (table: PgTable): PgTable[] =>
  getTableConfig(table)
    .foreignKeys.map((key) => key.reference().foreignTable)
    .filter((other) => other !== table);
