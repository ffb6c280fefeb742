import { createHash } from 'node:crypto';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { LessonFields } from '@kosher/types/lessons';
import type { MediaItem } from '@kosher/types/media';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { lessons } from '../../db/schema/lessons';
import { transact } from '../../db/transact';
import { searchWordsOf } from '../../db/word-search';
import { claimMedia, releaseMedia, type MediaHolder } from '../media/claims.service';
import type { Reviewable } from '../moderation/reviewable';
import { readLesson } from './browse.service';

/** `content` stands for the text or the file. Spacing does not count, since spreadsheets change it. */
export const fingerprintOf = ({ title, series, speaker }: LessonFields, content: string) =>
  createHash('sha256').update([title, series, speaker, content].join('\0').replace(/\s+/g, ' ')).digest('base64url');

function mediaTypeOf({ kind, type }: MediaItem) {
  if (kind === 'audio' || kind === 'video') return kind;
  if (type === 'application/pdf') return 'pdf';
  throw new CodedError('LESSON_FILE_REFUSED');
}

/** Claims the lesson's file, so call it in the transaction that stores the row. */
export async function lessonRow(ctx: Context, fields: LessonFields) {
  if (Boolean(fields.mediaKey) === Boolean(fields.text)) throw new CodedError('LESSON_NEEDS_CONTENT');
  const [file] = await claimMedia(ctx, {
    ownerId: '',
    scope: 'library',
    keys: fields.mediaKey ? [fields.mediaKey] : [],
  });
  const heading = [fields.title, fields.series, fields.speaker, fields.topic];
  return {
    ...fields,
    mediaType: file ? mediaTypeOf(file) : 'text',
    durationSec: file?.durationSec ? Math.round(file.durationSec) : null,
    headingWords: searchWordsOf(...heading),
    allWords: searchWordsOf(...heading, fields.text),
  } satisfies Partial<typeof lessons.$inferInsert>;
}

export const addLesson = (
  ctx: Context,
  fields: LessonFields,
  fingerprint = fingerprintOf(fields, fields.mediaKey ?? fields.text),
) =>
  transact(ctx, async (tx) => {
    const row = { ...(await lessonRow(tx, fields)), fingerprint, publishedAt: tx.clock.now() };
    const [added] = await tx.db.insert(lessons).values(row).onConflictDoNothing().returning({ id: lessons.id });
    if (!added) throw new CodedError('LESSON_EXISTS');
    return readLesson(tx, added.id);
  });

export const editLesson = (ctx: Context, { id, ...fields }: LessonFields & { id: string }) =>
  transact(ctx, async (tx) => {
    const before = await readLesson(tx, id);
    await tx.db
      .update(lessons)
      .set(await lessonRow(tx, fields))
      .where(eq(lessons.id, id));
    if (before.mediaKey) await releaseMedia(tx, [before.mediaKey]);
    return readLesson(tx, id);
  });

export const removeLesson = (ctx: Context, id: string) =>
  transact(ctx, async (tx) => {
    const [removed] = await tx.db.delete(lessons).where(eq(lessons.id, id)).returning({ mediaKey: lessons.mediaKey });
    if (!removed) throw new CodedError('NOT_FOUND');
    if (removed.mediaKey) await releaseMedia(tx, [removed.mediaKey]);
  });

async function keysInLibrary(ctx: Context, keys: string[]) {
  const rows = await ctx.db.select({ key: lessons.mediaKey }).from(lessons).where(inArray(lessons.mediaKey, keys));
  return rows.flatMap(({ key }) => key ?? []);
}

export const lessonHolder: MediaHolder = {
  held: keysInLibrary,
  mayRead: async (ctx, _viewer, key) =>
    (await ctx.db.$count(lessons, and(eq(lessons.mediaKey, key), not(lessons.hidden)))) > 0,
};

const EXCERPT_LENGTH = 2_000;
const unlessGone = (error: unknown) => (hasCode(error, 'NOT_FOUND') ? null : Promise.reject(error as Error));

const setHidden = (ctx: Context, id: string, hidden: boolean) =>
  ctx.db.update(lessons).set({ hidden }).where(eq(lessons.id, id));

export const lessonReview: Reviewable = {
  find: (ctx, id) =>
    readLesson(ctx, id, { evenHidden: false }).then(
      ({ title, text, mediaKey }) => ({
        authorId: null,
        text: `${title}\n${text.slice(0, EXCERPT_LENGTH)}`,
        mediaKeys: mediaKey ? [mediaKey] : [],
      }),
      unlessGone,
    ),
  hide: (ctx, { targetId }) => setHidden(ctx, targetId, true),
  approve: (ctx, { targetId }) => setHidden(ctx, targetId, false),
  remove: (ctx, { targetId }) => removeLesson(ctx, targetId).catch(unlessGone),
};
