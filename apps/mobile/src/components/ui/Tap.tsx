import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { drawsFocusRing, spaceKeyProps } from '../../platform/appearance';
import { themedStyles } from '../../themes/theme';
import { useLessMotion } from './reduced-motion';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be pressed. It shows the press and the keypad's focus. */
export function Tap({ style, onPress, ...props }: TapProps) {
  const styles = useStyles();
  const still = useLessMotion();
  const [focused, setFocused] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      onFocus={() => setFocused(drawsFocusRing)}
      onBlur={() => setFocused(false)}
      {...(props.role && props.role !== 'button' && spaceKeyProps(onPress))}
      {...props}
      style={({ pressed }) => [
        style,
        focused && styles.focused,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  focused: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: colors.text },
  pressed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
}));
