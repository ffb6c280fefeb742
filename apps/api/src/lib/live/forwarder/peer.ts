import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { CodedError } from '@kosher/types/errors';
import { Audio, PeerConnection, Video, type Track } from 'node-datachannel';
import { parse, write } from 'sdp-transform';
import type { MediaKind, Offer } from '../offer';
import type { Listening } from './protocol';
import { SOURCE_OF } from './rtp';

const STREAM = 'broadcast';
const HIGHEST_PRIORITY = 2_130_706_431;

/** The port that this process's peers will share: the one asked for, or else a free one. */
export async function choosePort({ port, bindAddress }: Listening): Promise<number> {
  if (port) return port;
  const probe = createSocket(bindAddress?.includes(':') ? 'udp6' : 'udp4').bind(0, bindAddress);
  await once(probe, 'listening');
  const chosen = probe.address().port;
  await once(probe.close(), 'close');
  return chosen;
}

function describe({ kind, mid, payloadType }: Offer['sections'][number], direction: 'SendOnly' | 'RecvOnly') {
  const media = kind === 'audio' ? new Audio(mid, direction) : new Video(mid, direction);
  if ('addOpusCodec' in media) media.addOpusCodec(payloadType, 'minptime=10;useinbandfec=1');
  else media.addVideoCodec(payloadType, 'VP8', 'x-google-start-bitrate=800');
  // One name and one stream for both tracks tell the player to keep them in step.
  if (direction === 'SendOnly') media.addSSRC(SOURCE_OF[kind], STREAM, STREAM, kind);
  return media;
}

export interface Line {
  track: Track;
  payloadType: number;
}

export interface Peer {
  answer: string;
  lines: Partial<Record<MediaKind, Line>>;
  close(): void;
}

/** Answers a client's offer. `onGone` is called when the connection fails or closes. */
export function answerOffer(
  offer: Offer,
  direction: 'SendOnly' | 'RecvOnly',
  { port, bindAddress, publicAddress }: Listening,
  onGone: () => void,
): Peer {
  const connection = new PeerConnection(direction, {
    iceServers: [],
    bindAddress,
    enableIceUdpMux: true,
    portRangeBegin: port,
    portRangeEnd: port,
    disableAutoNegotiation: true,
  });
  const lines: Peer['lines'] = {};
  function close() {
    for (const { track } of Object.values(lines)) track.close();
    connection.close();
  }

  try {
    for (const section of offer.sections) {
      lines[section.kind] = { track: connection.addTrack(describe(section, direction)), ...section };
    }
    connection.setRemoteDescription(offer.sdp, 'offer');
  } catch {
    close();
    throw new CodedError('LIVE_BAD_OFFER');
  }
  try {
    connection.setLocalDescription('answer');
  } catch (error) {
    close();
    throw error;
  }
  connection.onStateChange((state) => {
    if (state === 'failed' || state === 'closed' || state === 'disconnected') onGone();
  });

  const answer = parse(connection.localDescription()?.sdp ?? '');
  const candidate = { foundation: '1', component: 1, transport: 'udp', priority: HIGHEST_PRIORITY, type: 'host' };
  for (const media of answer.media) {
    media.candidates = [{ ...candidate, ip: publicAddress, port }];
    media.endOfCandidates = 'end-of-candidates';
  }
  return { answer: write(answer), lines, close };
}

/** A track throws when it has closed, which the library's own thread can do between any check and the send. */
export function sendOn(track: Track, packet: Buffer): void {
  try {
    track.sendMessageBinary(packet);
  } catch {
    // The connection's state change removes the peer.
  }
}
