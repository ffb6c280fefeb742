import { bareCrashEvent } from '@kosher/sdk/crash-event';
import * as Sentry from '@sentry/react-native';

const CATCHERS = /^(ReactNativeErrorHandlers|GlobalHandlers|LinkedErrors|Dedupe)$/;

/** Gives the function that stops reporting. Native reports stay off, because they would not pass through `beforeSend`. */
export function startCrashReports(dsn: string, userId: string): () => void {
  let consented = true;
  Sentry.init({
    dsn,
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => CATCHERS.test(name)),
    beforeSend: (event) => (consented ? bareCrashEvent(event, userId) : null),
  });
  return () => {
    consented = false;
    void Sentry.close();
  };
}
