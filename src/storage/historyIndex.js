import { listAffectedMonths } from '../domain/summaries';
import {
  ACTIVE_EVENT_ID,
  DAY_KEY_PREFIX,
  EVENT_KEY_PREFIX,
  getDayDescriptor,
  getEventDescriptor,
  getEventIndexDescriptor,
  MONTH_INDEX,
} from './keys';

/**
 * The keys that locate history. They are written before the data they point to, so readers must
 * tolerate an item that points to nothing. A damaged index is recomputed from a full scan.
 */
export function createHistoryIndex(jsonStore) {
  // Months known to be indexed, so that most writes need not read the index.
  const knownMonths = new Set();
  async function scanValues(keyPrefix, getDescriptor) {
    const keys = (await jsonStore.listKeys()).filter((key) => key.startsWith(keyPrefix));
    const { values } = await jsonStore.readMany(
      keys.map((key) => getDescriptor(key.slice(keyPrefix.length))),
    );
    return values.filter(Boolean);
  }

  const scanEventRecords = () => scanValues(EVENT_KEY_PREFIX, getEventDescriptor);

  async function readOrRecomputeIndex(descriptor, recomputeValue) {
    const { values, unreadableKeys } = await jsonStore.readMany([descriptor]);
    return unreadableKeys.length > 0 ? recomputeValue() : values[0];
  }

  function readActiveEventId() {
    return readOrRecomputeIndex(ACTIVE_EVENT_ID, async () => {
      const records = await scanEventRecords();
      return records.find(({ event }) => event.state === 'active')?.event.id ?? null;
    });
  }

  /** Returns the months that may hold history, newest first. */
  async function listMonths() {
    const months = await readOrRecomputeIndex(MONTH_INDEX, async () => {
      const singleEntries = (await scanValues(DAY_KEY_PREFIX, getDayDescriptor)).flat();
      return [...(await scanEventRecords()), { entries: singleEntries }].flatMap(
        listAffectedMonths,
      );
    });
    return [...new Set(months ?? [])].sort().reverse();
  }

  /** Returns the ids of the events that start, or have an entry, in `month`. */
  async function listEventIds(month) {
    const eventIds = await readOrRecomputeIndex(getEventIndexDescriptor(month), async () =>
      (await scanEventRecords())
        .filter((record) => listAffectedMonths(record).includes(month))
        .map(({ event }) => event.id),
    );
    return eventIds ?? [];
  }

  async function addMonths(months) {
    if (months.every((month) => knownMonths.has(month))) return;
    const indexedMonths = await listMonths();
    const newMonths = months.filter((month) => !indexedMonths.includes(month));
    if (newMonths.length > 0) {
      await jsonStore.writeValue(MONTH_INDEX, [...newMonths, ...indexedMonths]);
    }
    months.forEach((month) => knownMonths.add(month));
  }

  async function addEventId(eventId, months) {
    await addMonths(months);
    for (const month of months) {
      const eventIds = await listEventIds(month);
      if (!eventIds.includes(eventId)) {
        await jsonStore.writeValue(getEventIndexDescriptor(month), [...eventIds, eventId]);
      }
    }
  }

  const writeActiveEventId = (eventId) => jsonStore.writeValue(ACTIVE_EVENT_ID, eventId);

  return {
    readActiveEventId,
    writeActiveEventId,
    listMonths,
    listEventIds,
    addMonths,
    addEventId,
    resetMemory: () => knownMonths.clear(),
  };
}
