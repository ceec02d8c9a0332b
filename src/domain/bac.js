import { MS_PER_HOUR } from './dates';
import { filterByType, sortEntries } from './entries';

const ELIMINATION_PERCENT_PER_HOUR = 0.015;

export function isBacEnabled({ labBacOn, bodyWeightKg, bodyWaterR }) {
  return labBacOn && bodyWeightKg !== null && bodyWaterR !== null;
}

function calculateRemainingPercent({ timeMs, percent }, laterTimeMs) {
  return Math.max(
    0,
    percent - (ELIMINATION_PERCENT_PER_HOUR * (laterTimeMs - timeMs)) / MS_PER_HOUR,
  );
}

/**
 * Returns the Widmark curve as `{ timeMs, percent }[]`, from the first drink since the estimate was
 * last zero until `now`. It is empty when the estimate is zero at `now`.
 */
export function listBacPoints({ entries, bodyWeightKg, bodyWaterR, now }) {
  const drinks = sortEntries(filterByType(entries, 'drink')).filter(
    ({ at }) => Date.parse(at) <= now,
  );
  let points = [];
  for (const drink of drinks) {
    const timeMs = Date.parse(drink.at);
    const percent = points.length > 0 ? calculateRemainingPercent(points.at(-1), timeMs) : 0;
    const addedPercent = (drink.grams / (bodyWeightKg * 1000 * bodyWaterR)) * 100;
    if (percent === 0) points = [];
    points.push({ timeMs, percent }, { timeMs, percent: percent + addedPercent });
  }
  const percent = points.length > 0 ? calculateRemainingPercent(points.at(-1), now) : 0;
  return percent > 0 ? [...points, { timeMs: now.getTime(), percent }] : [];
}

/** Takes `{ entries, bodyWeightKg, bodyWaterR, now }` and returns percent. */
export function estimateBac(input) {
  return listBacPoints(input).at(-1)?.percent ?? 0;
}
