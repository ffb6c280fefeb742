import type { Command } from 'commander';
import type { Config } from '../config';
import type { Context } from '../context';

/** A command's surroundings. It may be running inside the server, so it touches neither `process` nor `console`. */
export interface Terminal {
  /** Resolve the operator's relative paths against this. */
  cwd: string;
  /** Whether standard error is a screen, where a progress bar makes sense. */
  interactive: boolean;
  print(line: string): void;
  /** Writes to standard error as is, with no line ending. */
  report(text: string): void;
  /** Makes the command exit with status 1 when it finishes. To stop at once, throw an OperatorError. */
  fail(): void;
  config(): Config;
  /** Call it before any other effect: if the server holds the embedded database, the whole command is rerun there. */
  withContext(work: (ctx: Context) => Promise<void>): Promise<void>;
}

export type CommandGroup = (program: Command, terminal: Terminal) => void;
