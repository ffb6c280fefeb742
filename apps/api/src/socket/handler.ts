import type { ClientEvent } from '@kosher/types/contract';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Actor } from '../services/gate.service';

export interface Connection {
  /** Also the name of a room that holds this socket alone. */
  readonly id: string;
  readonly connected: boolean;
  readonly rooms: ReadonlySet<string>;
  join(room: string): unknown;
  leave(room: string): unknown;
}

export interface SocketCall {
  ctx: Context;
  actor: Actor;
  connection: Connection;
}

export interface EventHandler {
  event: ClientEvent;
  run(call: SocketCall, input: unknown): unknown;
}

/** Binds a declared socket event to its handler. What it returns is the acknowledgement. */
export const onEvent = <Input extends z.ZodType, Reply extends z.ZodType>(
  event: ClientEvent<Input, Reply>,
  run: (call: SocketCall, input: z.output<Input>) => z.input<Reply> | Promise<z.input<Reply>>,
): EventHandler => ({ event, run });

export interface SocketDuties {
  events?: EventHandler[];
  /** Not called for a resting account: its socket reconnects when the window ends. */
  onConnect?(call: SocketCall): unknown;
  /** Called while `connection.rooms` is still whole. */
  onDisconnect?(call: SocketCall): unknown;
}
