import {
  addFiredAlerts,
  fireLimitAlerts,
  listRevertibleAlerts,
  removeFiredAlerts,
} from '../../domain/alerts';
import { getNow } from '../contextHelpers';
import { announceAlerts } from '../notifications/banners';
import { cancelUnsentDeliveries } from '../webhooks/alertDeliveries';
import { saveEventRecord } from './eventWrites';

/**
 * Stores `record` with its limit alerts brought up to date in the same write, and announces new ones.
 * `cause` is `{ entryId, holdUntil }`. Runs in the write queue.
 */
export async function saveRecordWithAlerts(context, { record, previousRecord }, cause) {
  // Deliveries go first: if the event write is interrupted, they are derived from it again.
  const revertedAlerts = await cancelUnsentDeliveries(context, listRevertibleAlerts(record));
  const revertedRecord = removeFiredAlerts(record, revertedAlerts);
  const firedAlerts = fireLimitAlerts(revertedRecord, { firedTime: getNow(context), ...cause });
  await saveEventRecord(context, addFiredAlerts(revertedRecord, firedAlerts), previousRecord);
  announceAlerts(context, firedAlerts);
}
