import { randomUUID } from 'node:crypto';
import { liveFrame, type Frame } from '@kosher/types/live-room';
import { and, eq, gt, inArray, lt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { liveComments, lives } from '../../db/schema/live';
import { resource } from '../../lib/resources';
import { stageColumns, viewerCount, type Socket } from './access';
import { selectComments } from './comment-rows';

const ROOM_PREFIX = 'live:';

export const isSeated = (socket: Socket) => [...socket.rooms].some((room) => room.startsWith(ROOM_PREFIX));

interface Room {
  sockets: Set<Socket>;
  /** Authors with a block between them and this room's one viewer. */
  hidden: ReadonlySet<string>;
}

interface Watched {
  revision: number;
  sentTallies?: string;
  sentStage?: string;
  rooms: Map<string, Room>;
}

/**
 * This process's sockets in running broadcasts. Each process reads what changed from the database and tells its own
 * sockets, so all of them see one order, only what is stored, and no more frames when there are more processes.
 */
class Audience {
  readonly processId = randomUUID();
  private readonly watched = new Map<string, Watched>();

  constructor(private readonly ctx: Context) {}

  get empty(): boolean {
    return this.watched.size === 0;
  }

  roomFor(liveId: string, socket: Socket, hidden: ReadonlySet<string>): string {
    return `${ROOM_PREFIX}${liveId}:${hidden.size > 0 ? socket.id : this.processId}`;
  }

  /** `revision` is that of the snapshot which the socket is about to get. */
  enter(liveId: string, socket: Socket, hidden: ReadonlySet<string>, revision: number): void {
    this.exit(liveId, socket);
    const live: Watched = this.watched.get(liveId) ?? { revision, rooms: new Map() };
    const { rooms } = live;
    // The snapshot may have caught a state that came and went between two beats.
    live.sentTallies = live.sentStage = undefined;
    const name = this.roomFor(liveId, socket, hidden);
    rooms.set(name, { hidden, sockets: (rooms.get(name)?.sockets ?? new Set<Socket>()).add(socket) });
    this.watched.set(liveId, live);
    void socket.join(name);
  }

  exit(liveId: string, socket: Socket): void {
    for (const room of [...socket.rooms]) if (room.startsWith(ROOM_PREFIX + liveId)) void socket.leave(room);
  }

  /** Sends one frame for each broadcast in which something changed. */
  async announce(): Promise<void> {
    this.forgetDeparted();
    if (this.empty) return;
    const { id, revision, heartCount: hearts, peakViewers } = lives;
    const rows = await this.ctx.db
      .select({ id, revision, hearts, peakViewers, viewers: viewerCount, stage: stageColumns })
      .from(lives)
      .where(inArray(id, [...this.watched.keys()]));

    for (const { peakViewers: peak, stage, ...tallies } of rows) {
      const live = this.watched.get(tallies.id);
      if (!live) continue;
      const [talliesText, stageText] = [JSON.stringify(tallies), JSON.stringify(stage)];
      if (talliesText === live.sentTallies && stageText === live.sentStage) continue;

      const changes = await this.changesBetween(tallies.id, live.revision, tallies.revision);
      const changedStage = stageText === live.sentStage ? undefined : stage;
      this.send(live, { ...tallies, ...changes, after: live.revision, stage: changedStage });
      Object.assign(live, { revision: tallies.revision, sentTallies: talliesText, sentStage: stageText });

      if (tallies.viewers <= peak) continue;
      const isRecord = and(eq(id, tallies.id), lt(peakViewers, tallies.viewers));
      await this.ctx.db.update(lives).set({ peakViewers: tallies.viewers }).where(isRecord);
    }
  }

  private async changesBetween(liveId: string, after: number, upTo: number) {
    const { revision } = liveComments;
    const inRange = and(eq(liveComments.liveId, liveId), gt(revision, after), lte(revision, upTo));
    const changed = upTo > after ? await selectComments(this.ctx, inRange) : [];
    return {
      comments: changed.filter(({ modStatus }) => modStatus === 'approved'),
      removedIds: changed.filter(({ modStatus }) => modStatus !== 'approved').map(({ id }) => id),
    };
  }

  private send({ rooms }: Watched, frame: Frame) {
    const unfiltered: string[] = [];
    for (const [name, { hidden }] of rooms) {
      const comments = frame.comments.filter(({ author }) => !hidden.has(author.id));
      if (comments.length === frame.comments.length) unfiltered.push(name);
      else this.ctx.broadcaster.emit(name, liveFrame, { ...frame, comments });
    }
    this.ctx.broadcaster.emit(unfiltered, liveFrame, frame);
  }

  /** Any process may take a socket out of its room, so the socket's own list of rooms is what counts. */
  private forgetDeparted() {
    for (const [liveId, { rooms }] of this.watched) {
      for (const [name, { sockets }] of rooms) {
        for (const socket of sockets) if (!socket.rooms.has(name)) sockets.delete(socket);
        if (sockets.size === 0) rooms.delete(name);
      }
      if (rooms.size === 0) this.watched.delete(liveId);
    }
  }
}

export const audience = resource((ctx) => new Audience(ctx));
