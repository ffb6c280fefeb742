import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The part of a result that both drivers give. */
interface Result<Row> {
  rows: Row[];
}

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

export type Database = PgDatabase<Rows>;

export interface RawSql {
  /** One statement. With a `name`, PostgreSQL prepares it once per connection. */
  query<Row>(text: string, values?: unknown[], name?: string): Promise<Row[]>;
  /** Several statements without parameters. Gives the rows of the last one. */
  script(text: string): Promise<unknown[]>;
  /** Runs start-up work while no other process runs any. */
  alone(work: () => Promise<void>): Promise<void>;
}

export interface OpenDatabase {
  db: Database;
  sql: RawSql;
  close(): Promise<void>;
}
