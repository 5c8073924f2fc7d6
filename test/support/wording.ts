import { require as load } from 'tsx/cjs/api';

// Playwright cannot import the app's files, whose package is not a module.
export const dictionaryOf = (language: 'es' | 'pt') =>
  load(`../../src/lib/i18n/${language}-dictionary`, import.meta.url)[language];

const textsOf = (entry: object | string): string[] =>
  typeof entry === 'string' ? [entry] : Object.values(entry).flatMap(textsOf);

/** As one string, which reaches a page much faster than a list. */
export const ALL_WORDING = textsOf([dictionaryOf('es'), dictionaryOf('pt')]).join('\0');
