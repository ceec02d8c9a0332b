// Reads that combine summaries and records. None of them may run inside the write queue.
import { createTimestamp, getCalendarDate, getMonth, listDates, shiftDate } from '../domain/dates';
import { sortEntries } from '../domain/entries';
import { findBreakingEntry, getChallengeCloseMs } from '../domain/soberChallenge';
import { listDaySummaries } from '../domain/stats';

/** Returns the summaries of the months of `dates` that hold history, in the order of `dates`. */
export async function readMonthSummaries(storage, dates) {
  const indexedMonths = await storage.historyIndex.listMonths();
  const months = [...new Set(dates.map(getMonth))].filter((month) => indexedMonths.includes(month));
  return Promise.all(months.map(storage.summaries.readMonthSummary));
}

export async function readDaySummaries(storage, dates) {
  return listDaySummaries(await readMonthSummaries(storage, dates), dates);
}

/** Returns the entries of `days` (day summaries), plus the other entries of their events. */
async function readEntriesOfDays(storage, days) {
  const [eventData, dayData] = await Promise.all([
    storage.events.readRecords([...new Set(days.flatMap(({ eventIds }) => eventIds))]),
    storage.days.readDays(days.filter((day) => day.singleEntryCount > 0).map(({ date }) => date)),
  ]);
  return sortEntries([...eventData.records.flatMap(({ entries }) => entries), ...dayData.entries]);
}

/** Returns at least the entries, inside and outside events, of the drinking dates `dates`. */
export async function readEntriesCovering(storage, dates) {
  return readEntriesOfDays(storage, await readDaySummaries(storage, dates));
}

async function readBreakingEntries(storage, challenge) {
  // Two days of margin cover the 06:00 boundary and entries logged in another time zone.
  const firstDate = shiftDate(getCalendarDate(challenge.startDate), -2);
  const lastDate = shiftDate(getCalendarDate(createTimestamp(getChallengeCloseMs(challenge))), 2);
  const days = await readDaySummaries(storage, listDates(firstDate, lastDate));

  for (const day of days.filter(({ alcoholicDrinkCount }) => alcoholicDrinkCount > 0)) {
    const breakingEntry = findBreakingEntry({
      challenge,
      entries: await readEntriesOfDays(storage, [day]),
    });
    if (breakingEntry) return [breakingEntry];
  }
  return [];
}

/** Returns `{ challenge, entries }` for each of `challenges`, with the entries that decide its state. */
export async function readChallengeRecords(storage, challenges) {
  const records = [];
  for (const challenge of challenges) {
    records.push({ challenge, entries: await readBreakingEntries(storage, challenge) });
  }
  return records;
}
