import { z } from 'zod';
import { noInput, route } from './contract';
import { timestamp } from './fields';

export const WEEKS_OF_WINDOWS = 12;

export const restSchedule = z.object({
  /** The settings that the windows were worked out for. */
  cityId: z.string().nullable(),
  rabbeinuTam: z.boolean(),
  windows: z.array(z.object({ start: timestamp, end: timestamp })),
});
export type RestSchedule = z.infer<typeof restSchedule>;

export const sabbathRoutes = {
  windows: route({
    method: 'GET',
    path: '/sabbath/windows',
    summary: `The running Sabbath or festival window of the account's city, and those of the next ${WEEKS_OF_WINDOWS} weeks`,
    access: 'member',
    duringRest: true,
    whileSuspended: true,
    input: noInput,
    reply: restSchedule,
  }),
};
