import { fonts, radius, space, typeSizes } from '../themes/scales';
import { useTheme } from '../themes/theme';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, earliest, onChange }: DayPickerProps) {
  const { colors, scheme, textScale } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={earliest}
      onChange={(event) => onChange(event.target.value)}
      style={{
        minHeight: 48,
        paddingInline: space.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.regular,
        fontSize: typeSizes.lead * textScale,
      }}
    />
  );
}
