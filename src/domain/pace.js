import { sumBy } from './collections';
import { getMinutesSince, MS_PER_MINUTE } from './dates';
import { filterByType, sortEntries, sumGrams } from './entries';
import { clampNumber, EPSILON, roundHalfUp } from './numbers';

const YELLOW_BAND_UNITS = 1;

export function getLimitGrams(coPilot) {
  return coPilot.limitUnits * coPilot.gramsPerUnit;
}

export function calculateAllowedUnits(coPilot, elapsedMinutes) {
  return coPilot.startAllowanceUnits + (coPilot.paceUnitsPerHour * elapsedMinutes) / 60;
}

/** Returns the elapsed minutes at which `units` become allowed; negative within the allowance. */
export function calculateMinutesToAllow(coPilot, units) {
  return ((units - EPSILON - coPilot.startAllowanceUnits) / coPilot.paceUnitsPerHour) * 60;
}

export function calculateConsumedUnits({ event, entries }) {
  return sumGrams(entries) / event.coPilotSnapshot.gramsPerUnit;
}

/** Compares the total as displayed (one decimal), so that "5.0 of 5" is never over the limit. */
function exceedsLimit(coPilot, consumedUnits) {
  return roundHalfUp(consumedUnits) > coPilot.limitUnits;
}

export function isRecordOverLimit(record) {
  return exceedsLimit(record.event.coPilotSnapshot, calculateConsumedUnits(record));
}

function getPaceColor(coPilot, consumedUnits, elapsedMinutes) {
  if (elapsedMinutes >= calculateMinutesToAllow(coPilot, consumedUnits)) return 'green';
  const yellowMinutes = calculateMinutesToAllow(coPilot, consumedUnits - YELLOW_BAND_UNITS);
  return elapsedMinutes >= yellowMinutes ? 'yellow' : 'red';
}

/** Counts every entry, also one timed after `now`, because the phone's clock can move back. */
export function calculatePace({ event, entries, now }) {
  const coPilot = event.coPilotSnapshot;
  const elapsedMinutes = getMinutesSince(event.startedAt, now);
  const consumedUnits = calculateConsumedUnits({ event, entries });
  const greenMinutes = calculateMinutesToAllow(coPilot, consumedUnits);
  return {
    color: getPaceColor(coPilot, consumedUnits, elapsedMinutes),
    consumedUnits,
    allowedUnits: calculateAllowedUnits(coPilot, elapsedMinutes),
    minutesToGreen: Math.max(0, Math.ceil(greenMinutes - elapsedMinutes)),
    isOverLimit: exceedsLimit(coPilot, consumedUnits),
  };
}

/** Returns the status to display: 'overLimit' replaces the colour. */
export function getPaceStatus(pace) {
  return pace.isOverLimit ? 'overLimit' : pace.color;
}

/** Returns the first whole clock minute at which the light is green, as a Date. */
export function calculateGreenTime({ event, entries }) {
  const consumedUnits = calculateConsumedUnits({ event, entries });
  const greenMinutes = Math.max(0, calculateMinutesToAllow(event.coPilotSnapshot, consumedUnits));
  const greenMs = Date.parse(event.startedAt) + Math.ceil(greenMinutes * MS_PER_MINUTE);
  return new Date(Math.ceil(greenMs / MS_PER_MINUTE) * MS_PER_MINUTE);
}

/** Returns the wait until a further drink of `grams` would leave the light green. */
export function calculateDrinkWait({ event, entries, now, grams }) {
  const pace = calculatePace({ event, entries: [...entries, { type: 'drink', grams }], now });
  return { waitMinutes: pace.minutesToGreen, isOverLimit: pace.isOverLimit };
}

/** Returns the running total at the start and after each drink: `{ elapsedMinutes, units }[]`. */
export function listConsumptionSteps({ event, entries }) {
  const steps = [{ elapsedMinutes: 0, units: 0 }];
  for (const drink of sortEntries(filterByType(entries, 'drink'))) {
    steps.push({
      elapsedMinutes: getMinutesSince(event.startedAt, Date.parse(drink.at)),
      units: steps.at(-1).units + drink.grams / event.coPilotSnapshot.gramsPerUnit,
    });
  }
  return steps;
}

function splitStepByColor(coPilot, { elapsedMinutes: startMinutes, units }, endMinutes) {
  if (exceedsLimit(coPilot, units)) return [{ color: 'red', minutes: endMinutes - startMinutes }];
  const [yellowMinutes, greenMinutes] = [units - YELLOW_BAND_UNITS, units].map((thresholdUnits) =>
    clampNumber(calculateMinutesToAllow(coPilot, thresholdUnits), startMinutes, endMinutes),
  );
  return [
    { color: 'red', minutes: yellowMinutes - startMinutes },
    { color: 'yellow', minutes: greenMinutes - yellowMinutes },
    { color: 'green', minutes: endMinutes - greenMinutes },
  ];
}

/** Returns a landed event's colours in order as `{ color, minutes }[]`. Over the limit is red. */
export function listPaceSegments({ event, entries }) {
  if (!event.endedAt) return [];
  const durationMinutes = getMinutesSince(event.startedAt, Date.parse(event.endedAt));
  const parts = listConsumptionSteps({ event, entries }).flatMap((step, index, steps) =>
    splitStepByColor(
      event.coPilotSnapshot,
      step,
      steps[index + 1]?.elapsedMinutes ?? durationMinutes,
    ),
  );

  const segments = [];
  for (const part of parts.filter(({ minutes }) => minutes > 0)) {
    if (segments.at(-1)?.color === part.color) segments.at(-1).minutes += part.minutes;
    else segments.push(part);
  }
  return segments;
}

/** Returns the green ratio (0-1) of `segments` from any number of events; null without any. */
export function calculateGreenRatio(segments) {
  if (segments.length === 0) return null;
  const greenMinutes = sumBy(segments, ({ color, minutes }) => (color === 'green' ? minutes : 0));
  return greenMinutes / sumBy(segments, ({ minutes }) => minutes);
}

export function calculatePaceCompliance({ event, entries }) {
  return calculateGreenRatio(listPaceSegments({ event, entries }));
}
