import { privacyRoutes } from '@kosher/types/privacy';
import { useEffect } from 'react';
import { useAccount } from '../account';
import { useReply } from '../api';

/** The server gives a DSN only with the user's consent, and Sentry's code is not even loaded before that. */
export function useCrashReports() {
  const { id } = useAccount();
  const dsn = useReply(privacyRoutes.crashReporting, {}).data?.dsn;
  useEffect(() => {
    if (!dsn) return;
    const started = import('../../platform/crash-reports')
      .then(({ startCrashReports }) => startCrashReports(dsn, id))
      .catch(() => null);
    return () => void started.then((stop) => stop?.());
  }, [dsn, id]);
}
