import { sumBy } from '../domain/collections';
import { getMonth, listMonthDates } from '../domain/dates';
import { calculatePeriodStats, listComparisonDates, listPeriodDates } from '../domain/stats';
import { readDaySummaries, readMonthSummaries } from '../storage/historyReads';
import { findNewestMonthSummary } from './historyQueries';

async function readStats(storage, period) {
  const dates = listPeriodDates(period);
  const previousDates = listPeriodDates({ ...period, offset: period.offset - 1 });
  const comparisonDates = listComparisonDates({ dates, previousDates, today: period.today });

  const monthSummaries = await readMonthSummaries(storage, dates);
  const previousGrams = sumBy(await readDaySummaries(storage, comparisonDates), (day) => day.grams);
  const oldestMonth = (await storage.historyIndex.listMonths()).at(-1);
  return {
    ...calculatePeriodStats({ ...period, monthSummaries, dates }),
    // A period that began before first use is incomplete, so it gives no comparison.
    previousGrams: comparisonDates[0] >= period.firstDate ? previousGrams : null,
    hasEarlierPeriod:
      previousDates.at(-1) >= period.firstDate || getMonth(previousDates.at(-1)) >= oldestMonth,
  };
}

/** `period` is `{ range, offset, today, firstDate, firstWeekday }`. */
export function getStatsQuery(storage, period) {
  return { queryKey: ['stats', period], queryFn: () => readStats(storage, period) };
}

export function getCalendarQuery(storage, month) {
  return {
    queryKey: ['calendar', month],
    queryFn: () => readDaySummaries(storage, listMonthDates(month)),
  };
}

export function getHasDataQuery(storage) {
  return {
    queryKey: ['hasData'],
    async queryFn() {
      const summary = await findNewestMonthSummary(
        storage,
        ({ events, days }) => events.length + days.length > 0,
      );
      return Boolean(summary) || (await storage.challenges.readAll()).length > 0;
    },
  };
}
