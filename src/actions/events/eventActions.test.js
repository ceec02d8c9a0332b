import { BEER, buildAlert, buildCoPilot, getTimestampAt } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';

let app;
let event;

beforeEach(async () => {
  app = await createTestApp();
  event = await app.startEventWith();
});

test('startEvent refuses a second active event', async () => {
  await expect(app.startEventWith()).rejects.toMatchObject({ code: 'event_already_active' });
});

test('startEvent remembers the co-pilot', () => {
  expect(app.getState().settings.lastCoPilotId).toBe(event.coPilotId);
});

test('endEvent with atLastActivity ends at the last entry', async () => {
  await app.advanceMinutes(30);
  await app.logEntries(BEER);
  await app.advanceMinutes(600);
  await app.actions.endEvent(event.id, { atLastActivity: true });
  expect((await app.storage.events.readRecord(event.id)).event.endedAt).toBe(getTimestampAt(30));
});

test('resuming and ending again pays the same XP once', async () => {
  await app.actions.endEvent(event.id);
  await app.actions.waitUntilIdle();
  await app.actions.resumeEvent(event.id);
  await app.actions.endEvent(event.id);
  await app.restartApp();
  expect(app.getState().progress).toMatchObject({ xp: 100, level: 2 });
});

test('editing the co-pilot leaves the snapshot unchanged', async () => {
  await app.actions.saveCoPilot(buildCoPilot({ id: event.coPilotId, limitUnits: 3 }));
  expect(app.getState().activeRecord.event.coPilotSnapshot.limitUnits).toBe(6);
});

test('applying a lower limit fires its alert', async () => {
  await app.logEntries(BEER);
  await app.actions.applyCoPilotToActiveEvent(
    buildCoPilot({ id: event.coPilotId, limitUnits: 2, alerts: [buildAlert('over_limit', 100)] }),
  );
  expect(app.getState().activeRecord.event.firedAlertIds).toEqual(['over_limit']);
});

test('a backdated start shows an alert that is already overdue', async () => {
  await app.actions.endEvent(event.id);
  await app.startEventWith(
    { alerts: [buildAlert('water', 60)] },
    { startedAt: getTimestampAt(-90) },
  );
  expect(app.getState().banners).toMatchObject([{ title: 'Water break. Green, on pace' }]);
});

test('an end picked in the minute of the last entry encloses that entry', async () => {
  await app.advanceMinutes(30.4);
  await app.logEntries(BEER);
  await app.advanceMinutes(10);
  await app.actions.endEvent(event.id);
  await app.actions.updateEvent(event.id, { endedAt: getTimestampAt(30) });
  expect((await app.storage.events.readRecord(event.id)).event.endedAt).toBe(getTimestampAt(30.4));
});
