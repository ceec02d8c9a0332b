import { findById } from './collections';
import { MS_PER_MINUTE } from './dates';
import { filterByType, sortEntries } from './entries';
import { getInactiveTime } from './events';
import { calculateGreenTime, calculatePace } from './pace';
import { INTERVAL_MIN_RANGE } from './schemas/coPilot';

export function findPresets(presets, presetIds) {
  return presetIds.map((id) => findById(presets, id)).filter(Boolean);
}

/** Every reminder is a drink reminder except one whose buttons are all water or food. */
function isDrinkReminder(reminder, presets) {
  const buttonPresets = findPresets(presets, reminder.quickPresetIds);
  return buttonPresets.length === 0 || buttonPresets.some(({ kind }) => kind === 'drink');
}

/**
 * Returns one `{ startMs, greenMs, extraMinutes }` per drink. A drink that leaves the light red sets
 * `extraMinutes`, which then applies, also through yellow, until `greenMs`.
 */
function listAdjustmentPeriods({ event, entries }) {
  const drinks = sortEntries(filterByType(entries, 'drink'));
  const periods = [];
  drinks.forEach((drink, index) => {
    const startMs = Date.parse(drink.at);
    const recordAtDrink = { event, entries: drinks.slice(0, index + 1) };
    const pace = calculatePace({ ...recordAtDrink, now: startMs });
    const previousPeriod = periods.at(-1);
    const carriedMinutes = previousPeriod?.greenMs > startMs ? previousPeriod.extraMinutes : 0;
    periods.push({
      startMs,
      greenMs: calculateGreenTime(recordAtDrink).getTime(),
      extraMinutes: Math.max(carriedMinutes, pace.color === 'red' ? pace.minutesToGreen : 0),
    });
  });
  return periods;
}

function calculateDueMs({ intervalMin }, previousMs, { startMs, greenMs, extraMinutes }) {
  const adjustedIntervalMin = Math.min(INTERVAL_MIN_RANGE.max, intervalMin + extraMinutes);
  const regularDueMs = previousMs + intervalMin * MS_PER_MINUTE;
  const adjustedDueMs = Math.min(previousMs + adjustedIntervalMin * MS_PER_MINUTE, greenMs);
  return Math.max(regularDueMs, adjustedDueMs, startMs);
}

/**
 * Returns every delivery time of `reminder`, past and future, in epoch milliseconds. No JavaScript
 * runs at a delivery, so earlier deliveries are derived from the entries rather than recorded.
 */
export function listReminderTimes({ reminder, record, presets }) {
  const startMs = Date.parse(record.event.reminderStartAt);
  const inactiveMs = getInactiveTime(record).getTime();
  const isAdjusted = record.event.coPilotSnapshot.autoAdjust && isDrinkReminder(reminder, presets);
  const periods = [
    { startMs, greenMs: startMs, extraMinutes: 0 },
    ...(isAdjusted ? listAdjustmentPeriods(record) : []),
  ];

  const deliveryTimes = [];
  periods.forEach((period, index) => {
    const endMs = periods[index + 1]?.startMs ?? Infinity;
    let dueMs = calculateDueMs(reminder, deliveryTimes.at(-1) ?? startMs, period);
    while (dueMs <= endMs && dueMs < inactiveMs) {
      deliveryTimes.push(dueMs);
      dueMs = calculateDueMs(reminder, dueMs, period);
    }
  });
  return deliveryTimes;
}
