import { CodedError } from '@kosher/types/errors';
import { Command, CommanderError } from 'commander';
import { OperatorError } from '../config';
import { DirectoryInUse } from '../lib/directory-lock';
import { backupCommands } from './commands/backup';
import { demoCommand } from './commands/demo';
import { lessonCommands } from './commands/lessons';
import { moderatorCommands } from './commands/moderators';
import { privacyCommands } from './commands/privacy';
import { sabbathCommand } from './commands/sabbath';
import type { CommandGroup, Terminal } from './terminal';

const OPERATOR_COMMANDS = [
  demoCommand,
  moderatorCommands,
  sabbathCommand,
  lessonCommands,
  privacyCommands,
  backupCommands,
];

export async function runCommand(words: string[], terminal: Terminal, extra: CommandGroup[] = []): Promise<void> {
  const program = new Command('kosher-social')
    .description('Runs and manages a Kosher Social server. Settings come from the environment.')
    .exitOverride()
    .configureOutput({ writeOut: (text) => terminal.print(text.trimEnd()), writeErr: (text) => terminal.report(text) });
  for (const register of [...extra, ...OPERATOR_COMMANDS]) register(program, terminal);

  try {
    await program.parseAsync(words, { from: 'user' });
  } catch (error) {
    if (error instanceof DirectoryInUse) throw error;
    if (error instanceof OperatorError || error instanceof CodedError) terminal.report(`${error.message}\n`);
    else if (!(error instanceof CommanderError)) throw error;
    else if (error.exitCode === 0) return;
    terminal.fail();
  }
}
