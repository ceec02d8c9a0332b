import { replaceEqualDeep } from '@tanstack/react-query';
import {
  calculateMetrics,
  listNewAchievements,
  METRIC_WINDOW_DAYS,
} from '../../domain/achievements';
import { getCalendarDate, getDrinkingDate, listDates, shiftDate } from '../../domain/dates';
import { calculateProgress } from '../../domain/progress';
import { getChallengeEndTime, getChallengeState } from '../../domain/soberChallenge';
import { readChallengeRecords, readDaySummaries } from '../../storage/historyReads';
import { getNow, getTimestamp } from '../contextHelpers';

/** Checks the longest finished challenges first and stops at the first one that was won. */
async function readLongestWonChallenge({ storage }, now) {
  const finishedChallenges = (await storage.challenges.readAllOrNone())
    .filter((challenge) => !challenge.cancelledAt && getChallengeEndTime(challenge) <= now)
    .sort((first, second) => second.targetDays - first.targetDays);
  for (const challenge of finishedChallenges) {
    const [record] = await readChallengeRecords(storage, [challenge]);
    if (getChallengeState({ ...record, now }) === 'won') return challenge;
  }
  return null;
}

async function readMetrics(context, firstUsedAt) {
  const { storage } = context;
  const timestamp = getTimestamp(context);
  const calendarDate = getCalendarDate(timestamp);
  return calculateMetrics({
    eventTotals: await storage.summaries.readLifetimeTotals(),
    days: await readDaySummaries(
      storage,
      listDates(shiftDate(calendarDate, -METRIC_WINDOW_DAYS), calendarDate),
    ),
    hydrationTargets: await storage.hydrationTargets.readAllOrNone(),
    longestWonChallenge: await readLongestWonChallenge(context, getNow(context)),
    today: getDrinkingDate(timestamp),
    firstDate: getDrinkingDate(firstUsedAt),
  });
}

async function awardAchievements(context, metrics) {
  const { storage, store } = context;
  const storedAchievements = await storage.achievements.readAll();
  const earnedAt = getTimestamp(context);
  const newAchievements = listNewAchievements({ metrics, achievements: storedAchievements }).map(
    ({ key, xp }) => ({ key, earnedAt, xp }),
  );
  const achievements = [...storedAchievements, ...newAchievements];
  if (newAchievements.length > 0) await storage.achievements.writeAll(achievements);

  const { xp, level } = calculateProgress({ eventTotals: metrics, achievements });
  const isNewLevel = level > (store.getState().progress?.level ?? level);
  // An unchanged value keeps its identity, so that no screen re-renders for it.
  const progress = replaceEqualDeep(store.getState().progress, {
    xp,
    level,
    metrics,
    achievements,
  });
  store.setState({ progress, progressError: null });
  if (isNewLevel || newAchievements.length > 0) {
    store.setState({
      celebration: { achievements: newAchievements, newLevel: isNewLevel ? level : null },
    });
  }
}

async function runRefresh(context) {
  const { store, storage } = context;
  const { firstUsedAt } = store.getState().settings;
  if (!firstUsedAt) return;
  try {
    const metrics = await readMetrics(context, firstUsedAt);
    await storage.enqueueWrite(async () => {
      // "Delete all data" renews firstUsedAt; metrics read before it must earn nothing.
      if (store.getState().settings.firstUsedAt === firstUsedAt) {
        await awardAchievements(context, metrics);
      }
    });
  } catch (error) {
    store.setState({ progressError: error });
    throw error;
  }
}

/** Awards new achievements and publishes XP and level. */
export function refreshProgress(context) {
  return context.enqueueProgressRefresh(() => runRefresh(context));
}

/** Skipped in the background, and after the first load during an event, to keep logging cheap. */
export async function refreshProgressIfIdle(context) {
  const { activeRecord, progress } = context.store.getState();
  if (context.services.appState.isActive() && (!activeRecord || !progress)) {
    await refreshProgress(context);
  }
}

export function dismissCelebration(context) {
  context.store.setState({ celebration: null });
}
