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
 * Their webhooks wait for the optional timestamp `holdUntil`. Runs in the write queue.
 */
export async function saveRecordWithAlerts(context, { record, previousRecord }, holdUntil) {
  // Deliveries go first: if the event write is interrupted, they are derived from it again.
  const revertedAlerts = await cancelUnsentDeliveries(context, listRevertibleAlerts(record));
  const revertedRecord = removeFiredAlerts(record, revertedAlerts);
  const firedAlerts = fireLimitAlerts(revertedRecord, { firedTime: getNow(context), holdUntil });
  await saveEventRecord(context, addFiredAlerts(revertedRecord, firedAlerts), previousRecord);
  announceAlerts(context, firedAlerts);
}
