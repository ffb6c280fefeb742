import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Direction } from '../i18n/languages';
import { palettes, type Palette } from './palettes';

export interface Theme {
  scheme: keyof typeof palettes;
  colors: Palette;
  direction: Direction;
  /** The user's text size in the app's settings. The system's own multiplies it. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: palettes.dark,
  direction: 'rtl',
  textScale: 1,
});

export const useTheme = () => use(ThemeContext);

/** Gives a hook for a style sheet that depends on the theme. The sheet is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
