export const LANGUAGES = ['en', 'es'];
export const DEFAULT_LANGUAGE = 'en';

/** Returns the `language` entry of a `{ en, es }` record, or the English entry if it has none. */
export const localizeText = (translations, language) =>
  translations ? (translations[language] ?? translations[DEFAULT_LANGUAGE]) : null;
