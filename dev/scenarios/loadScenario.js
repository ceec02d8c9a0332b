import { groupBy } from '../../src/domain/collections';
import { DEFAULT_CO_PILOT } from '../../src/domain/coPilots';
import {
  createTimestamp,
  getDrinkingDate,
  listDates,
  MS_PER_DAY,
  MS_PER_MINUTE,
  shiftDate,
} from '../../src/domain/dates';
import { createEntry, getPresetEntryValues } from '../../src/domain/entries';
import { createEvent } from '../../src/domain/events';
import { createSeededPresets, DEFAULT_SETTINGS } from '../../src/domain/seedData';
import { createStorage } from '../../src/storage/createStorage';
import { ensureFormatVersion } from '../../src/storage/formatVersion';
import { createFakeKeyValueStore } from '../keyValueStore.fake';
import { generateHistory } from './generateHistory';
import samplePhotos from './samplePhotos.json';

const HISTORY_SIZES = {
  'six-months': { dayCount: 183, eventCount: 52, entryCount: 1650 },
  'one-year': { dayCount: 365, eventCount: 150, entryCount: 4000 },
  'ten-years': { dayCount: 3652, eventCount: 1500, entryCount: 40_000 },
};

// Each entry is a preset name and its minutes after the start.
const ACTIVE_EVENTS = {
  'active-green': {
    elapsedMinutes: 170,
    entries: [
      ['Beer', 10],
      ['Water', 55],
      ['Wine', 102],
      ['Food', 120],
    ],
  },
  'active-yellow': {
    elapsedMinutes: 62,
    entries: [
      ['Beer', 5],
      ['Water', 30],
      ['Beer', 55],
    ],
  },
  'active-red': {
    elapsedMinutes: 100,
    entries: [
      ['Beer', 5],
      ['Beer', 55],
      ['Water', 70],
      ['Wine', 100],
    ],
  },
  'over-limit': {
    elapsedMinutes: 290,
    entries: [
      ['Beer', 5],
      ['Beer', 80],
      ['Food', 110],
      ['Wine', 160],
      ['Beer', 250],
    ],
  },
  inactive: {
    elapsedMinutes: 400,
    entries: [
      ['Beer', 5],
      ['Wine', 90],
    ],
  },
};

export const SCENARIO_NAMES = [
  'fresh-install',
  'empty-history',
  ...Object.keys(ACTIVE_EVENTS),
  ...Object.keys(HISTORY_SIZES),
];

async function writeActiveEvent(storage, { elapsedMinutes, entries }, now) {
  const getTime = (minutes) => createTimestamp(now - (elapsedMinutes - minutes) * MS_PER_MINUTE);
  const event = createEvent({
    id: 'sample-event',
    title: 'Friday pub',
    coPilot: DEFAULT_CO_PILOT,
    startedAt: getTime(0),
    guessDrinks: 3,
  });
  const eventEntries = entries.map(([presetName, minutes], index) => {
    const preset = createSeededPresets('uk').find(({ name }) => name === presetName);
    return createEntry({
      ...getPresetEntryValues(preset),
      id: `sample-entry-${index}`,
      eventId: event.id,
      at: getTime(minutes),
      updatedAt: getTime(minutes),
    });
  });
  await storage.events.writeRecord({ event, entries: eventEntries }, null);
}

async function writeHistory({ storage, photoStore }, { records, singleEntries }) {
  for (const [index, record] of records.entries()) {
    await storage.events.writeRecord(record, null);
    if (!record.event.coverUri) continue;
    const bytes = Uint8Array.from(atob(samplePhotos[index % samplePhotos.length]), (character) =>
      character.charCodeAt(0),
    );
    await photoStore.writePhoto(record.event.coverUri, bytes);
  }
  for (const [date, entries] of groupBy(singleEntries, ({ at }) => getDrinkingDate(at))) {
    await storage.days.updateEntries(date, () => entries);
  }
  // A phone with this history has built its summaries along the way.
  await storage.summaries.readLifetimeTotals();
}

/** Replaces all stored data with the scenario `name`. Call it before the runtime loads its state. */
export async function loadScenario(
  name,
  { keyValueStore, photoStore, clock, logger },
  seed = 2027,
) {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`Unknown scenario '${name}'; expected one of ${SCENARIO_NAMES.join(', ')}`);
  }
  const storedKeys = await keyValueStore.getAllKeys();
  if (storedKeys.length > 0) await keyValueStore.multiRemove(storedKeys);
  await photoStore.deleteAllPhotos();
  if (name === 'fresh-install') return;

  const memoryStore = createFakeKeyValueStore();
  const storage = createStorage({ keyValueStore: memoryStore, logger });
  const now = clock.getNow();
  const size = HISTORY_SIZES[name];
  const firstUsedAt = createTimestamp(now - (size?.dayCount ?? 0) * MS_PER_DAY);
  await ensureFormatVersion(storage.jsonStore);
  await storage.state.writeValue('settings', {
    ...DEFAULT_SETTINGS,
    firstUsedAt,
    weeklyGoalGrams: size ? 112 : null,
  });
  await storage.state.writeValue('presets', createSeededPresets('uk'));

  if (ACTIVE_EVENTS[name]) await writeActiveEvent(storage, ACTIVE_EVENTS[name], now);
  if (size) {
    const dates = listDates(
      getDrinkingDate(firstUsedAt),
      shiftDate(getDrinkingDate(createTimestamp(now)), -1),
    );
    await writeHistory({ storage, photoStore }, generateHistory({ ...size, seed, dates }));
  }
  await keyValueStore.multiSet([...memoryStore.values]);
}
