import { activeDeviceId } from '@kosher/sdk/identity/types';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Covered } from '../../components/keys/Covered';
import { useTask } from '../../hooks/api';
import { useIdentityActions, useIdentityNotices, useIdentityState } from '../../hooks/chat/messenger';
import { ReopenGateContext, typedCode } from '../../hooks/keys/gate';
import { useSignOutStep } from '../../hooks/sign-out';
import { ConnectDevice } from './ConnectDevice';
import { KeysUnavailable, Preparing, TakeoverWarning } from './GateNotices';
import { PinGate } from './PinGate';
import { SaveCode } from './SaveCode';

/** Joins with the code that has just reset the password. True while that runs. */
function useJoinAfterReset(status: string): boolean {
  const actions = useIdentityActions();
  const { mutate, isPending } = useTask((code: string) => actions.joinWithCode(code));
  useEffect(() => {
    if (status === 'loading' || status === 'unavailable') return;
    const code = typedCode.take();
    if (code && (status === 'needsKeys' || status === 'revoked')) mutate(code);
  }, [status, mutate]);
  return isPending;
}

function IdentityGate({ children }: PropsWithChildren) {
  const state = useIdentityState();
  const { freshStart } = useIdentityNotices();
  const joining = useJoinAfterReset(state.status);
  const [putOff, setPutOff] = useState<string | null>(null);
  const [passed, setPassed] = useState(false);
  const matter = state.status === 'ready' ? freshStart?.readyAt : 'no chats';
  const later = () => setPutOff(matter ?? null);

  function coverFor() {
    if (state.status === 'showCode') return <SaveCode code={state.code} />;
    if (putOff === matter) return null;
    if (state.status === 'ready') return freshStart && <TakeoverWarning readyAt={freshStart.readyAt} onLater={later} />;
    // The state is unknown for a moment whenever another tab takes over.
    if (state.status === 'loading' || state.status === 'settingUp' || joining) return passed ? null : <Preparing />;
    if (state.status === 'unavailable') return <KeysUnavailable cause={state.cause} onLater={later} />;
    return <ConnectDevice revoked={state.status === 'revoked'} onLater={later} />;
  }
  const cover = coverFor();
  if (!cover && !passed) setPassed(true);

  return (
    <Covered cover={cover}>
      <ReopenGateContext value={() => setPutOff(null)}>{children}</ReopenGateContext>
    </Covered>
  );
}

export function KeysGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const connected = activeDeviceId(useIdentityState()) !== null;
  useSignOutStep({ warning: () => (connected ? t('keys.signOutWarning') : null) });
  return (
    <PinGate>
      <IdentityGate>{children}</IdentityGate>
    </PinGate>
  );
}
