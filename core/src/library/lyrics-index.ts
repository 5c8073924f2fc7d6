import type { StoredSong } from './downloads';
import { lyricLines } from '../chart/lyrics';
import { parseChordPro } from '../chart/read-text';
import { documentStore, type TextStore } from '../storage/text-store';
import { takeTurns } from '../storage/turns';
import { foldText } from '../text/fold';

export type LyricsIndex = ReturnType<typeof createLyricsIndex>;

type Entry = [id: string, version: string, foldedLyrics: string];

const STORAGE_FORMAT = 1;
const INDEX_FILE = 'lyrics';

/**
 * The folded lyrics of every song on the device, in one file that is first read for a search.
 * It mends itself: a song that it lacks, or holds in another version, is read and folded again.
 */
export function createLyricsIndex(
  store: TextStore,
  readChordPro: (id: string) => Promise<string | undefined>,
) {
  const files = documentStore(store, STORAGE_FORMAT);
  const inTurn = takeTurns();
  let entries: Entry[] | null = null;
  let closed = false;

  async function fold({ id, version, language }: StoredSong): Promise<Entry> {
    const chordPro = await readChordPro(id);
    if (chordPro === undefined) return [id, '', ''];
    return [id, version, foldText(lyricLines(parseChordPro(chordPro, language)).join(' '))];
  }

  return {
    /** In the order of `songs`. */
    foldedLyricsOf: (songs: readonly StoredSong[]) =>
      inTurn(async () => {
        if (closed) return [];
        entries ??= (await files.read<Entry[]>(INDEX_FILE)) ?? [];
        const known = new Map(entries.map((entry) => [entry[0], entry]));
        const next: Entry[] = [];
        for (const song of songs) {
          const entry = known.get(song.id);
          next.push(entry?.[1] === song.version ? entry : await fold(song));
        }
        if (next.length !== known.size || next.some((entry) => entry !== known.get(entry[0]))) {
          await files.write(INDEX_FILE, next);
        }
        entries = next;
        return next.map((entry) => entry[2]);
      }),

    close: () =>
      inTurn(async () => {
        closed = true;
      }),
  };
}
