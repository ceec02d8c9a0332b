// The fixtures were written by format version 1 and must never be regenerated.
import { readFileSync } from 'node:fs';
import { createFakeClock } from '../../dev/clock.fake';
import { createMemoryFile } from '../../dev/files.fake';
import storedValues from '../../dev/fixtures/storage-v1.json';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { getTimeAt } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { expectConsistentStorage } from '../../dev/testing/expectConsistentStorage';

const createFixtureClock = () => createFakeClock(getTimeAt(120));

function openStorageFixture() {
  const pairs = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return createTestApp({
    scenario: null,
    clock: createFixtureClock(),
    keyValueStore: createFakeKeyValueStore(pairs),
  });
}

async function importBackupFixture() {
  const app = await createTestApp({ clock: createFixtureClock() });
  app.services.files.fileToPick = createMemoryFile(
    'backup.zip',
    readFileSync('dev/fixtures/backup-v1.zip'),
  );
  await app.actions.importBackup(await app.actions.pickBackup());
  return app;
}

describe.each([
  ['storage', openStorageFixture],
  ['backup', importBackupFixture],
])('a version 1 %s', (_, openFixture) => {
  let app;

  beforeAll(async () => {
    app = await openFixture();
    await app.restartApp();
  });

  test('keeps its settings, presets, co-pilots and webhooks', () => {
    expect(app.getState()).toMatchObject({
      settings: { tone: 'neutral', bodyWeightKg: 80 },
      presets: { 5: { name: 'Cider' } },
      coPilots: [{ name: 'Quiz plan' }],
      webhooks: [{ name: 'Sam' }],
      unreadableKeys: [],
    });
  });

  test('keeps all nine entries', async () => {
    expect(await expectConsistentStorage(app)).toHaveLength(9);
  });

  test('keeps its landed event', async () => {
    const { events } = await app.storage.summaries.readMonthSummary('2027-01');
    expect(events.at(-1)).toMatchObject({
      title: 'Café quiz',
      durationMinutes: 120,
      ratings: { fun: 5 },
      coverUri: 'picked-3.jpg',
    });
  });

  test('keeps its activities', async () => {
    expect(await app.storage.challenges.readAll()).toMatchObject([{ targetDays: 7 }]);
    expect(await app.storage.hydrationTargets.readAll()).toMatchObject([{ targetMl: 2500 }]);
    expect(await app.storage.achievements.readAll()).toEqual(storedValues.achievements);
  });
});

test('a version 1 backup keeps its three photos', async () => {
  expect((await importBackupFixture()).services.photoStore.photos.size).toBe(3);
});
