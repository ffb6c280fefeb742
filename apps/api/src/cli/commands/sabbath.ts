import { cities, findCity } from '@kosher/rules/cities';
import { z } from 'zod';
import { OperatorError } from '../../config';
import { DAY, HOUR } from '../../lib/clock';
import { windowsBetween, type RestWindow } from '../../policies/sabbath';
import type { CommandGroup } from '../terminal';

const israelTime = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Jerusalem',
  ...{ weekday: 'short', year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' },
});
const hebrewDate = new Intl.DateTimeFormat('en-GB-u-ca-hebrew', { timeZone: 'Asia/Jerusalem', dateStyle: 'long' });

function readDay(typed: string): Date {
  if (!z.iso.date().safeParse(typed).success)
    throw new OperatorError(`"${typed}" is not a date. Write it as YYYY-MM-DD.`);
  return new Date(typed);
}

const tableRow = (start: string, end: string, hours: string, firstDay: string) =>
  `${start.padEnd(26)}${end.padEnd(26)}${hours.padStart(5)}   ${firstDay}`;

const describe = ({ start, end }: RestWindow) =>
  tableRow(
    israelTime.format(start),
    israelTime.format(end),
    ((end.getTime() - start.getTime()) / HOUR).toFixed(1),
    hebrewDate.format(start.getTime() + DAY),
  );

export const sabbathCommand: CommandGroup = (program, terminal) =>
  program
    .command('sabbath')
    .description("print a city's Sabbath and festival windows")
    .argument('<cityId>', 'such as jerusalem or bnei-brak')
    .argument('<from>', 'the first day, as YYYY-MM-DD')
    .argument('<to>', 'the last day, as YYYY-MM-DD')
    .option('--rabbeinu-tam', 'end each window 72 minutes after sunset')
    .option('--json', 'print [{ start, end }] in UTC')
    .action(
      (cityId: string, from: string, to: string, { json = false, rabbeinuTam = false }: Record<string, boolean>) => {
        const city = findCity(cityId);
        if (!city) {
          const known = cities.map(({ id }) => id).sort();
          throw new OperatorError(`"${cityId}" is not a city. Choose one of: ${known.join(', ')}.`);
        }
        const [first, last] = [readDay(from), readDay(to)];
        if (first > last) throw new OperatorError(`${from} is after ${to}.`);

        const windows = windowsBetween({ cityId, rabbeinuTam }, first, new Date(last.getTime() + DAY - 1));
        if (json) return terminal.print(JSON.stringify(windows));
        terminal.print(`${city.name.en}, Israel time. Candle-lighting is ${city.candleMinutes} minutes before sunset.`);
        terminal.print(tableRow('Starts', 'Ends', 'Hours', 'First holy day'));
        for (const window of windows) terminal.print(describe(window));
      },
    );
