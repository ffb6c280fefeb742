// Messages between the API, the forwarder's hub and its fan-out processes.
import { fork, type ChildProcess } from 'node:child_process';
import { CodedError, type ErrorCode } from '@kosher/types/errors';
import type { Offer } from '../offer';

export interface Listening {
  /** 0 takes any free port. */
  port: number;
  bindAddress?: string;
  publicAddress: string;
}

export type Request =
  | { type: 'publish'; feedId: string; offer: Offer }
  | { type: 'play'; feedId: string; handle: string; offer: Offer };

export type Command = { type: 'close'; handle: string } | { type: 'packets'; feedId: string; packets: Uint8Array[] };

export type Notice = { type: 'keyframe'; feedId: string } | { type: 'gone'; handle: string };

type Reply = { type: 'reply'; ticket: number } & ({ answer: string } | { code: ErrorCode; message: string });

const REPLY_TIMEOUT_MS = 10_000;

/** A child process, from its parent's side. If it dies or hangs, what it was asked fails as UNAVAILABLE. */
export class Worker {
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private readonly waiting = new Map<number, (reply?: Reply) => void>();
  private tickets = 0;

  constructor(path: string, listening: Listening, onNotice?: (notice: Notice) => void) {
    // It parses what strangers send, so it inherits none of the server's settings.
    this.child = fork(path, [JSON.stringify(listening)], { serialization: 'advanced', execArgv: [], env: {} });
    this.child.on('message', (message: Reply | Notice) =>
      message.type === 'reply' ? this.waiting.get(message.ticket)?.(message) : onNotice?.(message),
    );
    this.exited = new Promise<void>((resolve) => {
      this.child.on('exit', () => resolve()).on('error', () => resolve());
    }).then(() => this.waiting.forEach((settle) => settle()));
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  /** Resolves to the SDP answer. */
  ask(request: Request): Promise<string> {
    const ticket = this.tickets++;
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => void this.stop(), REPLY_TIMEOUT_MS);
      this.waiting.set(ticket, (reply) => {
        clearTimeout(deadline);
        this.waiting.delete(ticket);
        if (!reply) reject(new CodedError('UNAVAILABLE', undefined, 'The live forwarder stopped.'));
        else if ('answer' in reply) resolve(reply.answer);
        else reject(new CodedError(reply.code, undefined, reply.message));
      });
      this.tell({ ...request, ticket });
    });
  }

  tell(message: Command | (Request & { ticket: number })): void {
    // A send fails only when the child has died, and `exited` reports that.
    this.child.send(message, () => undefined);
  }

  stop(): Promise<void> {
    this.child.kill('SIGKILL');
    return this.exited;
  }
}

export const listeningFromParent = () => JSON.parse(process.argv[2] ?? '') as Listening;

export const tellParent = (message: Notice | Reply) => void process.send?.(message, () => undefined);

/** The child's side. It ends with its parent. */
export function serveParent(answer: (request: Request) => string | Promise<string>, obey: (command: Command) => void) {
  // An orderly exit can wait for ever on the native library's threads, and there is nothing to save.
  const quit = () => process.kill(process.pid, 'SIGKILL');
  if (!process.connected) quit();
  process.on('disconnect', quit);
  process.on('message', (message: Command | (Request & { ticket: number })) => {
    if (!('ticket' in message)) return obey(message);
    const { ticket } = message;
    new Promise<string>((resolve) => resolve(answer(message))).then(
      (sdp) => tellParent({ type: 'reply', ticket, answer: sdp }),
      (error: Error) => {
        const code = error instanceof CodedError ? error.code : 'UNAVAILABLE';
        tellParent({ type: 'reply', ticket, code, message: error.message });
      },
    );
  });
}
