import { coupons } from '../schema/coupons';
import { comments, posts, wiseMarks } from '../schema/posts';
import { holding } from './holding';

const UNTIL_DELETED = 'until its author deletes it';

export const publishedHoldings = [
  holding(posts, {
    category: 'published',
    purpose: 'Wall posts and blog entries',
    owner: ['authorId'],
    until: UNTIL_DELETED,
    columns: {
      technical: ['id', 'authorId', 'modStatus', 'wiseCount', 'commentCount', 'channel', 'sharedPostId', 'createdAt'],
      personal: ['body', 'mediaKeys'],
    },
  }),
  holding(comments, {
    category: 'published',
    purpose: 'Comments on them',
    owner: ['authorId'],
    until: UNTIL_DELETED,
    columns: {
      technical: ['id', 'authorId', 'postId', 'modStatus', 'wiseCount', 'createdAt'],
      personal: ['body', 'mediaKeys'],
    },
  }),
  holding(wiseMarks, {
    category: 'published',
    purpose: 'Wise marks',
    owner: ['userId'],
    until: UNTIL_DELETED,
    columns: { technical: ['userId', 'targetType', 'postId', 'createdAt'], personal: ['targetId'] },
  }),
  holding(coupons, {
    category: 'published',
    purpose: "A business's coupons",
    owner: ['businessId'],
    until: UNTIL_DELETED,
    columns: {
      technical: ['id', 'businessId', 'words', 'expiresAt', 'state', 'announcedAt', 'createdAt'],
      personal: ['title', 'description', 'category', 'priceOriginal', 'priceDiscounted', 'link', 'phone', 'mediaKeys'],
    },
  }),
];
