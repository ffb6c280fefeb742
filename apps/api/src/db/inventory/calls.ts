import { calls } from '../schema/calls';
import { holding } from './holding';

export const callHoldings = [
  holding(calls, {
    category: 'live',
    purpose: 'Who called whom, and when. Sound and picture never reach the server',
    owner: ['callerId', 'calleeId'],
    expires: { days: 90, after: 'startedAt' },
    columns: {
      technical: ['id', 'video'],
      personal: ['callerId', 'calleeId', 'state', 'startedAt', 'answeredAt', 'endedAt'],
      // These could tell of the other person's Sabbath or block.
      others: ['cause', 'callerDeadline', 'calleeDeadline'],
    },
  }),
];
