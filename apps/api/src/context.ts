import { mkdir } from 'node:fs/promises';
import type { Redis } from 'ioredis';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import type { Database, RawSql } from './db/database';
import { openDatabase } from './db/open';
import { createSocketServer, socketBroadcaster, type Broadcaster, type SocketServer } from './lib/broadcaster';
import { systemClock, type Clock } from './lib/clock';
import { describeError } from './lib/describe-error';
import { Events } from './lib/events';
import { Limiter } from './lib/limiter';
import { Resources } from './lib/resources';
import { loadSecrets, type SecretFor } from './lib/secrets';

export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  db: Database;
  /** The same database without the query builder, for hot paths. Not for use inside `transact`. */
  sql: RawSql;
  /** Present with REDIS_URL. */
  redis?: Redis;
  secretFor: SecretFor;
  limiter: Limiter;
  broadcaster: Broadcaster;
  events: Events;
  resources: Resources;
}

export interface OpenContext {
  ctx: Context;
  io: SocketServer;
  close(): Promise<void>;
}

export interface ContextOptions {
  clock?: Clock;
  logTo?: DestinationStream;
}

export async function openContext(config: Config, options: ContextOptions = {}): Promise<OpenContext> {
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const logger = pino({ level: config.LOG_LEVEL, base: null, serializers: { err: describeError } }, options.logTo);
  const database = await openDatabase(config, logger);
  const io = createSocketServer();
  const cluster = config.REDIS_URL
    ? await (await import('./lib/redis')).joinCluster(config.REDIS_URL, io, logger)
    : undefined;
  const ctx: Context = {
    config,
    clock: options.clock ?? systemClock,
    logger,
    db: database.db,
    sql: database.sql,
    redis: cluster?.commands,
    secretFor: await loadSecrets(config),
    limiter: new Limiter(config.RATE_LIMIT_FACTOR, cluster?.commands),
    broadcaster: socketBroadcaster(io),
    events: new Events(),
    resources: new Resources(() => ctx),
  };
  return {
    ctx,
    io,
    async close() {
      await ctx.resources.close();
      await database.close();
      await cluster?.close();
    },
  };
}
