import { foldedWords, withoutPrefixes } from '@kosher/rules/text';
import { sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn } from 'drizzle-orm/pg-core';

const MAX_QUERY_WORDS = 12;
const MAX_WORD_LENGTH = 60;

/** Fill it with `searchWordsOf`, and give it a GIN index. PostgreSQL has no Hebrew stemmer, so we fold words ourselves. */
export const searchWords = customType<{ data: string }>({ dataType: () => 'tsvector' });

// Folded words hold letters and digits only, so they need no escaping in a tsvector or tsquery.
const wordsOf = (text: string) => foldedWords(text).map((word) => word.slice(0, MAX_WORD_LENGTH));

export const searchWordsOf = (...texts: string[]): string =>
  [...new Set([...new Set(wordsOf(texts.join(' ')))].flatMap(withoutPrefixes))].join(' ');

/** Each typed word must begin a stored word, or equal one once its own prefix letters are off. */
export function matchesSearch(column: PgColumn, typed: string, { wholeWords = false } = {}): SQL {
  const terms = wordsOf(typed)
    .slice(0, MAX_QUERY_WORDS)
    .map(
      (word) =>
        `(${[
          wholeWords ? word : `${word}:*`,
          ...withoutPrefixes(word)
            .slice(1)
            .filter((stem) => stem.length > 2),
        ].join('|')})`,
    );
  return terms.length === 0 ? sql`false` : sql`${column} @@ ${terms.join('&')}::tsquery`;
}
