import { findById, removeById, upsertById } from '../../domain/collections';
import { requeueDelivery } from '../../domain/webhookDelivery';
import { buildWebhookRequest } from '../../domain/webhookRequest';
import { getTestValues } from '../../lib/webhookText';
import { getFormatter, getNow, getTimestamp, saveStateValue } from '../contextHelpers';
import { runMutation } from '../runMutation';
import { saveDelivery, saveLastStatus } from './processWebhookQueue';

/** Updates the webhook `values.id`, or else creates one. Resolves with the webhook. */
export function saveWebhook(context, values) {
  return runMutation(context, async () => {
    const { webhooks } = context.store.getState();
    const baseWebhook = findById(webhooks, values.id) ?? {
      id: context.services.random.createId(),
      lastStatus: null,
      lastSentAt: null,
    };
    const webhook = {
      ...baseWebhook,
      ...values,
      id: baseWebhook.id,
      updatedAt: getTimestamp(context),
    };
    await saveStateValue(context, 'webhooks', upsertById(webhooks, webhook));
    return webhook;
  });
}

function unlinkWebhook(coPilot, webhookId) {
  const alerts = coPilot.alerts.map((alert) => ({
    ...alert,
    webhookIds: alert.webhookIds.filter((id) => id !== webhookId),
  }));
  return { ...coPilot, alerts };
}

/** Removes the webhook first: an id that is left in an alert or a delivery is then never sent to. */
export function deleteWebhook(context, webhookId) {
  return runMutation(context, async () => {
    const { webhooks, webhookDeliveries, coPilots } = context.store.getState();
    await saveStateValue(context, 'webhooks', removeById(webhooks, webhookId));
    await saveStateValue(
      context,
      'webhookDeliveries',
      webhookDeliveries.filter((delivery) => delivery.webhookId !== webhookId),
    );
    await saveStateValue(
      context,
      'coPilots',
      coPilots.map((coPilot) => unlinkWebhook(coPilot, webhookId)),
    );
  });
}

/** Sends one request outside the queue. Resolves with `{ status }` or `{ errorCode }`. */
export async function sendTestWebhook(context, webhook) {
  const { network, httpClient, random } = context.services;
  if (!(await network.isOnline())) return { errorCode: 'offline' };
  const values = getTestValues(getFormatter(context), getNow(context));
  const result = await httpClient.sendRequest(
    buildWebhookRequest({ webhook, values, idempotencyKey: random.createId() }),
  );
  const isSavedUrl = findById(context.store.getState().webhooks, webhook.id)?.url === webhook.url;
  if (isSavedUrl) await runMutation(context, () => saveLastStatus(context, webhook.id, result));
  return result;
}

function updateFailedDelivery(context, deliveryId, getNextDelivery) {
  return runMutation(context, async () => {
    const delivery = findById(context.store.getState().webhookDeliveries, deliveryId);
    if (delivery?.state === 'failed') await saveDelivery(context, getNextDelivery(delivery));
  });
}

export const retryDelivery = (context, deliveryId) =>
  updateFailedDelivery(context, deliveryId, requeueDelivery);

export const dismissDelivery = (context, deliveryId) =>
  updateFailedDelivery(context, deliveryId, (delivery) => ({ ...delivery, state: 'dismissed' }));
