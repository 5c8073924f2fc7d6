import type { Testament } from '@salterio/core/bible/books';
import type { ChapterPlace } from '@salterio/core/bible/passage';
import { pageOfHits } from '@salterio/core/bible/word-index';
import { bibleCalls, type BibleVersion, type Chapter } from '@salterio/core/contracts/bible';
import { queryOptions } from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';
import { connectionActions } from '@/lib/connection';
import { callApi } from '@/lib/http';
import { queryClient } from '@/lib/queries';

import { readStoredBook, storedSearch } from './downloads';
import { bibleActions } from './store';

export const versionsQuery = queryOptions({
  queryKey: ['bible', 'versions'],
  async queryFn() {
    const { versions } = await callApi(bibleCalls.versions, {});
    bibleActions.listVersions(versions);
    return versions;
  },
});

export async function findVersion(id: string): Promise<BibleVersion> {
  if (!bibleActions.version(id)) await queryClient.fetchQuery(versionsQuery);
  const version = bibleActions.version(id);
  if (!version) throw new ApiError(404, 'not-found', 'No such version');
  return version;
}

async function readChapter(version: string, { book, chapter }: ChapterPlace): Promise<Chapter> {
  const stored = await readStoredBook(version, book);
  if (stored) return stored[chapter - 1] ?? { verses: [] };
  return callApi(bibleCalls.chapter, { params: { version, book, chapter } });
}

/** A chapter comes with its version, so that no text is ever shown under another's label. */
export const chapterQuery = (versionId: string, { book, chapter }: ChapterPlace) =>
  queryOptions({
    queryKey: ['bible', 'chapter', versionId, book, chapter],
    staleTime: Infinity,
    queryFn: async () => ({
      version: await findVersion(versionId),
      ...(await readChapter(versionId, { book, chapter })),
    }),
  });

type WordQuery = { q: string; testament?: Testament; cursor?: string };

/** Asks the server, whose index is ready, and the download when there is no answer. */
export async function searchVerses(version: string, query: WordQuery) {
  async function onDevice() {
    const search = await storedSearch(version);
    return search && pageOfHits(search(query.q, query.testament), query.cursor);
  }
  const known = connectionActions.isOffline() && (await onDevice());
  return (
    known ||
    callApi(bibleCalls.search, { params: { version }, query }).catch(
      async (error: unknown) => (await onDevice()) ?? Promise.reject(error),
    )
  );
}
