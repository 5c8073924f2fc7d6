import { ownSongEntity } from '@salterio/core/contracts/library';
import type { Song } from '@salterio/core/contracts/songs';
import { openDownloads, type Downloads, type StoredSong } from '@salterio/core/library/downloads';
import { createLyricsIndex, type LyricsIndex } from '@salterio/core/library/lyrics-index';
import { createOfflineSearch, type OfflineSearch } from '@salterio/core/library/offline-search';
import { create } from 'zustand';

import { currentEngine, localAccount, type LocalAccount } from '@/features/sync/store';
import { sessionActions } from '@/lib/session';

import { ownSongs } from './collections';
import { songSource } from './song-source';

type SongStore = { local: LocalAccount; downloads: Downloads; index: LyricsIndex };
type State = {
  songs: ReadonlyMap<string, StoredSong>;
  search: OfflineSearch;
  /** Rises with every change, for the keys of queries that read the device. */
  revision: number;
};

const INDEXING_PAUSE_MS = 3000;

const EMPTY = { songs: new Map(), search: async () => [] };
const useStore = create<State>(() => ({ ...EMPTY, revision: 0 }));
const show = (state: Omit<State, 'revision'>) =>
  useStore.setState(({ revision }) => ({ ...state, revision: revision + 1 }));

/** Every song that opens without a connection, by id: downloads and the user's own. */
export const useStoredSongs = () => useStore((state) => state.songs);
export const useStoredSong = (id: string) => useStore((state) => state.songs.get(id));
export const useSongStoreRevision = () => useStore((state) => state.revision);
const storedSongs = () => useStore.getState().songs;
export const onSongStoreChange = useStore.subscribe;

async function readFrom({ local, downloads }: Omit<SongStore, 'index'>, id: string) {
  const own = await local.engine.readWhole(ownSongEntity, id);
  if (!own) return downloads.read(id);
  const { replaces, ...song } = own;
  return { ...song, ownerId: local.id };
}

async function open(local: LocalAccount): Promise<SongStore> {
  const files = local.storage.folder('songs');
  const downloads = await openDownloads(files, songSource, onChange);
  const readChordPro = async (id: string) => (await readFrom({ local, downloads }, id))?.chordPro;
  const index = createLyricsIndex(files, readChordPro);

  let indexing: ReturnType<typeof setTimeout> | undefined;

  /** New lyrics are indexed once the changes pause, so that no offline search waits for it. */
  function onChange() {
    publish();
    clearTimeout(indexing);
    indexing = setTimeout(() => {
      index.foldedLyricsOf([...storedSongs().values()]).catch(console.error);
    }, INDEXING_PAUSE_MS);
  }

  function publish() {
    if (currentEngine() !== local.engine) return;
    const own = ownSongs
      .all()
      .map((song) => ({ ...song, ownerId: local.id, version: song.fingerprint }));
    const songs = new Map([...downloads.list(), ...own].map((song) => [song.id, song]));
    show({ songs, search: createOfflineSearch([...songs.values()], index) });
  }

  const unsubscribe = ownSongs.subscribe(onChange);
  local.closers.push(downloads.close, index.close, async () => unsubscribe());
  publish();
  return { local, downloads, index };
}

const opened = new WeakMap<LocalAccount, Promise<SongStore>>();

/** Null when nobody is signed in. */
export async function openSongStore(): Promise<SongStore | null> {
  const local = await localAccount();
  if (!local) return null;
  const store = opened.get(local) ?? open(local);
  opened.set(local, store);
  store.catch(() => opened.delete(local));
  return store;
}

export async function readStoredSong(id: string): Promise<Song | null> {
  const store = await openSongStore();
  return store && readFrom(store, id);
}

export const searchStoredSongs: OfflineSearch = async (query) => {
  await openSongStore();
  return useStore.getState().search(query);
};

/** Keeps these songs on the device, outside the download limit, until `reason` names others. */
export async function keepSongs(reason: string, songIds: readonly string[]): Promise<void> {
  await (await openSongStore())?.downloads.keep(reason, songIds);
}

sessionActions.onAccountChange(() => show(EMPTY));
