import { sabbathRoutes, type RestSchedule } from '@kosher/types/sabbath';
import { useEffect, useState } from 'react';
import { savedSchedule } from '../../store/saved-schedule';
import { useAccount } from '../account';
import { useClient, useLink } from '../client';
import { useSignOutStep } from '../sign-out';

const RETRY_MS = 10_000;

/** The windows of the account's city: from the device first, then from the server. Undefined while the device is read. */
export function useSchedule(): RestSchedule['windows'] | undefined {
  const { api } = useClient();
  const link = useLink();
  const { cityId, rabbeinuTam } = useAccount();
  const [schedule, setSchedule] = useState<RestSchedule | null>();
  const [failures, setFailures] = useState(0);
  useSignOutStep({ wipe: savedSchedule.remove });

  useEffect(() => {
    void savedSchedule.load().then((saved) => setSchedule((fetched) => fetched ?? saved?.schedule ?? null));
  }, []);

  useEffect(() => {
    if (link === 'offline') return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout>;
    api.call(sabbathRoutes.windows, {}).then(
      (fetched) => {
        if (!wanted) return;
        setSchedule(fetched);
        void savedSchedule.save({ version: 1, schedule: fetched });
      },
      () => void (wanted && (retry = setTimeout(() => setFailures(failures + 1), RETRY_MS))),
    );
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [api, link, cityId, rabbeinuTam, failures]);

  if (schedule === undefined) return undefined;
  return schedule?.cityId === cityId ? schedule.windows : [];
}
