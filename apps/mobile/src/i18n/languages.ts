export const LANGUAGES = ['he', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Direction = 'rtl' | 'ltr';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { he: 'עברית', en: 'English' };

export const directionOf = (language: Language): Direction => (language === 'he' ? 'rtl' : 'ltr');

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** What a person wrote reads in the direction of its first letter, whatever the app's language. */
export function directionOfText(text: string): Direction | null {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Keeps a name or number in its own order inside a sentence of the other direction. */
export const isolate = (text: string) => `\u2068${text}\u2069`;
