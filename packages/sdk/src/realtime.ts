import { connectionReady } from '@kosher/types/auth';
import type { ClientEvent, ServerEvent } from '@kosher/types/contract';
import { CodedError, errorBody, type Acknowledgement } from '@kosher/types/errors';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import type { Auth } from './auth';
import { REQUEST_TIMEOUT_MS, type InputOf, type ReplyOf } from './http';
import { Observable, type Unsubscribe, type Watchable } from './observable';
import type { ServerClock } from './server-clock';

/** `resting` is connected inside the account's Sabbath window, where only emergency tickets pass. */
export type Link = 'offline' | 'online' | 'resting';

export interface Realtime {
  readonly link: Watchable<Link>;
  /** Stays connected until `stop`. Call it again to skip the wait, as when the network returns. */
  start(): void;
  stop(): void;
  on<Payload extends z.ZodType>(
    event: ServerEvent<Payload>,
    listener: (payload: z.output<Payload>) => void,
  ): Unsubscribe;
  /** Never queues: it fails with OFFLINE when there is no connection. */
  request<E extends ClientEvent>(event: E, input: InputOf<E>): Promise<ReplyOf<E>>;
}

const FIRST_RETRY_MS = 100;
// Short enough that a queued message leaves within five seconds of the server's return.
const LONGEST_RETRY_MS = 3_000;

export class SocketRealtime implements Realtime {
  readonly link = new Observable<Link>('offline');
  private readonly socket: Socket;
  private wanted = false;
  private connecting = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    baseUrl: string,
    private readonly auth: Auth,
    clock: ServerClock,
  ) {
    // Reconnection is ours, because socket.io's gives up on a refused token and when the server drops a socket.
    this.socket = io(baseUrl, {
      autoConnect: false,
      forceNew: true,
      reconnection: false,
      timeout: REQUEST_TIMEOUT_MS,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    this.on(connectionReady, ({ now, resting }) => {
      clock.learn(Date.parse(now));
      this.failures = 0;
      this.link.set(resting ? 'resting' : 'online');
    });
    this.socket.on('disconnect', () => {
      this.link.set('offline');
      this.retryLater();
    });
  }

  start() {
    this.wanted = true;
    clearTimeout(this.retry);
    if (this.connecting || this.socket.connected) return;
    this.connecting = true;
    void this.auth
      .withToken((token) => this.handshake(token))
      .catch(() => undefined)
      .then(() => {
        this.connecting = false;
        if (!this.socket.connected) this.retryLater();
      });
  }

  stop() {
    this.wanted = false;
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  on<Payload extends z.ZodType>(event: ServerEvent<Payload>, listener: (payload: z.output<Payload>) => void) {
    const receive = (payload: unknown) => listener(event.payload.parse(payload));
    this.socket.on(event.name, receive);
    return () => void this.socket.off(event.name, receive);
  }

  async request<E extends ClientEvent>(event: E, input: InputOf<E>) {
    if (!this.socket.connected) throw new CodedError('OFFLINE');
    const answer = (await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(event.name, input)
      .catch(() => {
        throw new CodedError(this.socket.connected ? 'TIMEOUT' : 'OFFLINE');
      })) as Acknowledgement;
    if ('error' in answer) throw CodedError.fromBody(answer.error);
    return event.reply.parse(answer.reply) as ReplyOf<E>;
  }

  private handshake(token: string): Promise<void> {
    if (!this.wanted) return Promise.resolve();
    const { socket } = this;
    return new Promise((resolve, reject) => {
      let settled = false;
      const settle = (error?: Error & { data?: unknown }) => {
        if (settled) return;
        settled = true;
        clearTimeout(deadline);
        socket.off('connect', settle).off('connect_error', settle).io.off('close', abandon);
        if (!error) return resolve();
        socket.disconnect();
        const refusal = errorBody.safeParse(error.data);
        reject(refusal.success ? CodedError.fromBody(refusal.data) : error);
      };
      // Deferred, because socket.io closes the transport just before it reports a refusal.
      const abandon = () => void Promise.resolve(new CodedError('OFFLINE')).then(settle);
      const deadline = setTimeout(abandon, REQUEST_TIMEOUT_MS);
      socket.auth = { token };
      socket.on('connect', settle).on('connect_error', settle).io.on('close', abandon);
      socket.connect();
    });
  }

  private retryLater() {
    if (!this.wanted || this.auth.state.get().status === 'signedOut') return;
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.start(), ceiling * (0.5 + Math.random() / 2));
  }
}
