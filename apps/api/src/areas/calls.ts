import { endCallsOf, sweepCalls } from '../services/calls/ending.service';
import { accountClosed, pairParted } from '../services/topics';
import { callEvents } from '../socket/calls';
import type { Area } from './area';

export const callsArea: Area = {
  events: callEvents,
  sweeps: [{ name: 'call-deadlines', everyMs: 1_000, run: sweepCalls }],
  subscriptions: [
    pairParted.subscribe((ctx, { userId, otherId, blocked }) => blocked && endCallsOf(ctx, userId, otherId)),
    accountClosed.subscribe((ctx, { userId }) => endCallsOf(ctx, userId)),
  ],
};
