import { type Difficulty, triviaEvents } from '@salterio/core/contracts/trivia';

import { holdSocket, sendSocketEvent } from '@/lib/socket';

const CONNECT_MS = 6000;

/** Returns the new room's code. */
export async function createRoom(difficulty: Difficulty): Promise<string> {
  let release = () => {};
  await new Promise<void>((resolve) => {
    release = holdSocket(resolve);
    setTimeout(resolve, CONNECT_MS);
  });
  const { code } = await sendSocketEvent(triviaEvents.create, { difficulty }).finally(release);
  return code;
}
