import type { AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Welcome: undefined;
    Notice: undefined;
    Profile: { userId: string };
    EditProfile: undefined;
    FindPeople: undefined;
    Friends: { show?: 'friend' | 'asksMe' | 'requested' } | undefined;
    Blocked: undefined;
    Bell: undefined;
    BellPreferences: undefined;
    Settings: undefined;
  }
}

export const accountsArea: AppArea = {};
