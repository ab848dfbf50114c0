import { useRef } from 'react';

type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The returned function runs its tasks one at a time. A rejected task does not stop later ones. */
export function useTaskQueue(): EnqueueTask {
  const lastTaskRef = useRef<Promise<unknown>>(Promise.resolve());

  return (task) => {
    const result = lastTaskRef.current.then(task, task);
    lastTaskRef.current = result;
    return result;
  };
}
