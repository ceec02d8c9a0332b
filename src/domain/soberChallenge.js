import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { isAlcoholic } from './alcohol';
import { createTimestamp, getCalendarDate, listDates, shiftDate } from './dates';
import { sortEntries } from './entries';
import { clampNumber } from './numbers';

export const CHALLENGE_TIERS = [1, 7, 30, 90, 365];

/** Returns the Date `targetDays` calendar days after the start, at the same local time. */
export function getChallengeEndTime({ startDate, targetDays }) {
  return addDays(new Date(startDate), targetDays);
}

/** Returns the epoch milliseconds at which the challenge is won or was cancelled. */
export function getChallengeCloseMs(challenge) {
  const cancelledMs = challenge.cancelledAt ? Date.parse(challenge.cancelledAt) : Infinity;
  return Math.min(cancelledMs, getChallengeEndTime(challenge));
}

export function isChallengeOpen(challenge, now) {
  return !challenge.cancelledAt && getChallengeEndTime(challenge) > now;
}

/** Also closes a broken challenge, which deleting its drink would otherwise set running again. */
export function closeChallenges(challenges, now) {
  const timestamp = createTimestamp(now);
  return challenges.map((challenge) =>
    isChallengeOpen(challenge, now)
      ? { ...challenge, cancelledAt: timestamp, updatedAt: timestamp }
      : challenge,
  );
}

export function findBreakingEntry({ challenge, entries }) {
  const startMs = Date.parse(challenge.startDate);
  const closeMs = getChallengeCloseMs(challenge);
  return sortEntries(entries.filter(isAlcoholic)).find(
    ({ at }) => Date.parse(at) >= startMs && Date.parse(at) < closeMs,
  );
}

export function getChallengeState({ challenge, entries, now }) {
  if (findBreakingEntry({ challenge, entries })) return 'broken';
  return now >= getChallengeEndTime(challenge) ? 'won' : 'running';
}

/** Adds the computed fields. Here `state` can also be 'cancelled'. */
export function describeChallenge({ challenge, entries, now }) {
  const breakingEntry = findBreakingEntry({ challenge, entries });
  const startMs = Date.parse(challenge.startDate);
  const reachedMs = breakingEntry
    ? Date.parse(breakingEntry.at)
    : clampNumber(now, startMs, getChallengeCloseMs(challenge));
  return {
    ...challenge,
    state:
      challenge.cancelledAt && !breakingEntry
        ? 'cancelled'
        : getChallengeState({ challenge, entries, now }),
    brokenAt: breakingEntry?.at ?? null,
    completedDays: differenceInDays(reachedMs, startMs),
    completedRatio: (reachedMs - startMs) / (getChallengeEndTime(challenge) - startMs),
  };
}

/** Returns the day count of the next tier, or of the target if no tier comes before it. */
export function getNextMilestone({ completedDays, targetDays }) {
  return CHALLENGE_TIERS.find((days) => days > completedDays && days < targetDays) ?? targetDays;
}

export function getBestDayCount(describedChallenges) {
  return Math.max(0, ...describedChallenges.map(({ completedDays }) => completedDays));
}

/** A backdated challenge can overlap an earlier one, so each date counts once. */
export function countChallengeDays(describedChallenges) {
  const dates = describedChallenges.flatMap(({ startDate, completedDays }) => {
    const firstDate = getCalendarDate(startDate);
    return listDates(firstDate, shiftDate(firstDate, completedDays - 1));
  });
  return new Set(dates).size;
}
