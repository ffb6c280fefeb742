import { deskRoutes, supportRoutes } from '@kosher/types/support';
import * as desk from '../services/support/desk.service';
import { setOnCall } from '../services/support/on-call.service';
import {
  addToEmergency,
  listOwnMessages,
  raiseEmergency,
  readStatus,
  writeToSupport,
} from '../services/support/tickets.service';
import { endpoint } from './endpoint';

export const supportEndpoints = [
  endpoint(supportRoutes.status, ({ ctx, actor }) => readStatus(ctx, actor)),
  endpoint(supportRoutes.messages, ({ ctx, actor }, query) => listOwnMessages(ctx, actor, query)),
  endpoint(supportRoutes.write, ({ ctx, actor }, { body }) => writeToSupport(ctx, actor.userId, body)),
  endpoint(supportRoutes.raiseEmergency, ({ ctx, actor }, { description }) =>
    raiseEmergency(ctx, actor.userId, description),
  ),
  endpoint(supportRoutes.addToEmergency, ({ ctx, actor }, input) => addToEmergency(ctx, actor.userId, input)),

  endpoint(deskRoutes.inbox, ({ ctx, actor }, query) => desk.listTickets(ctx, actor, query)),
  endpoint(deskRoutes.ticket, ({ ctx, actor }, { id }) => desk.readTicket(ctx, actor, id)),
  endpoint(deskRoutes.messages, ({ ctx, actor }, query) => desk.listTicketMessages(ctx, actor, query)),
  endpoint(deskRoutes.acknowledge, ({ ctx, actor }, { id }) => desk.acknowledge(ctx, actor, id)),
  endpoint(deskRoutes.recordApproval, ({ ctx, actor }, { id, rabbiApprovalNote }) =>
    desk.recordApproval(ctx, actor, id, rabbiApprovalNote),
  ),
  endpoint(deskRoutes.reply, ({ ctx, actor }, { id, body }) => desk.replyToTicket(ctx, actor, id, body)),
  endpoint(deskRoutes.close, ({ ctx, actor }, { id }) => desk.closeTicket(ctx, actor, id)),
  endpoint(deskRoutes.setOnCall, ({ ctx, actor }, { onCall }) => setOnCall(ctx, actor.userId, onCall)),
];
