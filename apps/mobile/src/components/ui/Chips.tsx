import { radius, space, TOUCH_TARGET } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
  const styles = useStyles();
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text center weight="medium" color={chosen ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
