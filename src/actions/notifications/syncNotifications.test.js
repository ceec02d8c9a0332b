import * as fc from 'fast-check';
import {
  BEER,
  buildAlert,
  buildReminder,
  FOOD,
  getTimeAt,
  getTimestampAt,
  WATER,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { DEFAULT_CO_PILOT } from '../../domain/coPilots';

const scenarioArbitrary = fc.record({
  intervals: fc.array(fc.integer({ min: 10, max: 180 }), { maxLength: 5 }),
  plannedMinutes: fc.integer({ min: 1, max: 1400 }),
  steps: fc.array(fc.tuple(fc.nat(200), fc.constantFrom(BEER, WATER, FOOD)), { maxLength: 6 }),
});

function checkProperty(assertState) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ intervals, plannedMinutes, steps }) => {
      const app = await createTestApp();
      const reminders = intervals.map((intervalMin, index) =>
        buildReminder({ id: `reminder-${index}`, intervalMin }),
      );
      await app.startEventWith(
        { reminders, alerts: DEFAULT_CO_PILOT.alerts },
        { plannedEndAt: getTimestampAt(plannedMinutes) },
      );
      for (const [minutes, values] of steps) {
        await app.advanceMinutes(minutes);
        await app.logEntries(values);
      }
      await assertState(app, app.services.notifier);
    }),
    { seed: 3, numRuns: 40 },
  );
}

test('at most 50 notifications are pending', () =>
  checkProperty((_, notifier) => {
    expect(notifier.getPending().length).toBeLessThanOrEqual(50);
  }));

test('the notifier, which refuses a past trigger, refuses nothing', () =>
  checkProperty((app) => {
    expect(app.getState().isSchedulingFailed).toBe(false);
  }));

test('nothing is pending or delivered after landing', () =>
  checkProperty(async (app, notifier) => {
    await app.actions.endEvent(app.getState().activeRecord.event.id);
    await app.actions.waitUntilIdle();
    expect([...notifier.getPending(), ...notifier.presented]).toEqual([]);
  }));

test('a second sync changes nothing', () =>
  checkProperty(async (app, notifier) => {
    const spies = ['schedule', 'cancel', 'dismissAll'].map((name) => jest.spyOn(notifier, name));
    await app.restartApp();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  }));

test('a refused schedule call sets isSchedulingFailed', async () => {
  const app = await createTestApp();
  app.services.notifier.schedule = async () => ({ ok: false });
  await app.startEventWith();
  expect(app.getState().isSchedulingFailed).toBe(true);
});

test.each([
  ['denied', 1],
  ['granted', 0],
])(
  'with permission %s, a reminder due in the background gives %i banners on resume',
  async (permission, expectedCount) => {
    const app = await createTestApp();
    app.services.notifier.setPermission(permission);
    app.actions.startLifecycle();
    await app.startEventWith({ reminders: [buildReminder()] });
    app.services.appState.setActive(false);
    await app.advanceMinutes(100);
    app.services.appState.setActive(true);
    expect(app.getState().banners).toHaveLength(expectedCount);
  },
);

test('resuming reschedules everything where alarms can be stale', async () => {
  const app = await createTestApp({ systemSettings: { canAlarmsBeStale: true } });
  app.actions.startLifecycle();
  await app.startEventWith({ reminders: [buildReminder()] });
  const schedule = jest.spyOn(app.services.notifier, 'schedule');
  app.services.appState.setActive(true);
  await app.actions.waitUntilIdle();
  expect(schedule).toHaveBeenCalledTimes(6);
});

test('a reminder still shows when a late minute tick runs before its timer', async () => {
  const app = await createTestApp();
  app.actions.startLifecycle();
  await app.startEventWith({ reminders: [buildReminder()] });
  app.services.clock.setNow(getTimeAt(45));
  await app.advanceMinutes(0);
  expect(app.getState().banners).toMatchObject([{ body: 'Pace check' }]);
});

test('a banner closes by itself after 3 min', async () => {
  const app = await createTestApp();
  app.actions.startLifecycle();
  await app.startEventWith({ reminders: [buildReminder()] });
  await app.advanceMinutes(47);
  expect(app.getState().banners).toHaveLength(1);
  await app.advanceMinutes(1);
  expect(app.getState().banners).toHaveLength(0);
});

test.each([
  ['denied permission', 'denied'],
  ['a late alarm', 'granted'],
])('a timed alert missed through %s shows at the next launch', async (_, permission) => {
  const app = await createTestApp();
  app.services.notifier.setPermission(permission);
  await app.startEventWith({ alerts: [buildAlert('water', 60)] });
  app.services.clock.setNow(getTimeAt(62));
  await app.restartApp();
  expect(app.getState().banners).toMatchObject([{ title: 'Water break. Green, on pace' }]);
});
