import type { SongHit, SongQuery } from '@salterio/core/contracts/songs';
import { SONGS_PER_PAGE } from '@salterio/core/rules/songs';
import { bestLyricLine } from '@salterio/core/songs/lyric-match';
import { foldedWords } from '@salterio/core/text/fold';
import { useEffect, useState } from 'react';

import { ownSongs } from '@/features/library/collections';
import {
  readStoredSong,
  searchStoredSongs,
  useSongStoreRevision,
} from '@/features/library/song-store';
import { usePages, type Page } from '@/hooks/use-pages';
import { useIsOffline } from '@/lib/connection';
import { queryClient } from '@/lib/queries';
import { useAccount } from '@/lib/session';

import { songsApi } from './songs-api';

/** How long the server may take before the device's own results stand in for its answer. */
const PATIENCE_MS = 2000;
/** Each lyrics hit costs a file read and a parse, to quote its line. */
const LYRICS_HITS_PER_PAGE = 10;

async function searchDevice(query: SongQuery, cursor = '0'): Promise<Page<SongHit>> {
  const phrase = foldedWords((query.mode === 'lyrics' && query.q) || (query.lyrics ?? ''));
  const found = await searchStoredSongs(query);
  const end = Number(cursor) + (phrase.length > 0 ? LYRICS_HITS_PER_PAGE : SONGS_PER_PAGE);
  const hits = found.slice(Number(cursor), end).map(async (hit) => {
    const song = phrase.length > 0 ? await readStoredSong(hit.id) : null;
    return { ...hit, matchedLine: song ? bestLyricLine(song, phrase).matchedLine : undefined };
  });
  return { items: await Promise.all(hits), next: end < found.length ? String(end) : null };
}

function useIsOverdue(waiting: boolean): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(waiting), waiting ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [waiting]);
  return waiting && overdue;
}

/** Searches the server, or with `fromDevice` the downloads and own songs while it does not answer. */
export function useSongSearch(query: SongQuery) {
  const offline = useIsOffline();
  const churchId = useAccount()?.churchId;
  const revision = useSongStoreRevision();
  const server = usePages({
    queryKey: ['songs', 'search', query, churchId],
    fetchPage: (cursor, signal) => songsApi.search({ ...query, cursor }, signal),
    enabled: !offline,
  });
  const slow = useIsOverdue(server.isPending);
  const device = usePages({
    queryKey: ['songs', 'device', query, revision],
    fetchPage: (cursor) => searchDevice(query, cursor),
    enabled: offline || slow,
  });
  const fromDevice = offline || (slow && !!device.data?.length);
  return { ...(fromDevice ? device : server), fromDevice };
}

ownSongs.subscribe(() => void queryClient.invalidateQueries({ queryKey: ['songs', 'search'] }));
