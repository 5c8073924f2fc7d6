import { bookOf } from '@salterio/core/bible/books';
import { formatChapter } from '@salterio/core/bible/passage';
import type { Language } from '@salterio/core/contracts/common';
import { t } from 'i18next';

import type { Lookup, Passage } from './use-passage';

/** Why a reference has no text, and what does exist. */
export function lookupProblem(lookup: Exclude<Lookup, Passage>, language: Language) {
  if (lookup.kind === 'not-a-reference') {
    return { title: t('bible.notAReference'), hint: t('bible.referenceExample') };
  }
  const count = lookup.last;
  if (lookup.kind === 'no-such-chapter') {
    const book = bookOf(lookup.book)[language];
    return { title: t('bible.noSuchChapter'), hint: t('bible.bookHas', { book, count }) };
  }
  if (!count) return { title: t('bible.chapterLacking'), hint: t('bible.chapterLackingHint') };
  const chapter = formatChapter(lookup, language);
  return { title: t('bible.noSuchVerse'), hint: t('bible.chapterHas', { chapter, count }) };
}
