import { OK } from '@salterio/core/contracts/common';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { NEW_ROOM_RATE, ROOM_ENTRY_RATE } from '@salterio/core/rules/trivia';
import { answerTo } from '@salterio/core/trivia/score';

import { choiceOf, enter, leave, openRoom, start, takeAnswer } from './moves';
import { createReferee, triviaChannel } from './referee';
import { isPlayer, roomNotFound, roomView } from './room';
import { triviaPlayers } from './tables';
import type { Context } from '../../context';
import { type ClientSocket, emitEvent, type Sockets } from '../../realtime/sockets';
import { found } from '../../refusal';
import { takeTurnsByKey } from '../../turns';
import { findUser } from '../accounts/account';
import { createLimiter } from '../limits/limiter';
import { refuseSuspended } from '../moderation/standing';

export function triviaSockets(sockets: Sockets, context: Context) {
  const { db, io, clock } = context;
  const referee = createReferee(context);
  const newRooms = createLimiter(context, 'trivia-rooms', NEW_ROOM_RATE);
  const entries = createLimiter(context, 'trivia-entries', ROOM_ENTRY_RATE);
  // A stalled connection delivers its events at once, and leaving must not overtake a heartbeat.
  const inSocketsTurn = takeTurnsByKey();

  const hasEntered = async (socket: ClientSocket, code: string, userId: string) =>
    socket.rooms.has(triviaChannel(code)) ||
    (await db.$count(triviaPlayers, isPlayer(code, userId))) > 0;

  /** To a stranger every code looks unused, so only the rate-limited join can test one. */
  async function requireEntered(socket: ClientSocket, code: string, userId: string) {
    if (!(await hasEntered(socket, code, userId))) throw roomNotFound();
  }

  async function playerInGoodStanding(userId: string) {
    const player = found(await findUser(db, userId));
    refuseSuspended(player);
    return player;
  }

  sockets.handle(triviaEvents.create, async ({ payload, user }) => {
    await playerInGoodStanding(user.id);
    await newRooms.take(user.id);
    return { code: await openRoom(db, user.id, payload.difficulty, clock.now()) };
  });

  sockets.handle(triviaEvents.join, ({ payload: { code }, user, socket }) =>
    inSocketsTurn(socket.id, async () => {
      const player = await playerInGoodStanding(user.id);
      if (!(await hasEntered(socket, code, user.id))) await entries.take(user.id);
      const room = await referee(code, async (locked) => {
        await enter(locked, player);
        // Under the lock, so that no change falls between the reply and the first broadcast.
        await socket.join(triviaChannel(code));
      });
      return { room: roomView(room), choice: choiceOf(room, user.id) };
    }),
  );

  sockets.handle(triviaEvents.start, async ({ payload: { code, difficulty }, user, socket }) => {
    await requireEntered(socket, code, user.id);
    await referee(code, (room) => start(room, user.id, difficulty));
    return OK;
  });

  sockets.handle(triviaEvents.answer, async ({ payload: { code, ...sent }, user, socket }) => {
    const receivedAt = clock.now().getTime();
    await requireEntered(socket, code, user.id);
    const room = await referee(code, (locked) => takeAnswer(locked, user.id, sent, receivedAt));
    const { seq, phase, questionIndex } = room.row;
    if (phase === 'question') {
      const answered = room.players.filter(({ answers }) =>
        answerTo(answers, questionIndex),
      ).length;
      emitEvent(io.to(triviaChannel(code)), triviaEvents.answered, { code, seq, answered });
    }
    return { choice: found(choiceOf(room, user.id, sent.questionIndex)) };
  });

  sockets.handle(triviaEvents.leave, ({ payload: { code }, user, socket }) =>
    inSocketsTurn(socket.id, async () => {
      await requireEntered(socket, code, user.id);
      await socket.leave(triviaChannel(code));
      await referee(code, (room) => leave(room, user.id));
      return OK;
    }),
  );
}
