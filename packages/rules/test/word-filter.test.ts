import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createWordFilter } from '../src/word-filter';
import { GAP, hasHebrew, isTerm, readTerm } from '../src/word-filter/terms';
import { defaultWordList } from '../src/word-list/index';

const filter = createWordFilter(defaultWordList);

test('every built-in entry is well formed', () => {
  expect([...defaultWordList.terms, ...defaultWordList.allowed].filter((term) => !isTerm(term))).toEqual([]);
});

describe('every listed term is caught', () => {
  // Without the allow-list, which excuses on purpose a few words that are a prefix and a term.
  const strict = createWordFilter({ terms: defaultWordList.terms, allowed: [] });
  const samples = defaultWordList.terms.flatMap((term) => {
    const places = readTerm(term).filter(([word]) => word !== GAP);
    return [0, -1].map((which) => places.map((words) => words.at(which)?.replace('*', '')).join(' '));
  });
  const eachWord = (change: (word: string) => string) => (text: string) => text.split(' ').map(change).join(' ');
  const swap = (pairs: Record<string, string>) => eachWord((word) => word.replace(/(?<=.)./g, (c) => pairs[c] ?? c));

  test.each(
    Object.entries({
      'as it is': (text: string) => text,
      'in capitals': (text: string) => text.toUpperCase(),
      'with niqqud': (text: string) => text.replace(/[א-ת]/g, '$&\u05B8\u05BC'),
      'with final letters': (text: string) => text.replace(/מ/g, 'ם').replace(/נ/g, 'ן').replace(/כ/g, 'ך'),
      'behind prefixes': (text: string) => (hasHebrew(text) ? `וכשה${text}` : text),
      'joined by maqaf': (text: string) => `אבג\u05BE${text.replaceAll(' ', '\u05BE')}\u05C3`,
      'with invisible characters': (text: string) => [...text].join('\u200B\u200F'),
      'with gershayim': eachWord((word) => word.replace(/.$/, '\u05F4$&')),
      'in full-width letters': (text: string) =>
        text.replace(/[a-z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
      spaced: eachWord((word) => [...word].join(' ')),
      dotted: eachWord((word) => [...word].join('.')),
      stretched: eachWord((word) => word.replace(/\p{L}$/u, '$&$&$&$&')),
      'with digits and symbols': swap({ a: '@', e: '3', i: '1', o: '0', s: '$', ו: '1', ס: '0' }),
      'in other alphabets': swap({ a: 'а', c: 'с', e: 'е', o: 'ο', ס: 'o', ו: 'l' }),
      starred: eachWord((word) => word.replace(/^(.).(?=.)/, '$1*')),
    }),
  )('%s', (_name, disguise) => {
    expect(samples.map(disguise).filter((text) => strict.find(`ובכן ${text} okay`).length === 0)).toEqual([]);
  });
});

test.each([
  'Bereshit class: assess the passage, then a cocktail in Scunthorpe',
  'She graduated magna cum laude, and saw it with the naked eye',
  'אוכל מזין, מאזינים לשיעור ומברכים בורא מיני מזונות',
  'פיטום קטורת הסמים, וכוס של ברכה תחת החופה',
  'הרמת כוסית לכבוד החג, בשעה 17:30, 455 ש"ח',
  'שבת שלום! אתה מוזמן אלינו, נשמח לראות אותך',
  'I will call you tomorrow, hope you feel better',
])('innocent text passes: %s', (text) => expect(filter.find(text)).toEqual([]));

test('an allowed phrase excuses only the word inside it', () => {
  expect(filter.find('כלי זין')).toEqual([]);
  expect(filter.find('כלי זין, וגם זין')).toEqual(['זין']);
});

test('a gap spans at most two words', () => {
  const { find } = createWordFilter({ terms: ['red _ fox+'], allowed: [] });
  expect(['red foxes', 'red and sly fox', 'red and very sly fox'].map((text) => find(text).length)).toEqual([1, 1, 0]);
});

test('no surrounding text hides a listed word', () => {
  const noise = fc.string({ unit: 'binary', maxLength: 60 });
  fc.assert(
    fc.property(noise, noise, (before, after) => filter.find(`${before} שרמוטה ${after}`).length > 0),
    { seed: 7 },
  );
});
