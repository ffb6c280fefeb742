import { z } from 'zod';
import type { ErrorCode } from './errors';

/** Names the message of a failed check by its error code, so that forms can translate it. */
export const because = (code: ErrorCode) => ({ error: code });

export const id = z.uuid();
export const byId = z.object({ id });

/** The server may give a Date; the wire always carries ISO 8601. */
export const timestamp = z
  .union([z.string(), z.date()])
  .transform((value) => (typeof value === 'string' ? value : value.toISOString()))
  .pipe(z.iso.datetime());

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** What a person typed, trimmed. */
export const text = (min: number, max: number) =>
  z
    .string(because('REQUIRED'))
    .trim()
    .min(min, because(min === 1 ? 'REQUIRED' : 'TOO_SHORT'))
    .max(max, because('TOO_LONG'))
    .refine((value) => !UNSTORABLE.test(value), because('BAD_CHARACTERS'));

/** A form field that may be left blank, which gives null. `read` returns null for text that it cannot accept. */
export const optionalAs = (read: (typed: string) => string | null, code: ErrorCode, max: number) =>
  text(0, max)
    .nullish()
    .transform((typed, check) => {
      if (!typed) return null;
      const value = read(typed);
      if (value === null) check.addIssue({ code: 'custom', message: code });
      return value;
    });

export const paging = {
  cursor: text(1, 300).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
