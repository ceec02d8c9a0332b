import { findById } from './collections';
import { createTimestamp, MS_PER_MINUTE } from './dates';
import { filterByType, findLatestEntry, sumGrams } from './entries';
import { getInactiveTime } from './events';
import { EPSILON, roundHalfUp } from './numbers';
import { calculateConsumedUnits, calculatePace, getPaceStatus, isRecordOverLimit } from './pace';

export function isLimitAlert({ kind }) {
  return kind === 'near_limit' || kind === 'over_limit';
}

function listUnfiredAlerts(event) {
  return event.coPilotSnapshot.alerts.filter(
    (alert) => alert.enabled && !event.firedAlertIds.includes(alert.id),
  );
}

function isLimitConditionMet(alert, record) {
  if (alert.kind === 'over_limit') return isRecordOverLimit(record);
  const thresholdUnits = (record.event.coPilotSnapshot.limitUnits * alert.thresholdValue) / 100;
  return roundHalfUp(calculateConsumedUnits(record)) + EPSILON >= thresholdUnits;
}

function getDueTime(alert, { event, entries }) {
  // The kinds 'water' and 'food' are also entry types; 'time' matches no entry.
  const countFrom = findLatestEntry(filterByType(entries, alert.kind))?.at ?? event.startedAt;
  return new Date(Date.parse(countFrom) + alert.thresholdValue * MS_PER_MINUTE);
}

/**
 * Returns the unfired water, food and time alerts as `{ alert, dueTime }[]`. Water and food alerts
 * lapse when the event becomes inactive; a time alert is a check-in and does not.
 */
export function listPendingTimedAlerts(record) {
  const inactiveTime = getInactiveTime(record);
  return listUnfiredAlerts(record.event)
    .filter((alert) => !isLimitAlert(alert))
    .map((alert) => ({ alert, dueTime: getDueTime(alert, record) }))
    .filter(({ alert, dueTime }) => alert.kind === 'time' || dueTime <= inactiveTime);
}

/** Captures the alert and the figures at `firedTime`, so that a later message states them. */
function createFiredAlert(alert, record, { firedTime, holdUntil = null }) {
  return {
    id: `${record.event.id}_${alert.id}_${firedTime.getTime()}`,
    alert,
    firedAt: createTimestamp(firedTime),
    holdUntil,
    consumedGrams: sumGrams(record.entries),
    status: getPaceStatus(calculatePace({ ...record, now: firedTime })),
  };
}

export function fireDueTimedAlerts(record, now) {
  return listPendingTimedAlerts(record)
    .filter(({ dueTime }) => dueTime <= now)
    .map(({ alert, dueTime }) => createFiredAlert(alert, record, { firedTime: dueTime }));
}

/** `cause` is `{ firedTime, holdUntil }`; webhooks wait for the `holdUntil` timestamp. */
export function fireLimitAlerts(record, cause) {
  if (record.event.state !== 'active') return [];
  return listUnfiredAlerts(record.event)
    .filter((alert) => isLimitAlert(alert) && isLimitConditionMet(alert, record))
    .map((alert) => createFiredAlert(alert, record, cause));
}

/** Returns the fired limit alerts whose condition no longer holds for `record.entries`. */
export function listRevertibleAlerts(record) {
  return record.event.firedAlerts.filter(
    ({ alert }) => isLimitAlert(alert) && !isLimitConditionMet(alert, record),
  );
}

function setFiredAlerts(record, firedAlerts) {
  const firedAlertIds = firedAlerts.map(({ alert }) => alert.id);
  return { ...record, event: { ...record.event, firedAlerts, firedAlertIds } };
}

export function addFiredAlerts(record, firedAlerts) {
  return setFiredAlerts(record, [...record.event.firedAlerts, ...firedAlerts]);
}

export function removeFiredAlerts(record, firedAlerts) {
  return setFiredAlerts(
    record,
    record.event.firedAlerts.filter(({ id }) => !findById(firedAlerts, id)),
  );
}
