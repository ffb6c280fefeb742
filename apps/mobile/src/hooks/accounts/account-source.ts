import { profileChanged, profileRoutes } from '@kosher/types/profile';
import type { OwnAccount } from '@kosher/types/users';
import { useEffect, useState } from 'react';
import { savedAccount } from '../../store/saved-account';
import { useRefresh, useReply } from '../api';
import { useServerEvent } from '../client';

/** The account as the server has it, and until that is known, as this device last saw it. */
export function useAccountSource(userId: string) {
  const { data, error, refetch } = useReply(profileRoutes.read, {});
  const refresh = useRefresh();
  const [saved, setSaved] = useState<OwnAccount>();
  useServerEvent(profileChanged, () => void refresh(profileRoutes.read));

  useEffect(() => {
    void savedAccount.load().then((found) => found?.account.id === userId && setSaved(found.account));
  }, [userId]);

  useEffect(() => {
    if (data) void savedAccount.save({ version: 1, account: data });
  }, [data]);

  return { account: data ?? saved, error, retry: refetch };
}
