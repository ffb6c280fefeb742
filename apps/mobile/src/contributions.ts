import type { BellItem } from '@kosher/types/notifications';
import type { PersonProfile } from '@kosher/types/people';
import { createContext, type ComponentType } from 'react';
import type { AppNavigation } from './destinations';

/** The places where one area shows something on another's screen, and the props that it gets there. */
export interface SlotProps {
  /** At the end of a header, and under it, on the screens behind the gates. */
  headerEnd: object;
  underHeader: object;
  /** Under the sign-in form. Import it directly: loading anything `later` fetches the signed-in app's shared code. */
  welcomeLinks: object;
  /** In Profile setup. A question saves its own answer. */
  setupQuestions: object;
  avatarPicker: { name: string; avatarKey: string | null; onChange: (avatarKey: string | null) => void };
  wallStrip: object;
  /** Buttons under a person's name, rows in the options sheet of their profile, and what follows when it is not locked. */
  profileActions: { person: PersonProfile };
  profileOptions: { person: PersonProfile; close: () => void };
  profileSections: { person: PersonProfile };
  moreRows: object;
  /** Rows in the Account and Privacy cards of Settings, and whole sections after them. */
  accountRows: object;
  privacyRows: object;
  settingsSections: object;
  /** Mounted over the signed-in app for as long as every gate is open. */
  companion: object;
}

export interface Contribution {
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
  /** Where a bell item of each target type leads. */
  bellTargets?: { [Target in BellItem['targetType']]?: (navigation: AppNavigation, item: BellItem) => void };
  /** Resolves a profile picture. One area supplies it. */
  useAvatarUrl?: (avatarKey: string | null) => string | undefined;
}

export const ContributionsContext = createContext<readonly Contribution[]>([]);
