import { resolve } from 'node:path';
import type { CommandGroup, Terminal } from '../terminal';

const BAR_WIDTH = 30;
const CLEAR_LINE = '\r\u001B[K';
const SHOWN_CHARACTERS = 60;

function progressBar(terminal: Terminal) {
  let shown = -1;
  return (fraction: number) => {
    const percent = Math.floor(fraction * 100);
    if (!terminal.interactive || percent === shown) return;
    shown = percent;
    const bar = '#'.repeat(Math.floor(fraction * BAR_WIDTH)).padEnd(BAR_WIDTH, '.');
    terminal.report(percent === 100 ? CLEAR_LINE : `${CLEAR_LINE}[${bar}] ${percent}%`);
  };
}

// A catalogue's text must not steer the terminal.
const printable = (line: string) => line.replace(/\p{Cc}/gu, ' ');

export const lessonCommands: CommandGroup = (program, terminal) =>
  program
    .command('import-lessons <path>')
    .description('add lessons from a CSV or xlsx catalogue, a folder of tagged media files, or Sefaria JSON')
    .option('--dry-run', 'list what would be added, and change nothing')
    .option('--encoding <name>', "the catalogue's encoding, such as windows-1255", 'utf-8')
    .action((path: string, { dryRun = false, encoding }: { dryRun?: boolean; encoding: string }) =>
      terminal.withContext(async (ctx) => {
        const { openSource } = await import('../../lib/lesson-sources/source');
        const { importLessons } = await import('../../services/lessons/import.service');
        const totals = { added: 0, known: 0, refused: 0 };
        await importLessons(
          ctx,
          await openSource(resolve(terminal.cwd, path), encoding, progressBar(terminal)),
          dryRun,
          {
            onLesson(outcome, { title, series, speaker, topic, text }) {
              totals[outcome]++;
              const content = text.slice(0, SHOWN_CHARACTERS) || '(file)';
              if (dryRun && outcome === 'added')
                terminal.print(printable([title, series, speaker, topic, content].join(' | ')));
            },
            onProblem(where, cause) {
              totals.refused++;
              terminal.report(`${terminal.interactive ? CLEAR_LINE : ''}${printable(`${where}: ${cause}`)}\n`);
              terminal.fail();
            },
          },
        );
        terminal.print(
          `${dryRun ? 'Would add' : 'Added'} ${totals.added}, already in the library ${totals.known}, refused ${totals.refused}.`,
        );
      }),
    );
