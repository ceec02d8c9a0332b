import { refreshProgressIfIdle } from './activities/refreshProgress';
import { runInBackground } from './backgroundTasks';
import { getNow } from './contextHelpers';
import { recordDueAlerts } from './events/recordDueAlerts';
import { ensureStateLoaded } from './loadState';
import { announceAlerts } from './notifications/banners';
import { syncNotifications } from './notifications/syncNotifications';
import { enqueueAlertDeliveries } from './webhooks/alertDeliveries';
import { processWebhookQueue } from './webhooks/processWebhookQueue';

/**
 * The path of an edit to the user's data, from a screen or a notification button. Resolves with the
 * result of `mutate` as soon as it is stored; the effects continue in the background.
 */
export async function runMutation(context, mutate) {
  const result = await context.storage.enqueueWrite(async () => {
    await ensureStateLoaded(context);
    context.notifications.dueAlerts.push(...(await recordDueAlerts(context)));
    // Must precede `mutate`, which may land the event that the deliveries derive from.
    await enqueueAlertDeliveries(context);
    const value = await mutate();
    // A backdated start or a deleted entry can make an alert overdue that was never scheduled.
    await recordDueAlerts(context).then(
      (firedAlerts) => announceAlerts(context, firedAlerts),
      context.services.logger.logError,
    );
    return value;
  });
  context.store.setState({ now: getNow(context) });

  runInBackground(context, syncNotifications(context));
  runInBackground(context, processWebhookQueue(context));
  runInBackground(context, refreshProgressIfIdle(context));
  return result;
}

/** Applies what the passage of time has changed: due alerts, notifications and webhook retries. */
export function refreshState(context) {
  context.store.setState({ now: getNow(context) });
  return runMutation(context, () => null);
}
