import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, extname, join, relative } from 'node:path';
import { FILE_TYPES } from '@kosher/rules/file-types';
import { parseFile } from 'music-metadata';
import { OperatorError } from '../../config';
import { readCsv, readWorkbook } from './catalogue';
import type { Finding } from './finding';
import { readSefaria } from './sefaria';

const MAX_CATALOGUE_MB = 400;
const RECORDINGS = FILE_TYPES.filter(({ kind }) => kind === 'audio' || kind === 'video').flatMap(
  ({ extensions }) => extensions,
);
// What Hebrew looks like when an old tagger wrote windows-1255 into a Latin-1 tag.
const MISLABELLED_HEBREW = /[à-ú]{3}/;

const endingOf = (path: string) => extname(path).slice(1).toLowerCase();

async function readTagged(file: string, root: string, encoding: string): Promise<Finding> {
  const where = relative(root, file) || basename(file);
  const tags =
    endingOf(file) === 'pdf' ? undefined : (await parseFile(file, { skipCovers: true }).catch(() => undefined))?.common;
  let values = [tags?.title, tags?.album, tags?.artist, tags?.genre?.[0]];
  if (values.some((value) => MISLABELLED_HEBREW.test(value ?? ''))) {
    if (encoding === 'utf-8') return { where, problem: 'Its tags are not Unicode. Add --encoding windows-1255.' };
    const reread = (value: string) => new TextDecoder(encoding).decode(Buffer.from(value, 'latin1'));
    values = values.map((value) => (value && !/[א-ת]/.test(value) ? reread(value) : value));
  }
  const [title, series, speaker, topic] = values;
  const folder = dirname(file) === root || file === root ? '' : basename(dirname(file));
  return {
    where,
    lesson: { title: title || basename(file, extname(file)), series: series || folder, speaker, topic, file },
  };
}

const isLessonFile = (path: string) => ['pdf', ...RECORDINGS].includes(endingOf(path));

async function* readFolder(
  files: string[],
  root: string,
  encoding: string,
  onStep: () => void,
): AsyncGenerator<Finding> {
  for (const file of files) {
    if (isLessonFile(file)) yield await readTagged(file, root, encoding);
    else
      yield* await readSefaria(file).catch((error: Error) => [{ where: relative(root, file), problem: error.message }]);
    onStep();
  }
}

async function* readListed(findings: Finding[], onStep: () => void): AsyncGenerator<Finding> {
  for (const finding of findings) {
    yield Promise.resolve(finding);
    onStep();
  }
}

async function readOneFile(path: string, encoding: string): Promise<Finding[]> {
  if (isLessonFile(path)) return [await readTagged(path, path, encoding)];
  if ((await stat(path)).size > MAX_CATALOGUE_MB * 2 ** 20)
    throw new OperatorError(`A catalogue holds up to ${MAX_CATALOGUE_MB} MB. Split it.`);
  if (endingOf(path) === 'xls') throw new OperatorError('This is the old Excel format. Save it as xlsx.');
  if (endingOf(path) === 'xlsx') return readWorkbook(path);
  return endingOf(path) === 'json' ? readSefaria(path) : readCsv(path, encoding);
}

/** The lessons in a catalogue, a Sefaria export or a folder. `onProgress` gets the fraction done. */
export async function openSource(
  path: string,
  encoding: string,
  onProgress: (fraction: number) => void,
): Promise<AsyncIterable<Finding>> {
  const stepsOf =
    (total: number, done = 0) =>
    () =>
      onProgress(++done / total);
  const details = await stat(path).catch(() => {
    throw new OperatorError(`${path} does not exist.`);
  });
  if (!details.isDirectory()) {
    const findings = await readOneFile(path, encoding);
    return readListed(findings, stepsOf(findings.length));
  }
  const files = (await readdir(path, { recursive: true }))
    .filter((name) => !basename(name).startsWith('.') && (isLessonFile(name) || endingOf(name) === 'json'))
    .sort(new Intl.Collator('he', { numeric: true }).compare)
    .map((name) => join(path, name));
  if (files.length === 0)
    throw new OperatorError('This folder holds no audio, video, PDF or Sefaria JSON. For a catalogue, name its file.');
  return readFolder(files, path, encoding, stepsOf(files.length));
}
