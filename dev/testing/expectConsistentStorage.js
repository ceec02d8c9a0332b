import { countEventTotals } from '../../src/domain/eventTotals';
import { roundHalfUp } from '../../src/domain/numbers';
import { listAffectedMonths, summarizeEvent, summarizeMonth } from '../../src/domain/summaries';
import { readAllHistory } from '../../src/storage/historyTransfer';

function roundNumbers(value) {
  return JSON.parse(
    JSON.stringify(value, (key, item) => {
      if (key === 'eventIds') return [...item].sort();
      return typeof item === 'number' ? roundHalfUp(item, 6) : item;
    }),
  );
}

const sortById = (items) => [...items].sort((first, second) => first.id.localeCompare(second.id));

/** Checks ids, the active event and every summary against the stored entries, which it returns. */
export async function expectConsistentStorage(app) {
  const { events, entries } = await readAllHistory(app.storage);
  const records = events.map((event) => ({
    event,
    entries: entries.filter(({ eventId }) => eventId === event.id),
  }));
  const singleEntries = entries.filter(({ eventId }) => eventId === null);
  const { activeRecord } = app.getState();

  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  expect(records.filter(({ event }) => event.state === 'active')).toEqual(
    activeRecord ? [activeRecord] : [],
  );

  const months = new Set([
    ...(await app.storage.historyIndex.listMonths()),
    ...[...records, { entries }].flatMap(listAffectedMonths),
  ]);
  for (const month of months) {
    const expected = summarizeMonth({ month, records, singleEntries });
    const actual = await app.storage.summaries.readMonthSummary(month);
    expect(roundNumbers(actual.days)).toEqual(roundNumbers(expected.days));
    expect(sortById(actual.events)).toEqual(sortById(expected.events));
  }
  const landedSummaries = records
    .filter(({ event }) => event.state === 'landed')
    .map(summarizeEvent);
  expect(await app.storage.summaries.readLifetimeTotals()).toEqual(
    countEventTotals(landedSummaries),
  );
  return entries;
}
