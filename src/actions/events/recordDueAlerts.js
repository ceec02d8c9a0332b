import { addFiredAlerts, fireDueTimedAlerts } from '../../domain/alerts';
import { getNow } from '../contextHelpers';

/**
 * Stores the timed alerts that fell due since JavaScript last ran, before an entry can reset their
 * countdown. Runs in the write queue.
 */
export async function recordDueAlerts(context) {
  const { activeRecord } = context.store.getState();
  const firedAlerts = activeRecord ? fireDueTimedAlerts(activeRecord, getNow(context)) : [];
  if (firedAlerts.length === 0) return [];

  const record = addFiredAlerts(activeRecord, firedAlerts);
  await context.storage.events.writeRecord(record, activeRecord);
  context.store.setState({ activeRecord: record });
  return firedAlerts;
}
