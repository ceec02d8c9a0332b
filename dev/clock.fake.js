export function createFakeClock(startTime) {
  let nowMs = new Date(startTime).getTime();
  const timers = new Set();

  /** Runs the earliest timer that is due by `endMs` and returns whether there was one. */
  function runNextTimer(endMs) {
    const [timer] = [...timers].sort((first, second) => first.dueMs - second.dueMs);
    if (!timer || timer.dueMs > endMs) return false;
    timers.delete(timer);
    nowMs = Math.max(nowMs, timer.dueMs);
    timer.callback();
    return true;
  }

  return {
    getNow: () => new Date(nowMs),

    setTimer(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Changes the time without running timers, as while JavaScript is suspended. */
    setNow(time) {
      nowMs = new Date(time).getTime();
    },

    /** Runs the due timers in order and awaits `afterTimer` after each. */
    async advanceBy(durationMs, afterTimer) {
      const endMs = nowMs + durationMs;
      while (runNextTimer(endMs)) await afterTimer?.();
      nowMs = endMs;
    },
  };
}
