import { parseChordPro } from '@salterio/core/chart/read-text';
import type { Song } from '@salterio/core/contracts/songs';
import { parseKey } from '@salterio/core/music/key';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState } from '@/components/ui/states';
import { recentActions } from '@/features/songs/recently-opened';
import { useSong } from '@/features/songs/use-song';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { SongView } from './song-view';

function OpenedSong({ song }: { song: Song }) {
  const { key } = useLocalSearchParams();
  useStayAwake();
  useEffect(() => {
    recentActions.opened(song);
  }, [song]);
  const chart = parseChordPro(song.chordPro, song.language);
  return (
    <SongView
      song={song}
      chart={chart}
      keyInLink={typeof key === 'string' ? parseKey(key) : null}
    />
  );
}

export function SongScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: song, error, refetch } = useSong(id);
  // A failed refresh must not disturb someone who is playing from the chart.
  if (song) return <OpenedSong key={song.id} song={song} />;
  return (
    <Screen title="">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
