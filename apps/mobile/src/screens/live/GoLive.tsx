import type { RoomState, Seated } from '@kosher/sdk/live/room';
import { CodedError } from '@kosher/types/errors';
import type { LiveSession } from '@kosher/types/live';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ScreenProps } from '../../destinations';
import { useBroadcast } from '../../hooks/live/broadcasts';
import { useDevices, type Devices } from '../../hooks/live/devices';
import { useLiveRoom } from '../../hooks/live/room';
import { Hosting } from './Hosting';
import { Lobby } from './Lobby';
import { Outside } from './Outside';

interface Ending {
  live: LiveSession;
  state: Exclude<RoomState, Seated>;
}

function OnAir({ live, devices, onOver }: { live: LiveSession; devices: Devices; onOver: (ending: Ending) => void }) {
  const { room, state } = useLiveRoom(live.id);
  const report = useEffectEvent(onOver);
  useEffect(() => {
    if (state.phase !== 'joining' && state.phase !== 'seated') report({ live, state });
  }, [live, state]);

  if (state.phase !== 'seated') return <Outside state={{ phase: 'joining' }} />;
  const abandon = () => onOver({ live, state: { phase: 'refused', error: new CodedError('LIVE_NOT_RUNNING') } });
  return room ? <Hosting room={room} seat={state} devices={devices} onAbandon={abandon} /> : null;
}

/** The camera and microphone are open for exactly as long as this is mounted. */
function Studio({ webinarId, onOver }: { webinarId?: string; onOver: (ending: Ending) => void }) {
  const devices = useDevices();
  const [live, setLive] = useState<LiveSession>();
  return live ? <OnAir {...{ live, devices, onOver }} /> : <Lobby {...{ devices, webinarId }} onStarted={setLive} />;
}

/** A host who was offline when it ended gets the summary from the server. */
function Afterwards({ live, state }: Ending) {
  const summary = useBroadcast(live.id).query.data?.summary;
  return <Outside state={summary ? { phase: 'ended', summary } : state} title={live.title} />;
}

export function GoLive({ route }: ScreenProps<'GoLive'>) {
  const [ending, setEnding] = useState<Ending>();
  return ending ? <Afterwards {...ending} /> : <Studio webinarId={route.params?.id} onOver={setEnding} />;
}
