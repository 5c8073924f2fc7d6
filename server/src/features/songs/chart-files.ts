import { readChartFile } from '@salterio/core/chart/read-file';
import { refuse } from '@salterio/core/chart/refusal';
import { MAX_ZIP_BYTES } from '@salterio/core/rules/chart';
import { songFields, type SongFields } from '@salterio/core/songs/song-fields';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

export type FileSongs = { file: string; songs: SongFields[]; fault?: string };

const LITTER = /^(\.|__MACOSX$|Thumbs\.db$|desktop\.ini$)/;

async function readSongFile(path: string, size: number): Promise<FileSongs[]> {
  const readings =
    size > MAX_ZIP_BYTES
      ? [{ file: path, ...refuse(/\.zip$/i.test(path) ? 'zipTooLarge' : 'tooLarge') }]
      : readChartFile(path, await readFile(path));
  return readings.map(({ file, ...reading }) =>
    reading.ok
      ? { file, songs: reading.charts.map(songFields) }
      : { file, songs: [], fault: reading.message },
  );
}

/** The songs of a file, a zip or a whole folder, file by file. */
export async function* songsUnder(path: string): AsyncIterable<FileSongs> {
  try {
    const entry = await stat(path);
    if (entry.isFile()) return yield* await readSongFile(path, entry.size);
    const names = (await readdir(path)).filter((name) => !LITTER.test(name));
    for (const name of names.sort()) yield* songsUnder(join(path, name));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    yield { file: path, songs: [], fault: code === 'ENOENT' ? 'It does not exist' : message };
  }
}
