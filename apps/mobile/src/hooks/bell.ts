import { notificationRoutes, type BellItem } from '@kosher/types/notifications';
import { use } from 'react';
import { ContributionsContext } from '../contributions';
import { useAppNavigation } from '../destinations';
import { BELL_ROUTES } from './accounts/connection';
import { useAction } from './api';

/** Gives a function that marks a bell item read and opens its target. */
export function useOpenBellItem() {
  const navigation = useAppNavigation();
  const areas = use(ContributionsContext);
  const markRead = useAction(notificationRoutes.markRead, { refresh: BELL_ROUTES });
  return (item: BellItem) => {
    if (!item.read) markRead.mutate({ id: item.id });
    for (const { bellTargets } of areas) bellTargets?.[item.targetType]?.(navigation, item);
  };
}
