const FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };
const HEBREW_SEPARATORS = /[\u05BE\u05C0\u05C3]/g;
const MARKS_AND_INVISIBLES = /[\p{M}\p{Cf}]/gu;
const QUOTE_MARKS = /['"`\u00B4\u05F3\u05F4\u2018\u2019\u201C\u201D\u201E\u2032]/g;

/** A copy for comparing: no niqqud, case, final letters or quote marks, so רמב״ם, רמב"ם and רמבם agree. */
export const foldText = (text: string): string =>
  text
    .replace(QUOTE_MARKS, '')
    .normalize('NFKD')
    .replace(HEBREW_SEPARATORS, ' ')
    .replace(MARKS_AND_INVISIBLES, '')
    .toLowerCase()
    .replace(/[ךםןףץ]/g, (letter) => FINAL_LETTERS[letter] ?? letter);

export const foldedWords = (text: string): string[] => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

export const foldUsername = (typed: string): string => foldText(typed).replace(/\s/g, '');

const PREFIX = /^ו?(?:כש|מש|ש)?[בלכמ]?ה?$/;
const LONGEST_PREFIX = 4;

/** A folded word, then each reading of it without Hebrew prefix letters: ובשבת gives בשבת and שבת too. */
export function withoutPrefixes(word: string): string[] {
  const readings = [word];
  for (let length = 1; length <= Math.min(LONGEST_PREFIX, word.length - 2); length++) {
    if (PREFIX.test(word.slice(0, length))) readings.push(word.slice(length));
  }
  return readings;
}
