// A host and viewers that speak real WebRTC on loopback, with packets in place of pictures.
import { Audio, PeerConnection, Video } from 'node-datachannel';
import { control, isControl, requestsIn, SENDER_REPORT } from '../../src/lib/live/forwarder/rtp';

export const HOST_SOURCES = { audio: 1111, video: 2222 };

/** A peer with its offer made. The two sides number their payloads differently, as different browsers do. */
export function offeringPeer(direction: 'SendOnly' | 'RecvOnly', withVideo = true) {
  const sending = direction === 'SendOnly';
  const payloadTypes = sending ? { audio: 111, video: 96 } : { audio: 109, video: 120 };
  const connection = new PeerConnection(direction, {
    iceServers: [],
    bindAddress: '127.0.0.1',
    disableAutoNegotiation: true,
  });
  const [sound, picture] = [new Audio('0', direction), new Video('1', direction)];
  sound.addOpusCodec(payloadTypes.audio);
  picture.addVP8Codec(payloadTypes.video);
  if (sending) sound.addSSRC(HOST_SOURCES.audio, 'host', 'host', 'audio');
  if (sending) picture.addSSRC(HOST_SOURCES.video, 'host', 'host', 'video');
  const audio = connection.addTrack(sound);
  const video = withVideo ? connection.addTrack(picture) : undefined;
  connection.setLocalDescription('offer');
  return {
    audio,
    video,
    payloadTypes,
    offer: connection.localDescription()?.sdp ?? '',
    accept: (answer: string) => connection.setRemoteDescription(answer, 'answer'),
    close() {
      audio.close();
      video?.close();
      connection.close();
    },
  };
}

type Exchange = (offer: string) => Promise<string>;

/** Sends a packet of sound and one of picture every 20 ms, and resends what it is asked for. */
export async function packetHost(exchange: Exchange) {
  const peer = offeringPeer('SendOnly');
  peer.accept(await exchange(peer.offer));
  const host = { sequence: 65_500, sent: 0, keyframeRequests: 0, withhold: new Set<number>(), close };

  function send(kind: 'audio' | 'video', sequence: number) {
    const packet = Buffer.alloc(200, sequence & 0xff);
    packet.writeUInt16BE(0x8080 | peer.payloadTypes[kind], 0);
    packet.writeUInt16BE(sequence, 2);
    packet.writeUInt32BE(sequence * 1_800, 4);
    packet.writeUInt32BE(HOST_SOURCES[kind], 8);
    // The start of a VP8 keyframe, which MediaMTX looks for.
    if (kind === 'video') packet.write('1000', 12, 'hex');
    if (peer[kind]?.isOpen()) peer[kind].sendMessageBinary(packet);
  }
  peer.video?.onMessage((feedback) => {
    const { keyframe, lost } = requestsIn(feedback);
    if (keyframe) host.keyframeRequests++;
    for (const sequence of lost) send('video', sequence);
  });
  const timer = setInterval(() => {
    const sequence = (host.sequence = (host.sequence + 1) & 0xffff);
    host.sent++;
    send('audio', sequence);
    if (!host.withhold.has(sequence)) send('video', sequence);
    for (const kind of sequence % 10 === 0 ? (['audio', 'video'] as const) : []) {
      const report = control(SENDER_REPORT, 0, [HOST_SOURCES[kind], 0xe0000000, sequence, sequence * 1_800, 1, 1]);
      if (peer[kind]?.isOpen()) peer[kind].sendMessageBinary(report);
    }
  }, 20);
  function close() {
    clearInterval(timer);
    peer.close();
  }
  return host;
}

/** Keeps every decrypted packet. */
export async function packetViewer(exchange: Exchange, withVideo = true) {
  const peer = offeringPeer('RecvOnly', withVideo);
  const got = { audio: [] as Buffer[], video: [] as Buffer[], reports: [] as Buffer[] };
  for (const kind of ['audio', 'video'] as const) {
    peer[kind]?.onMessage((packet) => (isControl(packet) ? got.reports : got[kind]).push(packet));
  }
  try {
    peer.accept(await exchange(peer.offer));
  } catch (error) {
    peer.close();
    throw error;
  }
  return { ...peer, got };
}
