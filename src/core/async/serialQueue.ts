/** Returns a function that runs tasks one at a time, in order. A rejection affects only its own caller. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
