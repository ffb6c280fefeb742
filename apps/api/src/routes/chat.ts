import { chatRoutes } from '@kosher/types/chat';
import { listConversations, listGone, readStanding } from '../services/chat/conversations.service';
import { readVault, readWelcome, storeWelcome } from '../services/chat/mailbox.service';
import { reportMessages, requestReview } from '../services/chat/supervision.service';
import { endpoint } from './endpoint';

export const chatEndpoints = [
  endpoint(chatRoutes.conversations, ({ ctx, actor }, page) => listConversations(ctx, actor.userId, page)),
  endpoint(chatRoutes.standing, ({ ctx, actor }, { id }) => readStanding(ctx, actor.userId, id)),
  endpoint(chatRoutes.gone, ({ ctx, actor }, { id }) => listGone(ctx, actor.userId, id)),
  endpoint(chatRoutes.openLane, ({ ctx }, lane) => storeWelcome(ctx, lane)),
  endpoint(chatRoutes.lane, ({ ctx, actor }, { id }) => readWelcome(ctx, actor.userId, id)),
  endpoint(chatRoutes.vault, ({ ctx, actor }, { id, cursor }) => readVault(ctx, actor.userId, id, cursor)),
  endpoint(chatRoutes.report, ({ ctx, actor }, { messages, reason }) => reportMessages(ctx, actor, messages, reason)),
  endpoint(chatRoutes.review, ({ ctx, actor }, { id, attachment }) => requestReview(ctx, actor.userId, id, attachment)),
];
