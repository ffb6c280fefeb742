import { privacyEndpoints, staffEndpoints } from '../routes/privacy';
import { alertOverdueCorrections } from '../services/privacy/corrections.service';
import { applyRetention, purgeClosedAccounts } from '../services/privacy/erasure.service';
import { alertOnSize } from '../services/privacy/overview.service';
import type { Area } from './area';

export const privacyArea: Area = {
  endpoints: [...privacyEndpoints, ...staffEndpoints],
  sweeps: [{ name: 'purge-closed-accounts', everyMs: 10_000, run: purgeClosedAccounts }],
  jobs: [
    { name: 'apply-retention', cron: '40 2 * * *', run: applyRetention },
    { name: 'alert-overdue-corrections', cron: '0 8 * * *', run: alertOverdueCorrections },
    { name: 'alert-on-size', cron: '5 8 * * *', run: alertOnSize },
  ],
};
