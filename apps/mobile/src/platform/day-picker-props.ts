import type { ReactNode } from 'react';

/** Days are YYYY-MM-DD. */
export interface DayPickerProps {
  label: string;
  value: string;
  earliest: string;
  onChange: (day: string) => void;
  /** Draws the button that opens a phone's calendar. A browser draws its own. */
  opener: (open: () => void) => ReactNode;
}
