import { z } from 'zod';

import { okSchema } from './common';
import { quotationSchema } from './games';
import { clientEvent, serverEvent } from './socket';
import { OPTIONS_PER_QUESTION, QUESTIONS_PER_GAME, ROOM_CODE_LENGTH } from '../rules/trivia';

/** In this order they are trivia's levels 1 to 4. `mixed` climbs from easy to hard. */
export const difficultySchema = z.enum(['easy', 'medium', 'hard', 'mixed']);
export type Difficulty = z.infer<typeof difficultySchema>;

export const questionKindSchema = z.enum(['finish', 'book', 'who', 'story']);
export type QuestionKind = z.infer<typeof questionKindSchema>;

export const roomCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .length(ROOM_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

const standingSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  present: z.boolean(),
  /** Equal scores share a rank. */
  rank: z.int(),
  /** This and what follows count only the questions that have been revealed. */
  score: z.int(),
  right: z.int(),
  streak: z.int(),
  /** The points that the last of them gave. */
  gained: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

/** What every player may know of a game at one moment. */
const matchViewSchema = z.object({
  phase: z.enum(['lobby', 'countdown', 'question', 'reveal', 'finished']),
  questionIndex: z.int(),
  /** Relative, so that a phone's clock need not agree with the server's. */
  remainingMs: z.int().nullable(),
  question: z
    .object({ kind: questionKindSchema, prompt: z.string(), options: z.array(z.string()) })
    .nullable(),
  /** Only once the question has closed. `picks` counts the players who chose each option. */
  solution: z
    .object({ answer: z.int(), verse: quotationSchema, picks: z.array(z.int()) })
    .nullable(),
  answered: z.int(),
  standings: z.array(standingSchema),
});
export type MatchView = z.infer<typeof matchViewSchema>;

const roomViewSchema = matchViewSchema.extend({
  code: z.string(),
  /** Grows with every change. Clients ignore a lower one. */
  seq: z.int(),
  /** How many games the room has started. */
  round: z.int(),
  difficulty: difficultySchema,
  /** Who may start: the room's creator, or in their absence the earliest player present. */
  hostId: z.string().nullable(),
});
export type RoomView = z.infer<typeof roomViewSchema>;

const inRoom = z.object({ code: roomCodeSchema });

export const triviaEvents = {
  create: clientEvent({
    name: 'trivia:create',
    summary: 'Open a room with the caller as its host',
    payload: z.object({ difficulty: difficultySchema }),
    reply: z.object({ code: z.string() }),
  }),
  join: clientEvent({
    name: 'trivia:join',
    summary: 'Enter a room, come back to it, or show that the caller is still there',
    payload: inRoom,
    /** `choice` is the caller's answer to the current question. */
    reply: z.object({ room: roomViewSchema, choice: z.int().nullable() }),
  }),
  start: clientEvent({
    name: 'trivia:start',
    summary: 'Start a game or a rematch (host only)',
    payload: inRoom.extend({ difficulty: difficultySchema }),
    reply: okSchema,
  }),
  answer: clientEvent({
    name: 'trivia:answer',
    summary: 'Answer the open question. A repeat changes nothing and returns the first choice',
    payload: inRoom.extend({
      round: z.int(),
      questionIndex: z.int().min(0).lt(QUESTIONS_PER_GAME),
      choice: z.int().min(0).lt(OPTIONS_PER_QUESTION),
    }),
    reply: z.object({ choice: z.int() }),
  }),
  leave: clientEvent({
    name: 'trivia:leave',
    summary: 'Leave a room, keeping any score',
    payload: inRoom,
    reply: okSchema,
  }),
  question: serverEvent({
    name: 'trivia:question',
    summary: 'The room, while a question is open',
    payload: roomViewSchema,
  }),
  state: serverEvent({
    name: 'trivia:state',
    summary: 'The room, in every other phase',
    payload: roomViewSchema,
  }),
  answered: serverEvent({
    name: 'trivia:answered',
    summary: 'How many players have answered the open question',
    payload: roomViewSchema.pick({ code: true, seq: true, answered: true }),
  }),
};
