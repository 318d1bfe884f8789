/** Makes a runner that starts each task only when the one before has ended, however it ended. */
export function createTurns(): (task: () => unknown) => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  return async (task) => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    await turn;
  };
}
