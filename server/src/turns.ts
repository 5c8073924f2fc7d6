import { takeTurns } from '@salterio/core/storage/turns';

/** Tasks with the same key run one after another, and those with different keys side by side. */
export function takeTurnsByKey() {
  const queues = new Map<string, { inTurn: ReturnType<typeof takeTurns>; waiting: number }>();
  return <Result>(key: string, task: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(key) ?? { inTurn: takeTurns(), waiting: 0 };
    queues.set(key, queue);
    queue.waiting++;
    return queue.inTurn(task).finally(() => {
      if (--queue.waiting === 0) queues.delete(key);
    });
  };
}

/** Runs up to `lanes` tasks at once. A user holds one lane at most, so nobody blocks the rest. */
export function shareLanes(lanes: number) {
  const inUsersTurn = takeTurnsByKey();
  const waiting: (() => void)[] = [];
  let wanted = 0;
  return <Result>(userId: string, task: () => Promise<Result>): Promise<Result> =>
    inUsersTurn(userId, async () => {
      if (++wanted > lanes) await new Promise<void>((start) => waiting.push(start));
      try {
        return await task();
      } finally {
        wanted--;
        waiting.shift()?.();
      }
    });
}
