import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';
import { fonts, radius, space, typeSizes } from '../themes/scales';
import { useTheme } from '../themes/theme';
import type { MomentPickerProps } from './moment-picker-props';

/** The system's picker of a date and a time. */
export function MomentPicker({ label, caption, value, earliest, onChange }: MomentPickerProps) {
  const { colors, scheme } = useTheme();
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        value={value}
        minimumDate={earliest}
        themeVariant={scheme}
        onValueChange={(_event, chosen) => onChange(chosen)}
      />
    );
  }

  // Android has a dialog for each.
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', is24Hour: true, value: day, onValueChange: (_event, chosen) => onChange(chosen) });
  const askDate = () =>
    DateTimePickerAndroid.open({ mode: 'date', value, minimumDate: earliest, onValueChange: (_event, day) => askTime(day) });
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${caption}`}
      android_ripple={{ color: colors.accentGlow }}
      onPress={askDate}
      style={{ padding: space.lg, borderRadius: radius.md, borderWidth: 1, borderColor: colors.outline }}
    >
      <Text style={{ color: colors.text, fontFamily: fonts.regular, fontSize: typeSizes.body }}>{caption}</Text>
    </Pressable>
  );
}
