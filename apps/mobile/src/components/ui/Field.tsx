import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { directionOfText } from '../../i18n/languages';
import { ringedInputProps, writingProps } from '../../platform/appearance';
import { fonts, radius, space, typeSizes } from '../../themes/scales';
import { themedStyles, useTheme } from '../../themes/theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const LATIN_MODES: TextInputProps['inputMode'][] = ['tel', 'url', 'email', 'numeric', 'decimal'];

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type, which reads in the direction of what is typed. */
export function Input({ style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, direction } = useTheme();
  const latin = props.value && LATIN_MODES.includes(props.inputMode);
  const own = latin ? 'ltr' : (directionOfText(props.value ?? '') ?? direction);
  const edge = props.multiline ? own : direction;
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      {...writingProps(own)}
      {...props}
      style={[styles.input, { writingDirection: own, textAlign: edge === 'rtl' ? 'right' : 'left' }, style]}
    />
  );
}

interface BoxProps extends InputProps {
  icon?: IconName;
  end?: ReactNode;
  invalid?: boolean;
}

function BoxedInput({ icon, end, invalid, style, onFocus, onBlur, ...props }: BoxProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      {icon && <Icon name={icon} size={20} color={focused ? 'accent' : 'muted'} />}
      <Input
        aria-invalid={invalid}
        {...ringedInputProps}
        {...props}
        style={[styles.boxed, props.multiline && styles.tall, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {end}
    </View>
  );
}

export const FieldError = ({ text }: { text: string | undefined }) =>
  text ? (
    <Text role="alert" size="small" color="danger">
      {text}
    </Text>
  ) : null;

export interface FieldProps extends Omit<BoxProps, 'invalid'> {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, secureTextEntry, end, ...props }: FieldProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const reveal = secureTextEntry && (
    <IconButton
      kind="quiet"
      color="muted"
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Stack gap="xs">
      <Text aria-hidden size="small" weight="medium" color="muted">
        {label}
      </Text>
      <BoxedInput
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        end={end ?? reveal}
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        {...props}
      />
      <FieldError text={error} />
      {hint && !error ? (
        <Text size="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface SearchBoxProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...props }: SearchBoxProps) {
  const { t } = useTranslation();
  const clear = props.value !== '' && (
    <IconButton
      kind="quiet"
      color="muted"
      icon="close"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <BoxedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={64}
      end={clear}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  input: { color: colors.text, fontFamily: fonts.regular, fontSize: (typeSizes.body + 1) * textScale },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  boxed: { flex: 1, minWidth: 0, minHeight: 48, paddingVertical: space.sm, paddingHorizontal: space.xs },
  tall: { minHeight: 120, marginEnd: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
}));
