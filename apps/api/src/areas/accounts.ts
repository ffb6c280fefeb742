import { authEndpoints } from '../routes/auth';
import { notificationEndpoints } from '../routes/notifications';
import { peopleEndpoints } from '../routes/people';
import { profileEndpoints } from '../routes/profile';
import { tidyEmbeddedDatabase } from '../services/health.service';
import type { Area } from './area';

export const accountsArea: Area = {
  endpoints: [...authEndpoints, ...profileEndpoints, ...peopleEndpoints, ...notificationEndpoints],
  jobs: [{ name: 'tidy-embedded-database', cron: '*/10 * * * *', run: tidyEmbeddedDatabase }],
};
