import { keyEndpoints, recoveryEndpoints } from '../routes/keys';
import { orphanDevices } from '../services/devices.service';
import { dropExpiredApprovals } from '../services/recovery.service';
import { accountClosed } from '../services/topics';
import type { Area } from './area';

export const keysArea: Area = {
  endpoints: [...keyEndpoints, ...recoveryEndpoints],
  jobs: [{ name: 'drop-expired-approvals', cron: '17 * * * *', run: dropExpiredApprovals }],
  subscriptions: [accountClosed.subscribe(orphanDevices)],
};
