import {
  BEER,
  buildAlert,
  buildRecord,
  buildReminder,
  getMinutesAt,
  getTimeAt,
  getTimestampAt,
  WATER,
} from '../../dev/testing/builders';
import { buildNotificationSchedule } from './notificationSchedule';
import { createSeededPresets, DEFAULT_SETTINGS, SEEDED_PRESET_IDS } from './seedData';

function buildSchedule(recordOptions, { minutes = 0, settings } = {}) {
  return buildNotificationSchedule({
    record: recordOptions && buildRecord(recordOptions),
    presets: createSeededPresets('uk'),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    now: getTimeAt(minutes),
  });
}

function listMinutes(schedule, kind) {
  return schedule
    .filter((item) => item.kind === kind)
    .map(({ deliverAt }) => getMinutesAt(deliverAt));
}

describe('reminders with a 45 min interval', () => {
  const waterReminder = buildReminder({ quickPresetIds: [SEEDED_PRESET_IDS.water] });
  test.each([
    ['no entries', { entries: [] }, [45, 90]],
    ['an entry within the interval', { entries: [{ ...WATER, minutes: 30 }] }, [45, 90]],
    ['one beer at the start', { entries: [BEER] }, [88, 133]],
    ['two beers at the start', { entries: [BEER, BEER] }, [180, 236]],
    [
      'a drink just before a delayed reminder',
      { entries: [BEER, BEER, { ...BEER, volumeMl: 200, minutes: 175 }] },
      [180, 296],
    ],
    ['a yellow light', { entries: [{ ...BEER, minutes: 40 }] }, [45, 90]],
    ['autoAdjust off', { entries: [BEER], coPilot: { autoAdjust: false } }, [45, 90]],
    ['only a water button', { entries: [BEER], coPilot: { reminders: [waterReminder] } }, [45, 90]],
  ])('%s', (_, { entries, coPilot }, expectedMinutes) => {
    const schedule = buildSchedule({
      entries,
      coPilot: { reminders: [buildReminder()], ...coPilot },
    });
    expect(listMinutes(schedule, 'reminder').slice(0, 2)).toEqual(expectedMinutes);
  });
});

test.each([
  ['a red light', {}, [88]],
  ['the option off', { backOnPaceEnabled: false }, []],
  ['a total over the limit', { limitUnits: 2 }, []],
])('backOnPace with %s', (_, coPilot, expectedMinutes) => {
  expect(listMinutes(buildSchedule({ coPilot, entries: [BEER] }), 'backOnPace')).toEqual(
    expectedMinutes,
  );
});

test('the schedule ends with one silent stillOut at the inactive time', () => {
  expect(buildSchedule({ coPilot: { reminders: [buildReminder()] } }).at(-1)).toMatchObject({
    kind: 'stillOut',
    isSilent: true,
    deliverAt: getTimeAt(240).getTime(),
  });
});

test('items due in the same minute make one sound', () => {
  const schedule = buildSchedule({
    coPilot: { reminders: [buildReminder()], alerts: [buildAlert('water', 45)] },
  });
  expect(schedule.slice(0, 2)).toMatchObject([
    { kind: 'alert', isSilent: false },
    { kind: 'reminder', isSilent: true },
  ]);
});

test('the pending limit drops late reminders and keeps the planned end', () => {
  const schedule = buildSchedule({
    coPilot: { reminders: [buildReminder({ intervalMin: 10 })] },
    plannedEndAt: getTimestampAt(900),
  });
  expect(schedule).toHaveLength(50);
  expect(listMinutes(schedule, 'plannedEnd')).toEqual([900]);
});

test.each([
  ['without an event', null, 120],
  ['during an event', {}, 840],
])('the next hydration reminder %s', (_, recordOptions, expectedMinutes) => {
  const settings = {
    hydrationReminders: { ...DEFAULT_SETTINGS.hydrationReminders, enabled: true },
  };
  expect(listMinutes(buildSchedule(recordOptions, { settings }), 'hydration')[0]).toBe(
    expectedMinutes,
  );
});
