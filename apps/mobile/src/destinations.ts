import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_NAMES = ['Wall', 'Chats', 'Coupons', 'Torah', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

/** Every screen and its params. Each area adds its own, with `declare module` in its file under navigation/areas. */
export interface Destinations {
  Home: NavigatorScreenParams<TabParams> | undefined;
}

export type ScreenName = keyof Destinations;
export type ScreenParams = { [Name in ScreenName]: Destinations[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export const useAppNavigation = () => useNavigation<AppNavigation>();
