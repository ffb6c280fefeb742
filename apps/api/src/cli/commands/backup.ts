import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { OperatorError } from '../../config';
import { ledgerEntriesIn } from '../../lib/erasure-ledger';
import { countAccounts, listModerators } from '../../services/roles.service';
import type { CommandGroup } from '../terminal';

const SHORTEST_PASSPHRASE = 12;
const PASSPHRASE_OPTION = ['--passphrase-file <file>', 'a file whose first line is the passphrase'] as const;

export const backupCommands: CommandGroup = (program, terminal) => {
  function existing(path: string): string {
    if (!existsSync(resolve(terminal.cwd, path))) throw new OperatorError(`${path} does not exist.`);
    return resolve(terminal.cwd, path);
  }

  async function passphraseIn(file: string): Promise<string> {
    const [passphrase = ''] = (await readFile(existing(file), 'utf8')).trim().split(/\r?\n/);
    if (passphrase.length < SHORTEST_PASSPHRASE)
      throw new OperatorError(`The passphrase needs ${SHORTEST_PASSPHRASE} characters or more.`);
    return passphrase;
  }

  program
    .command('backup <file>')
    .description('write every row and file, and the server secret, to one encrypted file')
    .requiredOption(...PASSPHRASE_OPTION)
    .action((file: string, { passphraseFile }: { passphraseFile: string }) =>
      terminal.withContext(async (ctx) => {
        const { writeBackup } = await import('../../services/privacy/backup.service');
        existing(dirname(file));
        const { rows, files, missingFiles } = await writeBackup(
          ctx,
          resolve(terminal.cwd, file),
          await passphraseIn(passphraseFile),
        );
        terminal.print(`Saved ${rows} rows and ${files} files to ${file}.`);
        if (missingFiles > 0) terminal.print(`${missingFiles} files were no longer in the media store.`);
      }),
    );

  program
    .command('restore <file>')
    .description('fill an empty installation from a backup, then apply the deletions made since')
    .requiredOption(...PASSPHRASE_OPTION)
    .requiredOption('--erasures <file>', "the old data folder's erasures.v1.log, or `none` if it is lost")
    .action((file: string, { passphraseFile, erasures }: { passphraseFile: string; erasures: string }) =>
      terminal.withContext(async (ctx) => {
        const { restoreBackup } = await import('../../services/privacy/restore.service');
        if ((await countAccounts(ctx)) > 0)
          throw new OperatorError('This installation has accounts. Restore into an empty DATA_DIR or database.');
        const later = erasures === 'none' ? [] : ledgerEntriesIn(await readFile(existing(erasures), 'utf8'));
        const { rows, files, erasedAgain } = await restoreBackup(
          ctx,
          existing(file),
          await passphraseIn(passphraseFile),
          later,
        );
        terminal.print(`Restored ${rows} rows and ${files} files. Deleted again: ${erasedAgain} accounts.`);
        const moderators = (await listModerators(ctx)).map(({ username }) => username).join(', ');
        if (moderators) terminal.print(`Moderators as of the backup: ${moderators}. Revoke any who have left since.`);
        terminal.print('Start the server, or restart it, to use the restored secret and finish the purge.');
      }),
    );
};
