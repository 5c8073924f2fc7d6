import { z } from 'zod';

import { pageOf, userText } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket';
import { songHitSchema, songQuerySchema, songSchema } from './songs';
import { fingerprintOf } from '../library/fingerprint';
import { MAX_CHART_BYTES, MAX_TEMPO } from '../rules/chart';
import {
  MAX_REPLACED_TEXTS,
  MAX_THEMES,
  MAX_TITLE_LENGTH,
  SONGS_PER_DOWNLOAD,
  SONGS_PER_VERSION_CHECK,
} from '../rules/library';
import { syncEntity } from '../sync/entity';

/** Its id is the song's. It carries the song's row, so that it lists without a download. */
const favoriteSchema = songHitSchema.omit({ matchedLine: true }).extend({
  /** Null past the plan's limit, or once the user has removed the download. */
  downloadedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteEntity = syncEntity({ name: 'favorite', schema: favoriteSchema });

export const ownSongFieldsSchema = songSchema.pick({ language: true, category: true }).extend({
  title: userText(MAX_TITLE_LENGTH).min(1),
  artist: userText(MAX_TITLE_LENGTH),
  originalKey: userText(8),
  bpm: z.int().min(0).max(MAX_TEMPO),
  chordPro: userText(MAX_CHART_BYTES),
  themes: z.array(userText(MAX_TITLE_LENGTH)).max(MAX_THEMES),
});

const ownSongSchema = ownSongFieldsSchema.extend({
  ...songSchema.pick({ id: true, churchId: true, updatedAt: true }).shape,
  /** Fingerprints of the texts that this device's unsent edits began from. */
  replaces: z.array(z.string().max(32)).max(MAX_REPLACED_TEXTS),
});
export type OwnSong = z.infer<typeof ownSongSchema>;
export type OwnSongSummary = Omit<OwnSong, 'chordPro'> & { fingerprint: string };

export const ownSongEntity = syncEntity({
  name: 'ownSong',
  schema: ownSongSchema,
  summarize: ({ chordPro, ...rest }): OwnSongSummary => ({
    ...rest,
    fingerprint: fingerprintOf(chordPro),
  }),
});

const idsUpTo = (most: number) => z.object({ ids: z.array(z.uuid()).min(1).max(most) });

export const libraryCalls = {
  churchSongs: endpoint({
    method: 'GET',
    path: '/library/church-songs',
    summary: "List the songs shared with the caller's church",
    query: songQuerySchema.pick({ cursor: true }),
    response: pageOf(songHitSchema),
  }),
  versions: endpoint({
    method: 'POST',
    path: '/library/versions',
    summary: 'Say when each of these songs last changed, leaving out those the caller may not see',
    body: idsUpTo(SONGS_PER_VERSION_CHECK),
    response: z.object({ items: z.array(songSchema.pick({ id: true, updatedAt: true })) }),
  }),
  download: endpoint({
    method: 'POST',
    path: '/library/songs',
    summary: 'Read several songs, leaving out those that the caller may not see',
    body: idsUpTo(SONGS_PER_DOWNLOAD),
    response: z.object({ items: z.array(songSchema) }),
  }),
};

export const songChangedEvent = serverEvent({
  name: 'song:changed',
  summary: "A song in one of the user's setlists was edited",
  payload: z.object({ id: z.uuid() }),
});
