import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogue } from './catalogue';
import type { Language } from './languages';
import type { Phrases } from './phrase';

type Catalogue = typeof catalogue;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Catalogue]: Record<keyof Catalogue[Area], string> } };
  }
}

export type PhraseKey = ParseKeys;

const mapValues = <From, To>(record: Record<string, From>, convert: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));

const column = (index: 0 | 1) => ({
  translation: mapValues<Phrases, object>(catalogue, (phrases) => mapValues(phrases, (phrase) => phrase[index])),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'he',
  resources: { he: column(0), en: column(1) },
  initAsync: false,
  showSupportNotice: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'en' ? 'en' : 'he');
