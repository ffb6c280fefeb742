import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { filterWords, reports, reviewCases, verdicts } from '../schema/moderation';
import { onCallStaff, supportMessages, supportTickets } from '../schema/support';
import { holding } from './holding';

export const supervisionHoldings = [
  holding(reviewCases, {
    category: 'moderation',
    purpose: 'Items that wait for a moderator',
    // A case that a report opened would tell its author who reported. It goes with the account all the same.
    owner: (userId) => and(eq(reviewCases.authorId, userId), eq(reviewCases.held, true)),
    until: 'until it is decided',
    // The details of a reported chat hold the recipient's keys and say who reported it.
    columns: {
      technical: ['id', 'targetType', 'targetId', 'authorId', 'held', 'createdAt'],
      personal: ['text', 'mediaKeys', 'flaggedWords'],
      others: ['details'],
    },
  }),
  holding(reports, {
    category: 'moderation',
    purpose: 'Reports that the person made',
    owner: ['reporterId'],
    about: (userId) =>
      or(
        eq(reports.targetId, userId),
        inArray(
          reports.targetId,
          sql`(select ${reviewCases.targetId} from ${reviewCases} where ${eq(reviewCases.authorId, userId)})`,
        ),
      ),
    expires: { days: 365, after: 'createdAt', only: eq(reports.state, 'resolved') },
    columns: {
      technical: ['id', 'reporterId', 'targetType', 'targetId', 'edition', 'state', 'createdAt'],
      personal: ['reason'],
    },
  }),
  holding(verdicts, {
    category: 'moderation',
    purpose: 'What moderators decided about the person, and why',
    owner: ['userId'],
    expires: { days: 365, after: 'createdAt' },
    columns: {
      technical: ['id', 'userId', 'targetType', 'targetId', 'createdAt'],
      personal: ['decision', 'reason', 'excerpt', 'suspendedUntil'],
      others: ['moderatorId'],
    },
  }),
  holding(filterWords, {
    category: 'moderation',
    purpose: "Moderators' changes to the word list",
    columns: { technical: ['id', 'term', 'kind', 'createdAt'] },
  }),
  holding(supportTickets, {
    category: 'support',
    purpose: 'Support and emergency tickets',
    owner: ['userId'],
    expires: { days: 180, after: 'createdAt' },
    columns: {
      technical: ['id', 'userId', 'state', 'alert', 'createdAt'],
      sensitive: ['emergency', 'rabbiApprovalNote'],
      others: ['approvalRecordedBy'],
    },
  }),
  holding(supportMessages, {
    category: 'support',
    purpose: 'What was written in a ticket',
    owner: (userId) =>
      inArray(
        supportMessages.ticketId,
        sql`(select ${supportTickets.id} from ${supportTickets} where ${eq(supportTickets.userId, userId)})`,
      ),
    until: 'with its ticket',
    columns: { technical: ['id', 'ticketId', 'fromStaff', 'createdAt'], sensitive: ['body'], others: ['staffId'] },
  }),
  holding(onCallStaff, {
    category: 'support',
    purpose: 'Moderators who are on call',
    owner: ['userId'],
    until: 'until they switch off',
    columns: { technical: ['userId', 'presentUntil'] },
  }),
];
