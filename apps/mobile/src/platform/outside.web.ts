import { Linking } from 'react-native';

// expo-linking would leave the app in this tab. This opens websites in a new one, without an opener.
export const openOutside = (url: string): Promise<unknown> => Linking.openURL(url);
