import { createTimestamp } from '../domain/dates';
import { createFormatter } from '../lib/formatter';
import { invalidateQueries } from '../store/queryClient';
import { runInBackground } from './backgroundTasks';

export const getNow = (context) => context.services.clock.getNow();

export const getTimestamp = (context) => createTimestamp(getNow(context));

export const getFormatter = (context) => createFormatter(context.store.getState());

/** Stores `value` under `key`, then publishes it in the store. Runs in the write queue. */
export async function saveStateValue(context, key, value) {
  await context.storage.state.writeValue(key, value);
  context.store.setState({ [key]: value });
}

export function refreshQueries(context) {
  runInBackground(context, invalidateQueries(context.queryClient));
}
