import { lessonEndpoints } from '../routes/lessons';
import { lessonHolder, lessonReview } from '../services/lessons/library.service';
import { holdsMedia } from '../services/media/claims.service';
import { reviewable } from '../services/moderation/reviewable';
import type { Area } from './area';

export const lessonsArea: Area = {
  endpoints: lessonEndpoints,
  subscriptions: [holdsMedia('library', lessonHolder), reviewable('lesson', lessonReview)],
};
