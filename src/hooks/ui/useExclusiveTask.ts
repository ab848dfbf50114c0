import { useRef } from 'react';

/**
 * The returned function ignores a task while the previous one is pending. Disabling the control is
 * not enough, because a double tap can precede the next render.
 */
export function useExclusiveTask(): (task: () => Promise<unknown>) => Promise<void> {
  const isPendingRef = useRef(false);

  return async (task) => {
    if (isPendingRef.current) return;

    isPendingRef.current = true;
    await task().finally(() => {
      isPendingRef.current = false;
    });
  };
}
