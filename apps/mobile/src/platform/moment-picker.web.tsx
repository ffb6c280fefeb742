import { CalendarInput } from './calendar-input.web';
import type { MomentPickerProps } from './moment-picker-props';

const wallTime = (moment: Date) =>
  new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

/** It is uncontrolled, so that a half-typed date stays as typed. That gives an invalid Date. */
export function MomentPicker({ label, value, earliest, onChange }: MomentPickerProps) {
  return (
    <CalendarInput
      type="datetime-local"
      aria-label={label}
      defaultValue={Number.isNaN(value.getTime()) ? '' : wallTime(value)}
      min={wallTime(earliest)}
      onChange={(event) => onChange(new Date(event.target.value))}
    />
  );
}
