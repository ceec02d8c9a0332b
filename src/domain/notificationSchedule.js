import { listPendingTimedAlerts } from './alerts';
import { MS_PER_MINUTE } from './dates';
import { getInactiveTime } from './events';
import { listHydrationReminderTimes } from './hydration';
import { calculateGreenTime, calculatePace } from './pace';
import { listReminderTimes } from './reminders';

// iOS keeps 64 pending notifications and drops the rest.
const MAX_PENDING_COUNT = 50;

const compareDeliveryTimes = (first, second) => first.deliverAt - second.deliverAt;

function listOneOffItems(record, now) {
  const { event } = record;
  const items = listPendingTimedAlerts(record).map(({ alert, dueTime }) => ({
    kind: 'alert',
    source: alert,
    deliverAt: dueTime.getTime(),
  }));
  if (event.plannedEndAt) {
    items.push({ kind: 'plannedEnd', deliverAt: Date.parse(event.plannedEndAt) });
  }

  const pace = calculatePace({ ...record, now });
  const greenTime = calculateGreenTime(record);
  const inactiveTime = getInactiveTime(record);
  // The light turns green up to a minute before `greenTime`, so the last minute is checked too.
  const wasAhead = calculatePace({ ...record, now: now - MS_PER_MINUTE }).color !== 'green';
  if (
    event.coPilotSnapshot.backOnPaceEnabled &&
    wasAhead &&
    !pace.isOverLimit &&
    greenTime < inactiveTime
  ) {
    items.push({ kind: 'backOnPace', deliverAt: greenTime.getTime() });
  }
  return [...items, { kind: 'stillOut', deliverAt: inactiveTime.getTime() }];
}

function listReminderItems(record, presets) {
  return record.event.coPilotSnapshot.reminders
    .filter((reminder) => reminder.enabled)
    .flatMap((reminder) =>
      listReminderTimes({ reminder, record, presets }).map((deliverAt) => ({
        kind: 'reminder',
        source: reminder,
        deliverAt,
      })),
    )
    .sort(compareDeliveryTimes);
}

/** An active event has its own water alert, so these start once it is inactive. */
function listHydrationItems({ record, settings, now }) {
  const startMs = record ? getInactiveTime(record).getTime() : 0;
  return listHydrationReminderTimes(settings.hydrationReminders, now)
    .filter((deliverAt) => deliverAt > startMs)
    .map((deliverAt) => ({ kind: 'hydration', deliverAt }));
}

/** Leaves one sound per minute, on the first of `items` due in it. */
function assignSounds(items) {
  const minutesWithSound = new Set();
  return items.map((item) => {
    const minute = Math.floor(item.deliverAt / MS_PER_MINUTE);
    const isSilent = item.kind === 'stillOut' || minutesWithSound.has(minute);
    if (!isSilent) minutesWithSound.add(minute);
    return { ...item, isSilent };
  });
}

/**
 * Returns the future notifications as `{ kind, source, deliverAt, isSilent, pace }[]`, earliest
 * first. `pace` is the light at `deliverAt`. `record` is the active event's, or null.
 */
export function buildNotificationSchedule({ record, presets, settings, now }) {
  const itemsByPriority = [
    ...(record ? [...listOneOffItems(record, now), ...listReminderItems(record, presets)] : []),
    ...listHydrationItems({ record, settings, now }),
  ];
  const futureItems = itemsByPriority.filter(({ deliverAt }) => deliverAt > now);
  return assignSounds(futureItems.slice(0, MAX_PENDING_COUNT))
    .map((item) => ({
      ...item,
      pace: record && calculatePace({ ...record, now: new Date(item.deliverAt) }),
    }))
    .sort(compareDeliveryTimes);
}
