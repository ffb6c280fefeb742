import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TabName } from '../destinations';

const initialState: Partial<Record<TabName, number>> = {};

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    badgeChanged(state, { payload }: PayloadAction<{ tab: TabName; count: number }>) {
      state[payload.tab] = payload.count;
    },
  },
});

export const { badgeChanged } = badgesSlice.actions;
