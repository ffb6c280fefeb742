import { LiveRoom, type RoomState } from '@kosher/sdk/live/room';
import { Observable } from '@kosher/sdk/observable';
import { useEffect, useState } from 'react';
import { useClient, useWatch } from '../client';

const BEFORE_JOINING = new Observable<RoomState>({ phase: 'joining' });

/** Holds a seat for as long as the caller is mounted. */
export function useLiveRoom(id: string, supervising = false) {
  const { realtime } = useClient();
  const [room, setRoom] = useState<LiveRoom>();
  useEffect(() => {
    const joined = new LiveRoom(realtime, id, supervising);
    setRoom(joined);
    return () => joined.close();
  }, [realtime, id, supervising]);
  return { room, state: useWatch(room?.state ?? BEFORE_JOINING) };
}
