import { dutyChanged, reportForDuty } from '@kosher/types/support';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account';
import { useClient, useLink, useServerEvent } from '../client';

const OFF_DUTY = { onCall: false, waiting: 0 };

/** Whether this moderator is on call, and how many emergencies nobody has taken. Asking is what counts them present. */
export function useDuty() {
  const { realtime } = useClient();
  const link = useLink();
  const moderator = useAccount().role === 'moderator';
  const duty = useQuery({
    queryKey: [reportForDuty.name],
    queryFn: () => realtime.request(reportForDuty, {}),
    // Being enabled again makes it ask, so each new socket reports.
    enabled: moderator && link !== 'offline',
    refetchInterval: 30_000,
    refetchIntervalInBackground: true,
  });
  useServerEvent(dutyChanged, () => void duty.refetch());
  return (moderator && duty.data) || OFF_DUTY;
}
