import { listAffectedMonths } from '../domain/summaries';
import { getEventDescriptor } from './keys';

const isLanded = (record) => record?.event.state === 'landed';
const isActive = (record) => record?.event.state === 'active';

export function createEventRepository({ jsonStore, historyIndex, summaryCache }) {
  const readRecord = (eventId) => jsonStore.readValue(getEventDescriptor(eventId));

  /** Skips missing and unreadable records. Returns `{ records, unreadableKeys }`. */
  async function readRecords(eventIds) {
    const { values, unreadableKeys } = await jsonStore.readMany(eventIds.map(getEventDescriptor));
    return { records: values.filter(Boolean), unreadableKeys };
  }

  async function readActiveRecord() {
    const eventId = await historyIndex.readActiveEventId();
    const { records, unreadableKeys } = await readRecords(eventId ? [eventId] : []);
    return { activeRecord: records.find(isActive) ?? null, unreadableKeys };
  }

  /** `previousRecord` is the stored version, or null for a new event. The event is written last. */
  async function writeRecord(record, previousRecord) {
    const eventId = record.event.id;
    const previousMonths = previousRecord ? listAffectedMonths(previousRecord) : [];
    const newMonths = listAffectedMonths(record).filter((month) => !previousMonths.includes(month));

    await historyIndex.addEventId(eventId, newMonths);
    if (isActive(record) && !isActive(previousRecord)) {
      await historyIndex.writeActiveEventId(eventId);
    }
    await summaryCache.invalidateAndWrite(
      {
        months: [...previousMonths, ...newMonths],
        affectsEventTotals: isLanded(record) || isLanded(previousRecord),
      },
      () => jsonStore.writeValue(getEventDescriptor(eventId), record),
    );
  }

  function removeRecord(record) {
    return summaryCache.invalidateAndWrite(
      { months: listAffectedMonths(record), affectsEventTotals: isLanded(record) },
      () => jsonStore.removeKeys([getEventDescriptor(record.event.id).key]),
    );
  }

  return { readRecord, readRecords, readActiveRecord, writeRecord, removeRecord };
}
