// These functions run in the write queue.
import { findById } from '../../domain/collections';
import { createDelivery, pruneDeliveries } from '../../domain/webhookDelivery';
import { getPlaceholderValues } from '../../lib/webhookText';
import { getFormatter, saveStateValue } from '../contextHelpers';

function listMissingDeliveries(context, event) {
  const { webhooks, webhookDeliveries } = context.store.getState();
  return event.firedAlerts
    .flatMap((firedAlert) =>
      firedAlert.alert.webhookIds
        .filter((webhookId) => findById(webhooks, webhookId))
        .map((webhookId) => {
          const values = getPlaceholderValues(firedAlert, event, getFormatter(context));
          return createDelivery({ eventId: event.id, firedAlert, webhookId, values });
        }),
    )
    .filter(({ id }) => !findById(webhookDeliveries, id));
}

/** Derives deliveries from the active event's fired alerts. Repeating it adds nothing. */
export async function enqueueAlertDeliveries(context) {
  const { activeRecord, webhookDeliveries } = context.store.getState();
  const missingDeliveries = activeRecord ? listMissingDeliveries(context, activeRecord.event) : [];
  if (missingDeliveries.length === 0) return;
  const keptDeliveries = pruneDeliveries(webhookDeliveries, activeRecord.event.id);
  await saveStateValue(context, 'webhookDeliveries', [...keptDeliveries, ...missingDeliveries]);
}

/** Cancels the deliveries of the `firedAlerts` for which nothing was sent, and returns those alerts. */
export async function cancelUnsentDeliveries(context, firedAlerts) {
  const { webhookDeliveries } = context.store.getState();
  const unsentAlerts = firedAlerts.filter(({ id }) =>
    webhookDeliveries.every(
      (delivery) => delivery.firedAlertId !== id || delivery.attemptCount === 0,
    ),
  );
  const keptDeliveries = webhookDeliveries.filter(
    ({ firedAlertId }) => !findById(unsentAlerts, firedAlertId),
  );
  if (keptDeliveries.length < webhookDeliveries.length) {
    await saveStateValue(context, 'webhookDeliveries', keptDeliveries);
  }
  return unsentAlerts;
}
