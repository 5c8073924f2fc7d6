import type { SetlistContext, SetlistMember } from '@salterio/core/contracts/setlists';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bytewiseText, instant, primaryId } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { songs } from '../songs/tables';

export const setlists = pgTable(
  'setlists',
  {
    id: primaryId(),
    ownerId: userReference().notNull(),
    name: text().notNull(),
    date: date().notNull(),
    context: text().$type<SetlistContext>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type SetlistRow = typeof setlists.$inferSelect;

export const setlistReference = () => uuid().references(() => setlists.id, { onDelete: 'cascade' });

export const setlistItems = pgTable(
  'setlist_items',
  {
    id: primaryId(),
    setlistId: setlistReference().notNull(),
    /** No reference: the band keeps its item and note when someone deletes the song. */
    songId: uuid().notNull(),
    title: text().notNull(),
    position: bytewiseText().notNull(),
    key: text().notNull(),
    capo: integer().notNull(),
    sectionOrder: text().array().notNull(),
    note: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.setlistId, table.songId), index().on(table.songId)],
);

export const setlistMembers = pgTable(
  'setlist_members',
  {
    setlistId: setlistReference().notNull(),
    userId: userReference().notNull(),
    role: text().$type<SetlistMember['role']>().notNull(),
    joinedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.setlistId, table.userId] }), index().on(table.userId)],
);

/** The private songs that their owners have put in a list. */
export const lentSongs = pgTable(
  'lent_songs',
  {
    setlistId: setlistReference().notNull(),
    songId: uuid()
      .notNull()
      .references(() => songs.id, { onDelete: 'cascade' }),
    lenderId: userReference().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.setlistId, table.songId] }),
    index().on(table.songId),
    index().on(table.lenderId),
  ],
);

export const joinTokens = pgTable(
  'join_tokens',
  {
    tokenHash: text().primaryKey(),
    setlistId: setlistReference().notNull(),
    inviterId: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.setlistId), index().on(table.inviterId)],
);

/** Who has shared a list with whom, in both directions. It outlasts the list. */
export const bandmates = pgTable(
  'bandmates',
  {
    userId: userReference().notNull(),
    mateId: userReference().notNull(),
    sharedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mateId] }), index().on(table.mateId)],
);
