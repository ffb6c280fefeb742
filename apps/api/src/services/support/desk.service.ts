import { CodedError } from '@kosher/types/errors';
import type { Ticket } from '@kosher/types/support';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newestFirst, type PageRequest } from '../../db/paging';
import { supportMessages, supportTickets } from '../../db/schema/support';
import { personColumns, users } from '../../db/schema/users';
import { transact } from '../../db/transact';
import type { Actor } from '../gate.service';
import { notify } from '../notifications.service';
import { isOnCall } from './on-call.service';
import {
  addMessage,
  announce,
  isEmergency,
  isResting,
  notClosed,
  pageOfMessages,
  requireOpenHours,
  type TicketRow,
} from './tickets.service';

const subject = sql<string>`(select left(${supportMessages.body}, 140) from ${supportMessages}
  where ${eq(supportMessages.ticketId, supportTickets.id)} order by ${supportMessages.createdAt}, ${supportMessages.id} limit 1)`;

/** The tickets that this moderator may handle now. */
async function withinReach(ctx: Context, staff: Actor): Promise<SQL | undefined> {
  if (!isResting(ctx, staff)) return undefined;
  if (!(await isOnCall(ctx, staff.userId))) throw new CodedError('RESTING');
  return isEmergency;
}

const ticketsWhere = (ctx: Context, ...conditions: (SQL | undefined)[]) =>
  ctx.db
    .select({ ...getTableColumns(supportTickets), subject, user: personColumns })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .where(and(isNull(users.deletedAt), ...conditions));

export async function listTickets(
  ctx: Context,
  staff: Actor,
  { show, ...request }: PageRequest & { show: Ticket['state'] | 'emergencies' },
) {
  const page = newestFirst(supportTickets, request);
  const wanted = show === 'emergencies' ? and(isEmergency, notClosed) : eq(supportTickets.state, show);
  const tickets = ticketsWhere(ctx, await withinReach(ctx, staff), wanted, page.after);
  return page.cut(await tickets.orderBy(...page.order).limit(page.take));
}

export async function readTicket(ctx: Context, staff: Actor, id: string) {
  const [ticket] = await ticketsWhere(ctx, await withinReach(ctx, staff), eq(supportTickets.id, id));
  if (!ticket) throw new CodedError('NOT_FOUND');
  return ticket;
}

export async function listTicketMessages(ctx: Context, staff: Actor, { id, ...page }: PageRequest & { id: string }) {
  await readTicket(ctx, staff, id);
  return pageOfMessages(ctx, eq(supportTickets.id, id), page);
}

/** Whatever a moderator does to an emergency shows that they have it. */
async function changeTicket(ctx: Context, staff: Actor, id: string, change: Partial<TicketRow>) {
  const ticket = await readTicket(ctx, staff, id);
  if (ticket.state === 'closed') throw new CodedError('TICKET_CLOSED');
  await ctx.db
    .update(supportTickets)
    .set({ ...change, alert: ticket.emergency ? 'acknowledged' : null })
    .where(eq(supportTickets.id, id));
  await announce(ctx, ticket);
}

export const acknowledge = (ctx: Context, staff: Actor, id: string) => changeTicket(ctx, staff, id, {});

export const recordApproval = (ctx: Context, staff: Actor, id: string, rabbiApprovalNote: string) =>
  changeTicket(ctx, staff, id, { rabbiApprovalNote, approvalRecordedBy: staff.userId });

export const closeTicket = (ctx: Context, staff: Actor, id: string) =>
  changeTicket(ctx, staff, id, { state: 'closed' });

export const replyToTicket = (ctx: Context, staff: Actor, id: string, body: string) =>
  transact(ctx, async (tx) => {
    const ticket = await readTicket(tx, staff, id);
    if (!ticket.emergency) requireOpenHours(tx);
    else if (!ticket.rabbiApprovalNote) throw new CodedError('RABBI_APPROVAL_REQUIRED');
    await addMessage(tx, ticket, body, staff.userId);
    await notify(tx, [ticket.userId], { kind: 'support', targetType: 'ticket', targetId: id });
  });
