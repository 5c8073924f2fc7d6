import type { CastTheme } from '@salterio/core/cast/themes';
import type { Deck } from '@salterio/core/contracts/cast';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { setlists } from '../setlists/tables';

export const castSessions = pgTable(
  'cast_sessions',
  {
    code: text().primaryKey(),
    ownerId: userReference().notNull().unique(),
    /** Not hashed: the code beside it is all that it takes to be given one. */
    screenToken: text().notNull().unique(),
    screenSeenAt: instant(),
    deck: jsonb().$type<Deck>(),
    index: integer().notNull().default(0),
    theme: text().$type<CastTheme>().notNull().default('ocean'),
    blackout: boolean().notNull().default(false),
    setlistId: uuid().references(() => setlists.id, { onDelete: 'set null' }),
    following: boolean().notNull().default(false),
    /** A push took the screen from Stage, which gets it back with the band's next song. */
    interrupted: boolean().notNull().default(false),
    /** The song that the band was in the middle of, when the screen last followed it. */
    playedItemId: uuid(),
    /** The section whose further chords can change nothing here. */
    settledIn: text(),
    seq: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.setlistId)],
);
export type CastRow = typeof castSessions.$inferSelect;
