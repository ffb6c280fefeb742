import { postEndpoints } from '../routes/posts';
import { holdsMedia } from '../services/media/claims.service';
import { reviewable } from '../services/moderation/reviewable';
import { commentMedia, commentReview } from '../services/posts/comments.service';
import { uncountAccount } from '../services/posts/counts';
import { postMedia, postReview } from '../services/posts/posts.service';
import { accountClosed } from '../services/topics';
import type { Area } from './area';

export const postsArea: Area = {
  endpoints: postEndpoints,
  subscriptions: [
    reviewable('post', postReview),
    reviewable('comment', commentReview),
    holdsMedia('public', postMedia),
    holdsMedia('public', commentMedia),
    accountClosed.subscribe(uncountAccount),
  ],
};
