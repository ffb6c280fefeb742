import { moderationEndpoints } from '../routes/moderation';
import { FILTER_ROOM } from '../services/moderation/words.service';
import type { Area } from './area';

export const moderationArea: Area = {
  endpoints: moderationEndpoints,
  onConnect: ({ connection }) => connection.join(FILTER_ROOM),
};
