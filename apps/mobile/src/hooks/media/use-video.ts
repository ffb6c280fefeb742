import { CodedError } from '@kosher/types/errors';
import { checkVideoLength, type MediaScope } from '@kosher/types/media-limits';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Openable } from './openable';
import { silenceSounds } from './sound-player';

/** Plays at once. When a signed URL has expired, it carries on from the same place with a new one. */
export function useVideo(file: Pick<Openable, 'show'>, firstUri: string, scope: MediaScope = 'chat') {
  const [error, setError] = useState<unknown>();
  const player = useVideoPlayer(firstUri, (made) => void (made.timeUpdateEventInterval = 0.25));
  const show = useEffectEvent(file.show);

  useEffect(() => {
    let [uri, position, started] = [firstUri, 0, false];
    // Not before it is ready: in a browser, expo-video leaves a failed `play` as an uncaught error.
    function start() {
      if (!started) player.play();
      started = true;
    }

    async function renew() {
      const fresh = uri.startsWith('http') ? (await show()).uri : uri;
      if (fresh === uri) throw new CodedError('MEDIA_UNPLAYABLE');
      const resumeAt = player.currentTime || position;
      await player.replaceAsync((uri = fresh));
      player.currentTime = resumeAt;
      started = false;
      if (player.status === 'readyToPlay') start();
    }

    const listeners = [
      player.addListener('timeUpdate', ({ currentTime }) => (position = currentTime || position)),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') renew().catch(setError);
        if (status === 'readyToPlay') start();
        // The server never saw a chat's video, and its stated length is only the sender's word.
        if (status !== 'readyToPlay' || uri.startsWith('http')) return;
        Promise.resolve(player.duration)
          .then((seconds) => checkVideoLength(seconds, scope))
          .catch((tooLong: unknown) => (player.pause(), setError(tooLong)));
      }),
    ];
    silenceSounds();
    if (player.status === 'readyToPlay') start();
    return () => listeners.forEach((listener) => listener.remove());
  }, [player, firstUri, scope]);

  return { player, error };
}
