export interface MomentPickerProps {
  label: string;
  /** The value in words, where the system's picker does not show it. */
  caption: string;
  value: Date;
  earliest: Date;
  onChange: (value: Date) => void;
}
