import { parseChordPro } from '@salterio/core/chart/read-text';
import type { Favorite, OwnSong } from '@salterio/core/contracts/library';
import type { Song, SongHit } from '@salterio/core/contracts/songs';
import { songFields } from '@salterio/core/songs/song-fields';
import type { Draft } from '@salterio/core/sync/entity';
import { randomUUID } from 'node:crypto';

const fieldsOf = (title: string, lyrics: string) =>
  songFields(parseChordPro(`{title: ${title}}\n{key: G}\n[G]${lyrics}`, 'es'));

export const ownSong = (
  title: string,
  { lyrics = 'Cantamos juntos', ...values }: Partial<OwnSong> & { lyrics?: string } = {},
): Draft<OwnSong> => ({
  id: randomUUID(),
  ...fieldsOf(title, lyrics),
  churchId: null,
  replaces: [],
  ...values,
});

export const catalogSong = (
  title: string,
  { lyrics = 'Cantamos juntos', ...values }: Partial<Song> & { lyrics?: string } = {},
): Song => ({
  id: randomUUID(),
  ...fieldsOf(title, lyrics),
  ownerId: null,
  churchId: null,
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...values,
});

export const favoriteOf = (song: SongHit): Draft<Favorite> => ({
  ...song,
  downloadedAt: new Date().toISOString(),
});
