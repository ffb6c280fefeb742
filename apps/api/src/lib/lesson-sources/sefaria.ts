import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { compile } from 'html-to-text';
import { z } from 'zod';
import { OperatorError } from '../../config';
import type { Finding } from './finding';

type Passages = string | null | Passages[];
type Body = Passages | { [part: string]: Body };
interface SchemaNode {
  enTitle?: string;
  heTitle?: string;
  nodes?: SchemaNode[];
}

const passages: z.ZodType<Passages> = z.lazy(() => z.union([z.string(), z.null(), z.array(passages)]));
const body: z.ZodType<Body> = z.lazy(() => z.union([passages, z.record(z.string(), body)]));
const schemaNode: z.ZodType<SchemaNode> = z.lazy(() =>
  z.object({ enTitle: z.string().optional(), heTitle: z.string().optional(), nodes: z.array(schemaNode).optional() }),
);
const sefariaExport = z.object({
  title: z.string(),
  heTitle: z.string().optional(),
  license: z.string().nullish(),
  versionTitle: z.string().optional(),
  categories: z.array(z.string()).default([]),
  sectionNames: z.array(z.string()).default([]),
  schema: schemaNode.optional(),
  text: body,
});

const SECTIONS: Record<string, string> = {
  Chapter: 'פרק',
  Siman: 'סימן',
  Halakhah: 'הלכה',
  Mishnah: 'משנה',
  Daf: 'דף',
};
const TOPICS: Record<string, string> = {
  Apocrypha: 'ספרים חיצוניים',
  Chasidut: 'חסידות',
  Commentary: 'פרשנות',
  Halakhah: 'הלכה',
  'Jewish Thought': 'מחשבת ישראל',
  Kabbalah: 'קבלה',
  Liturgy: 'תפילה',
  Midrash: 'מדרש',
  Mishnah: 'משנה',
  Musar: 'מוסר',
  Responsa: 'שו״ת',
  Talmud: 'תלמוד',
  Tanach: 'תנ״ך',
  Tanakh: 'תנ״ך',
};
const NUMERALS = [...'תשרקצפעסנמלכיטחזוהדגבא'].map((letter, position) => {
  const value = position < 4 ? (4 - position) * 100 : position < 13 ? (13 - position) * 10 : 22 - position;
  return [letter, value] as const;
});

/** 15 and 16 are written 9+6 and 9+7, so as not to spell the Name. */
function hebrewNumeral(number: number): string {
  let letters = '';
  for (const [letter, value] of NUMERALS) for (; number >= value; number -= value) letters += letter;
  return letters.replace(/יה$/, 'טו').replace(/יו$/, 'טז');
}

function chapterName(section: string, index: number): string {
  // Sefaria counts the sides of a Talmud page from 1a.
  if (section === 'Daf') return `דף ${hebrewNumeral(Math.floor(index / 2) + 1)} ע״${index % 2 === 0 ? 'א' : 'ב'}`;
  return `${SECTIONS[section] ?? 'פרק'} ${hebrewNumeral(index + 1)}`;
}

const withoutMarkup = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});
const paragraphsOf = (node: Passages): string[] =>
  Array.isArray(node) ? node.flatMap(paragraphsOf) : [withoutMarkup(node ?? '').trim()];
const textOf = (node: Passages) => paragraphsOf(node).filter(Boolean).join('\n\n');

/** A list of lists has chapters. A flat list is one piece. */
function* chaptersOf(node: Body, names: string[], section: string, schema?: SchemaNode): Generator<[string[], string]> {
  if (Array.isArray(node) && node.some(Array.isArray)) {
    for (const [index, chapter] of node.entries()) yield [[...names, chapterName(section, index)], textOf(chapter)];
  } else if (Array.isArray(node) || typeof node === 'string' || node === null) {
    yield [names, textOf(node)];
  } else {
    for (const [key, part] of Object.entries(node)) {
      const described = schema?.nodes?.find(({ enTitle }) => enTitle === key);
      yield* chaptersOf(part, [...names, described?.heTitle ?? key], section, described);
    }
  }
}

export async function readSefaria(path: string): Promise<Finding[]> {
  const book = await readFile(path)
    .then((bytes) => sefariaExport.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))))
    .catch(() => {
      throw new OperatorError('This is not a Sefaria export: UTF-8 JSON with a title and a text.');
    });
  if (!book.license?.trim() || /^unknown$/i.test(book.license))
    throw new OperatorError('This export names no licence, so it may not be republished.');

  const series = book.heTitle ?? book.title;
  const [category = ''] = book.categories;
  const credit = ['Sefaria (sefaria.org)', book.versionTitle, book.license].filter(Boolean).join(' · ');
  return [...chaptersOf(book.text, [series], book.sectionNames[0] ?? '', book.schema)]
    .filter(([, text]) => text)
    .map(([names, text]) => {
      const title = names.filter(Boolean).join(', ');
      return {
        where: `${basename(path)}, ${title}`,
        lesson: { title, series, topic: TOPICS[category] ?? category, credit, text },
      };
    });
}
