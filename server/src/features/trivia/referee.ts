import { triviaEvents } from '@salterio/core/contracts/trivia';

import { advanceIfDue, dueAt, lockRoom, type Room, roomView } from './room';
import type { Context } from '../../context';
import { emitEvent } from '../../realtime/sockets';
import { Refusal } from '../../refusal';
import { takeTurnsByKey } from '../../turns';

const RETRY_MS = 1000;

export const triviaChannel = (code: string) => `trivia:${code}`;

export type Referee = (code: string, act?: (room: Room) => Promise<void>) => Promise<Room>;

/**
 * The one way to touch a room: lock it, act, move it on if its time is up, then tell the players.
 * Every process that touches a room also sets a timer for its next deadline. The timers are only
 * reminders, as the row decides: several may fire for one room, and after a restart the players'
 * return sets them again.
 */
export function createReferee({ db, io, clock, log, onStop }: Context): Referee {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const inRoomsTurn = takeTurnsByKey();
  let isStopped = false;
  onStop(() => {
    isStopped = true;
    timers.forEach(clearTimeout);
  });

  function remind(code: string, at: number | null) {
    clearTimeout(timers.get(code));
    timers.delete(code);
    if (at === null || isStopped) return;
    timers.set(
      code,
      setTimeout(() => wake(code), at - clock.now().getTime()),
    );
  }

  async function wake(code: string) {
    timers.delete(code);
    try {
      await referee(code);
    } catch (error) {
      if (error instanceof Refusal || isStopped) return;
      log.warn({ err: error }, 'A trivia room could not move on');
      remind(code, clock.now().getTime() + RETRY_MS);
    }
  }

  const decide: Referee = async (code, act) => {
    const { room, hasChanged } = await db.transaction(async (tx) => {
      const locked = await lockRoom(tx, code, clock.now());
      const { seq } = locked.row;
      await act?.(locked);
      await advanceIfDue(locked);
      return { room: locked, hasChanged: locked.row.seq !== seq };
    });
    remind(code, dueAt(room.row));
    if (hasChanged) {
      const event = room.row.phase === 'question' ? triviaEvents.question : triviaEvents.state;
      emitEvent(io.to(triviaChannel(code)), event, roomView(room));
    }
    return room;
  };

  // A full room that answers at once would otherwise hold every connection, waiting for one row.
  const referee: Referee = (code, act) => inRoomsTurn(code, () => decide(code, act));
  return referee;
}
