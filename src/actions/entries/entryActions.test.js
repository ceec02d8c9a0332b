import {
  BEER,
  buildAlert,
  buildReminder,
  getMinutesAt,
  getTimeAt,
  getTimestampAt,
  WATER,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { getHydrationQuery } from '../../store/activityQueries';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test('twenty concurrent taps store twenty entries', async () => {
  await app.startEventWith();
  await Promise.all(Array.from({ length: 20 }, () => app.actions.logEntry(BEER)));
  await app.restartApp();
  expect(app.getEntryNames()).toHaveLength(20);
});

test('a tap after the clock moved back is stored at the start', async () => {
  await app.startEventWith();
  app.services.clock.setNow(getTimeAt(-90));
  expect((await app.actions.logEntry(BEER)).at).toBe(getTimestampAt(0));
});

test.each([
  [-1, 'entry_before_start'],
  [1, 'time_in_future'],
])('an entry at %i min is refused with %s', async (minutes, code) => {
  await app.startEventWith();
  await expect(
    app.actions.logEntry({ ...BEER, at: getTimestampAt(minutes) }),
  ).rejects.toMatchObject({ code });
});

test('canExtendEvent moves the start to an earlier entry', async () => {
  await app.startEventWith();
  await app.actions.logEntry({ ...BEER, at: getTimestampAt(-30) }, { canExtendEvent: true });
  expect(app.getState().activeRecord.event.startedAt).toBe(getTimestampAt(-30));
});

test('an abv outside its range is not stored', async () => {
  await expect(app.actions.logEntry({ ...BEER, abv: 97 })).rejects.toMatchObject({
    code: 'record_invalid',
  });
});

test('undoEntry removes an entry outside events', async () => {
  await app.actions.undoEntry(await app.actions.logEntry(BEER));
  expect(await app.storage.days.readEntries('2027-01-15')).toEqual([]);
});

test('the undo toast closes after 5 s', async () => {
  await app.logEntries(BEER);
  await app.services.clock.advanceBy(4999);
  expect(app.getState().toast.message).toBe('Beer logged · 2.5 units');
  await app.services.clock.advanceBy(1);
  expect(app.getState().toast).toBeNull();
});

test('editing water across midnight moves it to the other hydration day', async () => {
  const entry = await app.actions.logEntry({ ...WATER, at: '2027-01-15T00:10:00.000Z' });
  await app.actions.updateEntry(entry, { changes: { at: '2027-01-14T23:50:00.000Z' } });
  const { weekDays } = await app.readQuery(getHydrationQuery, '2027-01-15');
  expect(weekDays.slice(-2).map(({ consumedMl }) => consumedMl)).toEqual([250, 0]);
});

test.each([
  ['a second tap keeps', (testApp) => testApp.logEntries(WATER), 1],
  ['Undo removes', (testApp, entry) => testApp.actions.undoEntry(entry), 0],
])('%s the banner of a limit alert', async (_, runAction, expectedCount) => {
  await app.startEventWith({ limitUnits: 3, alerts: [buildAlert('near_limit', 80)] });
  await runAction(app, await app.actions.logEntry(BEER));
  expect(app.getState().banners).toHaveLength(expectedCount);
});

test('correcting a mistyped strength reverts its limit alert', async () => {
  await app.startEventWith({ alerts: [buildAlert('over_limit', 100)] });
  const entry = await app.actions.logEntry({ ...BEER, abv: 45 });
  await app.actions.updateEntry(entry, { changes: { abv: 4.5 } });
  expect(app.getState().activeRecord.event.firedAlertIds).toEqual([]);
});

test('moving the start leaves the next reminder in its interval', async () => {
  await app.startEventWith({ reminders: [buildReminder()] });
  await app.advanceMinutes(46);
  await app.actions.logEntry({ ...WATER, at: getTimestampAt(-40) }, { canExtendEvent: true });
  await app.actions.waitUntilIdle();
  expect(getMinutesAt(app.services.notifier.getPending()[0].deliverAt)).toBe(90);
});
