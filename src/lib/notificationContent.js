// Builds notifications for the Notifier and the in-app banner.
// `state` is `{ record, presets, settings, formatter, now }`; `record` is null without an event.
import { isLimitAlert } from '../domain/alerts';
import { getEventTone } from '../domain/coPilots';
import { calculateGreenTime, calculatePace } from '../domain/pace';
import { ALERT_LABELS, getAlertMessage } from './alertText';
import { describeTotalOfLimit } from './eventText';
import { PACE_STATUS_LABELS } from './labels';
import {
  createEndEventButton,
  createHydrationButton,
  createKindButton,
  createUndoButton,
  listLikelyButtons,
  listReminderButtons,
} from './notificationButtons';

function describeLight(pace, { record, formatter }) {
  if (pace.isOverLimit) return PACE_STATUS_LABELS.overLimit;
  if (pace.color === 'green') return 'Green, on pace';
  return `${PACE_STATUS_LABELS[pace.color]}, green at ${formatter.formatTime(calculateGreenTime(record))}`;
}

function describeTotal({ record, formatter }) {
  return `${describeTotalOfLimit(record, formatter)} so far.`;
}

const CONTENT_BUILDERS = {
  reminder: ({ source: reminder, pace }, state) => ({
    title: describeLight(pace, state),
    body: reminder.text || describeTotal(state),
    photoUri: reminder.imageUri,
    buttons: listReminderButtons(reminder, state.presets),
  }),
  alert: ({ source: alert, pace }, state) => {
    const { title } = ALERT_LABELS[alert.kind];
    const hasOwnButton = alert.kind === 'water' || alert.kind === 'food';
    return {
      title: isLimitAlert(alert) ? title : `${title}. ${describeLight(pace, state)}`,
      body: getAlertMessage(alert, getEventTone(state.record.event, state.settings)),
      buttons: hasOwnButton ? [createKindButton(alert.kind, state)] : [],
    };
  },
  backOnPace: ({ pace }, state) => ({
    title: 'Back on pace',
    body: `${PACE_STATUS_LABELS[pace.color]} again. ${describeTotal(state)}`,
    buttons: listLikelyButtons(state),
  }),
  plannedEnd: ({ pace }, state) => ({
    title: `Time to land? ${describeLight(pace, state)}`,
    body: `You planned to finish about now. ${describeTotal(state)}`,
    buttons: [
      createEndEventButton(state.record.event, { atLastActivity: false }),
      createKindButton('water', state),
    ],
  }),
  stillOut: (_, { record }) => ({
    title: 'Still out?',
    body: `It’s been quiet at “${record.event.title}”, so reminders have stopped.`,
    buttons: [createEndEventButton(record.event, { atLastActivity: true })],
  }),
  hydration: (_, state) => ({
    title: 'Time for some water',
    body: 'One tap adds a glass to today’s total.',
    buttons: [createHydrationButton(state)],
  }),
};

function createNotification(fields) {
  return { deliverAt: null, isSilent: false, photoUri: null, ...fields };
}

export const getScheduledId = (sourceId, deliverAt) => `${sourceId}_${deliverAt}`;

/** `item` comes from `buildNotificationSchedule`. */
export function createScheduledNotification(item, state) {
  const { kind, source, deliverAt, isSilent } = item;
  const sourceId = source?.id ?? kind;
  return createNotification({
    id: getScheduledId(sourceId, deliverAt),
    sourceId,
    kind,
    deliverAt,
    isSilent,
    ...CONTENT_BUILDERS[kind](item, state),
  });
}

/** When one drink crosses both thresholds, only the over-limit alert is shown. */
export function createAlertNotifications(firedAlerts, state) {
  const overLimitAlerts = firedAlerts.filter(({ alert }) => alert.kind === 'over_limit');
  return (overLimitAlerts.length > 0 ? overLimitAlerts : firedAlerts).map(({ id, alert }) => {
    const pace = calculatePace({ ...state.record, now: state.now });
    return createNotification({
      id,
      sourceId: isLimitAlert(alert) ? 'limit' : alert.id,
      kind: 'alert',
      ...CONTENT_BUILDERS.alert({ source: alert, pace }, state),
    });
  });
}

/** The silent notification that keeps the next entry one tap away. */
export function createStatusNotification({ id, headline, entry, canUndo }, state) {
  const { now } = state;
  const record = entry?.eventId === null ? null : state.record;
  const logButtons = record ? listLikelyButtons(state) : [createHydrationButton(state)];
  return createNotification({
    id,
    kind: 'status',
    isSilent: true,
    title: record
      ? `${headline ?? record.event.title}. ${describeLight(calculatePace({ ...record, now }), state)}`
      : headline,
    body: record ? describeTotal(state) : 'Your history is up to date.',
    // An iOS banner shows two buttons, so Undo takes the second position.
    buttons: canUndo
      ? [logButtons[0], createUndoButton(entry), ...logButtons.slice(1, 2)]
      : logButtons,
  });
}

/** Offers the same `button` again after its tap could not be stored. */
export function createFailureNotification({ id, button, userMessage }) {
  return createNotification({
    id,
    kind: 'failure',
    title: `“${button.label}” didn’t go through`,
    body: userMessage,
    buttons: [button],
  });
}
