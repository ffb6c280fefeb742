import type { Call } from '@kosher/sdk/calls/call';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Directed } from '../../components/ui/Layout';
import { usePhone } from '../../hooks/calls/phone';
import { useWatch } from '../../hooks/client';
import { TopLayer } from '../../platform/top-layer';
import { CallOutcome } from './CallOutcome';
import { RunningCall } from './RunningCall';

const CallScreen = ({ call }: { call: Call }) => (useWatch(call.view).phase === 'over' ? <CallOutcome call={call} /> : <RunningCall call={call} />);

/** A call covers whatever is open and leaves it as it was, typed text included. */
export function CallLayer() {
  const { t } = useTranslation();
  const phone = usePhone();
  const call = useWatch(phone.current);
  useEffect(() => void (call && Keyboard.dismiss()), [call]);
  if (!call) return null;
  return (
    <TopLayer label={t(call.video ? 'calls.videoCall' : 'calls.voiceCall')} onBack={() => phone.dismiss()}>
      <Directed>
        <CallScreen call={call} />
      </Directed>
    </TopLayer>
  );
}
