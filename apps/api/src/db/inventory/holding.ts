import { eq, getTableColumns, getTableName, or, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { CategoryName } from '../../legal/categories';

/**
 * - technical: ids, times and states that run the service
 * - personal: says something of a person
 * - sensitive: specially sensitive in law: belief, health, hardship
 * - secret: would open an account or a message. It is left out of the export
 * - others: another person's private data. It is left out of the export
 */
export const SENSITIVITIES = ['technical', 'personal', 'sensitive', 'secret', 'others'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

interface Terms<Column> {
  category: CategoryName;
  purpose: string;
  columns: Partial<Record<Sensitivity, Column[]>>;
  /** Whose rows they are: the columns that name the person, or a condition. Without it, no row is a person's. */
  owner?: Column[] | ((userId: string) => SQL | undefined);
  /** Erasure also deletes other people's rows about the person. They are not in the person's export. */
  about?: (userId: string) => SQL | undefined;
  /** What the export shows in place of a column's value. */
  shownAs?: Record<string, SQL>;
  /** Set if the owner's rows outlive the account, with the reason. Otherwise erasure deletes them. */
  outlives?: string;
  /** The nightly job deletes rows this many days after `after`. */
  expires?: { days: number; after: Column; only?: SQL };
  /** When rows go, where neither of those says it all. */
  until?: string;
}

export interface Holding extends Omit<Terms<PgColumn>, 'owner' | 'columns'> {
  name: string;
  table: PgTable;
  columns: { key: string; column: PgColumn; sensitivity: Sensitivity }[];
  ownedBy?: (userId: string) => SQL | undefined;
}

export function holding<Table extends PgTable>(
  table: Table,
  terms: Terms<keyof Table['_']['columns'] & string>,
): Holding {
  const all = getTableColumns(table);
  const { owner, expires } = terms;
  const columnOf = (key: string) => all[key] as PgColumn;
  return {
    ...terms,
    name: getTableName(table),
    table,
    columns: SENSITIVITIES.flatMap((sensitivity) =>
      (terms.columns[sensitivity] ?? []).map((key) => ({ key, column: columnOf(key), sensitivity })),
    ),
    ownedBy: Array.isArray(owner) ? (userId) => or(...owner.map((key) => eq(columnOf(key), userId))) : owner,
    expires: expires && { ...expires, after: columnOf(expires.after) },
  };
}

export const isExported = ({ sensitivity }: { sensitivity: Sensitivity }) =>
  sensitivity !== 'secret' && sensitivity !== 'others';
