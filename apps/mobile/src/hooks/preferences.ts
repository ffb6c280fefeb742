import { useDispatch } from 'react-redux';
import { useStored } from '../store';
import { preferencesChanged, type Preferences } from '../store/preferences';

export function usePreferences() {
  const dispatch = useDispatch();
  const preferences = useStored((state) => state.preferences);
  return { ...preferences, change: (change: Partial<Preferences>) => void dispatch(preferencesChanged(change)) };
}
