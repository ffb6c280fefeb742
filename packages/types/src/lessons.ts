import { z } from 'zod';
import { noReply, route } from './contract';
import { byId, id, pageOf, paging, text, timestamp } from './fields';

export const LESSON_MEDIA_TYPES = ['audio', 'video', 'pdf', 'text'] as const;
export const SHELVES = ['series', 'speaker', 'topic'] as const;
export type Shelf = (typeof SHELVES)[number];
export const MAX_LESSON_TEXT = 300_000;

const shelfName = text(0, 200);

export const lessonFields = z.object({
  title: text(1, 300),
  series: shelfName.default(''),
  speaker: shelfName.default(''),
  topic: shelfName.default(''),
  credit: text(0, 1_000).default(''),
  text: text(0, MAX_LESSON_TEXT).default(''),
  mediaKey: id.nullable().default(null),
});
export type LessonFields = z.output<typeof lessonFields>;

export const lessonSummary = z.object({
  id,
  title: z.string(),
  series: z.string(),
  speaker: z.string(),
  topic: z.string(),
  mediaType: z.enum(LESSON_MEDIA_TYPES),
  mediaKey: id.nullable(),
  durationSec: z.number().nullable(),
  publishedAt: timestamp,
});
export type LessonSummary = z.infer<typeof lessonSummary>;

export const lesson = lessonSummary.extend({
  text: z.string(),
  credit: z.string(),
  file: z.object({ key: id, size: z.number(), type: z.string() }).nullable(),
});
export type Lesson = z.infer<typeof lesson>;

const editing = { access: 'staff', maxBodyBytes: 2_000_000, reply: lesson } as const;

export const lessonRoutes = {
  list: route({
    method: 'GET',
    path: '/lessons',
    summary: 'Lessons, newest first. A series runs in order, and a search puts matching headings before matching text',
    access: 'member',
    input: z.object({
      q: text(0, 200).optional(),
      series: shelfName.optional(),
      speaker: shelfName.optional(),
      topic: shelfName.optional(),
      ...paging,
    }),
    reply: pageOf(lessonSummary),
  }),
  shelves: route({
    method: 'GET',
    path: '/lessons/shelves',
    summary: 'The series, rabbis or topics, with their counts',
    access: 'member',
    input: z.object({ by: z.enum(SHELVES), ...paging, cursor: text(1, 1_200).optional() }),
    reply: pageOf(z.object({ id: z.string(), count: z.number() })),
  }),
  read: route({
    method: 'GET',
    path: '/lessons/:id',
    summary: 'One lesson',
    access: 'member',
    input: byId,
    reply: lesson,
  }),
  add: route({
    method: 'POST',
    path: '/lessons',
    summary: 'Add a lesson',
    ...editing,
    status: 201,
    input: lessonFields,
  }),
  edit: route({
    method: 'PUT',
    path: '/lessons/:id',
    summary: 'Change a lesson',
    ...editing,
    input: lessonFields.extend({ id }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/lessons/:id',
    summary: 'Remove a lesson',
    access: 'staff',
    input: byId,
    reply: noReply,
  }),
};
