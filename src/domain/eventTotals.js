import { sumBy } from './collections';
import { calculateGreenRatio } from './pace';

const meetsMinimumDuration = (event) => event.durationMinutes >= 60;

/** Each total counts the event summaries that match its predicate. */
const PREDICATES = {
  withinLimitCount: (event) => event.isWithinLimit,
  correctGuessCount: (event) => event.isGuessCorrect,
  onTimeCount: (event) => event.isOnTime,
  allGreenCount: (event) =>
    meetsMinimumDuration(event) && calculateGreenRatio(event.segments) === 1,
  alcoholFreeCount: (event) => meetsMinimumDuration(event) && event.isAlcoholFree,
  matchedWaterCount: (event) => event.waterCount >= Math.max(1, event.drinkCount),
  threeWatersCount: (event) => event.waterCount >= 3,
  withFoodCount: (event) => event.foodCount > 0,
  ratedCount: ({ ratings }) => Boolean(ratings.fun && ratings.company && ratings.venue),
  morningRatedCount: ({ ratings }) => ratings.nextMorning !== null,
  withNotesCount: (event) => event.hasNotes,
};

function mapTotals(getValue) {
  return Object.fromEntries(Object.keys(PREDICATES).map((name) => [name, getValue(name)]));
}

export function countEventTotals(eventSummaries) {
  return mapTotals((name) => eventSummaries.filter(PREDICATES[name]).length);
}

export function sumEventTotals(totalsList) {
  return mapTotals((name) => sumBy(totalsList, (totals) => totals[name]));
}
