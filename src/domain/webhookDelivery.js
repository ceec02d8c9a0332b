import { createTimestamp, MS_PER_HOUR, MS_PER_MINUTE } from './dates';

const RETRY_GAP_MINUTES = [1, 5, 15];
const MAX_AGE_MS = 12 * MS_PER_HOUR;
const MAX_FINISHED_COUNT = 10;

export function createDelivery({ eventId, firedAlert, webhookId, values }) {
  return {
    id: `${firedAlert.id}_${webhookId}`,
    eventId,
    firedAlertId: firedAlert.id,
    webhookId,
    values,
    firedAt: firedAlert.firedAt,
    holdUntil: firedAlert.holdUntil,
    state: 'queued',
    attemptCount: 0,
    nextAttemptAt: null,
    status: null,
    errorCode: null,
  };
}

export const isQueued = (delivery) => delivery.state === 'queued';

export const isUndelivered = (delivery) => isQueued(delivery) || delivery.state === 'failed';

export const isSuccessStatus = (status) => status >= 200 && status < 300;

export const hasAttemptsLeft = (delivery) => delivery.attemptCount <= RETRY_GAP_MINUTES.length;

export const isExpired = (delivery, now) => now - Date.parse(delivery.firedAt) > MAX_AGE_MS;

/** Returns epoch milliseconds. The undo hold applies only while the app is in the foreground. */
export function getDueTime({ holdUntil, nextAttemptAt }, isForeground) {
  const timestamp = nextAttemptAt ?? (isForeground ? holdUntil : null);
  return timestamp ? Date.parse(timestamp) : 0;
}

/** Stored before the request leaves: after an interruption, the attempt counts as failed. */
export function beginAttempt(delivery, now) {
  const gapMinutes = RETRY_GAP_MINUTES[delivery.attemptCount] ?? RETRY_GAP_MINUTES.at(-1);
  return {
    ...delivery,
    attemptCount: delivery.attemptCount + 1,
    nextAttemptAt: createTimestamp(now.getTime() + gapMinutes * MS_PER_MINUTE),
  };
}

/** `retryAfter` is a number of seconds or an HTTP date. An absent or invalid header gives 0. */
function parseRetryAfterMs(retryAfter, now) {
  const delayMs = /^\d+(\.\d+)?$/.test(retryAfter)
    ? retryAfter * 1000
    : Date.parse(retryAfter) - now;
  return Math.min(delayMs || 0, MAX_AGE_MS);
}

export function finishAttempt(delivery, { status = null, errorCode = null, retryAfter }, now) {
  const attempted = { ...delivery, status, errorCode };
  if (isSuccessStatus(status)) return { ...attempted, state: 'sent' };

  const gapMinutes = RETRY_GAP_MINUTES[delivery.attemptCount - 1];
  if (gapMinutes === undefined) return { ...attempted, state: 'failed' };
  const delayMs = Math.max(gapMinutes * MS_PER_MINUTE, parseRetryAfterMs(retryAfter, now));
  return { ...attempted, nextAttemptAt: createTimestamp(now.getTime() + delayMs) };
}

export function requeueDelivery(delivery) {
  return {
    ...delivery,
    state: 'queued',
    attemptCount: 0,
    holdUntil: null,
    nextAttemptAt: null,
    status: null,
    errorCode: null,
  };
}

/** Keeps all deliveries of the active event, since a missing one would be derived and sent again. */
export function pruneDeliveries(deliveries, activeEventId) {
  const finishedDeliveries = deliveries.filter(
    (delivery) => !isQueued(delivery) && delivery.eventId !== activeEventId,
  );
  const obsoleteDeliveries = finishedDeliveries.slice(0, -MAX_FINISHED_COUNT);
  return deliveries.filter((delivery) => !obsoleteDeliveries.includes(delivery));
}
