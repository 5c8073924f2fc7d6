import type { Difficulty } from '@salterio/core/contracts/trivia';
import type { Match } from '@salterio/core/trivia/match';
import type { Question } from '@salterio/core/trivia/questions';
import type { Answer } from '@salterio/core/trivia/score';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  serial,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference, users } from '../accounts/tables';

export const triviaRooms = pgTable(
  'trivia_rooms',
  {
    code: text().primaryKey(),
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    phase: text().$type<Match['phase']>().notNull().default('lobby'),
    state: text()
      .$type<'lobby' | 'playing' | 'finished'>()
      .notNull()
      .generatedAlwaysAs(
        sql`case when phase in ('lobby', 'finished') then phase else 'playing' end`,
      ),
    difficulty: text().$type<Difficulty>().notNull(),
    round: integer().notNull().default(0),
    /** Whole questions, so that a release with a new bank leaves running games alone. */
    questions: jsonb().$type<Question[]>().notNull().default([]),
    questionIndex: integer().notNull().default(0),
    endsAt: bigint({ mode: 'number' }),
    /** The ids of earlier rounds' questions. */
    asked: jsonb().$type<string[]>().notNull().default([]),
    seq: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.hostId)],
);
export type RoomRow = typeof triviaRooms.$inferSelect;

export const triviaPlayers = pgTable(
  'trivia_players',
  {
    code: text()
      .notNull()
      .references(() => triviaRooms.code, { onDelete: 'cascade' }),
    userId: userReference().notNull(),
    arrival: serial(),
    /** The player's last sign of life; null after leaving. */
    seenAt: instant(),
    /** Of the current round. */
    answers: jsonb().$type<Answer[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.code, table.userId] }), index().on(table.userId)],
);
