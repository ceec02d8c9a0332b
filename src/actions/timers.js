export function cancelTimer(context, name) {
  context.timers.get(name)?.();
  context.timers.delete(name);
}

/** Calls `callback` at `dueAt` (epoch milliseconds), replacing any timer with the same `name`. */
export function setTimer(context, { name, dueAt }, callback) {
  const { clock } = context.services;
  cancelTimer(context, name);
  context.timers.set(name, clock.setTimer(callback, Math.max(0, dueAt - clock.getNow())));
}

export function cancelAllTimers(context) {
  [...context.timers.keys()].forEach((name) => cancelTimer(context, name));
}
