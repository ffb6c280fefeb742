import { DarkTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenParams } from '../destinations';
import { useTheme } from '../themes/theme';
import type { AreaScreens } from './area';
import { Boundary } from './Boundary';

const Stack = createNativeStackNavigator();

export function Container({ linking, children }: PropsWithChildren<{ linking?: LinkingOptions<ScreenParams> }>) {
  const { t } = useTranslation();
  const { scheme, colors, direction } = useTheme();
  const theme = useMemo(
    () => ({ ...DarkTheme, dark: scheme === 'dark', colors: { ...DarkTheme.colors, background: colors.page } }),
    [scheme, colors],
  );
  // The title never names the screen: it would stay in the history of a shared computer.
  const documentTitle = { formatter: () => t('common.appName') };
  return (
    <NavigationContainer theme={theme} direction={direction} linking={linking} documentTitle={documentTitle}>
      {children}
    </NavigationContainer>
  );
}

export const ScreenStack = ({ screens, first }: { screens: AreaScreens; first: keyof AreaScreens }) => (
  <Stack.Navigator
    initialRouteName={first}
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <Boundary>{children}</Boundary>}
  >
    {Object.entries(screens).map(([name, { component }]) => (
      <Stack.Screen key={name} name={name} component={component as ComponentType} />
    ))}
  </Stack.Navigator>
);

export const joinScreens = (parts: (AreaScreens | undefined)[]) =>
  parts.reduce<AreaScreens>((all, part) => ({ ...all, ...part }), {});
