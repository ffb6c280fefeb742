import { CodedError } from '@kosher/types/errors';
import { supportChanged } from '@kosher/types/support';
import { and, desc, eq, getTableColumns, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newestFirst, type PageRequest } from '../../db/paging';
import { supportMessages, supportTickets } from '../../db/schema/support';
import { transact } from '../../db/transact';
import { userRoom } from '../../lib/broadcaster';
import { DAY, fromNow } from '../../lib/clock';
import { restingUntil } from '../../policies/sabbath';
import { supportHours } from '../../policies/support-hours';
import type { Actor } from '../gate.service';
import { announceEmergency, anyoneOnCall } from './on-call.service';

export type TicketRow = typeof supportTickets.$inferSelect;

/** As long as the longest window. Last week's emergency must not stand in the way of a new one. */
const EMERGENCY_SHOWN_MS = 3 * DAY;

export const notClosed = ne(supportTickets.state, 'closed');
export const isEmergency = eq(supportTickets.emergency, true);
export const isResting = (ctx: Context, actor: Actor) => restingUntil(actor.observance, ctx.clock.now()) !== null;

const ownTickets = (ctx: Context, actor: Actor) =>
  and(eq(supportTickets.userId, actor.userId), isResting(ctx, actor) ? isEmergency : undefined);

export function requireOpenHours(ctx: Context): void {
  const { open, changesAt } = supportHours(ctx.clock.now());
  if (!open) throw new CodedError('SUPPORT_CLOSED', { until: changesAt.toISOString() });
}

export async function announce(ctx: Context, ticket: Pick<TicketRow, 'userId' | 'emergency'>): Promise<void> {
  if (ticket.emergency) await announceEmergency(ctx, ticket.userId);
  else ctx.broadcaster.emit(userRoom(ticket.userId), supportChanged, {});
}

export async function addMessage(ctx: Context, ticket: TicketRow, body: string, staffId?: string): Promise<TicketRow> {
  const fromStaff = staffId !== undefined;
  const [changed] = await ctx.db
    .update(supportTickets)
    .set({ state: fromStaff ? 'answered' : 'open' })
    .where(and(eq(supportTickets.id, ticket.id), notClosed))
    .returning();
  if (!changed) throw new CodedError('TICKET_CLOSED');
  await ctx.db
    .insert(supportMessages)
    .values({ ticketId: ticket.id, fromStaff, staffId, body, createdAt: ctx.clock.now() });
  await announce(ctx, changed);
  return changed;
}

export async function pageOfMessages(ctx: Context, ofTickets: SQL | undefined, request: PageRequest) {
  const page = newestFirst(supportMessages, request);
  const rows = await ctx.db
    .select(getTableColumns(supportMessages))
    .from(supportMessages)
    .innerJoin(supportTickets, eq(supportTickets.id, supportMessages.ticketId))
    .where(and(ofTickets, page.after))
    .orderBy(...page.order)
    .limit(page.take);
  return page.cut(rows);
}

export const listOwnMessages = (
  ctx: Context,
  actor: Actor,
  { ticketId, ...page }: PageRequest & { ticketId?: string },
) => pageOfMessages(ctx, and(ownTickets(ctx, actor), ticketId ? eq(supportTickets.id, ticketId) : undefined), page);

export async function readStatus(ctx: Context, actor: Actor) {
  const latest = async (which: SQL | undefined) => {
    const [ticket = null] = await ctx.db
      .select()
      .from(supportTickets)
      .where(and(ownTickets(ctx, actor), which))
      .orderBy(desc(supportTickets.createdAt), desc(supportTickets.id))
      .limit(1);
    return ticket;
  };
  const recent = gt(supportTickets.createdAt, fromNow(ctx.clock, -EMERGENCY_SHOWN_MS));
  return {
    ...supportHours(ctx.clock.now()),
    ticket: await latest(eq(supportTickets.emergency, false)),
    emergency: await latest(and(isEmergency, recent)),
  };
}

export function writeToSupport(ctx: Context, userId: string, body: string) {
  requireOpenHours(ctx);
  return transact(ctx, async (tx) => {
    const [ticket] = (await tx.db
      .insert(supportTickets)
      .values({ userId, emergency: false, state: 'open', createdAt: tx.clock.now() })
      .onConflictDoUpdate({
        target: supportTickets.userId,
        targetWhere: sql`not emergency and state <> 'closed'`,
        set: { state: 'open' },
      })
      .returning()) as [TicketRow];
    return addMessage(tx, ticket, body);
  });
}

/** Taken at any hour: a city's window and Jerusalem's differ, and danger to life is never turned away. */
export const raiseEmergency = (ctx: Context, userId: string, description: string) =>
  transact(ctx, async (tx) => {
    const alert = (await anyoneOnCall(tx)) ? 'alerting' : 'nobodyOnCall';
    const [ticket] = (await tx.db
      .insert(supportTickets)
      .values({ userId, emergency: true, state: 'open', alert, createdAt: tx.clock.now() })
      .returning()) as [TicketRow];
    return addMessage(tx, ticket, description);
  });

export const addToEmergency = (ctx: Context, userId: string, { id, body }: { id: string; body: string }) =>
  transact(ctx, async (tx) => {
    const [ticket] = await tx.db
      .select()
      .from(supportTickets)
      .where(and(eq(supportTickets.id, id), eq(supportTickets.userId, userId), isEmergency));
    if (!ticket) throw new CodedError('NOT_FOUND');
    return addMessage(tx, ticket, body);
  });
