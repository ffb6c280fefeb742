import { MediaLink, type LinkStatus } from '@kosher/sdk/live/media-link';
import { whep, whip } from '@kosher/sdk/live/signalling';
import { Observable } from '@kosher/sdk/observable';
import { useEffect, useRef, useState } from 'react';
import { createPeer } from '../../platform/webrtc';
import { useClient, useWatch } from '../client';

const NOT_LINKED = new Observable<LinkStatus>('connecting');
const ONE_TRANSPORT: RTCConfiguration = { bundlePolicy: 'max-bundle' };

/** Sends the host's tracks. A camera is swapped in place, unless the feed began without one. */
export function usePublishing(liveId: string, audio?: MediaStreamTrack, video?: MediaStreamTrack): LinkStatus {
  const { api } = useClient();
  const [link, setLink] = useState<MediaLink>();
  const picture = useRef<{ track?: MediaStreamTrack; sender?: RTCRtpSender }>({ track: video });

  useEffect(() => {
    if (!audio) return;
    const opened = new MediaLink(
      () => {
        const peer = createPeer(ONE_TRANSPORT);
        const { track } = picture.current;
        peer.addTransceiver(audio, { direction: 'sendonly' });
        picture.current.sender = track && peer.addTransceiver(track, { direction: 'sendonly' }).sender;
        return peer;
      },
      whip(api, liveId),
    );
    setLink(opened);
    return () => opened.close();
  }, [api, liveId, audio]);

  useEffect(() => {
    const { track, sender } = picture.current;
    picture.current.track = video;
    if (track === video) return;
    // A sender refuses only when its peer has closed, and the next peer takes the present track.
    if (sender) sender.replaceTrack(video ?? null).catch(() => undefined);
    else if (video) link?.restart();
  }, [link, video]);

  return useWatch(link?.status ?? NOT_LINKED);
}

interface Tracks {
  audio?: MediaStreamTrack;
  video?: MediaStreamTrack;
}

/** Plays the host's present feed. Without `withPicture`, the server sends no video at all. */
export function usePlayback(liveId: string, seatId: string, feedId: string | null, withPicture: boolean) {
  const { api } = useClient();
  const [link, setLink] = useState<MediaLink>();
  const [tracks, setTracks] = useState<Tracks>({});

  useEffect(() => {
    if (!feedId) return;
    const opened = new MediaLink(
      () => {
        const peer = createPeer(ONE_TRANSPORT);
        peer.addTransceiver('audio', { direction: 'recvonly' });
        if (withPicture) peer.addTransceiver('video', { direction: 'recvonly' });
        peer.addEventListener('track', ({ track }) => setTracks((held) => ({ ...held, [track.kind]: track })));
        return peer;
      },
      whep(api, liveId, seatId),
    );
    setLink(opened);
    return () => {
      opened.close();
      setLink(undefined);
      setTracks({});
    };
  }, [api, liveId, seatId, feedId, withPicture]);

  return { ...tracks, status: useWatch(link?.status ?? NOT_LINKED) };
}
