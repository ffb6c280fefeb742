import { z } from 'zod';
import { noReply, route } from './contract';
import { because, byId, id, pageOf, paging, text, timestamp } from './fields';
import { MOD_STATUSES } from './moderation';
import { attachedMedia, mediaKeysField } from './published';
import { person } from './users';

export const CHANNELS = ['wall', 'blog'] as const;
export type Channel = (typeof CHANNELS)[number];

export const POST_LIMITS = { characters: 5_000, attachments: 10 };
export const COMMENT_LIMITS = { characters: 2_000, attachments: 5 };

const wiseState = z.object({ wiseCount: z.number(), markedWise: z.boolean() });
export type WiseState = z.infer<typeof wiseState>;

const written = wiseState.extend({
  id,
  authorId: id,
  author: person,
  body: z.string(),
  ...attachedMedia,
  modStatus: z.enum(MOD_STATUSES),
  createdAt: timestamp,
});
export type Written = z.infer<typeof written>;

const plainPost = written.extend({ channel: z.enum(CHANNELS), commentCount: z.number(), sharedPostId: id.nullable() });

/** `shared` is null beside a `sharedPostId` when the reader may not see the original. */
export const post = plainPost.extend({ shared: plainPost.nullable() });
export type Post = z.infer<typeof post>;

export const comment = written.extend({ targetType: z.literal('post'), targetId: id });
export type Comment = z.infer<typeof comment>;

const contentWithin = (limits: typeof POST_LIMITS) => ({
  body: text(0, limits.characters).default(''),
  mediaKeys: mediaKeysField(limits.attachments),
});
const hasContent = (draft: { body: string; mediaKeys: string[]; sharedPostId?: string }) =>
  draft.body !== '' || draft.mediaKeys.length > 0 || draft.sharedPostId !== undefined;
const ifEmpty = { ...because('NOTHING_TO_POST'), path: ['body'] };

export const postFields = z
  .object({ ...contentWithin(POST_LIMITS), channel: z.enum(CHANNELS).default('wall'), sharedPostId: id.optional() })
  .refine(hasContent, ifEmpty);
export type PostFields = z.output<typeof postFields>;

export const commentFields = z.object(contentWithin(COMMENT_LIMITS)).refine(hasContent, ifEmpty);
export type CommentFields = z.output<typeof commentFields>;

export const WISE_TARGETS = ['post', 'comment'] as const;
const wiseTarget = z.object({ targetType: z.enum(WISE_TARGETS), targetId: id });
export type WiseTarget = z.infer<typeof wiseTarget>;

export const postRoutes = {
  wall: route({
    method: 'GET',
    path: '/wall',
    summary: "The caller's, friends' and public accounts' wall posts, newest first",
    access: 'member',
    input: z.object(paging),
    /** `emptyStart`: the caller has neither friends nor posts. */
    reply: pageOf(post).extend({ emptyStart: z.boolean() }),
  }),
  blog: route({
    method: 'GET',
    path: '/blog',
    summary: 'Blog entries, newest first',
    access: 'member',
    input: z.object(paging),
    reply: pageOf(post),
  }),
  byAuthor: route({
    method: 'GET',
    path: '/users/:id/posts',
    summary: "One account's posts and blog entries. A private account shows none to strangers",
    access: 'unblocked',
    input: byId.extend(paging),
    reply: pageOf(post),
  }),
  create: route({
    method: 'POST',
    path: '/posts',
    summary: 'Write a wall post or blog entry, or share one',
    access: 'member',
    status: 201,
    rate: { points: 120, seconds: 3600 },
    input: postFields,
    reply: post,
  }),
  read: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'unblocked',
    input: byId,
    reply: post,
  }),
  delete: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post, with its comments',
    access: 'owner',
    whileSuspended: true,
    input: byId,
    reply: noReply,
  }),
  comments: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first",
    access: 'unblocked',
    input: byId.extend(paging),
    reply: pageOf(comment),
  }),
  comment: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'unblocked',
    status: 201,
    rate: { points: 300, seconds: 3600 },
    input: commentFields.safeExtend({ id }),
    reply: comment,
  }),
  deleteComment: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one's own comment, or one under one's own post",
    access: 'owner',
    whileSuspended: true,
    input: byId,
    reply: noReply,
  }),
  markWise: route({
    method: 'PUT',
    path: '/wise/:targetType/:targetId',
    summary: 'Mark a post or comment wise, or take the mark back',
    access: 'unblocked',
    rate: { points: 120, seconds: 60 },
    input: wiseTarget.extend({ markedWise: z.boolean().default(true) }),
    reply: wiseState,
  }),
};
