import { mediaEndpoints } from '../routes/media';
import { uploadEndpoints } from '../routes/media-uploads';
import { holdsMedia } from '../services/media/claims.service';
import { archiveHolder, collectLooseMedia, doomFilesOf, eraseDoomed } from '../services/media/upkeep.service';
import { accountClosed } from '../services/topics';
import type { Area } from './area';

export const mediaArea: Area = {
  endpoints: [...mediaEndpoints, ...uploadEndpoints],
  sweeps: [{ name: 'erase-media', everyMs: 5_000, run: eraseDoomed }],
  jobs: [{ name: 'collect-media', cron: '20 3 * * *', run: collectLooseMedia }],
  subscriptions: [
    holdsMedia('chat', archiveHolder),
    accountClosed.subscribe((ctx, { userId }) => doomFilesOf(ctx, userId)),
  ],
};
