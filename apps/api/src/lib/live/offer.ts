import { CodedError } from '@kosher/types/errors';
import { parse, write, type MediaDescription } from 'sdp-transform';

export type MediaKind = 'audio' | 'video';

export interface Offer {
  sdp: string;
  sections: { kind: MediaKind; mid: string; payloadType: number }[];
}

// Every WebRTC stack has these two, so whatever a host sends, each viewer can play.
const CODECS = { audio: 'opus', video: 'vp8' };

function narrow(media: MediaDescription, direction: MediaDescription['direction']): Offer['sections'][number] {
  const kind = media.type === 'audio' || media.type === 'video' ? media.type : undefined;
  const codec = kind && media.rtp.find((entry) => String(entry.codec).toLowerCase() === CODECS[kind]);
  if (!kind || !codec || media.mid === undefined) throw new CodedError('LIVE_BAD_OFFER');

  const ofCodec = ({ payload }: { payload: number | string }) => payload === codec.payload;
  media.payloads = String(codec.payload);
  media.rtp = [codec];
  media.fmtp = media.fmtp.filter(ofCodec);
  media.rtcpFb = media.rtcpFb?.filter(ofCodec);
  media.direction = direction;
  // The media server answers whoever reaches it, and so never sends to an address that an offer names.
  delete media.candidates;
  delete media.endOfCandidates;
  return { kind, mid: String(media.mid), payloadType: codec.payload };
}

/** Checks a client's offer, and keeps only what the media server may act on. */
export function readOffer(body: unknown, direction: 'sendonly' | 'recvonly'): Offer {
  if (typeof body !== 'string') throw new CodedError('LIVE_BAD_OFFER');
  const session = parse(body);
  const sections = session.media.map((media) => narrow(media, direction));
  const kinds = sections.map(({ kind }) => kind).sort();
  if (!['audio', 'audio,video'].includes(kinds.join())) throw new CodedError('LIVE_BAD_OFFER');
  return { sdp: write(session), sections };
}
