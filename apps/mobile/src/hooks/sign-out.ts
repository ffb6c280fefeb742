import { createContext, useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { askFirst } from '../components/ui/Confirm';
import { showFailure } from '../components/ui/Toast';
import { forgetOpeningLink } from '../platform/address';
import { useClient, useProvided } from './client';

export interface SignOutStep {
  /** What signing out now would lose, if anything. */
  warning?: () => string | null | Promise<string | null>;
  /** Removes the account's data from this device. The session is still valid while it runs. */
  wipe?: () => Promise<void>;
}

export const SignOutStepsContext = createContext<Set<RefObject<SignOutStep>> | null>(null);

/** Call it from a gate or companion. A session that the server ends runs no step, so its outbox is kept. */
export function useSignOutStep(step: SignOutStep) {
  const steps = useProvided(SignOutStepsContext);
  const latest = useRef(step);
  latest.current = step;
  useEffect(() => {
    steps.add(latest);
    return () => void steps.delete(latest);
  }, [steps]);
}

export function useSignOut() {
  const { t } = useTranslation();
  const { auth } = useClient();
  const steps = useProvided(SignOutStepsContext);
  const current = () => [...steps].map((step) => step.current);

  async function signOut() {
    for (const step of current()) await step.wipe?.().catch(showFailure);
    await auth.signOut();
    forgetOpeningLink();
  }

  async function askThenSignOut() {
    const warnings = await Promise.all(current().map(async (step) => step.warning?.()));
    const body = [...warnings.filter(Boolean), t('accounts.signOutBody')].join('\n\n');
    const question = { title: t('accounts.signOutTitle'), body, action: t('accounts.signOut'), danger: true };
    if (await askFirst(question)) await signOut();
  }

  return { signOut, askThenSignOut };
}
