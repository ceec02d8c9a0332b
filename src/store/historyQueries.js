// Each get...Query function returns react-query options.
import { getDrinkingDate, getMonth, listYears, MS_PER_MINUTE } from '../domain/dates';
import { normalizeSearchText } from '../lib/text';
import { readEntriesCovering } from '../storage/historyReads';

const MIN_PAGE_ROW_COUNT = 12;

function filterMonth({ month, events, days, unreadableKeys }, searchText) {
  if (searchText === '') {
    return {
      month,
      events,
      days: days.filter((day) => day.singleEntryCount > day.singleWaterCount),
      waterDays: days.filter(
        (day) => day.singleWaterCount > 0 && day.singleEntryCount === day.singleWaterCount,
      ),
      unreadableKeys,
    };
  }
  const matchingEvents = events.filter(({ title }) =>
    normalizeSearchText(title).includes(searchText),
  );
  return { month, events: matchingEvents, days: [], waterDays: [], unreadableKeys: [] };
}

async function listCandidateMonths({ historyIndex, summaries }, searchText) {
  const months = await historyIndex.listMonths();
  if (searchText === '') return months;

  const matchingYears = [];
  for (const year of listYears(months)) {
    const { searchTitles } = await summaries.readYearSummary(year);
    if (searchTitles.some((title) => title.includes(searchText))) matchingYears.push(year);
  }
  return months.filter((month) => matchingYears.includes(month.slice(0, 4)));
}

/** Reads months from `startMonth` (null for the newest) backwards until they fill a page. */
async function readHistoryPage(storage, startMonth, searchText) {
  const remainingMonths = (await listCandidateMonths(storage, searchText)).filter(
    (month) => startMonth === null || month <= startMonth,
  );
  const months = [];
  let rowCount = 0;
  while (remainingMonths.length > 0 && rowCount < MIN_PAGE_ROW_COUNT) {
    const month = filterMonth(
      await storage.summaries.readMonthSummary(remainingMonths.shift()),
      searchText,
    );
    // All days with only water share one row.
    const monthRowCount =
      month.events.length +
      month.days.length +
      Math.sign(month.waterDays.length) +
      month.unreadableKeys.length;
    if (monthRowCount > 0) months.push(month);
    rowCount += monthRowCount;
  }
  return { months, nextMonth: remainingMonths[0] };
}

export function getHistoryQuery(storage, typedText = '') {
  const searchText = normalizeSearchText(typedText);
  return {
    queryKey: ['history', searchText],
    queryFn: ({ pageParam }) => readHistoryPage(storage, pageParam, searchText),
    // Every typed prefix is a query of its own, so unused search results expire.
    gcTime: searchText === '' ? Infinity : 30 * MS_PER_MINUTE,
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextMonth,
  };
}

export function getEventQuery(storage, eventId) {
  return { queryKey: ['event', eventId], queryFn: () => storage.events.readRecord(eventId) };
}

/** Returns the newest month summary that matches `predicate`, or undefined. */
export async function findNewestMonthSummary(storage, predicate) {
  for (const month of await storage.historyIndex.listMonths()) {
    const summary = await storage.summaries.readMonthSummary(month);
    if (predicate(summary)) return summary;
  }
  return undefined;
}

/** The data is the summary of the latest landed event, or null. */
export function getLastEventQuery(storage) {
  return {
    queryKey: ['lastEvent'],
    queryFn: async () =>
      (await findNewestMonthSummary(storage, ({ events }) => events.length > 0))?.events[0] ?? null,
  };
}

/** The data is all entries of the drinking date `date`, and the events that started on it. */
export function getDayQuery(storage, date) {
  return {
    queryKey: ['day', date],
    async queryFn() {
      const { events } = await storage.summaries.readMonthSummary(getMonth(date));
      const entries = await readEntriesCovering(storage, [date]);
      return {
        events: events.filter((event) => event.date === date),
        entries: entries.filter(({ at }) => getDrinkingDate(at) === date),
      };
    },
  };
}
