import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseInput } from '@kosher/types/errors';
import { incidentFields } from '@kosher/types/staff';
import { stringify } from 'csv-stringify/sync';
import { OperatorError } from '../../config';
import { verifyAccessLog } from '../../services/privacy/access-log.service';
import { peopleAffectedBy, recordIncident, reportOf } from '../../services/privacy/incidents.service';
import { privacyReport } from '../../services/privacy/overview.service';
import type { CommandGroup } from '../terminal';

interface IncidentOptions {
  title: string;
  description: string;
  severe?: true;
  everyone?: true;
  users?: string;
  out: string;
}

export const privacyCommands: CommandGroup = (program, terminal) => {
  program
    .command('verify-log')
    .description("check that nobody has changed the staff's access log")
    .action(() =>
      terminal.withContext(async (ctx) => {
        const { entries, faults } = await verifyAccessLog(ctx);
        if (faults.length > 0) throw new OperatorError(faults.join('\n'));
        terminal.print(`The access log is whole: ${entries} entries.`);
      }),
    );

  program
    .command('privacy-report')
    .description('print the database definition document, with its present figures')
    .action(() => terminal.withContext(async (ctx) => terminal.print(await privacyReport(ctx))));

  program
    .command('incident')
    .description('register a security incident, and write its report and the list of people affected')
    .requiredOption('--title <text>')
    .requiredOption('--description <text>', 'what happened, what was done, and what users should do')
    .option('--severe', 'also tell the people affected, in the app')
    .option('--everyone', 'every account was affected')
    .option('--users <names>', 'the usernames affected, separated by commas')
    .option('--out <folder>', 'where the two files go', '.')
    .action(({ everyone, users = '', out, severe, ...words }: IncidentOptions) =>
      terminal.withContext(async (ctx) => {
        if (!everyone && !users) throw new OperatorError('Say who was affected, with --users or --everyone.');
        const affected = everyone ? 'everyone' : users.split(/[,;\s]+/).filter(Boolean);
        const fields = parseInput(incidentFields, { ...words, affected, severe: severe ?? false });
        await mkdir(resolve(terminal.cwd, out), { recursive: true });
        const { id, affectedCount } = await recordIncident(ctx, fields);

        const stem = resolve(terminal.cwd, out, `incident-${id}`);
        const list = stringify(await peopleAffectedBy(ctx, id), { header: true, bom: true, escape_formulas: true });
        await writeFile(`${stem}.txt`, (await reportOf(ctx, id)).report, { mode: 0o600 });
        await writeFile(`${stem}.csv`, list, { mode: 0o600 });
        terminal.print(`Report for the Privacy Protection Authority: ${stem}.txt`);
        terminal.print(`People affected (${affectedCount}): ${stem}.csv`);
        if (severe) terminal.print('They have been told in the app. File the report with the Authority now.');
      }),
    );
};
