import { sabbathRoutes } from '@kosher/types/sabbath';
import { endpoint } from '../routes/endpoint';
import { readSchedule } from '../services/sabbath.service';
import type { Area } from './area';

export const sabbathArea: Area = {
  endpoints: [endpoint(sabbathRoutes.windows, ({ ctx, actor }) => readSchedule(ctx, actor.userId))],
};
