// A term is words with spaces between. `a|b` is either word, `stem*` takes any ending, `word+` takes the regular
// inflections, and `_` stands for up to two other words.
import { foldText } from '../text';

export const GAP = '_';
const MOST_WORDS = 8;
const HEBREW_ENDINGS = ['', 'ה', 'ת', 'ימ', 'ות', 'ית', 'יות', 'י', 'ו'];
const ENGLISH_ENDINGS = ['', 's', 'es', 'ed', 'ing', 'er', 'ers'];

export const hasHebrew = (word: string) => /[א-ת]/.test(word);

function inflect(word: string): string[] {
  if (!word.endsWith('+')) return [word];
  const base = word.slice(0, -1);
  if (hasHebrew(base)) return HEBREW_ENDINGS.map((ending) => base + ending);
  return ENGLISH_ENDINGS.map((ending) => (/^[ei]/.test(ending) ? base.replace(/e$/, '') : base) + ending);
}

const placesOf = (term: string) =>
  foldText(term)
    .split(/[\s-]+/)
    .filter(Boolean);

/** For each place in the term, the folded words that may stand there. */
export const readTerm = (term: string): string[][] => placesOf(term).map((place) => place.split('|').flatMap(inflect));

export function isTerm(term: string): boolean {
  const places = placesOf(term);
  const isWord = (word: string) => /^(?:[\p{L}\p{N}]+|[\p{L}\p{N}]{2,}[*+])$/u.test(word);
  const isPlace = (place: string, at: number) =>
    place === GAP ? at > 0 && at < places.length - 1 : place.split('|').every(isWord);
  return places.length > 0 && places.length <= MOST_WORDS && places.every(isPlace);
}
