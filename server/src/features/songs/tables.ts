import type { Language } from '@salterio/core/contracts/common';
import type { SongCategory } from '@salterio/core/contracts/songs';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bytewiseText, instant, primaryId } from '../../db/columns';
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
    /** From `content/`, which alone may change it. */
    bundled: boolean().notNull().default(false),

    foldedTitle: bytewiseText().notNull(),
    foldedArtist: bytewiseText().notNull(),
    foldedLyrics: bytewiseText().notNull(),
    foldedThemes: text().array().notNull(),
    /** See terms.ts. */
    terms: integer().array().notNull(),
  },
  (table) => [
    index().on(table.foldedTitle, table.id),
    index().on(table.ownerId),
    index().on(table.churchId),
    index().using('gin', table.foldedThemes),
    index().using('gin', table.terms),
  ],
);
export type SongRow = typeof songs.$inferSelect;

/** The catalog's words, each under itself and under every spelling that lacks one letter. */
export const songWords = pgTable(
  'song_words',
  { spelling: bytewiseText().notNull(), word: bytewiseText().notNull() },
  (table) => [primaryKey({ columns: [table.spelling, table.word] })],
);
