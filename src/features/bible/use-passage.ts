import {
  type ChapterPlace,
  formatPassage,
  type PassageVerse,
  rangesOf,
  readPassage,
} from '@salterio/core/bible/passage';
import { loadReferenceReader, type MissingPlace } from '@salterio/core/bible/references';
import type { BibleVersion } from '@salterio/core/contracts/bible';
import type { Language } from '@salterio/core/contracts/common';
import { MAX_PASSAGE_VERSES } from '@salterio/core/rules/bible';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useLanguage } from '@/lib/preferences';
import { queryClient } from '@/lib/queries';

import { chapterQuery, findVersion } from './bible-api';
import { useVersionId } from './store';

export type Passage = {
  kind: 'passage';
  /** Written out: "1 Juan 1:9". */
  reference: string;
  version: BibleVersion;
  verses: PassageVerse[];
  /** The passage goes on after these verses. */
  cut: boolean;
};

export type Lookup = Passage | MissingPlace | { kind: 'not-a-reference' };

async function lookUp(text: string, versionId: string, language: Language): Promise<Lookup> {
  const reading = (await loadReferenceReader()).read(text, language);
  if (reading.kind === 'not-a-reference' || reading.kind === 'no-such-chapter') return reading;

  // Versions number a few verses differently, so the text has the last word on what exists.
  const ranges = reading.kind === 'passage' ? reading.ranges : rangesOf([reading]);
  const read = (place: ChapterPlace) => queryClient.fetchQuery(chapterQuery(versionId, place));
  const passage = await readPassage(ranges, read, MAX_PASSAGE_VERSES);
  if (!passage.verses.length) {
    const place = { book: ranges[0].book, ...ranges[0].start };
    return { kind: 'no-such-verse', ...place, last: (await read(place)).verses.length };
  }
  const reference = formatPassage(ranges, language);
  return { kind: 'passage', reference, version: await findVersion(versionId), ...passage };
}

export const passageQuery = (text: string, versionId: string, language: Language) =>
  queryOptions({
    queryKey: ['bible', 'passage', versionId, language, text],
    staleTime: Infinity,
    queryFn: () => lookUp(text, versionId, language),
  });

/** What a typed reference means, with its text in the user's version. */
export const usePassage = (text: string) =>
  useQuery(passageQuery(text, useVersionId(), useLanguage()));

export const passageIn = (lookup: Lookup | undefined) =>
  lookup?.kind === 'passage' ? lookup : undefined;
