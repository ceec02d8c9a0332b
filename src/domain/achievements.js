import { createHydrationDay, isTargetMet } from './hydration';
import { CHALLENGE_TIERS } from './soberChallenge';
import { isDryDay } from './stats';

/** Day-based metrics use this many recent days, so their cost does not grow with history. */
export const METRIC_WINDOW_DAYS = 60;

const CHALLENGE_TIER_XP = { 1: 50, 7: 150, 30: 400, 90: 800, 365: 2000 };

export const FORTUNE_TELLER = {
  key: 'fortune_teller',
  group: 'plan',
  xp: 100,
  metric: 'correctGuessCount',
  target: 1,
};

/** An achievement is earned when `metrics[metric]` reaches `target`. None needs a second event. */
export const ACHIEVEMENTS = [
  { key: 'within_limit', group: 'plan', xp: 50, metric: 'withinLimitCount', target: 1 },
  FORTUNE_TELLER,
  { key: 'all_green', group: 'plan', xp: 100, metric: 'allGreenCount', target: 1 },
  { key: 'on_time', group: 'plan', xp: 75, metric: 'onTimeCount', target: 1 },
  { key: 'alcohol_free', group: 'plan', xp: 150, metric: 'alcoholFreeCount', target: 1 },
  { key: 'with_food', group: 'plan', xp: 50, metric: 'withFoodCount', target: 1 },
  { key: 'matched_water', group: 'water', xp: 75, metric: 'matchedWaterCount', target: 1 },
  { key: 'three_waters', group: 'water', xp: 50, metric: 'threeWatersCount', target: 1 },
  { key: 'hydration_1', group: 'water', xp: 25, metric: 'hydrationStreak', target: 1 },
  { key: 'hydration_3', group: 'water', xp: 50, metric: 'hydrationStreak', target: 3 },
  { key: 'hydration_7', group: 'water', xp: 100, metric: 'hydrationStreak', target: 7 },
  { key: 'hydration_30', group: 'water', xp: 300, metric: 'hydrationStreak', target: 30 },
  { key: 'dry_3', group: 'dry', xp: 50, metric: 'dryStreak', target: 3 },
  { key: 'dry_7', group: 'dry', xp: 100, metric: 'dryStreak', target: 7 },
  { key: 'dry_14', group: 'dry', xp: 200, metric: 'dryStreak', target: 14 },
  { key: 'dry_45_of_60', group: 'dry', xp: 200, metric: 'dryDayCount', target: 45 },
  ...CHALLENGE_TIERS.map((target) => ({
    key: `sober_${target}`,
    group: 'dry',
    xp: CHALLENGE_TIER_XP[target],
    metric: 'wonChallengeDays',
    target,
  })),
  { key: 'rated', group: 'reflection', xp: 25, metric: 'ratedCount', target: 1 },
  { key: 'morning_rated', group: 'reflection', xp: 50, metric: 'morningRatedCount', target: 1 },
  { key: 'with_notes', group: 'reflection', xp: 25, metric: 'withNotesCount', target: 1 },
];

function countLongestRun(flags) {
  let runLength = 0;
  let longestLength = 0;
  for (const flag of flags) {
    runLength = flag ? runLength + 1 : 0;
    longestLength = Math.max(longestLength, runLength);
  }
  return longestLength;
}

/** `days` are consecutive day summaries. `longestWonChallenge` may be null. */
export function calculateMetrics({
  eventTotals,
  days,
  hydrationTargets,
  longestWonChallenge,
  today,
  firstDate,
}) {
  const dryFlags = days.map((day) => isDryDay(day, { today, firstDate }));
  return {
    ...eventTotals,
    hydrationStreak: countLongestRun(
      days.map((day) => isTargetMet(createHydrationDay(day, hydrationTargets))),
    ),
    dryStreak: countLongestRun(dryFlags),
    dryDayCount: dryFlags.filter(Boolean).length,
    wonChallengeDays: longestWonChallenge?.targetDays ?? 0,
  };
}

export function findEarnedAchievement(achievements, key) {
  return achievements.find((earned) => earned.key === key);
}

export function listNewAchievements({ metrics, achievements }) {
  return ACHIEVEMENTS.filter(
    ({ key, metric, target }) =>
      metrics[metric] >= target && !findEarnedAchievement(achievements, key),
  );
}
