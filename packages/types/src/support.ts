import { z } from 'zod';
import { clientEvent, noInput, noReply, route, serverEvent } from './contract';
import { byId, id, pageOf, paging, text, timestamp } from './fields';
import { person } from './users';

export const TICKET_STATES = ['open', 'answered', 'closed'] as const;
/** How far an emergency has got: nobody was on call, the alarm rings, two minutes passed, or a moderator has it. */
export const ALERT_STATES = ['nobodyOnCall', 'alerting', 'unacknowledged', 'acknowledged'] as const;
export const SUPPORT_MESSAGE_LENGTH = 2_000;

const ticket = z.object({
  id,
  emergency: z.boolean(),
  state: z.enum(TICKET_STATES),
  alert: z.enum(ALERT_STATES).nullable(),
  createdAt: timestamp,
});
export type Ticket = z.infer<typeof ticket>;

const staffTicket = ticket.extend({ user: person, subject: z.string(), rabbiApprovalNote: z.string().nullable() });
export type StaffTicket = z.infer<typeof staffTicket>;

const supportMessage = z.object({ id, fromStaff: z.boolean(), body: z.string(), createdAt: timestamp });
export type SupportMessage = z.infer<typeof supportMessage>;

const body = text(1, SUPPORT_MESSAGE_LENGTH);
export const emergencyFields = z.object({ description: text(3, 500) });
export const approvalFields = z.object({ rabbiApprovalNote: text(5, 500) });

const alwaysOpen = { duringRest: true, whileSuspended: true } as const;

export const supportRoutes = {
  status: route({
    method: 'GET',
    path: '/support',
    summary: 'Whether support is open, and the running tickets of this account',
    access: 'member',
    ...alwaysOpen,
    input: noInput,
    reply: z.object({
      open: z.boolean(),
      /** When it next closes, or opens again. */
      changesAt: timestamp,
      ticket: ticket.nullable(),
      emergency: ticket.nullable(),
    }),
  }),
  messages: route({
    method: 'GET',
    path: '/support/messages',
    summary: 'The chat with staff, newest first. A resting account gets only that of its emergencies',
    access: 'member',
    ...alwaysOpen,
    input: z.object({ ticketId: id.optional(), ...paging }),
    reply: pageOf(supportMessage),
  }),
  write: route({
    method: 'POST',
    path: '/support/messages',
    summary: 'Write to staff, which opens a ticket if none is running',
    status: 201,
    access: 'member',
    whileSuspended: true,
    rate: { points: 30, seconds: 300 },
    input: z.object({ body }),
    reply: ticket,
  }),
  raiseEmergency: route({
    method: 'POST',
    path: '/support/emergencies',
    summary: 'Report danger to life, which alerts whoever is on call',
    status: 201,
    access: 'member',
    ...alwaysOpen,
    rate: { points: 10, seconds: 3_600 },
    input: emergencyFields,
    reply: ticket,
  }),
  addToEmergency: route({
    method: 'POST',
    path: '/support/emergencies/:id/messages',
    summary: 'Write again in an emergency ticket',
    status: 201,
    access: 'owner',
    ...alwaysOpen,
    rate: { points: 60, seconds: 300 },
    input: z.object({ id, body }),
    reply: ticket,
  }),
};

/** For a moderator who is resting, these reach emergencies alone, and only while on call. */
const desk = { access: 'staff', duringRest: true } as const;

export const deskRoutes = {
  inbox: route({
    method: 'GET',
    path: '/support/tickets',
    summary: 'Tickets in one state, or the emergencies that are not closed, newest first',
    ...desk,
    input: z.object({ show: z.enum([...TICKET_STATES, 'emergencies']).default('open'), ...paging }),
    reply: pageOf(staffTicket),
  }),
  ticket: route({
    method: 'GET',
    path: '/support/tickets/:id',
    summary: 'One ticket',
    ...desk,
    input: byId,
    reply: staffTicket,
  }),
  messages: route({
    method: 'GET',
    path: '/support/tickets/:id/messages',
    summary: "A ticket's messages, newest first",
    ...desk,
    input: z.object({ id, ...paging }),
    reply: pageOf(supportMessage),
  }),
  acknowledge: route({
    method: 'POST',
    path: '/support/tickets/:id/acknowledgement',
    summary: 'Take an emergency, which stops its alarm',
    ...desk,
    input: byId,
    reply: noReply,
  }),
  recordApproval: route({
    method: 'PUT',
    path: '/support/tickets/:id/approval',
    summary: 'Record which rabbi approved answering an emergency',
    ...desk,
    input: approvalFields.extend({ id }),
    reply: noReply,
  }),
  reply: route({
    method: 'POST',
    path: '/support/tickets/:id/messages',
    summary: 'Reply to a ticket',
    status: 201,
    ...desk,
    input: z.object({ id, body }),
    reply: noReply,
  }),
  close: route({
    method: 'POST',
    path: '/support/tickets/:id/closure',
    summary: 'Close a ticket',
    ...desk,
    input: byId,
    reply: noReply,
  }),
  setOnCall: route({
    method: 'PUT',
    path: '/support/on-call',
    summary: 'Go on call for emergencies, or off it',
    access: 'staff',
    input: z.object({ onCall: z.boolean() }),
    reply: noReply,
  }),
};

/**
 * Counts this socket as present, if its account is on call. It needs no second factor and gives only a count, so that
 * the alarm still rings when the factor has lapsed during a long festival.
 */
export const reportForDuty = clientEvent({
  name: 'support:duty',
  access: 'member',
  duringRest: true,
  input: noInput,
  reply: z.object({ onCall: z.boolean(), waiting: z.number() }),
});

/** Both say only that something changed: the device then asks. */
export const supportChanged = serverEvent('support:changed', noInput);
export const dutyChanged = serverEvent('support:duty', noInput);
