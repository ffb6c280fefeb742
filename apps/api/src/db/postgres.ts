import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { paths } from '../paths';
import type { OpenDatabase } from './database';

const START_UP_LOCK = 613;

async function alone(pool: pg.Pool, work: () => Promise<void>) {
  const connection = await pool.connect();
  try {
    await connection.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
    await work();
  } finally {
    // Closing the connection releases its lock.
    connection.release(true);
  }
}

export async function openPostgres(connectionString: string, logger: Logger): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 5_000 });
  const lost = (err: Error) => logger.warn({ err }, 'A database connection was lost');
  pool.on('error', lost).on('connect', (connection) => connection.on('error', lost));
  await alone(pool, () => migrate(drizzle(pool), { migrationsFolder: paths.migrations }));
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    sql: {
      query: async <Row>(text: string, values?: unknown[], name?: string) =>
        (await pool.query({ text, values, name })).rows as Row[],
      script: async (text) => [await pool.query<object>(text)].flat().at(-1)?.rows ?? [],
      alone: (work) => alone(pool, work),
    },
    close: () => pool.end(),
  };
}
