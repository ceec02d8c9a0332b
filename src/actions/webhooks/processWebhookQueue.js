import { findById, upsertById } from '../../domain/collections';
import {
  beginAttempt,
  finishAttempt,
  getDueTime,
  hasAttemptsLeft,
  isExpired,
  isQueued,
} from '../../domain/webhookDelivery';
import { buildWebhookRequest } from '../../domain/webhookRequest';
import { runInBackground } from '../backgroundTasks';
import { getNow, getTimestamp, saveStateValue } from '../contextHelpers';
import { cancelTimer, setTimer } from '../timers';
import { enqueueAlertDeliveries } from './alertDeliveries';

export function saveDelivery(context, delivery) {
  return saveStateValue(
    context,
    'webhookDeliveries',
    upsertById(context.store.getState().webhookDeliveries, delivery),
  );
}

function listWaitingDeliveries({ store, inFlightDeliveryIds }) {
  return store
    .getState()
    .webhookDeliveries.filter(
      (delivery) => isQueued(delivery) && !inFlightDeliveryIds.has(delivery.id),
    );
}

/** Runs in the write queue, so that overlapping runs cannot claim the same delivery. */
async function claimDueDeliveries(context, isOnline) {
  const now = getNow(context);
  const claims = [];
  for (const delivery of listWaitingDeliveries(context)) {
    const webhook = findById(context.store.getState().webhooks, delivery.webhookId);
    if (isExpired(delivery, now)) {
      await saveDelivery(context, { ...delivery, state: 'failed', errorCode: 'expired' });
    } else if (!hasAttemptsLeft(delivery)) {
      await saveDelivery(context, finishAttempt(delivery, { errorCode: 'timeout' }, now));
    } else if (!webhook?.url) {
      await saveDelivery(context, { ...delivery, state: 'failed', errorCode: 'url_missing' });
    } else if (isOnline && getDueTime(delivery, context.services.appState.isActive()) <= now) {
      await saveDelivery(context, beginAttempt(delivery, now));
      claims.push({ delivery, webhook });
    }
  }
  claims.forEach(({ delivery }) => context.inFlightDeliveryIds.add(delivery.id));
  return claims;
}

export function saveLastStatus(context, webhookId, { status = null }) {
  const changes = { lastStatus: status, lastSentAt: getTimestamp(context) };
  const webhooks = context.store
    .getState()
    .webhooks.map((webhook) => (webhook.id === webhookId ? { ...webhook, ...changes } : webhook));
  return saveStateValue(context, 'webhooks', webhooks);
}

async function recordResult(context, deliveryId, result) {
  const { webhookDeliveries } = context.store.getState();
  const delivery = findById(webhookDeliveries, deliveryId);
  // The webhook, or all data, was deleted while the request was in flight.
  if (!delivery) return;

  await saveDelivery(context, finishAttempt(delivery, result, getNow(context)));
  await saveLastStatus(context, delivery.webhookId, result);
}

function scheduleNextRun(context) {
  const isForeground = context.services.appState.isActive();
  const dueTimes = listWaitingDeliveries(context).map((delivery) =>
    getDueTime(delivery, isForeground),
  );
  cancelTimer(context, 'webhookQueue');
  if (dueTimes.length === 0) return;
  setTimer(context, { name: 'webhookQueue', dueAt: Math.min(...dueTimes) }, () =>
    runInBackground(context, processWebhookQueue(context)),
  );
}

async function sendDelivery(context, { delivery, webhook }) {
  try {
    const request = buildWebhookRequest({
      webhook,
      values: delivery.values,
      idempotencyKey: delivery.id,
    });
    const result = await context.services.httpClient.sendRequest(request);
    await context.storage.enqueueWrite(() => recordResult(context, delivery.id, result));
  } finally {
    context.inFlightDeliveryIds.delete(delivery.id);
  }
  scheduleNextRun(context);
}

/** Sends every due delivery in parallel. No request holds the write queue. */
export async function processWebhookQueue(context) {
  const { storage, services } = context;
  await storage.enqueueWrite(() => enqueueAlertDeliveries(context));
  if (listWaitingDeliveries(context).length === 0) return;

  const isOnline = await services.network.isOnline();
  const claims = await storage.enqueueWrite(() => claimDueDeliveries(context, isOnline));
  // While offline, the reconnection starts the next run.
  if (isOnline) scheduleNextRun(context);
  await Promise.all(claims.map((claim) => sendDelivery(context, claim)));
}
