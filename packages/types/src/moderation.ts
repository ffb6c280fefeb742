import { isTerm } from '@kosher/rules/word-filter/terms';
import { z } from 'zod';
import { noInput, noReply, route, serverEvent } from './contract';
import { because, byId, id, pageOf, paging, text, timestamp } from './fields';
import { mediaItem } from './media';
import { person } from './users';

export const REVIEW_TYPES = [
  'post',
  'comment',
  'coupon',
  'user',
  'message',
  'chatMedia',
  'live',
  'liveComment',
  'lesson',
] as const;
export type ReviewType = (typeof REVIEW_TYPES)[number];

export const MOD_STATUSES = ['pending', 'approved', 'removed'] as const;
export type ModStatus = (typeof MOD_STATUSES)[number];

/** `warn` and `suspend` remove the item too. */
export const DECISIONS = ['approve', 'remove', 'warn', 'suspend'] as const;
export type Decision = (typeof DECISIONS)[number];

export const REPORTS_THAT_HIDE = 3;

export const reportReason = text(1, 500);

export const report = z.object({
  id,
  reporterId: id,
  targetType: z.enum(REVIEW_TYPES),
  targetId: id,
  reason: z.string(),
  state: z.enum(['open', 'resolved']),
});

/** An item in the queue, as it stood when it was queued. Changing the item makes a new case. */
export const reviewCase = z.object({
  id,
  targetType: z.enum(REVIEW_TYPES),
  targetId: id,
  author: person.nullable(),
  /** How often the author was warned or suspended before. */
  strikes: z.number(),
  text: z.string(),
  mediaKeys: z.array(z.string()),
  media: z.array(mediaItem),
  /** Whatever the item's own area needs in order to draw it. */
  details: z.record(z.string(), z.unknown()),
  flaggedWords: z.array(z.string()),
  /** It waits to be shown for the first time. */
  held: z.boolean(),
  /** The newest open reports. Reporters are not named. */
  reasons: z.array(z.string()),
  reportCount: z.number(),
  createdAt: timestamp,
});
export type ReviewCase = z.infer<typeof reviewCase>;

export const decisionFields = z
  .object({
    decision: z.enum(DECISIONS),
    reason: text(0, 500).default(''),
    suspendDays: z.number().int().min(1).max(3650).default(7),
  })
  .refine(({ decision, reason }) => decision === 'approve' || reason !== '', {
    ...because('REASON_REQUIRED'),
    path: ['reason'],
  });
export type DecisionFields = z.output<typeof decisionFields>;

export const verdict = z.object({
  id,
  targetType: z.enum(REVIEW_TYPES),
  targetId: id,
  decision: z.enum(DECISIONS),
  reason: z.string(),
  excerpt: z.string(),
  suspendedUntil: timestamp.nullable(),
  createdAt: timestamp,
});

export const WORD_KINDS = ['blocked', 'allowed'] as const;
export const wordFields = z.object({
  term: text(2, 120).refine(isTerm, because('BAD_TERM')),
  kind: z.enum(WORD_KINDS),
});
const wordEntry = z.object({ id, term: z.string(), kind: z.enum(WORD_KINDS) });

export const moderationRoutes = {
  wordList: route({
    method: 'GET',
    path: '/filter/words',
    summary: 'The whole word list, for filtering chats on the device',
    access: 'member',
    rate: { points: 60, seconds: 60 },
    input: noInput,
    reply: z.object({ terms: z.array(z.string()), allowed: z.array(z.string()) }),
  }),
  report: route({
    method: 'POST',
    path: '/reports',
    summary: 'Report an item that the caller can see',
    access: 'unblocked',
    status: 201,
    rate: { points: 60, seconds: 60 },
    input: z.object({ targetType: z.enum(REVIEW_TYPES), targetId: id, reason: reportReason }),
    reply: report,
  }),
  verdict: route({
    method: 'GET',
    path: '/verdicts/:id',
    summary: "What a moderator decided about the caller's item, and why",
    access: 'owner',
    whileSuspended: true,
    input: byId,
    reply: verdict,
  }),
  queue: route({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'Items that wait for a moderator, oldest first',
    access: 'staff',
    input: z.object(paging),
    reply: pageOf(reviewCase),
  }),
  decide: route({
    method: 'POST',
    path: '/moderation/cases/:id/decision',
    summary: 'Approve an item or remove it, with or without a warning or suspension',
    access: 'staff',
    input: decisionFields.safeExtend({ id }),
    reply: noReply,
  }),
  words: route({
    method: 'GET',
    path: '/moderation/words',
    summary: "The moderators' additions to the built-in word list",
    access: 'staff',
    input: z.object(paging),
    reply: pageOf(wordEntry),
  }),
  addWord: route({
    method: 'POST',
    path: '/moderation/words',
    summary: 'Block or allow a word or phrase',
    access: 'staff',
    status: 201,
    input: wordFields,
    reply: wordEntry,
  }),
  deleteWord: route({
    method: 'DELETE',
    path: '/moderation/words/:id',
    summary: 'Take back an addition to the word list',
    access: 'staff',
    input: byId,
    reply: noReply,
  }),
};

/** Tells devices to fetch the word list again. */
export const wordListChanged = serverEvent('filter:changed', noInput);
