import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CodedError, parseInput } from '@kosher/types/errors';
import { lessonFields, type LessonFields } from '@kosher/types/lessons';
import { checkSize, checkType } from '@kosher/types/media-limits';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { newId } from '../../db/columns';
import { lessons } from '../../db/schema/lessons';
import type { Finding } from '../../lib/lesson-sources/finding';
import { readHead } from '../../lib/media-inspection';
import { importFile } from '../media/uploads.service';
import { addLesson, fingerprintOf, lessonRow } from './library.service';

const BATCH_CHARACTERS = 300_000;
const BATCH_ROWS = 500;

export interface ImportListener {
  onLesson(outcome: 'added' | 'known', fields: LessonFields): void;
  onProblem(where: string, cause: string): void;
}

/** Refuses what the library would refuse, without copying it, and gives what stands for its content. */
async function inspectFile(path: string): Promise<string> {
  const details = await stat(path).catch(() => null);
  if (!details?.isFile()) throw new CodedError('NOT_FOUND', undefined, `The file ${path} does not exist.`);
  const head = await readHead(path);
  const { kind, type } = checkType(head, path);
  if (kind !== 'audio' && kind !== 'video' && type !== 'application/pdf') throw new CodedError('LESSON_FILE_REFUSED');
  checkSize(kind, details.size, 'library');
  return `${details.size} ${createHash('sha256').update(head).digest('hex')}`;
}

/** Written lessons go in many at a time, as one JSON parameter: building a query row by row costs more than running it. */
function textBatch(ctx: Context) {
  let rows: object[] = [];
  let characters = 0;
  async function flush() {
    if (rows.length === 0) return;
    await ctx.db.execute(sql`
      insert into ${lessons} (id, title, series, speaker, topic, media_type, text, credit, fingerprint, heading_words, all_words, published_at)
      select id, title, series, speaker, topic, 'text', text, credit, fingerprint, "headingWords", "allWords", ${ctx.clock.now().toISOString()}
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as r(id uuid, title text, series text, speaker text, topic text,
        text text, credit text, fingerprint text, "headingWords" tsvector, "allWords" tsvector)
      on conflict do nothing`);
    [rows, characters] = [[], 0];
    await letOthersRun();
  }
  async function add(fields: LessonFields, fingerprint: string) {
    rows.push({ ...(await lessonRow(ctx, fields)), id: newId(), fingerprint });
    characters += fields.text.length;
    if (rows.length >= BATCH_ROWS || characters >= BATCH_CHARACTERS) await flush();
  }
  return { add, flush };
}

export async function importLessons(
  ctx: Context,
  findings: AsyncIterable<Finding>,
  dryRun: boolean,
  listener: ImportListener,
) {
  const known = new Set(
    (await ctx.db.select({ fingerprint: lessons.fingerprint }).from(lessons)).map((row) => row.fingerprint),
  );
  const batch = textBatch(ctx);

  async function take({ file, ...typed }: NonNullable<Finding['lesson']>) {
    const fields = parseInput(lessonFields, typed);
    if (Boolean(file) === Boolean(fields.text)) throw new CodedError('LESSON_NEEDS_CONTENT');
    const fingerprint = fingerprintOf(fields, file ? await inspectFile(file) : fields.text);
    if (known.has(fingerprint)) return listener.onLesson('known', fields);
    if (!dryRun && file) {
      // Earlier rows go in first, so that a series keeps its order.
      await batch.flush();
      await addLesson(ctx, { ...fields, mediaKey: (await importFile(ctx, file)).key }, fingerprint);
    } else if (!dryRun) await batch.add(fields, fingerprint);
    known.add(fingerprint);
    listener.onLesson('added', fields);
  }

  for await (const { where, lesson, problem } of findings) {
    if (!lesson) listener.onProblem(where, problem);
    else {
      await take(lesson).catch((error: unknown) => {
        if (!(error instanceof CodedError) || error.temporary) throw error;
        listener.onProblem(where, error.message);
      });
    }
  }
  await batch.flush();
  if (dryRun) return;
  // Merges the new words into the search indexes, and lets the planner see the new size.
  await ctx.sql.script('vacuum analyze lessons');
}
