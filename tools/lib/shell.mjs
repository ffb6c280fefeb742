import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '..', '..');

export const enginesFolder = join(root, '.cache', 'engines');

const toolEnvironment = {
  PATH: [join(root, 'node_modules', '.bin'), process.env.PATH, join(enginesFolder, 'bin')].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  DO_NOT_TRACK: '1',
};

/** Runs a program to its end, and exits with its status if it fails. `quiet` keeps its output off stdout. */
export function run(program, args, { cwd = '.', env = {}, quiet = false } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: join(root, cwd),
    env: { ...process.env, ...toolEnvironment, ...env },
    stdio: ['inherit', quiet ? process.stderr : 'inherit', 'inherit'],
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
