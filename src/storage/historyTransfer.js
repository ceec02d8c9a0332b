// Bulk reads of the whole history, for export and import.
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

export async function readAllHistory(storage) {
  const eventResults = await readInChunks(storage, EVENT_KEY_PREFIX, storage.events.readRecords);
  const dayResults = await readInChunks(storage, DAY_KEY_PREFIX, storage.days.readDays);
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
