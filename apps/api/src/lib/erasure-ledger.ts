// Who has asked to be erased, kept outside the database so that restoring an older backup cannot undo it.
import { createHash } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';

export const ledgerPath = (config: Config) => join(config.DATA_DIR, 'erasures.v1.log');

/** It leads to nobody without a backup that still holds the id. */
export const ledgerEntryFor = (userId: string) => createHash('sha256').update(userId).digest('hex');

// The line break comes first, so that a line torn by a power cut cannot swallow the next.
export const appendToLedger = (config: Config, entries: string[]) =>
  appendFile(ledgerPath(config), entries.map((entry) => `\n${entry}`).join(''), { mode: 0o600, flush: true });

export const ledgerEntriesIn = (text: string) => text.match(/\b[0-9a-f]{64}\b/g) ?? [];

export const readLedger = async (config: Config) =>
  ledgerEntriesIn(await readFile(ledgerPath(config), { encoding: 'utf8', flag: 'a+' }));
