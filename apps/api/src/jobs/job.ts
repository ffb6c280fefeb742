import type { Context } from '../context';

interface Work {
  name: string;
  run(ctx: Context): unknown;
}

/** Runs on one process at each time that `cron` names, in Israel's time zone. It must be safe to run again. */
export interface Job extends Work {
  cron: string;
}

/** Runs on every process, for deadlines finer than a minute. It claims due rows with one UPDATE or DELETE. */
export interface Sweep extends Work {
  everyMs: number;
}
