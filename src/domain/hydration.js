import { addDays } from 'date-fns/addDays';

const DEFAULT_HYDRATION_TARGET_ML = 2000;
const REMINDER_DAY_COUNT = 7;

/** `targets` lists `{ date, targetMl }` changes; each holds from its date until the next one. */
function getHydrationTarget(targets, date) {
  const earlierTargets = targets.filter((target) => target.date <= date);
  const latestTarget = earlierTargets
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .at(-1);
  return latestTarget?.targetMl ?? DEFAULT_HYDRATION_TARGET_ML;
}

export function createHydrationDay({ date, waterMl }, targets) {
  return { date, targetMl: getHydrationTarget(targets, date), consumedMl: waterMl };
}

/** Compares whole millilitres, because amounts entered in fl oz do not sum exactly. */
export function isTargetMet({ consumedMl, targetMl }) {
  return Math.round(consumedMl) >= Math.round(targetMl);
}

/** `days` are consecutive and end with today, which does not break the streak while unfinished. */
export function countHydrationStreak(days) {
  const countedDays = isTargetMet(days.at(-1)) ? days : days.slice(0, -1);
  return countedDays.length - 1 - countedDays.findLastIndex((day) => !isTargetMet(day));
}

function listHydrationReminderHours({ startHour, endHour, intervalHours }) {
  const hours = [];
  for (let hour = startHour; hour <= endHour; hour += intervalHours) hours.push(hour);
  return hours;
}

/** Returns local times in epoch milliseconds, from the start of today. */
export function listHydrationReminderTimes(reminders, now) {
  if (!reminders.enabled) return [];
  const hours = listHydrationReminderHours(reminders);
  return Array.from({ length: REMINDER_DAY_COUNT }).flatMap((_, dayIndex) =>
    hours.map((hour) => addDays(now, dayIndex).setHours(hour, 0, 0, 0)),
  );
}
