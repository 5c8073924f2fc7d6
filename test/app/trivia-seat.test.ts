import { HEARTBEAT_MS } from '@salterio/core/rules/trivia';

import { createSeat } from '@/features/trivia/seat';
import { ApiError, noAnswer } from '@/lib/api-error';
import { sendSocketEvent } from '@/lib/socket';

jest.mock('@/lib/socket');
jest.useFakeTimers();

test.each([
  ['a wrong code spends one of the tries at rooms', new ApiError(404, 'room-not-found', ''), 1],
  ['a join without an answer is tried again', noAnswer(), 4],
])('%s', async (_, error, tries) => {
  sendSocketEvent.mockReset().mockRejectedValue(error);
  const seat = createSeat('ZZZZZ');
  seat.take();
  await seat.join();
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_MS);
  jest.clearAllTimers();
  expect(sendSocketEvent).toHaveBeenCalledTimes(tries);
});
