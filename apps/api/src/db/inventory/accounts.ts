import { consents } from '../schema/consents';
import { notifications } from '../schema/notifications';
import {
  accessLog,
  accessLogBounds,
  correctionRequests,
  incidents,
  incidentSubjects,
  staffFactors,
} from '../schema/privacy';
import { blocks, friendships } from '../schema/relations';
import { sessions } from '../schema/sessions';
import { businessProfiles, users } from '../schema/users';
import { arrayContains, eq, or, sql } from 'drizzle-orm';
import { holding } from './holding';

export const accountHoldings = [
  holding(users, {
    category: 'account',
    purpose: 'The account, its profile and its settings',
    owner: ['id'],
    columns: {
      technical: ['id', 'nameWords', 'profileComplete', 'noticeVersion', 'createdAt', 'deletedAt'],
      personal: [
        'authSubject',
        'username',
        'displayName',
        'avatarKey',
        'pending',
        'type',
        'role',
        'isPrivate',
        'discoverable',
        'friendsOnly',
        'mutedKinds',
        'suspendedUntil',
      ],
      sensitive: ['sabbathObserving', 'rabbeinuTam', 'cityId'],
      secret: ['passwordHash'],
    },
  }),
  holding(businessProfiles, {
    category: 'account',
    purpose: "A business's public details",
    owner: ['userId'],
    columns: { technical: ['userId'], personal: ['businessName', 'category', 'phone', 'website'] },
  }),
  holding(sessions, {
    category: 'account',
    purpose: 'Keeps a device signed in',
    owner: ['userId'],
    expires: { days: 0, after: 'expiresAt' },
    columns: { technical: ['id', 'userId', 'generation', 'staffVerifiedUntil', 'createdAt', 'expiresAt'] },
  }),
  holding(friendships, {
    category: 'people',
    purpose: 'Friends and friend requests',
    owner: ['requesterId', 'addresseeId'],
    // Whoever asked is not told of a refusal.
    shownAs: { status: sql`replace(${friendships.status}, 'declined', 'pending')` },
    columns: { technical: ['id', 'createdAt'], personal: ['requesterId', 'addresseeId', 'status'] },
  }),
  holding(blocks, {
    category: 'people',
    purpose: 'Who may not reach whom. The export shows only the blocks that the person made',
    owner: ['blockerId'],
    columns: { technical: ['createdAt'], personal: ['blockerId', 'blockedId'] },
  }),
  holding(notifications, {
    category: 'people',
    purpose: 'Bell items',
    owner: ['userId'],
    expires: { days: 90, after: 'createdAt' },
    columns: {
      technical: ['id', 'userId', 'targetType', 'targetId', 'read', 'createdAt'],
      personal: ['fromId', 'kind'],
      sensitive: ['deliverAfter'],
    },
  }),
];

export const complianceHoldings = [
  holding(consents, {
    category: 'compliance',
    purpose: 'Proof of each consent and withdrawal',
    owner: ['userId'],
    columns: { technical: ['id', 'userId', 'version', 'createdAt'], sensitive: ['kind', 'granted'] },
  }),
  holding(correctionRequests, {
    category: 'compliance',
    purpose: 'Requests to correct data, and their answers',
    owner: ['userId'],
    columns: { technical: ['id', 'userId', 'state', 'dueAt', 'createdAt'], personal: ['text', 'answer'] },
  }),
  holding(staffFactors, {
    category: 'compliance',
    purpose: "A moderator's second factor",
    owner: ['userId'],
    until: 'until the role is revoked',
    columns: { technical: ['userId', 'lastStep', 'failures', 'lockedUntil'], secret: ['salt'] },
  }),
  holding(accessLog, {
    category: 'compliance',
    purpose: 'Each staff read and action, allowed or denied',
    owner: (userId) => or(eq(accessLog.actorId, userId), arrayContains(accessLog.subjectIds, [userId])),
    outlives: 'regulation 10 keeps the log. It holds ids that no longer lead to anyone',
    until: '24 months',
    columns: {
      technical: ['id', 'seq', 'allowed', 'createdAt', 'mac'],
      personal: ['actorId', 'action'],
      others: ['subjectIds'],
    },
  }),
  holding(accessLogBounds, {
    category: 'compliance',
    purpose: 'Shows whether the access log was cut',
    until: 'for good',
    columns: { technical: ['id', 'firstSeq', 'lastSeq', 'mac'] },
  }),
  holding(incidents, {
    category: 'compliance',
    purpose: 'The register of security incidents',
    until: 'for good',
    columns: { technical: ['id', 'title', 'description', 'severe', 'affectedCount', 'createdAt'] },
  }),
  holding(incidentSubjects, {
    category: 'compliance',
    purpose: 'Whom each incident affected',
    owner: ['userId'],
    columns: { personal: ['userId', 'incidentId'] },
  }),
];
