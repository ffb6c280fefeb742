import { fonts, radius, space, typeSizes } from '../themes/scales';
import { useTheme } from '../themes/theme';
import type { MomentPickerProps } from './moment-picker-props';

const wallTime = (moment: Date) =>
  new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

/** It is uncontrolled, so that a half-typed date stays as typed. That gives an invalid Date. */
export function MomentPicker({ label, value, earliest, onChange }: MomentPickerProps) {
  const { colors, scheme, textScale } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={Number.isNaN(value.getTime()) ? '' : wallTime(value)}
      min={wallTime(earliest)}
      onChange={(event) => onChange(new Date(event.target.value))}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 50,
        paddingInline: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fonts.regular,
        fontSize: typeSizes.lead * Math.min(textScale, 1.3),
      }}
    />
  );
}
