import { listMonthDates, shiftDate } from '../domain/dates';
import { countEventTotals, sumEventTotals } from '../domain/eventTotals';
import { summarizeMonth } from '../domain/summaries';
import { getMonthSummaryDescriptor, getYearSummaryDescriptor, LIFETIME_SUMMARY } from './keys';

/** None of these functions may be called from inside the write queue. */
export function createSummaryRepository({ historyIndex, summaryCache, events, days }) {
  async function buildMonthSummary(month) {
    const dates = listMonthDates(month);
    const eventData = await events.readRecords(await historyIndex.listEventIds(month));
    // Water logged before 06:00 on the 1st is stored under the previous drinking date.
    const dayData = await days.readDays([shiftDate(dates[0], -1), ...dates]);
    return {
      ...summarizeMonth({ month, records: eventData.records, singleEntries: dayData.entries }),
      unreadableKeys: [...eventData.unreadableKeys, ...dayData.unreadableKeys],
    };
  }

  function readMonthSummary(month) {
    return summaryCache.readOrBuild(getMonthSummaryDescriptor(month), () =>
      buildMonthSummary(month),
    );
  }

  function readYearTotals(year, months) {
    return summaryCache.readOrBuild(getYearSummaryDescriptor(year), async () => {
      const yearMonths = months.filter((month) => month.startsWith(year));
      const summaries = await Promise.all(yearMonths.map(readMonthSummary));
      return countEventTotals(summaries.flatMap((summary) => summary.events));
    });
  }

  /** Sums per-year totals, so that a rebuild after landing reads one year of months. */
  function readLifetimeTotals() {
    return summaryCache.readOrBuild(LIFETIME_SUMMARY, async () => {
      const months = await historyIndex.listMonths();
      const yearTotals = [];
      for (const year of new Set(months.map((month) => month.slice(0, 4)))) {
        yearTotals.push(await readYearTotals(year, months));
      }
      return sumEventTotals(yearTotals);
    });
  }

  return { readMonthSummary, readLifetimeTotals };
}
