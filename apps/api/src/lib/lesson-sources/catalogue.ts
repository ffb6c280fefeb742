import { isAscii, isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { foldedWords } from '@kosher/rules/text';
import { parse } from 'csv-parse/sync';
import readXlsx, { readSheetNames } from 'read-excel-file/node';
import { OperatorError } from '../../config';
import type { Finding, FoundLesson } from './finding';

type Column = keyof FoundLesson;
type Table = string[][];

const HEADINGS: Record<Column, string[]> = {
  title: ['title', 'כותרת', 'שם', 'שם השיעור', 'שם שיעור'],
  series: ['series', 'סדרה', 'סידרה', 'שם הסדרה'],
  speaker: ['speaker', 'rabbi', 'רב', 'הרב', 'שם הרב', 'מרצה', 'דובר', 'מגיד שיעור'],
  topic: ['topic', 'נושא'],
  file: ['file', 'קובץ', 'שם הקובץ', 'שם קובץ'],
  text: ['text', 'טקסט', 'תוכן'],
  credit: ['credit', 'קרדיט', 'מקור'],
};
const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 50;
const NO_HEADER = 'No header row was found. It needs the columns title (כותרת), and file (קובץ) or text (טקסט).';
const ENCODING_ADVICE = 'Hebrew Excel saves CSV as --encoding windows-1255, and "Unicode Text" as --encoding utf-16le.';

const headingKey = (heading: string) => foldedWords(heading).join(' ');
const columnByHeading = new Map(
  (Object.keys(HEADINGS) as Column[]).flatMap((column) =>
    HEADINGS[column].map((heading) => [headingKey(heading), column] as const),
  ),
);
const columnsOf = (row: string[]) =>
  row.map((cell) => (cell.length < 40 ? columnByHeading.get(headingKey(cell)) : undefined));

function isHeader(row: string[]): boolean {
  const columns = columnsOf(row);
  return columns.includes('title') && (columns.includes('file') || columns.includes('text'));
}

const headerAt = (table: Table) => table.slice(0, ROWS_ABOVE_HEADER).findIndex(isHeader);

function tidy(cell: string, column: Column): string {
  if (column === 'file') return cell.trim();
  const text = cell.normalize('NFC').replace(/\r\n?/g, '\n');
  return (
    column === 'text' ? text : text.replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '').replace(/\s+/g, ' ')
  ).trim();
}

function readRows(table: Table, path: string, label: string): Finding[] {
  const start = headerAt(table);
  const header = table[start] ?? [];
  const columns = columnsOf(header);
  const twice = columns.find((column, position) => column && columns.indexOf(column) < position);
  if (twice) throw new OperatorError(`Two columns in ${label}row ${start + 1} both mean "${twice}". Rename one.`);
  const width = header.findLastIndex((cell) => cell.trim()) + 1;

  return table.flatMap((row, index): Finding[] => {
    const filled = row.findLastIndex((cell) => cell.trim()) + 1;
    if (index <= start || filled === 0 || isHeader(row)) return [];
    const where = `${label}row ${index + 1}`;
    if (filled > width)
      return [
        {
          where,
          problem: `It has ${filled} cells and the header has ${width}. Quote a cell that holds the separator.`,
        },
      ];
    const lesson: FoundLesson = { title: '' };
    for (const [position, column] of columns.entries()) if (column) lesson[column] = tidy(row[position] ?? '', column);
    if (lesson.file) lesson.file = resolve(dirname(path), lesson.file.replaceAll('\\', '/'));
    return [{ where, lesson }];
  });
}

function decode(bytes: Buffer, encoding: string): string {
  let decoder: TextDecoder;
  try {
    decoder = new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new OperatorError(`There is no encoding called ${encoding}. ${ENCODING_ADVICE}`);
  }
  // Any bytes are valid windows-1255, so this mistake would give garbled text instead of an error.
  if (!decoder.encoding.startsWith('utf-') && isUtf8(bytes) && !isAscii(bytes)) {
    throw new OperatorError(`This file is UTF-8, not ${encoding}. Leave --encoding out.`);
  }
  try {
    return decoder.decode(bytes);
  } catch {
    throw new OperatorError(`This file is not ${encoding}. ${ENCODING_ADVICE}`);
  }
}

export async function readCsv(path: string, encoding: string): Promise<Finding[]> {
  const text = decode(await readFile(path), encoding);
  // Hebrew abbreviations put quote marks inside unquoted cells.
  const options = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };
  const top = (delimiter: string) =>
    parse(text, { ...options, delimiter, to: ROWS_ABOVE_HEADER, skip_records_with_error: true });
  const delimiter = DELIMITERS.find((candidate) => headerAt(top(candidate)) >= 0);
  if (!delimiter) throw new OperatorError(`${NO_HEADER} If it has them, the encoding may be wrong. ${ENCODING_ADVICE}`);
  let table: Table;
  try {
    table = parse(text, { ...options, delimiter });
  } catch (error) {
    throw new OperatorError(`This is not sound CSV. ${(error as Error).message}`);
  }
  return readRows(table, path, '');
}

const cellText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String((cell as string | null) ?? '');

export async function readWorkbook(path: string): Promise<Finding[]> {
  const sheets = await readSheetNames(path).catch(() => {
    throw new OperatorError('This is not an xlsx workbook, or it has a password.');
  });
  const findings: Finding[][] = [];
  for (const sheet of sheets) {
    const table = (await readXlsx(path, { sheet })).map((row) => row.map(cellText));
    if (headerAt(table) >= 0) findings.push(readRows(table, path, sheets.length > 1 ? `sheet ${sheet}, ` : ''));
  }
  if (findings.length === 0) throw new OperatorError(NO_HEADER);
  return findings.flat();
}
