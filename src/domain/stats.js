import { sumBy } from './collections';
import { getMonth, listDates, listMonthDates, shiftDate, shiftMonth } from './dates';
import { calculateGreenRatio } from './pace';
import { createEmptyDaySummary } from './summaries';

/** Returns the index (0-6) of `date` in a week that starts on `firstWeekday` (0 is Sunday). */
export function getWeekdayIndex(date, firstWeekday) {
  return (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
}

/** Returns the dates of the week, month or year that is `offset` periods after that of `today`. */
export function listPeriodDates({ range, offset, today, firstWeekday }) {
  if (range === 'month') return listMonthDates(shiftMonth(getMonth(today), offset));
  if (range === 'year') {
    const january = `${Number(today.slice(0, 4)) + offset}-01`;
    return Array.from({ length: 12 }).flatMap((_, index) =>
      listMonthDates(shiftMonth(january, index)),
    );
  }
  const startDate = shiftDate(today, offset * 7 - getWeekdayIndex(today, firstWeekday));
  return listDates(startDate, shiftDate(startDate, 6));
}

/** Returns a day summary for each of `dates`, also for dates without entries. */
export function listDaySummaries(monthSummaries, dates) {
  const daysByDate = new Map(
    monthSummaries.flatMap(({ days }) => days).map((day) => [day.date, day]),
  );
  return dates.map((date) => daysByDate.get(date) ?? createEmptyDaySummary(date));
}

/** `today` and `firstDate` (first use) are drinking dates. */
export function isDryDay(day, { today, firstDate }) {
  return day.alcoholicDrinkCount === 0 && day.date >= firstDate && day.date < today;
}

export function calculatePeriodStats({ monthSummaries, dates, today, firstDate }) {
  const days = listDaySummaries(monthSummaries, dates);
  const events = monthSummaries
    .flatMap((summary) => [...summary.events].reverse())
    .filter(({ date }) => date >= dates[0] && date <= dates.at(-1));
  return {
    days,
    events,
    unreadableCount: new Set(monthSummaries.flatMap(({ unreadableKeys }) => unreadableKeys)).size,
    grams: sumBy(days, (day) => day.grams),
    dryDayCount: days.filter((day) => isDryDay(day, { today, firstDate })).length,
    compliance: calculateGreenRatio(events.flatMap(({ segments }) => segments)),
  };
}

/** An unfinished period is compared with the same number of days of the previous one. */
export function listComparisonDates({ dates, previousDates, today }) {
  const elapsedDayCount = dates.filter((date) => date <= today).length;
  return elapsedDayCount < dates.length ? previousDates.slice(0, elapsedDayCount) : previousDates;
}
