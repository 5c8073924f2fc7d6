import type { RoomView } from '@salterio/core/contracts/trivia';
import { AWAY_AFTER_MS, LATE_ANSWER_MS, ROOM_LIFETIME_MS } from '@salterio/core/rules/trivia';
import { earlierBy } from '@salterio/core/time';
import { nextPhase, type Player, viewOf } from '@salterio/core/trivia/match';
import { answerTo } from '@salterio/core/trivia/score';
import { and, eq, gt } from 'drizzle-orm';

import { type RoomRow, triviaPlayers, triviaRooms } from './tables';
import type { Db } from '../../db/connect';
import { Refusal } from '../../refusal';
import { users } from '../accounts/tables';

/** A room that one transaction holds locked, with its players in order of arrival. */
export type Room = { tx: Db; now: Date; row: RoomRow; players: Player[] };

export const roomNotFound = () => new Refusal(404, 'room-not-found', 'No room has this code');

export const oldestLiveRoom = (now: Date) => earlierBy(now, ROOM_LIFETIME_MS);

export const isPlayer = (code: string, userId: string) =>
  and(eq(triviaPlayers.code, code), eq(triviaPlayers.userId, userId));

/** Someone who is away keeps their seat, and their place in the standings, once they have played. */
export const isSeated = ({ present, answers }: Player) => present || answers.length > 0;

export async function lockRoom(tx: Db, code: string, now: Date): Promise<Room> {
  const [row] = await tx
    .select()
    .from(triviaRooms)
    .where(and(eq(triviaRooms.code, code), gt(triviaRooms.updatedAt, oldestLiveRoom(now))))
    .for('update');
  if (!row) throw roomNotFound();

  const { userId, answers, seenAt } = triviaPlayers;
  const rows = await tx
    .select({ userId, answers, seenAt, displayName: users.displayName, avatarUrl: users.avatarUrl })
    .from(triviaPlayers)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(triviaPlayers.code, code))
    .orderBy(triviaPlayers.arrival);
  const players = rows.map(({ seenAt: seen, ...player }) => ({
    ...player,
    present: seen !== null && now.getTime() - seen.getTime() < AWAY_AFTER_MS,
  }));
  return { tx, now, row, players };
}

/** Stores a change that the players must hear of. With no values, it marks a change of players. */
export async function changeRoom(
  room: Room,
  values: Partial<typeof triviaRooms.$inferInsert> = {},
) {
  [room.row] = await room.tx
    .update(triviaRooms)
    .set({ ...values, seq: room.row.seq + 1, updatedAt: room.now })
    .where(eq(triviaRooms.code, room.row.code))
    .returning();
}

/** When the clock next moves the room on; null while it waits for its host. */
export function dueAt({ phase, endsAt }: RoomRow): number | null {
  return endsAt !== null && phase === 'question' ? endsAt + LATE_ANSWER_MS : endsAt;
}

function hasEveryoneAnswered({ row, players }: Room): boolean {
  const present = players.filter((player) => player.present);
  return (
    row.phase === 'question' &&
    present.length > 0 &&
    present.every(({ answers }) => answerTo(answers, row.questionIndex))
  );
}

export async function advanceIfDue(room: Room) {
  const now = room.now.getTime();
  if (now >= (dueAt(room.row) ?? Infinity) || hasEveryoneAnswered(room)) {
    await changeRoom(room, nextPhase(room.row, now));
  }
}

/** Derived rather than handed over, so that a creator who comes back is the host again. */
export function hostOf({ row, players }: Room): string | null {
  const present = players.filter((player) => player.present).map(({ userId }) => userId);
  return present.find((userId) => userId === row.hostId) ?? present[0] ?? null;
}

export function roomView(room: Room): RoomView {
  const { code, seq, round, difficulty } = room.row;
  const match = viewOf(room.row, room.players.filter(isSeated), room.now.getTime());
  return { ...match, code, seq, round, difficulty, hostId: hostOf(room) };
}
