import { SECOND } from '../lib/clock';
import { chatEndpoints } from '../routes/chat';
import { dropSpentRouting, emptyVault, expireMessages, leaveConversations } from '../services/chat/erasure.service';
import { chatFiles, reportedMessage, reviewedMedia } from '../services/chat/supervision.service';
import { vaultEmptied } from '../services/devices.service';
import { holdsMedia } from '../services/media/claims.service';
import { reviewable } from '../services/moderation/reviewable';
import { accountClosed } from '../services/topics';
import { chatHandlers } from '../socket/chat';
import type { Area } from './area';

export const chatArea: Area = {
  endpoints: chatEndpoints,
  events: chatHandlers,
  jobs: [{ name: 'drop-spent-routing', cron: '40 3 * * *', run: dropSpentRouting }],
  sweeps: [{ name: 'expire-messages', everyMs: 10 * SECOND, run: expireMessages }],
  subscriptions: [
    vaultEmptied.subscribe(emptyVault),
    accountClosed.subscribe(leaveConversations),
    holdsMedia('chat', chatFiles),
    reviewable('message', reportedMessage),
    reviewable('chatMedia', reviewedMedia),
  ],
};
