import { isAlcoholic } from './alcohol';
import { getCalendarDate, getDrinkingDate, getMinutesSince, getMonth } from './dates';
import { filterByType, sumGrams } from './entries';
import { isGuessCorrect } from './events';
import { isRecordOverLimit, listPaceSegments } from './pace';

const ON_TIME_TOLERANCE_MINUTES = 15;

/** Requires a landed event. */
export function summarizeEvent(record) {
  const { event, entries } = record;
  return {
    id: event.id,
    title: event.title,
    date: getDrinkingDate(event.startedAt),
    startedAt: event.startedAt,
    endedAt: event.endedAt,
    durationMinutes: getMinutesSince(event.startedAt, Date.parse(event.endedAt)),
    grams: sumGrams(entries),
    drinkCount: filterByType(entries, 'drink').length,
    waterCount: filterByType(entries, 'water').length,
    foodCount: filterByType(entries, 'food').length,
    isWithinLimit: !isRecordOverLimit(record),
    isGuessCorrect: isGuessCorrect(record),
    isOnTime:
      event.plannedEndAt !== null &&
      getMinutesSince(event.plannedEndAt, Date.parse(event.endedAt)) <= ON_TIME_TOLERANCE_MINUTES,
    isAlcoholFree: !entries.some(isAlcoholic),
    hasNotes: event.notes !== '',
    ratings: event.ratings,
    coverUri: event.coverUri,
    segments: listPaceSegments(record),
  };
}

export function createEmptyDaySummary(date) {
  return {
    date,
    grams: 0,
    alcoholicDrinkCount: 0,
    waterMl: 0,
    singleEntryCount: 0,
    singleDrinkCount: 0,
    singleWaterCount: 0,
    singleGrams: 0,
    eventIds: [],
  };
}

/** `waterMl` counts by calendar date; every other figure counts by drinking date. */
function summarizeDays(entries) {
  const daysByDate = {};
  const getDay = (date) => (daysByDate[date] ??= createEmptyDaySummary(date));

  for (const entry of entries) {
    if (entry.type === 'water') getDay(getCalendarDate(entry.at)).waterMl += entry.volumeMl;
    const day = getDay(getDrinkingDate(entry.at));
    day.grams += entry.grams;
    if (isAlcoholic(entry)) day.alcoholicDrinkCount += 1;
    if (entry.eventId === null) {
      day.singleEntryCount += 1;
      day.singleGrams += entry.grams;
      if (entry.type === 'drink') day.singleDrinkCount += 1;
      if (entry.type === 'water') day.singleWaterCount += 1;
    } else if (!day.eventIds.includes(entry.eventId)) {
      day.eventIds.push(entry.eventId);
    }
  }
  return Object.values(daysByDate);
}

/**
 * Returns the landed events that started in `month` and its days with entries, newest first.
 * The days include the entries of an active event. Input outside `month` is ignored.
 */
export function summarizeMonth({ month, records, singleEntries }) {
  const isInMonth = ({ date }) => getMonth(date) === month;
  const events = records
    .filter(({ event }) => event.state === 'landed')
    .map(summarizeEvent)
    .filter(isInMonth)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  const days = summarizeDays([...records.flatMap(({ entries }) => entries), ...singleEntries])
    .filter(isInMonth)
    .sort((first, second) => (first.date < second.date ? 1 : -1));
  return { month, events, days };
}

/** Returns the months whose summaries depend on the entries or on the optional event. */
export function listAffectedMonths({ event, entries }) {
  const dates = entries.flatMap(({ at }) => [getCalendarDate(at), getDrinkingDate(at)]);
  if (event) dates.push(getDrinkingDate(event.startedAt));
  return [...new Set(dates.map(getMonth))];
}
