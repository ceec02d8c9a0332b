// A timestamp is an ISO string with the UTC offset in force when it was recorded, so its first
// 19 characters are the wall-clock time. A date is 'YYYY-MM-DD' and a month is 'YYYY-MM'.
import { formatRFC3339 } from 'date-fns/formatRFC3339';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
const DRINKING_DAY_START_HOUR = 6;

const getOffset = (timestamp) => (timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6));

/** Converts `instant` (a Date or epoch milliseconds) to a timestamp in the phone's time zone. */
export function createTimestamp(instant) {
  return formatRFC3339(instant, { fractionDigits: 3 });
}

/** Converts `instant` to a timestamp with the UTC offset of `referenceTimestamp`. */
export function createTimestampInOffset(instant, referenceTimestamp) {
  const offset = getOffset(referenceTimestamp);
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return new Date(Number(instant) + offsetMs).toISOString().replace('Z', offset);
}

/** Returns a Date whose local fields equal the wall-clock time of `timestamp`, for display. */
export function getWallClockTime(timestamp) {
  return new Date(timestamp.slice(0, 19));
}

/**
 * Returns a timestamp for the local fields of `clockTime`, to the minute. If `timestamp` was recorded
 * in another time zone its offset is kept, so that an edit after travel does not shift it.
 */
export function replaceWallClockTime(timestamp, clockTime) {
  const localTimestamp = createTimestamp(floorToMinute(clockTime));
  const isLocal = getOffset(createTimestamp(Date.parse(timestamp))) === getOffset(timestamp);
  return isLocal ? localTimestamp : localTimestamp.slice(0, 23) + getOffset(timestamp);
}

/** Returns epoch milliseconds. */
export function floorToMinute(instant) {
  return Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function getCalendarDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the date of the 06:00-06:00 day that contains `timestamp`. */
export function getDrinkingDate(timestamp) {
  const date = getCalendarDate(timestamp);
  return Number(timestamp.slice(11, 13)) < DRINKING_DAY_START_HOUR ? shiftDate(date, -1) : date;
}

/** Returns `items` sorted by the instant of `getTimestamp(item)`, oldest first. */
export function sortByTime(items, getTimestamp) {
  return items
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ item }) => item);
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function listYears(months) {
  return [...new Set(months.map((month) => month.slice(0, 4)))];
}

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function shiftMonth(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonth(new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString());
}

/** Returns the dates from `firstDate` to `lastDate` inclusive. */
export function listDates(firstDate, lastDate) {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / MS_PER_DAY + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

export function listMonthDates(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  const dayCount = new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the unrounded minutes from `timestamp` to `instant`, or 0 if `instant` is earlier. */
export function getMinutesSince(timestamp, instant) {
  return Math.max(0, (instant - Date.parse(timestamp)) / MS_PER_MINUTE);
}
