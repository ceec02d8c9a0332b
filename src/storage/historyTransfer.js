// Bulk reads and writes of the whole history, for export and import.
import { mergeEventRecords, mergeItems, shouldReplace } from '../domain/backupMerge';
import { groupBy, splitIntoChunks } from '../domain/collections';
import { getDrinkingDate, sortByTime } from '../domain/dates';
import { MAX_VALUE_LENGTH } from './jsonStore';
import { DAY_KEY_PREFIX, EVENT_KEY_PREFIX } from './keys';

const READ_CHUNK_SIZE = 100;

/** Lists the keys themselves rather than the indexes, so that nothing stored can be missed. */
async function readInChunks(storage, keyPrefix, readChunk) {
  const keys = (await storage.jsonStore.listKeys())
    .filter((key) => key.startsWith(keyPrefix))
    .sort();
  const results = [];
  for (const chunk of splitIntoChunks(keys, READ_CHUNK_SIZE)) {
    results.push(await readChunk(chunk.map((key) => key.slice(keyPrefix.length))));
  }
  return results;
}

const readAllDays = (storage) => readInChunks(storage, DAY_KEY_PREFIX, storage.days.readDays);

export async function readAllHistory(storage) {
  const eventResults = await readInChunks(storage, EVENT_KEY_PREFIX, storage.events.readRecords);
  const dayResults = await readAllDays(storage);
  const records = sortByTime(
    eventResults.flatMap((result) => result.records),
    ({ event }) => event.startedAt,
  );
  return {
    events: records.map(({ event }) => event),
    entries: [...records, ...dayResults].flatMap(({ entries }) => entries),
    unreadableKeys: [...eventResults, ...dayResults].flatMap(
      ({ unreadableKeys }) => unreadableKeys,
    ),
  };
}

/** Returns the path of a part of the backup `data` that one stored value cannot hold, if any. */
export function findOversizedPart({ events, entries, ...otherParts }) {
  const entryGroups = groupBy(entries, (entry) => entry.eventId ?? getDrinkingDate(entry.at));
  const parts = [
    ...Object.entries(otherParts),
    ...events.map((event) => [`events.${event.id}`, { event, entries: entryGroups.get(event.id) }]),
    ...[...entryGroups]
      .filter(([, [entry]]) => entry.eventId === null)
      .map(([date, group]) => [`entries.${date}`, group]),
  ];
  return parts.find(([, value]) => JSON.stringify(value).length > MAX_VALUE_LENGTH)?.[0];
}

async function mergeEvent(storage, importedRecord) {
  const localRecord = await storage.events.readRecord(importedRecord.event.id);
  const record = mergeEventRecords(localRecord, importedRecord);
  const isUnchanged =
    record.event === localRecord?.event &&
    record.entries.every((entry, index) => entry === localRecord.entries[index]);
  if (!isUnchanged) await storage.events.writeRecord(record, localRecord);
}

async function listSingleEntryWrites(storage, importedEntries) {
  const localEntries = (await readAllDays(storage)).flatMap(({ entries }) => entries);
  const localEntriesById = new Map(localEntries.map((entry) => [entry.id, entry]));
  const newerEntries = mergeItems([], importedEntries).filter((entry) =>
    shouldReplace(localEntriesById.get(entry.id), entry),
  );

  const getStoredDate = (entry) => getDrinkingDate((localEntriesById.get(entry.id) ?? entry).at);
  const isMoved = (entry) => getStoredDate(entry) !== getDrinkingDate(entry.at);
  const entriesByDate = groupBy(
    newerEntries.filter((entry) => !isMoved(entry)),
    getStoredDate,
  );
  return [
    ...newerEntries
      .filter(isMoved)
      .map((entry) => () => storage.days.moveEntry(entry, getStoredDate(entry))),
    ...[...entriesByDate].map(
      ([date, entries]) =>
        () =>
          storage.days.updateEntries(date, (storedEntries) => mergeItems(storedEntries, entries)),
    ),
  ];
}

/** Returns one function per stored value to merge. Each is repeatable and runs in the write queue. */
export async function listHistoryWrites(storage, { events, entries }) {
  const entriesByEventId = groupBy(entries, (entry) => entry.eventId);
  return [
    ...events.map(
      (event) => () =>
        mergeEvent(storage, { event, entries: entriesByEventId.get(event.id) ?? [] }),
    ),
    ...(await listSingleEntryWrites(storage, entriesByEventId.get(null) ?? [])),
  ];
}
