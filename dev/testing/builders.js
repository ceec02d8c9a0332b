import { DEFAULT_CO_PILOT } from '../../src/domain/coPilots';
import { createTimestamp, MS_PER_MINUTE } from '../../src/domain/dates';
import { createEntry } from '../../src/domain/entries';
import { createEvent } from '../../src/domain/events';
import { DEFAULT_SETTINGS, SEEDED_PRESET_IDS } from '../../src/domain/seedData';
import { createFormatter } from '../../src/lib/formatter';
import { DEFAULT_FAKE_TIME, UK_LOCALE } from '../createFakeServices';
import { STAND_IN_ORIGIN } from '../webhookServer/route';

export const BEER = { type: 'drink', name: 'Beer', volumeMl: 500, abv: 5 };
export const WATER = { type: 'water', name: 'Water', volumeMl: 250 };
export const FOOD = { type: 'food', name: 'Food' };

/** Returns the Date `minutes` after DEFAULT_FAKE_TIME. */
export const getTimeAt = (minutes) =>
  new Date(Date.parse(DEFAULT_FAKE_TIME) + minutes * MS_PER_MINUTE);

export const getTimestampAt = (minutes) => createTimestamp(getTimeAt(minutes));

export const getMinutesAt = (timeMs) => (timeMs - getTimeAt(0)) / MS_PER_MINUTE;

/** Pace 1, allowance 1 and limit 6 in UK units, without reminders or alerts. */
export function buildCoPilot(overrides) {
  return {
    ...DEFAULT_CO_PILOT,
    name: 'Test plan',
    paceUnitsPerHour: 1,
    startAllowanceUnits: 1,
    limitUnits: 6,
    reminders: [],
    alerts: [],
    ...overrides,
  };
}

export function buildReminder(overrides) {
  return {
    id: 'reminder',
    text: 'Pace check',
    imageUri: null,
    intervalMin: 45,
    quickPresetIds: [SEEDED_PRESET_IDS.beer, SEEDED_PRESET_IDS.water],
    enabled: true,
    ...overrides,
  };
}

export function buildAlert(kind, thresholdValue, overrides) {
  return {
    id: kind,
    kind,
    thresholdValue,
    message: '',
    webhookIds: [],
    enabled: true,
    ...overrides,
  };
}

export function buildWebhook(overrides) {
  return {
    name: 'Sam',
    service: 'custom',
    url: `${STAND_IN_ORIGIN}/hook`,
    method: 'POST',
    bodyTemplate: '{{message}}',
    ...overrides,
  };
}

export function buildEntryAt(at, values) {
  return createEntry({
    id: `entry-${Date.parse(at)}`,
    eventId: null,
    at,
    updatedAt: at,
    ...values,
  });
}

/** Each of `entries` is entry values with optional `minutes` after the start. */
export function buildRecord({ coPilot, entries = [], ...eventOverrides } = {}) {
  const event = createEvent({
    id: 'event',
    title: 'Friday pub',
    coPilot: buildCoPilot(coPilot),
    startedAt: getTimestampAt(0),
  });
  return {
    event: { ...event, state: eventOverrides.endedAt ? 'landed' : 'active', ...eventOverrides },
    entries: entries.map((values, index) =>
      buildEntryAt(getTimestampAt(values.minutes ?? 0), {
        id: `entry-${index}`,
        eventId: event.id,
        ...values,
      }),
    ),
  };
}

export function buildFormatter(settings, locale) {
  return createFormatter({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    locale: { ...UK_LOCALE, ...locale },
  });
}
