import { useEffect, useState } from 'react';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { StreamViewProps } from './stream-view-props';

export function StreamView({ video, mirror, fit = 'cover', onTop, style, testID }: StreamViewProps) {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (!video) return;
    const stream = new MediaStream([video as unknown as MediaStreamTrack]);
    setUrl(stream.toURL());
    return () => stream.release(false);
  }, [video]);
  if (!video) return null;
  return (
    <RTCView streamURL={url} mirror={mirror} objectFit={fit} zOrder={onTop ? 1 : 0} style={style} testID={testID} />
  );
}
