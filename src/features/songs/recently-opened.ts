import { songHitSchema, type SongHit } from '@salterio/core/contracts/songs';

import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

const KEPT = 12;

const useStore = rememberedStore<{ songs: SongHit[] }>('recent-songs', { songs: [] });

export const useRecentSongs = () => useStore((state) => state.songs);

const keepOnly = (wanted: (song: SongHit) => boolean) =>
  useStore.setState(({ songs }) => ({ songs: songs.filter(wanted) }));

export const recentActions = {
  opened(song: SongHit) {
    const others = useStore.getState().songs.filter(({ id }) => id !== song.id);
    useStore.setState({ songs: [songHitSchema.parse(song), ...others].slice(0, KEPT) });
  },
  forget: (id: string) => void keepOnly((song) => song.id !== id),
};

// The next person on this device must not see the titles of private songs.
sessionActions.onAccountChange((_, before) => before && keepOnly((song) => !song.ownerId));
