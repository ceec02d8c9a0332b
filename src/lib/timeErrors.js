import { MAX_BACKDATE_HOURS } from '../domain/events';
import { AppError } from './errors';

export const TIME_ERROR_MESSAGES = {
  time_in_future: 'That time hasn’t happened yet',
  start_too_early: `Pick a start within the last ${MAX_BACKDATE_HOURS} hours`,
  entry_before_start: 'That’s before the event started',
  entry_after_end: 'That’s after the event ended',
  start_after_entry: 'The start can’t be after the first entry',
  end_in_future: 'The end can’t be in the future',
  end_before_start: 'The end can’t be before the start',
  end_before_entry: 'The end can’t be before the last entry',
};

/** Throws unless `errorCode`, the result of a domain time check on `values`, is null. */
export function assertValidTime(errorCode, values) {
  if (errorCode === null) return;
  throw new AppError(`Time check failed with ${errorCode} for ${JSON.stringify(values)}`, {
    code: errorCode,
    userMessage: TIME_ERROR_MESSAGES[errorCode],
  });
}
