import { connectionReady } from '@kosher/types/auth';
import { CodedError, parseInput, type Acknowledgement } from '@kosher/types/errors';
import type { Socket } from 'socket.io';
import type { Context } from '../context';
import { emergencyRoom, sessionRoom, userRoom, type SocketServer } from '../lib/broadcaster';
import { toRefusal } from '../lib/failures';
import { restingUntil } from '../policies/sabbath';
import { admit, asStaff, identify, type Actor } from '../services/gate.service';
import type { EventHandler, SocketCall, SocketDuties } from './handler';

const WAKE_EVERY_MS = 10;
const HANDSHAKES = { name: 'socket handshakes', points: 240, seconds: 60 };

/** Signs sockets in, puts them in their rooms, and passes each event through the gate to its handler. */
export class Gateway {
  private readonly handlers: Map<string, EventHandler>;
  private readonly observers = new Map<Socket, { actor: Actor; resting: boolean }>();
  private nextWake = 0;
  private readonly running = new Set<Promise<unknown>>();

  constructor(
    private readonly ctx: Context,
    io: SocketServer,
    private readonly duties: SocketDuties[],
  ) {
    this.handlers = new Map(
      duties.flatMap(({ events = [] }) => events).map((handler) => [handler.event.name, handler]),
    );
    io.use((socket, next) => {
      this.signIn(socket).then(next, (error: unknown) => {
        const refusal = toRefusal(ctx.logger, 'handshake', error);
        next(Object.assign(new Error(refusal.code), { data: refusal.toBody() }));
      });
    });
    io.on('connection', (socket) => this.welcome(socket, socket.data as Actor));
  }

  /** Drops each socket whose account has begun or ended its rest, so that it returns in the right rooms. */
  turnAtWindowEdges(): void {
    const now = this.ctx.clock.now();
    for (const [socket, { actor, resting }] of this.observers) {
      if (resting === (restingUntil(actor.observance, now) !== null)) continue;
      this.observers.delete(socket);
      if (resting) this.wakeInTurn(socket);
      else socket.disconnect(true);
    }
  }

  /** Resolves once the handlers that are running have finished. */
  async drain(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  /** A whole city's window ends in the same minute, and its catch-up must not stall everyone else's chats. */
  private wakeInTurn(socket: Socket) {
    const wait = Math.max(0, this.nextWake - performance.now());
    this.nextWake = performance.now() + wait + WAKE_EVERY_MS;
    setTimeout(() => socket.disconnect(true), wait).unref();
  }

  private async signIn(socket: Socket): Promise<undefined> {
    const actor = await identify(this.ctx, socket.handshake.auth.token);
    await this.ctx.limiter.spend(HANDSHAKES, actor.userId);
    socket.data = actor;
    // The opening request and its headers would otherwise be kept for as long as the socket.
    Object.assign(socket.handshake, { headers: {}, auth: {} });
    Object.assign(socket.conn, { request: undefined });
  }

  private welcome(socket: Socket, actor: Actor) {
    const call: SocketCall = { ctx: this.ctx, actor, connection: socket };
    const now = this.ctx.clock.now();
    const resting = restingUntil(actor.observance, now) !== null;
    if (actor.observance) this.observers.set(socket, { actor, resting });

    void socket.join([
      emergencyRoom(actor.userId),
      ...(resting ? [] : [userRoom(actor.userId), sessionRoom(actor.sessionId)]),
    ]);
    socket.onAny((name: string, input: unknown, acknowledge: unknown) => {
      if (typeof acknowledge !== 'function') return;
      this.track(this.answer(call, name, input).then(acknowledge as (answer: Acknowledgement) => void));
    });
    socket.on('disconnecting', () => {
      this.observers.delete(socket);
      if (!resting) this.runHooks('onDisconnect', call);
    });
    this.ctx.broadcaster.emit(socket.id, connectionReady, { now, resting });
    if (!resting) this.runHooks('onConnect', call);
  }

  private async answer(call: SocketCall, name: string, input: unknown): Promise<Acknowledgement> {
    try {
      const handler = this.handlers.get(name);
      if (!handler) throw new CodedError('NOT_FOUND', undefined, 'There is no such event.');
      await admit(this.ctx, name, handler.event, call.actor);
      const { event } = handler;
      const work = async () => ({
        input,
        reply: event.reply.parse(await handler.run(call, parseInput(event.input, input))),
      });
      const { reply } = await (event.access === 'staff' ? asStaff(this.ctx, name, call.actor, input, work) : work());
      return { reply };
    } catch (error) {
      return { error: toRefusal(this.ctx.logger, name, error).toBody() };
    }
  }

  private runHooks(hook: 'onConnect' | 'onDisconnect', call: SocketCall) {
    for (const duty of this.duties) {
      if (!duty[hook]) continue;
      const outcome = new Promise((resolve) => resolve(duty[hook]?.(call))).catch((error: unknown) => {
        toRefusal(this.ctx.logger, hook, error);
        // A socket that missed its catch-up must try again.
        (call.connection as Socket).disconnect(true);
      });
      this.track(outcome);
    }
  }

  private track(work: Promise<unknown>) {
    this.running.add(work);
    void work.finally(() => this.running.delete(work));
  }
}
