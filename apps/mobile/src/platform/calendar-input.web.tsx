import type { ComponentProps } from 'react';
import { fonts, radius, space, typeSizes } from '../themes/scales';
import { useTheme } from '../themes/theme';

// Any larger, and a date with its time no longer fits a narrow phone.
const LARGEST_SCALE_WITH_TIME = 1.3;

/** The browser's own date field, in the app's theme. */
export function CalendarInput(props: ComponentProps<'input'> & { type: 'date' | 'datetime-local' }) {
  const { colors, scheme, textScale } = useTheme();
  const scale = props.type === 'date' ? textScale : Math.min(textScale, LARGEST_SCALE_WITH_TIME);
  return (
    <input
      {...props}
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
        fontSize: typeSizes.lead * scale,
      }}
    />
  );
}
