import {
  BEER,
  buildAlert,
  buildFormatter,
  buildReminder,
  getTimestampAt,
} from '../../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../../dev/testing/createTestApp';
import { DEFAULT_CO_PILOT } from '../../domain/coPilots';
import { MS_PER_MINUTE } from '../../domain/dates';
import { calculatePace } from '../../domain/pace';
import { DEFAULT_SETTINGS, SEEDED_PRESET_IDS } from '../../domain/seedData';

let app;
let notifier;

beforeEach(async () => {
  app = await createTestApp();
  notifier = app.services.notifier;
  app.services.appState.setActive(false);
});

test('starting an event posts a silent notification with quick buttons', async () => {
  await app.startEventWith();
  expect(notifier.presented).toMatchObject([
    {
      title: 'Friday pub. Green, on pace',
      isSilent: true,
      buttons: [{ label: 'Beer' }, { label: 'Water' }, { label: 'Wine' }],
    },
  ]);
});

test('a silent confirmation replaces the tapped notification', async () => {
  await app.startEventWith();
  await app.tapNotification('Beer');
  expect(notifier.presented).toMatchObject([
    {
      title: 'Beer logged. Red, green at 20:28',
      isSilent: true,
      buttons: [{ label: 'Beer' }, { label: 'Undo' }, { label: 'Water' }],
    },
  ]);
});

test('a confirmation over the limit never states green', async () => {
  await app.startEventWith({ limitUnits: 2, startAllowanceUnits: 3 });
  await app.tapNotification('Beer');
  expect(notifier.presented[0].title).toBe('Beer logged. Over your limit');
});

test('three concurrent deliveries of one tap store one entry', async () => {
  await app.startEventWith();
  const [item] = notifier.presented;
  await Promise.all([1, 2, 3].map(() => notifier.tapButton(item, 'Beer')));
  expect(app.getEntryNames()).toEqual(['Beer']);
});

test('a tap delivered again after Undo and a restart stores nothing', async () => {
  await app.startEventWith();
  const [item] = notifier.presented;
  await notifier.tapButton(item, 'Beer');
  await app.tapNotification('Undo');
  app.discardMemory();
  await notifier.tapButton(item, 'Beer');
  expect(app.getEntryNames()).toEqual([]);
});

test('a button logs its values after its preset was deleted', async () => {
  await app.startEventWith();
  await app.actions.deletePreset(SEEDED_PRESET_IDS.beer);
  await app.tapNotification('Beer');
  expect(app.getState().activeRecord.entries).toMatchObject([BEER]);
});

test('without an active event a button logs a single entry', async () => {
  const event = await app.startEventWith();
  const [item] = notifier.presented;
  await app.actions.endEvent(event.id);
  await notifier.tapButton(item, 'Beer');
  expect(await app.storage.days.readEntries('2027-01-15')).toMatchObject([
    { name: 'Beer', eventId: null },
  ]);
});

test('a limit alert caused by a button is delivered as a notification', async () => {
  await app.startEventWith({ limitUnits: 3, alerts: [buildAlert('near_limit', 80)] });
  await app.tapNotification('Beer');
  expect(notifier.presented.filter(({ isSilent }) => !isSilent)).toMatchObject([
    { title: 'Nearing your limit' },
  ]);
});

test('Land on the planned-end prompt ends the event', async () => {
  await app.startEventWith({}, { plannedEndAt: getTimestampAt(60) });
  await app.advanceMinutes(60);
  app.discardMemory();
  await app.tapNotification('Land');
  expect(app.getState().activeRecord).toBeNull();
});

test('a tap that cannot be stored posts a failure notification', async () => {
  await app.startEventWith();
  failStorageCalls(app.services, ({ isWrite }) => isWrite);
  await app.tapNotification('Beer');
  expect(notifier.presented.at(-1).title).toBe('“Beer” didn’t go through');
});

test('opening a reminder with a picture shows it in a banner', async () => {
  await app.startEventWith({ reminders: [buildReminder({ imageUri: 'cat.jpg' })] });
  await app.advanceMinutes(45);
  await notifier.tapButton(notifier.presented.at(-1), null);
  expect(app.getState().banners).toMatchObject([{ photoUri: 'cat.jpg' }]);
});

describe('six hours across midnight, driven by buttons with memory discarded between taps', () => {
  const TAPS = {
    2: 'Beer',
    50: 'Beer',
    95: 'Water',
    170: 'Beer',
    250: 'Water',
    310: 'Beer',
    350: 'Water',
  };
  let statedLights;

  function describeExpectedLight(record, deliverAt) {
    const pace = calculatePace({ ...record, now: new Date(deliverAt) });
    if (pace.isOverLimit) return /(Over|Past) your limit/;
    if (pace.color === 'green') return /Green/;
    return new RegExp(
      `${pace.color}, green at ${buildFormatter().formatTime(new Date(deliverAt + pace.minutesToGreen * MS_PER_MINUTE))}`,
      'i',
    );
  }

  beforeEach(async () => {
    const event = await app.startEventWith(DEFAULT_CO_PILOT);
    statedLights = new Map();
    async function collectLights() {
      const record = await app.storage.events.readRecord(event.id);
      // A limit alert states no light; the confirmation beside it does.
      const items = notifier.presented.filter(({ sourceId }) => sourceId !== 'limit');
      for (const { id, title, body, deliveredAt } of items) {
        if (!statedLights.has(id)) {
          statedLights.set(id, {
            text: `${title} ${body}`,
            expected: describeExpectedLight(record, deliveredAt),
          });
        }
      }
    }
    for (let minute = 1; minute <= 360; minute += 1) {
      app.discardMemory();
      await app.advanceMinutes(1);
      await collectLights();
      if (TAPS[minute]) await app.tapNotification(TAPS[minute]);
    }
  });

  test('stores every entry once', async () => {
    await app.restartApp();
    expect(app.getEntryNames()).toEqual(Object.values(TAPS));
  });

  test('states the light of calculatePace in every notification', () => {
    expect(statedLights.size).toBeGreaterThan(15);
    for (const { text, expected } of statedLights.values()) expect(text).toMatch(expected);
  });
});

test('Water on a hydration reminder does not revive an inactive event', async () => {
  await app.actions.updateSettings({
    hydrationReminders: { ...DEFAULT_SETTINGS.hydrationReminders, enabled: true },
  });
  await app.startEventWith();
  await app.advanceMinutes(840);
  await app.tapNotification('Water');
  expect([app.getEntryNames(), notifier.presented[0].title]).toEqual([[], 'Water logged']);
});
