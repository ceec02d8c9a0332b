import { getCalendarDate, listDates, shiftDate } from '../domain/dates';
import { filterByType } from '../domain/entries';
import { countHydrationStreak, createHydrationDay } from '../domain/hydration';
import {
  readChallengeRecords,
  readDaySummaries,
  readEntriesCovering,
} from '../storage/historyReads';

const WEEK_DAY_COUNT = 7;

const listDatesUntil = (lastDate, dayCount) =>
  listDates(shiftDate(lastDate, 1 - dayCount), lastDate);

/** Doubles the range until it reaches the start of the streak. */
async function readHydrationDays(storage, { today, targets }, dayCount = WEEK_DAY_COUNT) {
  const daySummaries = await readDaySummaries(storage, listDatesUntil(today, dayCount));
  const days = daySummaries.map((day) => createHydrationDay(day, targets));
  return countHydrationStreak(days) < dayCount - 1
    ? days
    : readHydrationDays(storage, { today, targets }, dayCount * 2);
}

/** `today` is a calendar date. */
export function getHydrationQuery(storage, today) {
  return {
    queryKey: ['hydration', today],
    async queryFn() {
      const days = await readHydrationDays(storage, {
        today,
        targets: await storage.hydrationTargets.readAll(),
      });
      const entries = await readEntriesCovering(storage, listDatesUntil(today, 2));
      return {
        today: days.at(-1),
        weekDays: days.slice(-WEEK_DAY_COUNT),
        streakDays: countHydrationStreak(days),
        entries: filterByType(entries, 'water').filter(({ at }) => getCalendarDate(at) === today),
      };
    },
  };
}

/** The data is `{ challenge, entries }[]`, newest first. */
export function getChallengesQuery(storage) {
  return {
    queryKey: ['challenges'],
    queryFn: async () =>
      readChallengeRecords(storage, (await storage.challenges.readAll()).reverse()),
  };
}

/** The data is the entries of the week up to the drinking date `today`, for the BAC estimate. */
export function getRecentEntriesQuery(storage, today) {
  return {
    queryKey: ['recentEntries', today],
    queryFn: () => readEntriesCovering(storage, listDatesUntil(today, WEEK_DAY_COUNT)),
  };
}
