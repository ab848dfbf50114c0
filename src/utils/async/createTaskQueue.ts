type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The returned function runs its tasks one at a time. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
