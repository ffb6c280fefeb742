import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../themes/theme';
import type { DayPickerProps } from './day-picker-props';

// The calendar works in the phone's own time zone, so days go in and out as its local dates.
const startOf = (day: string) => new Date(`${day}T00:00:00`);
const dayOf = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DayPicker({ label, value, earliest, onChange, opener }: DayPickerProps) {
  const { scheme } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      {opener(() => setOpen(!open))}
      {open && (
        <DateTimePicker
          accessibilityLabel={label}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          value={startOf(value)}
          minimumDate={startOf(earliest)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(dayOf(date));
          }}
        />
      )}
    </>
  );
}
