import type { Logger } from 'pino';
import type { Config } from '../config';
import type { OpenDatabase } from './database';

/** Opens and migrates the database. Only the engine in use is loaded. */
export const openDatabase = async (config: Config, logger: Logger): Promise<OpenDatabase> =>
  config.DATABASE_URL
    ? (await import('./postgres')).openPostgres(config.DATABASE_URL, logger)
    : (await import('./embedded')).openEmbedded(config.DATA_DIR);
