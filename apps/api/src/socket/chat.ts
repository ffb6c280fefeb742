import { chatEvents } from '@kosher/types/chat';
import { acknowledgeMail, fetchMail } from '../services/chat/mailbox.service';
import { sendMessage } from '../services/chat/send.service';
import { onEvent } from './handler';

export const chatHandlers = [
  onEvent(chatEvents.send, ({ ctx, actor }, send) => sendMessage(ctx, actor, send)),
  onEvent(chatEvents.fetch, ({ ctx, actor }) => fetchMail(ctx, actor)),
  onEvent(chatEvents.acknowledge, ({ ctx, actor }, { positions }) => acknowledgeMail(ctx, actor, positions)),
];
