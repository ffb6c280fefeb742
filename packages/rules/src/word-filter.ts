import { foldText, withoutPrefixes } from './text';
import { GAP, readTerm } from './word-filter/terms';
import { Vocabulary } from './word-filter/vocabulary';

export interface WordList {
  terms: string[];
  /** Innocent words and phrases. A term is not flagged where it lies inside one. */
  allowed: string[];
}

export interface WordFilter {
  /** The unfit words and phrases in a text, in plain letters. Empty for clean text. */
  find(text: string): string[];
}

const PLAIN_WORDS = /[\p{L}\p{N}]+/gu;
const WORDS_WITH_SYMBOLS = /[\p{L}\p{N}@$]+(?:[!|*#]+[\p{L}\p{N}@$]+)*(?:\*{2,})?/gu;
const LONGEST_SPACED_WORD = 18;
const LONGEST_GAP = 2;
const MOST_FOUND = 20;
const FINAL_FORMS: Record<string, string> = { כ: 'ך', מ: 'ם', נ: 'ן', פ: 'ף', צ: 'ץ' };

interface Pattern {
  places: Set<string>[];
  allows: boolean;
}

/** A listed word that the text may spell, from some position up to `end`. */
interface Reading {
  entry: string;
  end: number;
}

/** Where a pattern ends, if the rest of it matches from `position` on. */
function endOf(places: Set<string>[], readings: Reading[][], position: number, at = 0): number | undefined {
  const place = places[at];
  if (!place) return position;
  const steps = place.has(GAP)
    ? Array.from({ length: LONGEST_GAP + 1 }, (_, skipped) => position + skipped)
    : (readings[position] ?? []).filter(({ entry }) => place.has(entry)).map(({ end }) => end);
  for (const step of new Set(steps)) {
    const end = endOf(places, readings, step, at + 1);
    if (end !== undefined) return end;
  }
  return undefined;
}

const withFinalLetters = (folded: string) =>
  folded.replace(/[כמנפצ](?= |$)/g, (letter) => FINAL_FORMS[letter] ?? letter);

export function createWordFilter({ terms, allowed }: WordList): WordFilter {
  const vocabulary = new Vocabulary();
  const byFirstWord = new Map<string, Pattern[]>();
  function add(term: string, allows: boolean) {
    const places = readTerm(term).map((words) => new Set(words));
    for (const place of places) place.forEach((entry) => vocabulary.add(entry));
    for (const first of places[0] ?? [])
      byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), { places, allows }]);
  }
  for (const term of terms) add(term, false);
  for (const term of allowed) add(term, true);

  // An allowed word is not a prefix and another word: היא holds no יא.
  const wholeWords = new Set(allowed.map(readTerm).flatMap((places) => (places.length === 1 ? places.flat() : [])));
  function stemsOf(word: string): string[] {
    const stems = withoutPrefixes(word);
    return stems.slice(0, stems.findIndex((stem) => wholeWords.has(stem)) + 1 || undefined);
  }

  /** The word itself, and if it is a lone letter, each word that it spells with the lone letters after it. */
  function readingsAt(words: string[], start: number): Reading[] {
    const readings: Reading[] = [];
    let spelled = '';
    for (const [offset, word] of words.slice(start, start + LONGEST_SPACED_WORD).entries()) {
      if (offset > 0 && word.length > 1) break;
      spelled += word;
      const entries = stemsOf(spelled).flatMap((stem) => vocabulary.readingsOf(stem));
      for (const entry of entries) readings.push({ entry, end: start + offset + 1 });
      if (word.length > 1) break;
    }
    return readings;
  }

  function findAmong(words: string[]): string[] {
    const readings = words.map((_, start) => readingsAt(words, start));
    const found: string[] = [];
    let allowedUpTo = 0;
    for (const [start, here] of readings.entries()) {
      const ends: number[] = [];
      for (const { places, allows } of new Set(here.flatMap(({ entry }) => byFirstWord.get(entry) ?? []))) {
        const end = endOf(places, readings, start) ?? 0;
        if (allows) allowedUpTo = Math.max(allowedUpTo, end);
        else ends.push(end);
      }
      const end = Math.max(0, ...ends);
      if (end > allowedUpTo) found.push(withFinalLetters(words.slice(start, end).join(' ')));
    }
    return found;
  }

  return {
    find(text) {
      const folded = foldText(text);
      // A symbol may part two words or stand for a letter, so text that has any is read both ways.
      const splits = /[@$!|*#]/.test(folded) ? [PLAIN_WORDS, WORDS_WITH_SYMBOLS] : [PLAIN_WORDS];
      return [...new Set(splits.flatMap((split) => findAmong(folded.match(split) ?? [])))].slice(0, MOST_FOUND);
    },
  };
}
