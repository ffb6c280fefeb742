import { CodedError } from '@kosher/types/errors';
import type { MediaServer, Negotiated } from './media-server';
import type { Offer } from './offer';

const TIMEOUT_MS = 10_000;

/** `baseUrl` is MediaMTX's WebRTC listener, which only the API may be able to reach. */
export function mediaMtx(baseUrl: string): MediaServer {
  const call = (path: string, request: RequestInit) =>
    fetch(new URL(path, baseUrl), { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
      () => Promise.reject(new CodedError('UNAVAILABLE', undefined, 'MediaMTX did not answer.')),
    );

  async function negotiate(path: string, offer: Offer): Promise<Negotiated> {
    const reply = await call(path, { method: 'POST', headers: { 'content-type': 'application/sdp' }, body: offer.sdp });
    const answer = await reply.text();
    const handle = reply.headers.get('location');
    if (reply.status === 201 && handle) return { answer, handle };
    if (reply.status === 404) throw new CodedError('LIVE_NO_FEED');
    if (reply.status === 400) throw new CodedError('LIVE_BAD_OFFER');
    throw new CodedError('UNAVAILABLE', undefined, `MediaMTX answered ${reply.status}.`);
  }

  return {
    publish: (feedId, offer) => negotiate(`/${feedId}/whip`, offer),
    play: (feedId, offer) => negotiate(`/${feedId}/whep`, offer),
    async close(handle) {
      const reply = await call(handle, { method: 'DELETE' });
      await reply.body?.cancel();
      if (!reply.ok && reply.status !== 404) throw new CodedError('UNAVAILABLE');
    },
    shutDown: () => Promise.resolve(),
  };
}
