import type { MediaKind, Offer } from '../offer';
import { answerOffer, sendOn, type Line, type Peer } from './peer';
import type { Listening } from './protocol';
import * as rtp from './rtp';

/** About four seconds of video. */
const KEPT_PACKETS = 512;
/** A viewer earns one resend for each packet sent to it, so asking cannot multiply its traffic. */
const MOST_RESENDS_SAVED = 300;

interface Viewer {
  peer: Peer;
  open: Partial<Record<MediaKind, Line>>;
  resends: number;
}

const kindOf = (packet: Buffer): MediaKind => (rtp.sourceOf(packet) === rtp.SOURCE_OF.video ? 'video' : 'audio');

function send({ track, payloadType }: Line, packet: Buffer) {
  if (!rtp.isControl(packet)) packet.writeUInt8((packet.readUInt8(1) & 0x80) | payloadType, 1);
  sendOn(track, packet);
}

/** The viewers of one feed in one process. They share one store of recent packets, from which losses are made good. */
export class Outlet {
  private readonly viewers = new Map<string, Viewer>();
  private readonly recent = new Array<Buffer | undefined>(KEPT_PACKETS);
  private readonly reports: Partial<Record<MediaKind, Buffer>> = {};

  constructor(private readonly wantKeyframe: () => void) {}

  get handles(): string[] {
    return [...this.viewers.keys()];
  }

  add(handle: string, offer: Offer, listening: Listening, onGone: () => void): string {
    const viewer: Viewer = { peer: answerOffer(offer, 'SendOnly', listening, onGone), open: {}, resends: 0 };
    this.viewers.set(handle, viewer);
    for (const { kind } of offer.sections) {
      const line = viewer.peer.lines[kind];
      line?.track.onOpen(() => {
        viewer.open[kind] = line;
        const report = this.reports[kind];
        if (report) send(line, report);
        if (kind === 'video') this.wantKeyframe();
      });
      if (kind === 'video') line?.track.onMessage((feedback) => this.heed(viewer, line, feedback));
    }
    return viewer.peer.answer;
  }

  remove(handle: string): void {
    this.viewers.get(handle)?.peer.close();
    this.viewers.delete(handle);
  }

  forward(packets: Buffer[]): void {
    const burst = packets.map((packet) => ({ packet, kind: kindOf(packet) }));
    for (const { packet, kind } of burst) {
      if (rtp.isControl(packet)) this.reports[kind] = packet;
      else if (kind === 'video') this.recent[rtp.sequenceOf(packet) % KEPT_PACKETS] = packet;
    }
    for (const viewer of this.viewers.values()) {
      viewer.resends = Math.min(MOST_RESENDS_SAVED, viewer.resends + burst.length);
      for (const { packet, kind } of burst) {
        const line = viewer.open[kind];
        if (line) send(line, packet);
      }
    }
  }

  private heed(viewer: Viewer, line: Line, feedback: Buffer) {
    const { keyframe, lost } = rtp.requestsIn(feedback);
    if (keyframe) this.wantKeyframe();
    for (const sequence of lost) {
      const packet = this.recent[sequence % KEPT_PACKETS];
      if (!packet || rtp.sequenceOf(packet) !== sequence || viewer.resends === 0) continue;
      viewer.resends--;
      send(line, packet);
    }
  }
}
