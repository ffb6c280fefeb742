import type { Context } from '../context';
import type { RawSql } from './database';

const refuse = () => Promise.reject(new Error('Inside a transaction, use its db.'));
const noRawSql: RawSql = { query: refuse, script: refuse, alone: refuse };

/**
 * Runs `work` in one transaction, and holds back what it broadcasts until the commit.
 * Use only the context that it is given: the embedded database has one connection, so the outer one would wait for ever.
 */
export async function transact<Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const { broadcaster } = ctx;
  const result = await ctx.db.transaction((db) =>
    work({
      ...ctx,
      db,
      sql: noRawSql,
      broadcaster: {
        emit: (...args) => void afterCommit.push(() => broadcaster.emit(...args)),
        leave: (...args) => void afterCommit.push(() => broadcaster.leave(...args)),
        drop: (...args) => void afterCommit.push(() => broadcaster.drop(...args)),
      },
    }),
  );
  for (const broadcast of afterCommit) broadcast();
  return result;
}
