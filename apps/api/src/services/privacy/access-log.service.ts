import { createHmac } from 'node:crypto';
import type { AccessPurpose } from '@kosher/types/privacy';
import { and, arrayContains, eq, gt, inArray, lt, max, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { newestFirst, type PageRequest } from '../../db/paging';
import { lives } from '../../db/schema/live';
import { reviewCases } from '../../db/schema/moderation';
import { accessLog, accessLogBounds } from '../../db/schema/privacy';
import { supportTickets } from '../../db/schema/support';
import { users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import { DAY, fromNow } from '../../lib/clock';

export const ACCESS_LOG_DAYS = 731;
const LOG_LOCK = 614;
const ENTRIES_AT_ONCE = 5_000;
const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type Entry = Omit<typeof accessLog.$inferSelect, 'mac'>;
interface Bounds {
  firstSeq: number;
  lastSeq: number;
}

const sign = (ctx: Context, ...fields: unknown[]) =>
  createHmac('sha256', ctx.secretFor('access log')).update(JSON.stringify(fields)).digest('base64url');
const signEntry = (ctx: Context, { id, seq, actorId, action, allowed, subjectIds, createdAt }: Entry) =>
  sign(ctx, 'entry', id, seq, actorId, action, allowed, subjectIds, createdAt);
const signBounds = (ctx: Context, { firstSeq, lastSeq }: Bounds) => sign(ctx, 'bounds', firstSeq, lastSeq);

/** Changes the log alone. Bounds that were tampered with are never signed afresh, so the damage stays visible. */
const changeLog = (ctx: Context, change: (tx: Context, bounds: Bounds) => Promise<Bounds>) =>
  transact(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(${LOG_LOCK})`);
    const [stored] = await tx.db.select().from(accessLogBounds);
    const [newest] = await tx.db.select({ seq: max(accessLog.seq) }).from(accessLog);
    const sound = stored ? stored.mac === signBounds(tx, stored) : !newest?.seq;
    const before = { firstSeq: stored?.firstSeq ?? 1, lastSeq: Math.max(stored?.lastSeq ?? 0, newest?.seq ?? 0) };
    const after = await change(tx, before);
    const row = { ...after, id: 1, mac: sound ? signBounds(tx, after) : '' };
    await tx.db.insert(accessLogBounds).values(row).onConflictDoUpdate({ target: accessLogBounds.id, set: row });
  });

/** The accounts that `seen` names, by their own id or by that of their case, ticket or broadcast. */
export async function accountsNamedIn({ db }: Context, seen: unknown): Promise<string[]> {
  const ids = [...new Set(JSON.stringify(seen ?? null).match(ANY_ID))];
  if (ids.length === 0) return [];
  const owners = [
    [users, users.id],
    [reviewCases, reviewCases.authorId],
    [supportTickets, supportTickets.userId],
    [lives, lives.hostId],
  ] as const;
  const queries = owners.map(
    ([table, owner]) => sql`select ${owner} as id from ${table} where ${inArray(table.id, ids)}`,
  );
  const { rows } = await db.execute<{ id: string | null }>(sql.join(queries, sql` union `));
  return rows.flatMap(({ id }) => id ?? []);
}

/** Every account that `seen` names counts as looked at. */
export async function recordAccess(ctx: Context, actorId: string, action: string, allowed: boolean, seen?: unknown) {
  const subjectIds = (await accountsNamedIn(ctx, seen)).filter((id) => id !== actorId);
  await changeLog(ctx, async (tx, bounds) => {
    const entry = {
      id: newId(),
      seq: bounds.lastSeq + 1,
      actorId,
      action,
      allowed,
      subjectIds,
      createdAt: tx.clock.now(),
    };
    await tx.db.insert(accessLog).values({ ...entry, mac: signEntry(tx, entry) });
    return { ...bounds, lastSeq: entry.seq };
  });
}

export const trimAccessLog = (ctx: Context) =>
  changeLog(ctx, async (tx, bounds) => {
    const old = lt(accessLog.createdAt, fromNow(tx.clock, -ACCESS_LOG_DAYS * DAY));
    const gone = await tx.db.delete(accessLog).where(old).returning();
    // The start moves only past sound entries, so that backdating one does not remove it unseen.
    const sound = new Set(gone.filter((entry) => entry.mac === signEntry(tx, entry)).map(({ seq }) => seq));
    let { firstSeq } = bounds;
    while (sound.has(firstSeq)) firstSeq++;
    return { ...bounds, firstSeq };
  });

export const verifyAccessLog = (ctx: Context) =>
  transact(ctx, async (tx) => {
    await tx.db.execute(sql`set transaction isolation level repeatable read`);
    const [bounds] = await tx.db.select().from(accessLogBounds);
    const faults: string[] = [];
    let [entries, previous] = [0, (bounds?.firstSeq ?? 1) - 1];
    const expectNext = (seq: number) =>
      seq > previous + 1 && faults.push(`Entries ${previous + 1} to ${seq - 1} are missing.`);
    for (;;) {
      const page = await tx.db
        .select()
        .from(accessLog)
        .where(gt(accessLog.seq, previous))
        .orderBy(accessLog.seq)
        .limit(ENTRIES_AT_ONCE);
      if (page.length === 0) break;
      for (const entry of page) {
        expectNext(entry.seq);
        if (entry.mac !== signEntry(tx, entry)) faults.push(`Entry ${entry.seq} was changed.`);
        previous = entry.seq;
      }
      entries += page.length;
    }
    expectNext((bounds?.lastSeq ?? 0) + 1);
    if (bounds ? bounds.mac !== signBounds(tx, bounds) : entries > 0)
      faults.push("The record of the log's ends was changed.");
    return { entries, faults };
  });

function purposeOf(action: string): AccessPurpose {
  if (/support/.test(action)) return 'support';
  if (/privacy/.test(action)) return 'privacy';
  return /lessons/.test(action) ? 'library' : 'moderation';
}

export async function listStaffVisits(ctx: Context, userId: string, request: PageRequest) {
  const page = newestFirst(accessLog, request);
  const rows = await ctx.db
    .select({
      id: accessLog.id,
      action: accessLog.action,
      createdAt: accessLog.createdAt,
      staffName: users.displayName,
    })
    .from(accessLog)
    .leftJoin(users, eq(users.id, accessLog.actorId))
    .where(and(arrayContains(accessLog.subjectIds, [userId]), eq(accessLog.allowed, true), page.after))
    .orderBy(...page.order)
    .limit(page.take);
  return page.cut(rows.map((row) => ({ ...row, purpose: purposeOf(row.action) })));
}
