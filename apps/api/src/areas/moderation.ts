import { moderationEndpoints } from '../routes/moderation';
import { holdsMedia } from '../services/media/claims.service';
import { queuedMedia } from '../services/moderation/attached-media';
import { avatarMedia, profileReview } from '../services/moderation/profile-review';
import { reviewable } from '../services/moderation/reviewable';
import { FILTER_ROOM } from '../services/moderation/words.service';
import type { Area } from './area';

export const moderationArea: Area = {
  endpoints: moderationEndpoints,
  subscriptions: [
    reviewable('user', profileReview),
    holdsMedia('public', avatarMedia),
    holdsMedia('public', queuedMedia),
    holdsMedia('chat', queuedMedia),
  ],
  onConnect: ({ connection }) => connection.join(FILTER_ROOM),
};
