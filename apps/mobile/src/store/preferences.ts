import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { savedValue } from './saved';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;

const schema = z.object({
  version: z.literal(1),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_CHOICES),
  textScale: z.literal(TEXT_SCALES),
  /** Null keeps the address that the app was built with. */
  serverUrl: z.string().nullable(),
});

/** These belong to the device, so they outlast a sign-out. */
export type Preferences = z.infer<typeof schema>;

export const savedPreferences = savedValue('preferences', schema);

const initialState: Preferences = { version: 1, language: 'he', theme: 'dark', textScale: 1, serverUrl: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, change: PayloadAction<Partial<Preferences>>) => ({ ...state, ...change.payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
