import { listMonthDates, listYears, shiftDate } from '../domain/dates';
import { countEventTotals, sumEventTotals } from '../domain/eventTotals';
import { summarizeMonth } from '../domain/summaries';
import { normalizeSearchText } from '../lib/text';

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
    return summaryCache.readOrBuildSummary(month, () => buildMonthSummary(month));
  }

  /** `searchTitles` lets a search skip a year without reading its months. */
  function readYearSummary(year) {
    return summaryCache.readOrBuildSummary(year, async () => {
      const months = (await historyIndex.listMonths()).filter((month) => month.startsWith(year));
      const monthSummaries = await Promise.all(months.map(readMonthSummary));
      const eventSummaries = monthSummaries.flatMap((summary) => summary.events);
      return {
        totals: countEventTotals(eventSummaries),
        searchTitles: [...new Set(eventSummaries.map(({ title }) => title))].map(
          normalizeSearchText,
        ),
      };
    });
  }

  /** Sums per-year totals, so that a rebuild after landing reads one year of months. */
  function readLifetimeTotals() {
    return summaryCache.readOrBuildSummary('lifetime', async () => {
      const yearTotals = [];
      for (const year of listYears(await historyIndex.listMonths())) {
        yearTotals.push((await readYearSummary(year)).totals);
      }
      return sumEventTotals(yearTotals);
    });
  }

  return { readMonthSummary, readYearSummary, readLifetimeTotals };
}
