/** Tracks `promise`, which no caller awaits, and logs its failure. */
export function runInBackground(context, promise) {
  const task = promise
    .catch(context.services.logger.logError)
    .finally(() => context.backgroundTasks.delete(task));
  context.backgroundTasks.add(task);
}

export async function waitUntilIdle(context) {
  while (context.backgroundTasks.size > 0) await Promise.all(context.backgroundTasks);
}
