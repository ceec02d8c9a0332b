import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { calculateMean } from './collections';
import { createCoPilotSnapshot } from './coPilots';
import { createTimestamp, floorToMinute, getDrinkingDate, MS_PER_HOUR, shiftDate } from './dates';
import { filterByType, findLatestEntry } from './entries';

export const MAX_BACKDATE_HOURS = 12;

const INACTIVITY_TIMEOUT_MS = 4 * MS_PER_HOUR;

export function createEvent({ id, title, coPilot, startedAt, plannedEndAt, guessDrinks }) {
  return {
    id,
    title,
    coPilotId: coPilot.id,
    coPilotSnapshot: createCoPilotSnapshot(coPilot),
    state: 'active',
    startedAt,
    reminderStartAt: startedAt,
    plannedEndAt: plannedEndAt ?? null,
    endedAt: null,
    guessDrinks: guessDrinks ?? null,
    ratings: { fun: null, company: null, venue: null, nextMorning: null },
    isMorningPromptDismissed: false,
    notes: '',
    coverUri: null,
    firedAlertIds: [],
    firedAlerts: [],
    updatedAt: startedAt,
  };
}

/** Returns the first Date after `now` with the local hours and minutes of `clockTime`. */
export function getNextOccurrence(clockTime, now) {
  const fields = {
    hours: clockTime.getHours(),
    minutes: clockTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  };
  const occurrenceToday = set(now, fields);
  return occurrenceToday > now ? occurrenceToday : set(addDays(now, 1), fields);
}

/** Returns the timestamp of the last entry, or of the start when there are no entries. */
export function getLastActivityTimestamp({ event, entries }) {
  return findLatestEntry(entries)?.at ?? event.startedAt;
}

/** Returns `now` as a timestamp, or `earliestTimestamp` if the clock has moved back before it. */
export function clampTimestamp(now, earliestTimestamp) {
  return now < Date.parse(earliestTimestamp) ? earliestTimestamp : createTimestamp(now);
}

export function endEventRecord(record, { now, atLastActivity }) {
  const lastActivityAt = getLastActivityTimestamp(record);
  const endedAt = atLastActivity ? lastActivityAt : clampTimestamp(now, lastActivityAt);
  return {
    ...record,
    event: { ...record.event, state: 'landed', endedAt, updatedAt: createTimestamp(now) },
  };
}

/** Returns the Date from which the event counts as inactive. */
export function getInactiveTime({ event, entries }) {
  const lastActivityMs = Date.parse(getLastActivityTimestamp({ event, entries }));
  const plannedEndMs = Date.parse(event.plannedEndAt ?? event.startedAt);
  return new Date(Math.max(lastActivityMs, plannedEndMs) + INACTIVITY_TIMEOUT_MS);
}

export function isEventInactive({ event, entries, now }) {
  return now >= getInactiveTime({ event, entries });
}

export function isResumable({ endedAt }, now) {
  return now - Date.parse(endedAt) < INACTIVITY_TIMEOUT_MS;
}

/** True on the drinking date after the event's start or end, until the prompt is answered. */
export function isMorningRatingDue(event, today) {
  if (!event.endedAt || event.ratings.nextMorning !== null || event.isMorningPromptDismissed) {
    return false;
  }
  return [event.startedAt, event.endedAt].map(getDrinkingDate).includes(shiftDate(today, -1));
}

/** Returns the mean of the given ratings in whole stars, or null if there are none. */
export function calculateAverageRating(ratings) {
  const values = Object.values(ratings).filter((rating) => rating !== null);
  return values.length > 0 ? Math.round(calculateMean(values, Number)) : null;
}

export function isGuessCorrect({ event, entries }) {
  return event.guessDrinks === filterByType(entries, 'drink').length;
}

/** Pickers have no seconds, so picked times are compared by the minute that they show. */
const parseMinuteStart = (timestamp) => floorToMinute(Date.parse(timestamp));

/** The find...Error functions return an error code, or null for valid input. */
export function findStartTimeError({ startedAt, now }) {
  const backdateMs = now - Date.parse(startedAt);
  if (backdateMs < 0) return 'time_in_future';
  return backdateMs > MAX_BACKDATE_HOURS * MS_PER_HOUR ? 'start_too_early' : null;
}

/** `event` is null for an entry outside events. */
export function findEntryTimeError({ at, event, now }) {
  const timeMs = Date.parse(at);
  if (timeMs > now) return 'time_in_future';
  if (event && timeMs < parseMinuteStart(event.startedAt)) return 'entry_before_start';
  if (event?.endedAt && timeMs > Date.parse(event.endedAt)) return 'entry_after_end';
  return null;
}

/** `endedAt` is null for an active event. */
export function findEventSpanError({ startedAt, endedAt, entries, now }) {
  const startMs = parseMinuteStart(startedAt);
  const entryTimes = entries.map((entry) => parseMinuteStart(entry.at));
  if (startMs > now) return 'time_in_future';
  if (entryTimes.some((timeMs) => timeMs < startMs)) return 'start_after_entry';
  if (endedAt === null) return null;

  const endMs = Date.parse(endedAt);
  if (endMs > now) return 'end_in_future';
  if (endMs < startMs) return 'end_before_start';
  return entryTimes.some((timeMs) => timeMs > endMs) ? 'end_before_entry' : null;
}

/** Moves the event's start or end, if necessary, so that it encloses the entry. */
export function extendEventSpan(event, { at, updatedAt }) {
  if (Date.parse(at) < Date.parse(event.startedAt)) return { ...event, startedAt: at, updatedAt };
  if (event.endedAt && Date.parse(at) > Date.parse(event.endedAt)) {
    return { ...event, endedAt: at, updatedAt };
  }
  return event;
}

/** Extends the event to enclose its own start and all its entries, without changing `updatedAt`. */
export function encloseEntries({ event, entries }) {
  const timestamps = [event.startedAt, ...entries.map(({ at }) => at)];
  return {
    event: timestamps.reduce(
      (current, at) => extendEventSpan(current, { at, updatedAt: event.updatedAt }),
      event,
    ),
    entries,
  };
}
