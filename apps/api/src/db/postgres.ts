import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { paths } from '../paths';
import type { OpenDatabase } from './database';

const MIGRATION_LOCK = 613;

async function migrateAlone(pool: pg.Pool) {
  const connection = await pool.connect();
  try {
    await connection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(connection), { migrationsFolder: paths.migrations });
  } finally {
    // Closing the connection releases its lock.
    connection.release(true);
  }
}

export async function openPostgres(connectionString: string, logger: Logger): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 5_000 });
  const lost = (err: Error) => logger.warn({ err }, 'A database connection was lost');
  pool.on('error', lost).on('connect', (connection) => connection.on('error', lost));
  await migrateAlone(pool);
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    sql: {
      query: async <Row>(text: string, values?: unknown[], name?: string) =>
        (await pool.query({ text, values, name })).rows as Row[],
      script: async (text) => [await pool.query<object>(text)].flat().at(-1)?.rows ?? [],
    },
    close: () => pool.end(),
  };
}
