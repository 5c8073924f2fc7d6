import { type Difficulty, type RoomView, triviaEvents } from '@salterio/core/contracts/trivia';
import { HEARTBEAT_MS } from '@salterio/core/rules/trivia';
import { createStore } from 'zustand';

import { ApiError } from '@/lib/api-error';
import { holdSocket, onSocketEvent, sendSocketEvent } from '@/lib/socket';
import { toast } from '@/lib/toast';

type OwnAnswer = Pick<RoomView, 'round' | 'questionIndex'> & { choice: number };
type State = { room: RoomView | null; answer: OwnAnswer | null; error: unknown };

/** Anything else, such as a lost connection, mends itself with the next join. */
export const isRefusal = (error: unknown) =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

/** The player's answer to the room's current question. */
export function choiceIn({ room, answer }: State): number | null {
  if (!answer || answer.round !== room?.round) return null;
  return answer.questionIndex === room.questionIndex ? answer.choice : null;
}

/** One player's place in a room. The server decides everything; this mirrors it. */
export function createSeat(code: string) {
  const store = createStore<State>(() => ({ room: null, answer: null, error: null }));

  function show(room: RoomView) {
    if (room.code === code && room.seq >= (store.getState().room?.seq ?? 0))
      store.setState({ room });
  }

  function count(heard: Pick<RoomView, 'code' | 'seq' | 'answered'>) {
    const { room } = store.getState();
    if (heard.code !== code || heard.seq !== room?.seq) return;
    show({ ...room, answered: Math.max(room.answered, heard.answered) });
  }

  async function send(answer: OwnAnswer) {
    store.setState({ answer });
    try {
      await sendSocketEvent(triviaEvents.answer, { code, ...answer });
    } catch (error) {
      if (!isRefusal(error) || store.getState().answer !== answer) return;
      store.setState({ answer: null });
      toast.error(error);
    }
  }

  async function join() {
    try {
      const { room, choice } = await sendSocketEvent(triviaEvents.join, { code });
      const { round, questionIndex } = room;
      store.setState({ error: null });
      show(room);
      const state = store.getState();
      if (state.room !== room) return;
      if (choice !== null) store.setState({ answer: { round, questionIndex, choice } });
      // An answer that was tapped while the connection was down.
      else if (state.answer && choiceIn(state) !== null) await send(state.answer);
    } catch (error) {
      store.setState({ error });
    }
  }

  /** Stays in the room until the returned function is called. */
  function take() {
    const heartbeat = setInterval(() => {
      const { room, error } = store.getState();
      // Knocking at a door that has refused would use up the player's tries at other rooms.
      if (room || !isRefusal(error)) void join();
    }, HEARTBEAT_MS);
    const stops = [
      onSocketEvent(triviaEvents.question, show),
      onSocketEvent(triviaEvents.state, show),
      onSocketEvent(triviaEvents.answered, count),
    ];
    const release = holdSocket(join);
    return () => {
      clearInterval(heartbeat);
      for (const stop of stops) stop();
      // If this is not heard, the missing heartbeats say the same.
      sendSocketEvent(triviaEvents.leave, { code }).then(release, release);
    };
  }

  return {
    store,
    take,
    join,
    answer: ({ round, questionIndex }: RoomView, choice: number) =>
      send({ round, questionIndex, choice }),
    start: (difficulty: Difficulty) =>
      sendSocketEvent(triviaEvents.start, { code, difficulty }).catch(toast.error),
  };
}
