/** Makes a runner that starts each task only when the one before has ended, however it ended. */
export function createTurns(): <Result>(task: () => Result) => Promise<Awaited<Result>> {
  let last: Promise<unknown> = Promise.resolve();
  return async <Result>(task: () => Result): Promise<Awaited<Result>> => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return await turn;
  };
}
