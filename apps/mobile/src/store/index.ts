import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { i18n } from '../i18n';
import { badgesSlice } from './badges';
import { preferencesSlice, savedPreferences, type Preferences } from './preferences';

const reducer = combineSlices(preferencesSlice, badgesSlice);

/** Client state only. What the server holds lives in react-query. */
export function createStore(preferences: Preferences | null) {
  const store = configureStore({ reducer, preloadedState: preferences ? { preferences } : {} });
  let applied = store.getState().preferences;
  void i18n.changeLanguage(applied.language);
  store.subscribe(() => {
    const latest = store.getState().preferences;
    if (latest === applied) return;
    applied = latest;
    void i18n.changeLanguage(latest.language);
    void savedPreferences.save(latest);
  });
  return store;
}

export type Store = ReturnType<typeof createStore>;

export const useStored = useSelector.withTypes<ReturnType<typeof reducer>>();
