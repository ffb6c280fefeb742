import { restSchedule } from '@kosher/types/sabbath';
import { z } from 'zod';
import { savedValue } from './saved';

/** The coming Sabbath windows, so that the app locks and opens with no network. */
export const savedSchedule = savedValue('sabbath', z.object({ version: z.literal(1), schedule: restSchedule }));
