// Steps shared by the screens' actions and the notification handler. They run in the write queue.
import { findById, removeById, upsertById } from '../../domain/collections';
import { getDrinkingDate } from '../../domain/dates';
import { createEntry } from '../../domain/entries';
import { clampTimestamp, extendEventSpan } from '../../domain/events';
import { listEntryPhotos } from '../../domain/photos';
import { getNow, getTimestamp, refreshQueries } from '../contextHelpers';
import { readEventRecord } from '../events/eventWrites';
import { saveRecordWithAlerts } from '../events/limitAlerts';
import { writeAndReleasePhotos } from '../photos/photoCleanup';

/** `record` is null for an entry outside events. Without `values.at`, the entry is timed now. */
export function buildEntry(context, record, values) {
  const timestamp = getTimestamp(context);
  return createEntry({
    ...values,
    id: values.id ?? context.services.random.createId(),
    eventId: record?.event.id ?? null,
    at: values.at ?? (record ? clampTimestamp(getNow(context), record.event.startedAt) : timestamp),
    updatedAt: timestamp,
  });
}

export function saveEventEntry(context, previousRecord, { entry, holdUntil = null }) {
  const record = {
    event: extendEventSpan(previousRecord.event, entry),
    entries: upsertById(previousRecord.entries, entry),
  };
  return saveRecordWithAlerts(context, { record, previousRecord }, holdUntil);
}

export function saveSingleEntry(context, entry, previousEntry = null) {
  const { days } = context.storage;
  const date = getDrinkingDate(entry.at);
  const sourceDate = getDrinkingDate((previousEntry ?? entry).at);
  const photos = {
    dates: [date, sourceDate],
    previousFileNames: listEntryPhotos(previousEntry ? [previousEntry] : []),
    fileNames: listEntryPhotos([entry]),
  };
  return writeAndReleasePhotos(context, photos, async () => {
    if (sourceDate === date) {
      await days.updateEntries(date, (entries) => upsertById(entries, entry));
    } else await days.moveEntry(entry, sourceDate);
    refreshQueries(context);
  });
}

async function removeSingleEntry(context, { id, at }) {
  const { days } = context.storage;
  const date = getDrinkingDate(at);
  const storedEntry = findById(await days.readEntries(date), id);
  if (!storedEntry) return;

  const photos = {
    dates: [date],
    previousFileNames: listEntryPhotos([storedEntry]),
    fileNames: [],
  };
  await writeAndReleasePhotos(context, photos, async () => {
    await days.updateEntries(date, (entries) => removeById(entries, id));
    refreshQueries(context);
  });
}

async function removeEventEntry(context, { id, eventId }) {
  const previousRecord = await readEventRecord(context, eventId);
  const record = { ...previousRecord, entries: removeById(previousRecord.entries, id) };
  await saveRecordWithAlerts(context, { record, previousRecord });
}

/** Needs only `{ id, eventId, at }`. Removing an absent entry changes nothing. */
export function removeEntry(context, entry) {
  return entry.eventId ? removeEventEntry(context, entry) : removeSingleEntry(context, entry);
}
