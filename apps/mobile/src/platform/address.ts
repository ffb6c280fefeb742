import { reloadAppAsync } from 'expo';
import * as Linking from 'expo-linking';

/** The server that this build starts with. Empty until the user types one, if the build names none. */
export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const canChooseServer: boolean = true;

/** The latest link that opened the app, which may have arrived before sign-in. */
export const openingLink = (): string | null => Linking.getLinkingURL();
export const forgetOpeningLink = (): void => Linking.clearInitialURL();

export const reloadApp = (): void => void reloadAppAsync();
