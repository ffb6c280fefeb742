import { lazy, Suspense, useEffect, type PropsWithChildren } from 'react';
import { useCrashReports } from '../../hooks/privacy/crash-reports';
import { useStaffPrompt } from '../../hooks/privacy/staff-prompt';
import { useSignOutStep } from '../../hooks/sign-out';
import { clearLargeFiles } from '../../platform/large-file';

const StaffSignIn = lazy(async () => ({ default: (await import('./StaffSignIn')).StaffSignIn }));

export function PrivacyLayer({ children }: PropsWithChildren) {
  const prompt = useStaffPrompt();
  useCrashReports();
  // An export is readable, so one that a closed tab left behind must not stay.
  useEffect(() => void clearLargeFiles(), []);
  useSignOutStep({ wipe: clearLargeFiles });
  return (
    <>
      {children}
      <Suspense>{prompt.open && <StaffSignIn onClose={prompt.close} onPassed={prompt.passed} />}</Suspense>
    </>
  );
}
