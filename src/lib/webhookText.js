import { getLimitGrams } from '../domain/pace';
import { isQueued, isSuccessStatus } from '../domain/webhookDelivery';
import { getAlertMessage } from './alertText';

export const WEBHOOK_CAVEAT =
  'A water, food or time alert’s message leaves when the app next runs, which can be later. Webhooks are not an emergency service.';

const STATUS_VALUES = { green: 'green', yellow: 'yellow', red: 'red', overLimit: 'over the limit' };

const ERROR_DESCRIPTIONS = {
  offline: 'Your phone is offline, so nothing was sent.',
  timeout: 'There was no answer within 10 seconds.',
  unreachable: 'The service couldn’t be reached. Check the URL and your connection.',
  expired: 'It was over 12 hours old, so it wasn’t sent.',
  url_missing: 'This webhook has no URL yet.',
};

/** Returns the placeholder values. Built-in wording for a contact is always neutral. */
export function getPlaceholderValues({ alert, firedAt, consumedGrams, status }, event, formatter) {
  return {
    message: getAlertMessage(alert, 'neutral'),
    event: event.title,
    units: formatter.formatAmount(consumedGrams),
    limit: formatter.formatPlanAmount(getLimitGrams(event.coPilotSnapshot)),
    status: STATUS_VALUES[status],
    time: formatter.formatTime(firedAt),
  };
}

export function getTestValues(formatter, now) {
  const firedAlert = {
    alert: { message: 'This is a test from Purrpace. All is well.' },
    firedAt: now,
    consumedGrams: 0,
    status: 'green',
  };
  const event = { title: 'Test event', coPilotSnapshot: { limitUnits: 8, gramsPerUnit: 8 } };
  return getPlaceholderValues(firedAlert, event, formatter);
}

/** Explains the result of a request in everyday words. */
export function describeResult({ status, errorCode }) {
  if (errorCode) return ERROR_DESCRIPTIONS[errorCode];
  if (isSuccessStatus(status)) {
    return `The service accepted it (${status}). Check that it shows up there.`;
  }
  if (status < 400) {
    return `The URL points somewhere else (${status}). Use the address it leads to.`;
  }
  if (status === 401 || status === 403) {
    return `The service refused it (${status}). Copy the URL again.`;
  }
  if (status === 404 || status === 410) {
    return `The service doesn’t know that URL (${status}). Copy it again.`;
  }
  if (status === 429) return `The service has had too many messages (${status}). Wait a little.`;
  if (status < 500) {
    return `The service didn’t understand the message (${status}). Check the template.`;
  }
  return `The service is having trouble (${status}).`;
}

/** Returns `{ label, tone }` for a status pill. */
export function getDeliveryStatus(delivery) {
  if (isQueued(delivery)) return { label: 'queued', tone: 'yellow' };
  if (delivery.state === 'sent') return { label: String(delivery.status), tone: 'green' };
  return { label: delivery.status ? `failed (${delivery.status})` : 'failed', tone: 'red' };
}

export function getWebhookStatus(webhook, deliveries) {
  if (!webhook.url) return { label: 'needs its URL', tone: 'yellow' };
  const ownDeliveries = deliveries.filter(({ webhookId }) => webhookId === webhook.id);
  const delivery = ownDeliveries.find(isQueued) ?? ownDeliveries.at(-1);
  if (delivery) return getDeliveryStatus(delivery);
  return { label: String(webhook.lastStatus ?? 'no alerts yet'), tone: 'neutral' };
}
