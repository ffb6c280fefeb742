import { SECOND } from '../lib/clock';
import { liveEndpoints } from '../routes/live';
import { endOverdue, sendReminders } from '../services/live/deadlines.service';
import { onAccountClosed, onPairParted, onSessionsEnding } from '../services/live/partings.service';
import { clearLapsedSeats } from '../services/live/seats.service';
import { finishClosing } from '../services/live/streams.service';
import { liveCommentReview, liveReview } from '../services/live/supervision.service';
import { reviewable } from '../services/moderation/reviewable';
import { accountClosed, pairParted, sessionsEnding } from '../services/topics';
import { liveDuties } from '../socket/live';
import type { Area } from './area';

export const liveArea: Area = {
  ...liveDuties,
  endpoints: liveEndpoints,
  sweeps: [
    { name: 'live-overdue', everyMs: SECOND, run: endOverdue },
    { name: 'live-seats', everyMs: 5 * SECOND, run: clearLapsedSeats },
    { name: 'live-streams', everyMs: 5 * SECOND, run: finishClosing },
    { name: 'live-reminders', everyMs: 15 * SECOND, run: sendReminders },
  ],
  subscriptions: [
    pairParted.subscribe(onPairParted),
    sessionsEnding.subscribe(onSessionsEnding),
    accountClosed.subscribe(onAccountClosed),
    reviewable('live', liveReview),
    reviewable('liveComment', liveCommentReview),
  ],
};
