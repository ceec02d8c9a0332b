import { BEER, buildCoPilot, WATER } from '../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../dev/testing/createTestApp';
import { expectConsistentStorage } from '../../dev/testing/expectConsistentStorage';
import { DEFAULT_CO_PILOT } from '../domain/coPilots';
import { getHistoryQuery } from '../store/historyQueries';

let app;
let values;

beforeEach(async () => {
  app = await createTestApp();
  values = app.services.keyValueStore.values;
});

test('a full disk refuses the entry and leaves the state unchanged', async () => {
  await app.startEventWith();
  await app.logEntries(WATER);
  failStorageCalls(app.services, ({ value }) => value);
  await expect(app.actions.logEntry(BEER)).rejects.toMatchObject({ code: 'write_failed' });
  expect(app.getEntryNames()).toEqual(['Water']);
});

test('History opens on a full disk', async () => {
  await app.logEntries(BEER);
  values.delete('summary:2027-01');
  failStorageCalls(app.services, ({ value }) => value);
  expect((await app.readQuery(getHistoryQuery)).months).toHaveLength(1);
});

test('a failed read at launch sets loadError and writes nothing', async () => {
  const expectedValues = new Map(values);
  app.discardMemory();
  failStorageCalls(app.services, ({ isWrite }) => !isWrite);
  await expect(app.actions.logEntry(BEER)).rejects.toMatchObject({ code: 'read_failed' });
  expect([app.getState().loadError.code, values]).toEqual(['read_failed', expectedValues]);
});

test('a newer format version is refused', async () => {
  values.set('formatVersion', '2');
  await expect(app.restartApp()).rejects.toMatchObject({ code: 'format_unsupported' });
});

test.each([
  ['settings', () => app.actions.updateSettings({ tone: 'neutral' })],
  ['coPilots', () => app.actions.saveCoPilot(buildCoPilot())],
  ['day:2027-01-15', () => app.actions.logEntry(BEER)],
])('a corrupt %s is not overwritten', async (key, runAction) => {
  values.set(key, '{"cut');
  await app.restartApp();
  await expect(runAction()).rejects.toMatchObject({ code: 'record_unreadable' });
  expect(values.get(key)).toBe('{"cut');
});

test.each([
  'settings',
  'presets',
  'coPilots',
  'webhooks',
  'webhookDeliveries',
  'achievements',
  'challenges',
  'formatVersion',
])('an event can be logged with a corrupt %s', async (key) => {
  values.set(key, '{"cut');
  await app.restartApp();
  await app.actions.startEvent({ title: 'Pub', coPilotId: DEFAULT_CO_PILOT.id });
  await app.logEntries(BEER);
  expect(app.getEntryNames()).toEqual(['Beer']);
});

test('a corrupt event is reported beside the readable ones', async () => {
  const damagedEvent = await app.startEventWith();
  values.set(`event:${damagedEvent.id}`, '[]');
  await app.restartApp();
  await app.actions.endEvent((await app.startEventWith()).id);
  expect((await app.readQuery(getHistoryQuery)).months).toMatchObject([
    { events: [{ title: 'Friday pub' }], unreadableKeys: [`event:${damagedEvent.id}`] },
  ]);
});

test.each(['months', 'eventIndex:2027-01', 'activeEventId', 'summary:2027-01', 'summary:lifetime'])(
  'a corrupt %s is recomputed',
  async (key) => {
    await app.actions.endEvent((await app.startEventWith()).id);
    await app.startEventWith();
    await app.logEntries(BEER);
    values.set(key, '{"cut');
    await app.restartApp();
    expect(await expectConsistentStorage(app)).toHaveLength(1);
  },
);

test.each(['challenges', 'hydrationTargets'])(
  'XP is still earned with a corrupt %s',
  async (key) => {
    values.set(key, '{"cut');
    await app.actions.endEvent((await app.startEventWith()).id);
    await app.restartApp();
    expect(app.getState().progress.xp).toBe(100);
  },
);
