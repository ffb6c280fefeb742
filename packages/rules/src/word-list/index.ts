// The built-in list, model-written. It holds offensive words by its nature. ../word-filter/terms.ts gives the syntax.
import type { WordList } from '../word-filter';
import { englishAllowed, englishTerms } from './english';
import { hebrewAllowed, hebrewTerms } from './hebrew';

const split = (sections: string[]) =>
  sections
    .flatMap((section) => section.split(/[,\n]/))
    .map((term) => term.trim())
    .filter(Boolean);

export const defaultWordList: WordList = {
  terms: split([...Object.values(hebrewTerms), ...Object.values(englishTerms)]),
  allowed: split([hebrewAllowed, englishAllowed]),
};
