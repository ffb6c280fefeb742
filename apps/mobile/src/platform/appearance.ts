import { Appearance, type TextInputProps, type TextProps, type TextStyle, type ViewProps } from 'react-native';
import type { Direction, Language } from '../i18n/languages';
import type { Theme } from '../themes/theme';

/** Makes the system's own parts, such as the keyboard and pickers, match the app. */
export function dressSystem(theme: Theme, followsSystem: boolean, _language: Language): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.scheme);
}

/** Mirrors a subtree. Unlike I18nManager, this needs no restart. */
export const layoutProps = (direction: Direction): ViewProps => ({ style: { flex: 1, direction } });

export const writingProps = (_direction: Direction): Pick<TextProps, never> => ({});

/** Aligns text to the edge where `reading` starts. In a mirrored layout, phones swap `left` and `right`. */
export const startEdge = (reading: Direction, layout: Direction): TextStyle['textAlign'] =>
  reading === layout ? 'left' : 'right';

/** Phones leave it to the app to show where the keypad's focus is. */
export const drawsFocusRing: boolean = true;

export const ringedInputProps: TextInputProps = {};

export const spaceKeyProps = (_press?: () => unknown): ViewProps => ({});
