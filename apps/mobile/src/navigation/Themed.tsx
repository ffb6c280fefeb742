import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { Directed } from '../components/ui/Layout';
import { usePreferences } from '../hooks/preferences';
import { directionOf } from '../i18n/languages';
import { dressSystem } from '../platform/appearance';
import { palettes } from '../themes/palettes';
import { ThemeContext, type Theme } from '../themes/theme';

export function Themed({ children }: PropsWithChildren) {
  const { theme: choice, language, textScale } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: palettes[scheme], direction: directionOf(language), textScale }),
    [scheme, language, textScale],
  );
  useLayoutEffect(() => dressSystem(theme, choice === 'system', language), [theme, choice, language]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Directed>{children}</Directed>
    </ThemeContext>
  );
}
