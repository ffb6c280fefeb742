import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import type { TabName } from '../destinations';
import { badgeChanged } from '../store/badges';

/** Shows a count on a tab while the caller, usually a companion, is mounted. */
export function useTabBadge(tab: TabName, count: number) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(badgeChanged({ tab, count }));
    return () => void dispatch(badgeChanged({ tab, count: 0 }));
  }, [dispatch, tab, count]);
}
