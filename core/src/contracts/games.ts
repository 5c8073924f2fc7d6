import { z } from 'zod';

import { endpoint } from './endpoint';
import { KEPT_WEEKS, MAX_LEVELS, MAX_STARS } from '../rules/games';
import { ABILITIES, MAX_ABILITY_RANK } from '../sanctuary/abilities';

/** `psalmist` is the singing game. */
export const gameSchema = z.enum(['sanctuary', 'psalmist', 'trivia']);
export type GameName = z.infer<typeof gameSchema>;

/** Words of the bundled default Bible, kept with a game so that it needs no connection. */
export const quotationSchema = z.object({
  /** One verse in OSIS form, such as `John.3.16`. */
  osis: z.string(),
  /** As a Spanish reader writes it: `Juan 3:16`. */
  reference: z.string(),
  text: z.string(),
});
export type Quotation = z.infer<typeof quotationSchema>;

/** One number for each level from the first; 0, or nothing, for a level not yet won. */
const byLevel = (max: number) => z.array(z.int().min(0).max(max)).max(MAX_LEVELS);
const scoresSchema = byLevel(1_000_000);

/** One user's progress in one game. Every number in it only grows. */
export const gameProgressSchema = z.object({
  id: gameSchema,
  updatedAt: z.iso.datetime(),
  scores: scoresSchema,
  stars: byLevel(MAX_STARS),
  weeks: z.array(z.object({ week: z.int32(), scores: scoresSchema })).max(KEPT_WEEKS),
  abilities: z.record(z.enum(ABILITIES), z.int().min(0).max(MAX_ABILITY_RANK)),
});
export type GameProgress = z.infer<typeof gameProgressSchema>;

export const boardQuerySchema = z.object({
  among: z.enum(['friends', 'church']),
  period: z.enum(['week', 'all']),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

const boardRowSchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** Equal scores share a rank. */
  rank: z.int(),
  score: z.int(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const gameCalls = {
  board: endpoint({
    method: 'GET',
    path: '/games/:game/board',
    summary: "The best scores among the caller's friends or church, with the caller's own",
    params: z.object({ game: gameSchema }),
    query: boardQuerySchema,
    response: z.object({ rows: z.array(boardRowSchema) }),
  }),
};
