import type { InputOf } from '@kosher/sdk/http';
import { consentRoutes } from '@kosher/types/consents';
import { profileRoutes } from '@kosher/types/profile';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../account';
import { replyKey, useTask } from '../api';
import { useClient } from '../client';

/** Sabbath mode and its consent go on and off together. The switch has already asked for the consent. */
export function useSaveProfile(options: { onSuccess?: () => void; onError?: (error: Error) => void } = {}) {
  const { api } = useClient();
  const queries = useQueryClient();
  const wasObserving = useAccount().sabbathObserving;
  const recordConsent = (granted: boolean) => api.call(consentRoutes.set, { kind: 'sabbath', granted });

  return useTask(async (change: InputOf<typeof profileRoutes.update>) => {
    if (change.sabbathObserving && !wasObserving) await recordConsent(true);
    if (change.sabbathObserving === false && wasObserving) await recordConsent(false);
    queries.setQueryData(replyKey(profileRoutes.read, {}), await api.call(profileRoutes.update, change));
  }, options);
}
