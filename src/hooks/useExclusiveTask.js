import { useRef } from 'react';

/** Returns `runExclusive(task)`, which ignores a call, such as a double tap, while a task runs. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  return async function runExclusive(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  };
}
