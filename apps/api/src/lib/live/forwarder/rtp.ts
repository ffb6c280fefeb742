// The parts of RTP and RTCP (RFC 3550, RFC 4585) that a forwarder reads and writes.
import type { MediaKind } from '../offer';

/** Viewers see these sources, whichever the host chose. */
export const SOURCE_OF: Record<MediaKind, number> = { audio: 1, video: 2 };
const OWN_SOURCE = 3;

export const SENDER_REPORT = 200;
const RECEIVER_REPORT = 201;
const TRANSPORT_FEEDBACK = 205;
const PAYLOAD_FEEDBACK = 206;
const [NACK, PICTURE_LOSS, FULL_INTRA, BITRATE] = [1, 1, 4, 15];

export const RTP_HEADER_BYTES = 12;
const SENDER_REPORT_BYTES = 28;

export const isControl = (packet: Buffer) => packet.readUInt8(1) >= 192 && packet.readUInt8(1) <= 223;
export const sequenceOf = (packet: Buffer) => packet.readUInt16BE(2);
export const sourceOf = (packet: Buffer) => packet.readUInt32BE(isControl(packet) ? 4 : 8);

/** How far `to` is ahead of `from`, across the wrap at 65,536. */
export const distance = (from: number, to: number) => ((to - from) << 16) >> 16;

function* partsOf(compound: Buffer) {
  for (let start = 0; start + 4 <= compound.length; ) {
    const part = compound.subarray(start, (start += (compound.readUInt16BE(start + 2) + 1) * 4));
    yield { type: part.readUInt8(1), format: part.readUInt8(0) & 0x1f, part };
  }
}

export function control(type: number, format: number, words: number[]): Buffer {
  const packet = Buffer.alloc(4 + words.length * 4);
  packet.writeUInt8(0x80 | format, 0);
  packet.writeUInt8(type, 1);
  packet.writeUInt16BE(words.length, 2);
  words.forEach((word, index) => packet.writeUInt32BE(word >>> 0, 4 + index * 4));
  return packet;
}

/** The report that ties `source`'s timestamps to the host's clock, renamed for viewers. Lip-sync rests on it. */
export function senderReportIn(compound: Buffer, source: number, renamed: number): Buffer | undefined {
  for (const { type, part } of partsOf(compound)) {
    if (type !== SENDER_REPORT || part.length < SENDER_REPORT_BYTES || part.readUInt32BE(4) !== source) continue;
    return control(SENDER_REPORT, 0, [renamed, ...[8, 12, 16, 20, 24].map((at) => part.readUInt32BE(at))]);
  }
  return undefined;
}

/** What a viewer asks for: a fresh picture, and packets that it lost. */
export function requestsIn(compound: Buffer) {
  const requests = { keyframe: false, lost: [] as number[] };
  for (const { type, format, part } of partsOf(compound)) {
    if (type === PAYLOAD_FEEDBACK && (format === PICTURE_LOSS || format === FULL_INTRA)) requests.keyframe = true;
    if (type !== TRANSPORT_FEEDBACK || format !== NACK) continue;
    for (let at = 12; at + 4 <= part.length; at += 4) {
      const [first, following] = [part.readUInt16BE(at), part.readUInt16BE(at + 2)];
      requests.lost.push(first);
      for (let bit = 0; bit < 16; bit++) if (following & (1 << bit)) requests.lost.push((first + bit + 1) & 0xffff);
    }
  }
  return requests;
}

export const keyframeRequest = (source: number) => control(PAYLOAD_FEEDBACK, PICTURE_LOSS, [OWN_SOURCE, source]);

export const resendRequest = (source: number, sequences: number[]) =>
  control(TRANSPORT_FEEDBACK, NACK, [OWN_SOURCE, source, ...sequences.map((sequence) => sequence << 16)]);

const REMB = 0x52454d42;
const MANTISSA_BITS = 18;

export function bitrateCeiling(source: number, bitsPerSecond: number): Buffer {
  const exponent = Math.max(0, 32 - Math.clz32(bitsPerSecond) - MANTISSA_BITS);
  const rate = (1 << 24) | (exponent << MANTISSA_BITS) | (bitsPerSecond >>> exponent);
  return control(PAYLOAD_FEEDBACK, BITRATE, [OWN_SOURCE, 0, REMB, rate, source]);
}

export interface Reception {
  /** Of the packets due since the last report, from 0 to 1. */
  fractionLost: number;
  lost: number;
  highest: number;
}

/** Echoing the host's last report, and its age, lets the host work out the round trip. */
export function receiverReport(source: number, reception: Reception, echo?: { report: Buffer; ageMs: number }) {
  const loss = (Math.min(255, Math.floor(reception.fractionLost * 256)) << 24) | Math.min(reception.lost, 0x7fffff);
  const timing = echo ? [echo.report.readUInt32BE(10), Math.round((echo.ageMs * 65_536) / 1000)] : [0, 0];
  return control(RECEIVER_REPORT, 1, [OWN_SOURCE, source, loss, reception.highest, 0, ...timing]);
}
