import { authEndpoints } from '../routes/auth';
import { notificationEndpoints } from '../routes/notifications';
import { peopleEndpoints } from '../routes/people';
import { profileEndpoints } from '../routes/profile';
import type { Area } from './area';

export const accountsArea: Area = {
  endpoints: [...authEndpoints, ...profileEndpoints, ...peopleEndpoints, ...notificationEndpoints],
};
