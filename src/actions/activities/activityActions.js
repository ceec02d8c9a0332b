import { getCalendarDate } from '../../domain/dates';
import { findEntryTimeError } from '../../domain/events';
import { closeChallenges } from '../../domain/soberChallenge';
import { assertValidTime } from '../../lib/timeErrors';
import { getNow, getTimestamp, refreshQueries } from '../contextHelpers';
import { runMutation } from '../runMutation';

async function readClosedChallenges(context) {
  return closeChallenges(await context.storage.challenges.readAll(), getNow(context));
}

/** Starts now unless `startDate` is given, and cancels any open challenge. */
export function startChallenge(context, { targetDays, startDate: chosenStartDate }) {
  return runMutation(context, async () => {
    const updatedAt = getTimestamp(context);
    const startDate = chosenStartDate ?? updatedAt;
    assertValidTime(findEntryTimeError({ at: startDate, event: null, now: getNow(context) }), {
      startDate,
    });

    const challenge = {
      id: context.services.random.createId(),
      startDate,
      targetDays,
      cancelledAt: null,
      updatedAt,
    };
    await context.storage.challenges.writeAll([
      ...(await readClosedChallenges(context)),
      challenge,
    ]);
    refreshQueries(context);
  });
}

export function cancelChallenge(context) {
  return runMutation(context, async () => {
    await context.storage.challenges.writeAll(await readClosedChallenges(context));
    refreshQueries(context);
  });
}

/** Applies from today; earlier days keep their targets. */
export function setHydrationTarget(context, targetMl) {
  return runMutation(context, async () => {
    const updatedAt = getTimestamp(context);
    const date = getCalendarDate(updatedAt);
    const earlierTargets = (await context.storage.hydrationTargets.readAll()).filter(
      (target) => target.date < date,
    );
    await context.storage.hydrationTargets.writeAll([
      ...earlierTargets,
      { date, targetMl, updatedAt },
    ]);
    refreshQueries(context);
  });
}
