/** Runs tasks one after another, in the order that they were handed in. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    // The caller hears of a failure; the next task runs regardless.
    last = result.catch(() => {});
    return result;
  };
}
