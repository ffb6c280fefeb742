import type { StoredKind } from '@kosher/types/media-limits';
import { useQuery } from '@tanstack/react-query';
import { useTask } from '../api';
import { useTransfers } from './transfers';

export function useDeviceSpace() {
  const transfers = useTransfers();
  const space = useQuery({ queryKey: ['device-space'], queryFn: () => transfers.spaceUsed(), gcTime: 0 });
  const freeing = useTask((kinds: StoredKind[]) => transfers.freeSpace(kinds).finally(() => void space.refetch()));
  return { space, freeing };
}
