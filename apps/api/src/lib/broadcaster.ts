import type { ServerEvent } from '@kosher/types/contract';
import { Server } from 'socket.io';
import type { z } from 'zod';

export type SocketServer = Server;

/** Every socket of an account, unless the account is resting. */
export const userRoom = (userId: string) => `user:${userId}`;
/** The sockets of one signed-in device, unless the account is resting. */
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
/** Every socket of an account, resting or not. Only emergency tickets are sent here. */
export const emergencyRoom = (userId: string) => `emergency:${userId}`;

/** Reaches sockets on every API process. */
export interface Broadcaster {
  emit<Payload extends z.ZodType>(
    rooms: string | string[],
    event: ServerEvent<Payload>,
    payload: z.input<Payload>,
  ): void;
  /** Takes the sockets that are in `room` out of `other`. */
  leave(room: string, other: string): void;
  /** Disconnects a room's sockets. Clients reconnect at once, and are then judged afresh. */
  drop(room: string): void;
}

const MAX_PACKET_BYTES = 2_000_000;

export const createSocketServer = (): SocketServer =>
  new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });

export const socketBroadcaster = (io: SocketServer): Broadcaster => ({
  emit(rooms, event, payload) {
    // To socket.io, an empty list of rooms means everyone. Parsing drops the fields that were not declared.
    if (rooms.length === 0) return;
    const socket = typeof rooms === 'string' ? io.sockets.sockets.get(rooms) : undefined;
    (socket ?? io.to(rooms)).emit(event.name, event.payload.parse(payload));
  },
  leave: (room, other) => io.in(room).socketsLeave(other),
  drop: (room) => void io.in(room).disconnectSockets(true),
});
