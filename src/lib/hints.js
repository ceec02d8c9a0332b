import { getMinutesSince } from '../domain/dates';
import { filterByType, findLatestAlcoholicDrink, sortEntries } from '../domain/entries';
import { isEventInactive } from '../domain/events';
import { calculatePace } from '../domain/pace';
import { HINT_LINES } from './hintLines';
import { formatDuration } from './text';

const ROTATION_MINUTES = 20;
const NEAR_LIMIT_RATIO = 0.8;
const MAX_DRINKS_WITHOUT_WATER = 2;

const MOODS = {
  start: 'happy',
  green: 'happy',
  needsWater: 'attentive',
  nearLimit: 'attentive',
  pastPlannedEnd: 'attentive',
  yellow: 'attentive',
  red: 'concerned',
  overLimit: 'concerned',
  inactive: 'asleep',
};

function countDrinksSinceWater(entries) {
  const sortedEntries = sortEntries(entries);
  const lastWaterIndex = sortedEntries.findLastIndex(({ type }) => type === 'water');
  return filterByType(sortedEntries.slice(lastWaterIndex + 1), 'drink').length;
}

function getSituation({ event, entries, now }, pace) {
  if (isEventInactive({ event, entries, now })) return 'inactive';
  if (pace.isOverLimit) return 'overLimit';
  if (pace.color !== 'green') return pace.color;
  if (event.plannedEndAt && now >= Date.parse(event.plannedEndAt)) return 'pastPlannedEnd';
  if (pace.consumedUnits >= event.coPilotSnapshot.limitUnits * NEAR_LIMIT_RATIO) return 'nearLimit';
  if (countDrinksSinceWater(entries) >= MAX_DRINKS_WITHOUT_WATER) return 'needsWater';
  return findLatestAlcoholicDrink(entries) ? 'green' : 'start';
}

/** Returns the cat's `{ mood, text }`. The line changes with each entry and as time passes. */
export function getHint({ event, entries, now, tone }) {
  const pace = calculatePace({ event, entries, now });
  const situation = getSituation({ event, entries, now }, pace);
  const lines = HINT_LINES[tone][situation];
  const lineIndex =
    (entries.length + Math.floor(getMinutesSince(event.startedAt, now) / ROTATION_MINUTES)) %
    lines.length;
  return {
    mood: MOODS[situation],
    text: lines[lineIndex].replace('{wait}', formatDuration(pace.minutesToGreen)),
  };
}
