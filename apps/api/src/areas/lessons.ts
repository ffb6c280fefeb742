import { lessonEndpoints } from '../routes/lessons';
import { lessonHolder } from '../services/lessons/library.service';
import { holdsMedia } from '../services/media/claims.service';
import type { Area } from './area';

export const lessonsArea: Area = {
  endpoints: lessonEndpoints,
  subscriptions: [holdsMedia('library', lessonHolder)],
};
