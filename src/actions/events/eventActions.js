import { findById } from '../../domain/collections';
import { listCoPilots } from '../../domain/coPilots';
import {
  createEvent,
  encloseEntries,
  endEventRecord,
  findEventSpanError,
  findStartTimeError,
} from '../../domain/events';
import { AppError } from '../../lib/errors';
import { assertValidTime } from '../../lib/timeErrors';
import { getNow, getTimestamp, saveStateValue } from '../contextHelpers';
import { runMutation } from '../runMutation';
import { hideToast } from '../toast';
import { readEventRecord, removeEventRecord, saveEventRecord } from './eventWrites';

function assertNoActiveEvent(context) {
  const { activeRecord } = context.store.getState();
  if (!activeRecord) return;
  throw new AppError(`Event ${activeRecord.event.id} is already active`, {
    code: 'event_already_active',
    userMessage: `Land “${activeRecord.event.title}” first.`,
  });
}

function saveEventChanges(context, record, changes) {
  const event = { ...record.event, ...changes, updatedAt: getTimestamp(context) };
  return saveEventRecord(context, encloseEntries({ ...record, event }), record);
}

/** `values` is `{ title, coPilotId, startedAt, plannedEndAt, guessDrinks }`. Resolves with the event. */
export function startEvent(context, values) {
  return runMutation(context, async () => {
    assertNoActiveEvent(context);
    const { coPilots, settings } = context.store.getState();
    const startedAt = values.startedAt ?? getTimestamp(context);
    assertValidTime(findStartTimeError({ startedAt, now: getNow(context) }), { startedAt });

    const coPilot = findById(listCoPilots(coPilots), values.coPilotId);
    const event = createEvent({
      ...values,
      id: context.services.random.createId(),
      coPilot,
      startedAt,
    });
    await saveEventRecord(context, { event, entries: [] }, null);
    // The event has started even if the preselection for the next one cannot be stored.
    await saveStateValue(context, 'settings', { ...settings, lastCoPilotId: coPilot.id }).catch(
      context.services.logger.logError,
    );
    return event;
  });
}

/** Ends now, or with `atLastActivity` at the last entry. Does nothing to a landed event. */
export function endEvent(context, eventId, { atLastActivity = false } = {}) {
  return runMutation(context, async () => {
    const record = await readEventRecord(context, eventId);
    if (record.event.state === 'landed') return;
    await saveEventRecord(
      context,
      endEventRecord(record, { now: getNow(context), atLastActivity }),
      record,
    );
    hideToast(context);
  });
}

/** `changes` are the summary's unsaved ratings, notes and photo. */
export function resumeEvent(context, eventId, changes) {
  return runMutation(context, async () => {
    assertNoActiveEvent(context);
    await saveEventChanges(context, await readEventRecord(context, eventId), {
      ...changes,
      state: 'active',
      endedAt: null,
    });
  });
}

export function updateEvent(context, eventId, changes) {
  return runMutation(context, async () => {
    const record = await readEventRecord(context, eventId);
    const { startedAt, endedAt } = { ...record.event, ...changes };
    if (startedAt !== record.event.startedAt || endedAt !== record.event.endedAt) {
      const span = { startedAt, endedAt };
      assertValidTime(
        findEventSpanError({ ...span, entries: record.entries, now: getNow(context) }),
        span,
      );
    }
    await saveEventChanges(context, record, changes);
  });
}

export function deleteEvent(context, eventId) {
  return runMutation(context, async () => {
    await removeEventRecord(context, await readEventRecord(context, eventId));
    hideToast(context);
  });
}
