import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Job, Sweep } from './job';

/** Each returns a function that stops it and waits for what is running. */
export async function startJobs(ctx: Context, jobs: Job[]) {
  const executeSql = async (text: string, values?: unknown[]) => ({
    rows: await (values?.length ? ctx.sql.query(text, values) : ctx.sql.script(text)),
  });
  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', (err) => ctx.logger.error({ err }, 'The job queue failed'));
  // Two processes that create queues at once deadlock in PostgreSQL.
  await ctx.sql.alone(async () => {
  await boss.start();
  for (const job of jobs) {
    await boss.createQueue(job.name, { name: job.name, policy: 'stately', retryLimit: 3, retryDelay: 60 });
    await boss.schedule(job.name, job.cron, {}, { tz: 'Asia/Jerusalem' });
}});
for (const job of jobs) {
    await boss.work(job.name, { pollingIntervalSeconds: 15 }, async () => {
      try {
        await job.run(ctx);
      } catch (err) {
        ctx.logger.error({ err, job: job.name }, 'A job failed');
        // pg-boss stores the failure, and the original may quote user data.
        return Promise.reject(new Error('The job failed. See the log.'));
      }
    });
  }
  return () => boss.stop({ wait: true, close: false });
}

export function startSweeps(ctx: Context, sweeps: Sweep[]) {
  const stopping = new AbortController();
  const loops = sweeps.map(async (sweep) => {
    while (!stopping.signal.aborted) {
      try {
        await sweep.run(ctx);
      } catch (err) {
        ctx.logger.error({ err, sweep: sweep.name }, 'A sweep failed');
      }
      await sleep(sweep.everyMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  });
  setMaxListeners(0, stopping.signal);
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
