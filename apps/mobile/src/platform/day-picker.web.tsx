import { CalendarInput } from './calendar-input.web';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, earliest, onChange }: DayPickerProps) {
  return (
    <CalendarInput
      type="date"
      aria-label={label}
      value={value}
      min={earliest}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
