import type { Difficulty } from '@salterio/core/contracts/trivia';
import { seededRandom } from '@salterio/core/random';
import { MAX_ROOM_PLAYERS, ROOM_CODE_LENGTH } from '@salterio/core/rules/trivia';
import { answerAt, startMatch } from '@salterio/core/trivia/match';
import { dealQuestions, withAsked } from '@salterio/core/trivia/questions';
import { answerTo } from '@salterio/core/trivia/score';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { changeRoom, dueAt, hostOf, isPlayer, isSeated, type Room } from './room';
import { triviaPlayers, triviaRooms } from './tables';
import type { Db } from '../../db/connect';
import { forbidden, Refusal } from '../../refusal';
import { newShortCode } from '../../secrets';
import type { UserRow } from '../accounts/tables';
import { QUESTION_BANK } from '../games/content';

const findPlayer = (room: Room, userId: string) =>
  room.players.find((player) => player.userId === userId);

export const choiceOf = (room: Room, userId: string, questionIndex = room.row.questionIndex) =>
  answerTo(findPlayer(room, userId)?.answers ?? [], questionIndex)?.choice ?? null;

/** Returns the new room's code. */
export async function openRoom(db: Db, hostId: string, difficulty: Difficulty, now: Date) {
  for (;;) {
    const [row] = await db
      .insert(triviaRooms)
      .values({ code: newShortCode(ROOM_CODE_LENGTH), hostId, difficulty, updatedAt: now })
      .onConflictDoNothing()
      .returning();
    if (row) return row.code;
  }
}

export async function enter(room: Room, { id: userId, displayName, avatarUrl }: UserRow) {
  const known = findPlayer(room, userId);
  if (
    room.players.filter((other) => other !== known && isSeated(other)).length >= MAX_ROOM_PLAYERS
  ) {
    throw new Refusal(409, 'room-full', `A room holds ${MAX_ROOM_PLAYERS} players`);
  }
  await room.tx
    .insert(triviaPlayers)
    .values({ code: room.row.code, userId, seenAt: room.now })
    .onConflictDoUpdate({
      target: [triviaPlayers.code, triviaPlayers.userId],
      set: { seenAt: room.now },
    });
  if (known?.present) return;

  if (known) known.present = true;
  else room.players.push({ userId, displayName, avatarUrl, present: true, answers: [] });
  await changeRoom(room);
}

export async function leave(room: Room, userId: string) {
  const player = findPlayer(room, userId);
  if (!player) return;
  await room.tx.update(triviaPlayers).set({ seenAt: null }).where(isPlayer(room.row.code, userId));
  player.present = false;
  await changeRoom(room);
}

export async function start(room: Room, userId: string, difficulty: Difficulty) {
  const { tx, row, now } = room;
  if (hostOf(room) !== userId) throw forbidden();
  // A second tap, or a retry, finds the game running.
  if (row.state === 'playing') return;

  await tx.update(triviaPlayers).set({ answers: [] }).where(eq(triviaPlayers.code, row.code));
  for (const player of room.players) player.answers = [];
  const random = seededRandom(randomInt(2 ** 31));
  const questions = dealQuestions(QUESTION_BANK, difficulty, row.asked, random);
  await changeRoom(room, {
    ...startMatch(questions, now.getTime()),
    difficulty,
    round: row.round + 1,
    asked: withAsked(row.asked, questions),
  });
}

type SentAnswer = { round: number; questionIndex: number; choice: number };

/** `receivedAt` is from before the wait for the lock, which must cost no points. */
export async function takeAnswer(room: Room, userId: string, sent: SentAnswer, receivedAt: number) {
  const { tx, row, now } = room;
  const player = findPlayer(room, userId);
  if (!player || !isSeated(player)) throw forbidden();
  if (sent.round === row.round && answerTo(player.answers, sent.questionIndex)) return;

  const isCurrent = sent.round === row.round && sent.questionIndex === row.questionIndex;
  const answer = answerAt(row, sent.choice, receivedAt);
  if (!isCurrent || !answer || receivedAt > (dueAt(row) ?? 0)) {
    throw new Refusal(409, 'question-closed', 'This question takes no more answers');
  }
  player.answers.push(answer);
  player.present = true;
  await tx
    .update(triviaPlayers)
    .set({ answers: player.answers, seenAt: now })
    .where(isPlayer(row.code, userId));
}
