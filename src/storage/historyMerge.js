import { mergeEventRecords, mergeItems, shouldReplace } from '../domain/backupMerge';
import { groupBy } from '../domain/collections';
import { getDrinkingDate } from '../domain/dates';
import { listEntryPhotos, listRecordPhotos } from '../domain/photos';
import { readAllHistory } from './historyTransfer';

function splitHistory({ events, entries }) {
  const entriesByEventId = groupBy(entries, (entry) => entry.eventId);
  return {
    recordsById: new Map(
      events.map((event) => [event.id, { event, entries: entriesByEventId.get(event.id) ?? [] }]),
    ),
    singleEntriesById: new Map(
      (entriesByEventId.get(null) ?? []).map((entry) => [entry.id, entry]),
    ),
  };
}

function listHistoryPhotos({ recordsById, singleEntriesById }) {
  return [
    ...[...recordsById.values()].flatMap(listRecordPhotos),
    ...listEntryPhotos([...singleEntriesById.values()]),
  ];
}

/** Merges into `recordsById` and returns the writes that store the changes. */
function mergeEvents(storage, recordsById, importedRecords) {
  const writes = [];
  for (const importedRecord of importedRecords) {
    const localRecord = recordsById.get(importedRecord.event.id);
    const record = mergeEventRecords(localRecord, importedRecord);
    const isUnchanged =
      record.event === localRecord?.event &&
      record.entries.every((entry, index) => entry === localRecord.entries[index]);
    recordsById.set(record.event.id, record);
    if (!isUnchanged) writes.push(() => storage.events.writeRecord(record, localRecord));
  }
  return writes;
}

/** Merges into `entriesById` and returns the writes that store the changes. */
function mergeSingleEntries(storage, entriesById, importedEntries) {
  const writes = [];
  const sameDayEntries = [];
  for (const entry of importedEntries) {
    const localEntry = entriesById.get(entry.id);
    if (!shouldReplace(localEntry, entry)) continue;
    entriesById.set(entry.id, entry);
    const sourceDate = getDrinkingDate((localEntry ?? entry).at);
    if (sourceDate === getDrinkingDate(entry.at)) sameDayEntries.push(entry);
    else writes.push(() => storage.days.moveEntry(entry, sourceDate));
  }
  for (const [date, entries] of groupBy(sameDayEntries, ({ at }) => getDrinkingDate(at))) {
    writes.push(() =>
      storage.days.updateEntries(date, (storedEntries) => mergeItems(storedEntries, entries)),
    );
  }
  return writes;
}

/**
 * Returns one repeatable function per stored value that the backup `data` changes, and the photos
 * in use before and after them. Runs in the write queue.
 */
export async function planHistoryMerge(storage, data) {
  const history = splitHistory(await readAllHistory(storage));
  const imported = splitHistory(data);
  const previousFileNames = listHistoryPhotos(history);
  const writes = [
    ...mergeEvents(storage, history.recordsById, imported.recordsById.values()),
    ...mergeSingleEntries(storage, history.singleEntriesById, imported.singleEntriesById.values()),
  ];
  return { writes, previousFileNames, fileNames: listHistoryPhotos(history) };
}
