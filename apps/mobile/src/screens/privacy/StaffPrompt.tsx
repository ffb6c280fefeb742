import { lazy, Suspense } from 'react';
import { useStaffPrompt } from '../../hooks/privacy/staff-prompt';

const StaffSignIn = lazy(async () => ({ default: (await import('./StaffSignIn')).StaffSignIn }));

export function StaffPrompt() {
  const prompt = useStaffPrompt();
  return <Suspense>{prompt.open && <StaffSignIn onClose={prompt.close} onPassed={prompt.passed} />}</Suspense>;
}
