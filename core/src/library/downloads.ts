import type { Song } from '../contracts/songs';
import { SONGS_PER_DOWNLOAD, SONGS_PER_VERSION_CHECK } from '../rules/library';
import { documentStore, type TextStore } from '../storage/text-store';
import { takeTurns } from '../storage/turns';

/** A song on the device, without its chart. `version` changes whenever the chart does. */
export type StoredSong = Omit<Song, 'chordPro'> & { version: string };

/** Both calls leave out the songs that the user may not see. */
export type SongSource = {
  versions: (ids: string[]) => Promise<Pick<Song, 'id' | 'updatedAt'>[]>;
  songs: (ids: string[]) => Promise<Song[]>;
};

export type Downloads = Awaited<ReturnType<typeof openDownloads>>;

type Manifest = { songs: StoredSong[]; kept: Record<string, readonly string[]> };

const STORAGE_FORMAT = 1;
const MANIFEST_FILE = 'manifest';
const songFile = (id: string) => `song.${id}`;

function* batchesOf(ids: string[], size: number) {
  for (let start = 0; start < ids.length; start += size) yield ids.slice(start, start + size);
}

/** Other people's songs on the device: a file each, and one manifest, which is all that opening reads. */
export async function openDownloads(store: TextStore, source: SongSource, onChange: () => void) {
  const files = documentStore(store, STORAGE_FORMAT);
  const inTurn = takeTurns();
  let manifest = (await files.read<Manifest>(MANIFEST_FILE)) ?? { songs: [], kept: {} };
  let closed = false;

  const change = (task: () => Promise<Partial<Manifest>>) =>
    inTurn(async () => {
      if (closed) return;
      const next = { ...manifest, ...(await task()) };
      await files.write(MANIFEST_FILE, next);
      manifest = next;
      onChange();
    });

  function without(ids: string[]) {
    const leaving = new Set(ids);
    return manifest.songs.filter(({ id }) => !leaving.has(id));
  }

  async function put(songs: Song[]) {
    if (songs.length === 0) return;
    await change(async () => {
      await Promise.all(songs.map((song) => files.write(songFile(song.id), song)));
      const added = songs.map(({ chordPro, ...rest }) => ({ ...rest, version: rest.updatedAt }));
      return { songs: [...without(songs.map(({ id }) => id)), ...added] };
    });
  }

  async function drop(ids: string[]) {
    if (ids.length === 0) return;
    await change(async () => {
      await Promise.all(ids.map((id) => files.remove(songFile(id))));
      return { songs: without(ids) };
    });
  }

  /** Returns the ids that the server did not give. */
  async function download(ids: string[]) {
    const gone: string[] = [];
    for (const batch of batchesOf(ids, SONGS_PER_DOWNLOAD)) {
      if (closed) break;
      const songs = await source.songs(batch);
      await put(songs);
      gone.push(...batch.filter((id) => !songs.some((song) => song.id === id)));
    }
    return gone;
  }

  return {
    list: (): readonly StoredSong[] => manifest.songs,
    put,

    /** A damaged file is forgotten, so that the song is downloaded again. */
    async read(id: string): Promise<Song | null> {
      if (!manifest.songs.some((song) => song.id === id)) return null;
      const song = await files.read<Song>(songFile(id));
      if (!song) await drop([id]);
      return song;
    },

    /** The songs that other topics need, remembered so that a restart does not drop them. */
    keptIds: () => Object.values(manifest.kept).flat(),

    async keep(reason: string, ids: readonly string[]) {
      const sorted = [...new Set(ids)].sort();
      const stored = await inTurn(async () => manifest.kept[reason] ?? []);
      if (sorted.join() === stored.join()) return;
      await change(async () => ({ kept: { ...manifest.kept, [reason]: sorted } }));
    },

    dropAllBut: (wanted: ReadonlySet<string>) =>
      drop(manifest.songs.map(({ id }) => id).filter((id) => !wanted.has(id))),

    /** Returns the ids that the user may no longer see. */
    downloadMissing(wanted: ReadonlySet<string>): Promise<string[]> {
      const present = new Set(manifest.songs.map(({ id }) => id));
      return download([...wanted].filter((id) => !present.has(id)));
    },

    /** Replaces what has changed. Drops and returns the songs that the user may no longer see. */
    async refresh(): Promise<string[]> {
      const outdated = new Map(manifest.songs.map(({ id, updatedAt }) => [id, updatedAt]));
      for (const batch of batchesOf([...outdated.keys()], SONGS_PER_VERSION_CHECK)) {
        for (const { id, updatedAt } of await source.versions(batch)) {
          if (outdated.get(id) === updatedAt) outdated.delete(id);
        }
      }
      const gone = await download([...outdated.keys()]);
      await drop(gone);
      return gone;
    },

    /** Once this resolves, nothing more is written. */
    close: () =>
      inTurn(async () => {
        closed = true;
      }),
  };
}
