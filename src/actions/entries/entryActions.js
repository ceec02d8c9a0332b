import { createTimestamp } from '../../domain/dates';
import { UNDO_TIMEOUT_MS } from '../../domain/entries';
import { findEntryTimeError } from '../../domain/events';
import { describeLoggedEntry } from '../../lib/entryText';
import { assertValidTime } from '../../lib/timeErrors';
import { createUnlockError } from '../billing';
import { getFormatter, getNow } from '../contextHelpers';
import { readEventRecord } from '../events/eventWrites';
import { runMutation } from '../runMutation';
import { showToast } from '../toast';
import { buildEntry, removeEntry, saveEventEntry, saveSingleEntry } from './entryWrites';

async function readTargetRecord(context, eventId) {
  if (eventId === undefined) return context.store.getState().activeRecord;
  return eventId === null ? null : readEventRecord(context, eventId);
}

async function saveEntry(context, values, { previousEntry = null, canExtendEvent = false }) {
  const record = await readTargetRecord(context, values.eventId);
  const now = getNow(context);
  if (values.at && values.at !== previousEntry?.at) {
    const event = canExtendEvent ? null : record?.event;
    assertValidTime(findEntryTimeError({ at: values.at, event, now }), { at: values.at });
  }
  const hasNewSticker = values.stickerId && values.stickerId !== previousEntry?.stickerId;
  if (hasNewSticker && !context.store.getState().premium) throw createUnlockError('stickers');

  const entry = buildEntry(context, record, values);
  if (record) {
    const holdUntil = createTimestamp(now.getTime() + UNDO_TIMEOUT_MS);
    await saveEventEntry(context, record, { entry, holdUntil });
  } else {
    await saveSingleEntry(context, entry, previousEntry);
  }
  return entry;
}

/**
 * Adds an entry to the event `values.eventId`, outside events if that is null, or to the active
 * event, if any, when it is omitted. `canExtendEvent` lets `values.at` move the event's start or end.
 */
export function logEntry(context, values, { canExtendEvent } = {}) {
  return runMutation(context, async () => {
    const entry = await saveEntry(context, values, { canExtendEvent });
    showToast(context, {
      message: describeLoggedEntry(entry, getFormatter(context)),
      undoEntry: entry,
    });
    return entry;
  });
}

export function updateEntry(context, previousEntry, { changes, canExtendEvent }) {
  return runMutation(context, () =>
    saveEntry(context, { ...previousEntry, ...changes }, { previousEntry, canExtendEvent }),
  );
}

/** Serves both Undo and Delete. */
export function undoEntry(context, entry) {
  return runMutation(context, async () => {
    await removeEntry(context, entry);
    showToast(context, { message: `${entry.name} removed` });
  });
}
