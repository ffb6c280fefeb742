import { useEffect, type PropsWithChildren } from 'react';
import { useCrashReports } from '../../hooks/privacy/crash-reports';
import { useSignOutStep } from '../../hooks/sign-out';
import { clearLargeFiles } from '../../platform/large-file';
import { StaffPrompt } from './StaffPrompt';

export function PrivacyLayer({ children }: PropsWithChildren) {
  useCrashReports();
  // An export is readable, so one that a closed tab left behind must not stay.
  useEffect(() => void clearLargeFiles(), []);
  useSignOutStep({ wipe: clearLargeFiles });
  return (
    <>
      {children}
      <StaffPrompt />
    </>
  );
}
