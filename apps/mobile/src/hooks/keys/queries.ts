import { keysChanged } from '@kosher/types/keys';
import { useQuery } from '@tanstack/react-query';
import { useIdentityActions, useSafetyChange } from '../chat/messenger';
import { useServerEvent } from '../client';

export function useDevices() {
  const actions = useIdentityActions();
  const query = useQuery({ queryKey: ['devices'], queryFn: () => actions.listDevices() });
  useServerEvent(keysChanged, () => void query.refetch());
  return query;
}

export function useSafety(userId: string) {
  const actions = useIdentityActions();
  const query = useQuery({ queryKey: ['safety', userId], queryFn: () => actions.safetyOf(userId) });
  useSafetyChange((changedId) => changedId === userId && void query.refetch());
  return query;
}
