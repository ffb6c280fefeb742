import type { Track } from 'node-datachannel';
import type { MediaKind, Offer } from '../offer';
import { Losses } from './losses';
import { answerOffer, sendOn, type Peer } from './peer';
import type { Listening } from './protocol';
import * as rtp from './rtp';

const VIDEO_BITS_PER_SECOND = 1_200_000;
/** Far above an honest host's 200 a second, and it bounds what one host can make every fan-out send. */
const MOST_PACKETS_A_SECOND = 1_000;
/** Packets travel in small bursts, which costs the fan-outs far less than one at a time. */
const BURST_MS = 30;
const RESEND_EVERY_MS = 80;
const KEYFRAME_EVERY_MS = 400;

interface Incoming {
  track: Track;
  losses: Losses;
  source?: number;
  lastReport?: { report: Buffer; at: number };
}

/** One host's feed. It does the receiver's part of RTCP, and hands on the packets under the viewers' sources. */
export class Ingest {
  private readonly peer: Peer;
  private readonly incoming: Partial<Record<MediaKind, Incoming>> = {};
  private readonly timers: NodeJS.Timeout[];
  private burst: Buffer[] = [];
  private allowance = MOST_PACKETS_A_SECOND;
  private keyframeWanted = false;
  private keyframeAskedAt = -Infinity;

  constructor(offer: Offer, listening: Listening, deliver: (packets: Buffer[]) => void, onGone: () => void) {
    this.peer = answerOffer(offer, 'RecvOnly', listening, onGone);
    for (const { kind } of offer.sections) {
      const track = this.peer.lines[kind]?.track;
      if (!track) continue;
      const line = (this.incoming[kind] = { track, losses: new Losses() });
      track.onMessage((packet) => this.receive(kind, line, packet));
    }
    this.timers = [
      setInterval(() => {
        if (this.burst.length > 0) deliver(this.burst);
        this.burst = [];
        this.askForKeyframe();
      }, BURST_MS),
      setInterval(() => this.askToResend(this.incoming.video?.losses.overdue() ?? []), RESEND_EVERY_MS),
      setInterval(() => this.report(), 1_000),
    ];
  }

  get answer(): string {
    return this.peer.answer;
  }

  /** However many viewers want one, the host is asked at a steady pace, and no request is dropped. */
  wantKeyframe(): void {
    this.keyframeWanted = true;
    this.askForKeyframe();
  }

  close(): void {
    this.timers.forEach(clearInterval);
    this.peer.close();
  }

  private receive(kind: MediaKind, line: Incoming, packet: Buffer) {
    if (packet.length < rtp.RTP_HEADER_BYTES || this.allowance-- <= 0) return;
    if (rtp.isControl(packet)) {
      const report = line.source === undefined ? undefined : rtp.senderReportIn(packet, line.source, rtp.SOURCE_OF[kind]);
      if (!report) return;
      line.lastReport = { report, at: performance.now() };
      this.burst.push(report);
      return;
    }
    if (line.source === undefined) {
      line.source = rtp.sourceOf(packet);
      this.report();
    }
    if (rtp.sourceOf(packet) !== line.source) return;
    const gap = line.losses.arrived(rtp.sequenceOf(packet));
    if (kind === 'video') this.askToResend(gap);
    packet.writeUInt32BE(rtp.SOURCE_OF[kind], 8);
    this.burst.push(packet);
  }

  private askToResend(sequences: number[]) {
    const { video } = this.incoming;
    if (video?.source === undefined || sequences.length === 0) return;
    sendOn(video.track, rtp.resendRequest(video.source, sequences));
  }

  private askForKeyframe() {
    const { video } = this.incoming;
    const now = performance.now();
    if (!this.keyframeWanted || video?.source === undefined || now - this.keyframeAskedAt < KEYFRAME_EVERY_MS) return;
    this.keyframeWanted = false;
    this.keyframeAskedAt = now;
    sendOn(video.track, rtp.keyframeRequest(video.source));
  }

  /** The host's encoder slows down when this shows loss, and otherwise climbs to the ceiling. */
  private report() {
    this.allowance = MOST_PACKETS_A_SECOND;
    for (const [kind, { track, source, losses, lastReport }] of Object.entries(this.incoming)) {
      if (source === undefined) continue;
      const echo = lastReport && { report: lastReport.report, ageMs: performance.now() - lastReport.at };
      const parts = [rtp.receiverReport(source, losses.report(), echo)];
      if (kind === 'video') parts.push(rtp.bitrateCeiling(source, VIDEO_BITS_PER_SECOND));
      sendOn(track, Buffer.concat(parts));
    }
  }
}
