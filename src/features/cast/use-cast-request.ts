import { songDeck } from '@salterio/core/cast/song-deck';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { loadSong } from '@/features/songs/use-song';
import { syncActions } from '@/features/sync/schedule';
import { queryClient } from '@/lib/queries';

import { castDeck } from './cast-from-anywhere';
import { castActions, sessionsQuery } from './store';

type CastRequest = { songId?: string; setlistId?: string };

export const castSong = async (id: string) => castDeck(songDeck(await loadSong(id)));

export async function linkSetlist(code: string, setlistId: string | null) {
  // A setlist made a moment ago may not have reached the server.
  if (setlistId) await syncActions.syncNow();
  await castActions.push(code, { setlistId });
}

/** Takes up the band's session if it has one, so that nobody pairs the screen twice. */
async function castSetlist(setlistId: string) {
  const sessions = await queryClient.fetchQuery(sessionsQuery);
  const linked = sessions.find((session) => session.setlistId === setlistId);
  if (linked) return castActions.choose(linked.code);
  await linkSetlist((await castActions.start()).code, setlistId);
}

/** Carries out `/cast?songId=…` or `/cast?setlistId=…`, and clears it so that a reload does not. */
export function useCastRequest() {
  const { songId, setlistId } = useLocalSearchParams<CastRequest>();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (songId) await castSong(songId);
      else if (setlistId) await castSetlist(setlistId);
    },
  });

  const carryOut = useCallback(() => {
    mutate(undefined, {
      onSuccess: () => router.setParams({ songId: undefined, setlistId: undefined }),
    });
  }, [mutate]);

  useEffect(() => {
    if (songId || setlistId) carryOut();
  }, [songId, setlistId, carryOut]);

  return { isPending, error, retry: carryOut };
}
