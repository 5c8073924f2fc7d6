import type { GameName, GameProgress } from '@salterio/core/contracts/games';
import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';

export const gameProgress = pgTable(
  'game_progress',
  {
    userId: userReference().notNull(),
    game: text().$type<GameName>().notNull(),
    scores: integer().array().notNull(),
    stars: integer().array().notNull(),
    weeks: jsonb().$type<GameProgress['weeks']>().notNull(),
    abilities: jsonb().$type<GameProgress['abilities']>().notNull(),
    updatedAt: instant().notNull(),

    // The rest is derived from the above at each write.
    /** The highest level played to its end. */
    level: integer().notNull(),
    /** The sum of each level's best, by which the all-time boards rank. */
    score: integer().notNull(),
    /** The best single play. */
    bestScore: integer().notNull(),
    /** The server's week at the last write, and the sum of each level's best in it. */
    week: integer().notNull(),
    weekScore: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.game] })],
);
