/**
 * `{{name}}` is filled from the values given to `t`, or from an error's details.
 * With `{{count}}`, the plain key is the plural, and `key_one` (and `key_two`, if wanted) sit beside it.
 */
export type Phrase = readonly [hebrew: string, english: string];
export type Phrases = Record<string, Phrase>;

/** One phrase for each error code of an area. */
export type ErrorPhrases<Codes> = Record<keyof Codes, Phrase>;
