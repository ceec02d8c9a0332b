import { sumBy } from './collections';

export const EVENT_XP = 50;
const XP_PER_LEVEL_SQUARED = 100;

export function calculateProgress({ eventTotals, achievements }) {
  const xp = eventTotals.withinLimitCount * EVENT_XP + sumBy(achievements, (earned) => earned.xp);
  return { xp, level: Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1 };
}

export function getLevelStartXp(level) {
  return (level - 1) ** 2 * XP_PER_LEVEL_SQUARED;
}
