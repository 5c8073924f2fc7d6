import type { Language } from '@salterio/core/contracts/common';
import type { SongCategory } from '@salterio/core/contracts/songs';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytewiseText, instant, primaryId, tsvector } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { churches } from '../churches/tables';

export const songs = pgTable(
  'songs',
  {
    id: primaryId(),
    title: text().notNull(),
    artist: text().notNull(),
    language: text().$type<Language>().notNull(),
    category: text().$type<SongCategory>().notNull(),
    originalKey: text().notNull(),
    bpm: integer().notNull(),
    chordPro: text().notNull(),
    themes: text().array().notNull(),
    /** Null for a song of the public catalog. */
    ownerId: userReference(),
    churchId: uuid().references(() => churches.id, { onDelete: 'set null' }),
    updatedAt: instant().notNull().defaultNow(),
    deletedAt: instant(),

    foldedTitle: bytewiseText().notNull(),
    foldedArtist: bytewiseText().notNull(),
    foldedThemes: text().array().notNull(),
    foldedLyrics: text().notNull(),
    lyricWords: tsvector()
      .notNull()
      .generatedAlwaysAs(sql`to_tsvector('simple', folded_lyrics)`),
  },
  (table) => [
    index().on(table.foldedTitle, table.id),
    index().on(table.ownerId),
    index().on(table.churchId),
    index().using('gin', table.lyricWords),
  ],
);
export type SongRow = typeof songs.$inferSelect;
