import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createMemoryFile } from '../../../dev/files.fake';
import { createSeededRandom } from '../../../dev/random.fake';
import {
  BEER,
  buildWebhook,
  getTimeAt,
  getTimestampAt,
  WATER,
} from '../../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../../dev/testing/createTestApp';
import { expectConsistentStorage } from '../../../dev/testing/expectConsistentStorage';
import { STAND_IN_ORIGIN } from '../../../dev/webhookServer/route';
import { createSeededPresets, SEEDED_PRESET_IDS } from '../../domain/seedData';
import { readAllHistory } from '../../storage/historyTransfer';

async function exportBytes(app) {
  await app.actions.waitUntilIdle();
  await app.actions.exportData();
  const { cache, sharedUris } = app.services.files;
  return new Uint8Array(Buffer.concat(cache.get(sharedUris.at(-1))));
}

async function importBytes(app, bytes) {
  app.services.files.fileToPick = createMemoryFile('backup', bytes);
  await app.actions.importBackup(await app.actions.pickBackup());
  await app.actions.waitUntilIdle();
}

function getHistoryValues(app) {
  return Object.fromEntries(
    [...app.services.keyValueStore.values].filter(([key]) => /^(event|day):/.test(key)),
  );
}

test('export, deleteAllData and import restore every record and photo of ten years', async () => {
  const app = await createTestApp({ scenario: 'ten-years' });
  const serializeData = async () => {
    const { events, entries } = await readAllHistory(app.storage);
    const photos = [...app.services.photoStore.photos].map(([fileName, bytes]) => [
      fileName,
      Buffer.from(bytes).toString('base64'),
    ]);
    return [...events, ...entries, ...photos].map((item) => JSON.stringify(item)).sort();
  };
  const expectedData = await serializeData();
  const bytes = await exportBytes(app);
  await app.actions.deleteAllData();
  await importBytes(app, bytes);
  expect(expectedData.length).toBeGreaterThan(41_600);
  expect(await serializeData()).toEqual(expectedData);
});

describe('a small backup', () => {
  // The photo contains ZIP signatures, as a large JPEG can by chance.
  const PHOTO_BYTES = strToU8('JPEG PK\x03\x04 PK\x07\x08 PK\x01\x02 end');
  let source;
  let target;
  let bytes;
  let members;

  const editData = (changes) =>
    strToU8(JSON.stringify({ ...JSON.parse(strFromU8(members['data.json'])), ...changes }));

  beforeEach(async () => {
    source = await createTestApp();
    await source.actions.saveWebhook(buildWebhook({ url: `${STAND_IN_ORIGIN}/secret-token` }));
    await source.actions.updateSettings({ tone: 'neutral' });
    await source.services.photoStore.writePhoto('cat.jpg', PHOTO_BYTES);
    await source.logEntries({
      type: 'photo',
      name: 'Photo',
      photoUri: 'cat.jpg',
      text: '=1+1\nZoë; "hi"',
    });
    await source.startEventWith();
    await source.logEntries(BEER);
    bytes = await exportBytes(source);
    members = unzipSync(bytes);
    target = await createTestApp({ random: createSeededRandom(2) });
  });

  test('omits webhook URLs', () => {
    expect(strFromU8(bytes, true)).not.toContain('secret-token');
  });

  test('keeps a formula as text in entries.csv', () => {
    expect(strFromU8(members['entries.csv'])).toContain('"\'=1+1\nZoë; ""hi"""');
  });

  test('restores a photo byte for byte', async () => {
    await importBytes(target, bytes);
    expect([...target.services.photoStore.photos.get('cat.jpg')]).toEqual([...PHOTO_BYTES]);
  });

  test('imports an active event as landed', async () => {
    await importBytes(target, bytes);
    expect((await readAllHistory(target.storage)).events).toMatchObject([
      { state: 'landed', endedAt: getTimestampAt(0) },
    ]);
  });

  test('imports a webhook without its URL', async () => {
    await importBytes(target, bytes);
    expect(target.getState().webhooks).toMatchObject([{ name: 'Sam', url: null }]);
  });

  test('replaces untouched seeded presets and onboarding answers', async () => {
    target.services.clock.setNow(getTimeAt(1000));
    await target.actions.completeOnboarding({ unitStandard: 'std_us' });
    await importBytes(target, bytes);
    expect(target.getState()).toMatchObject({
      presets: createSeededPresets('uk'),
      settings: { tone: 'neutral', unitStandard: 'uk', firstUsedAt: getTimestampAt(0) },
    });
  });

  test('does not bring back a seeded preset that was deleted', async () => {
    await source.actions.deletePreset(SEEDED_PRESET_IDS.wine);
    await importBytes(target, await exportBytes(source));
    expect(target.getState().presets).toEqual(source.getState().presets);
  });

  test('neither keeps nor restores a photo that a newer entry has dropped', async () => {
    await importBytes(target, bytes);
    await source.advanceMinutes(5);
    const [entry] = await source.storage.days.readEntries('2027-01-15');
    await source.actions.updateEntry(entry, { changes: { photoUri: null } });
    await importBytes(target, await exportBytes(source));
    await importBytes(target, bytes);
    expect(target.services.photoStore.photos.size).toBe(0);
  });

  test('changes nothing when imported twice', async () => {
    await importBytes(target, bytes);
    const expectedValues = new Map(target.services.keyValueStore.values);
    await importBytes(target, bytes);
    expect(target.services.keyValueStore.values).toEqual(expectedValues);
  });

  test('keeps newer local entries, the active event and webhook URLs', async () => {
    await source.advanceMinutes(5);
    await source.actions.updateEntry(source.getState().activeRecord.entries[0], {
      changes: { name: 'Stout' },
    });
    await source.logEntries(WATER);
    await importBytes(source, bytes);
    expect([source.getEntryNames(), source.getState().webhooks[0].url]).toEqual([
      ['Stout', 'Water'],
      `${STAND_IN_ORIGIN}/secret-token`,
    ]);
  });

  test('moves an entry whose newer version is on another day', async () => {
    await importBytes(target, bytes);
    await source.advanceMinutes(5);
    const [entry] = await source.storage.days.readEntries('2027-01-15');
    await source.actions.updateEntry(entry, { changes: { at: '2026-12-01T12:00:00.000Z' } });
    await importBytes(target, await exportBytes(source));
    expect((await expectConsistentStorage(target)).map(({ at }) => at).sort()).toEqual([
      '2026-12-01T12:00:00.000Z',
      getTimestampAt(0),
    ]);
  });

  test('completes when repeated after an interruption at any write', async () => {
    await importBytes(target, bytes);
    for (let writeLimit = 0, status = 'rejected'; status === 'rejected'; writeLimit += 1) {
      const app = await createTestApp();
      let writeCount = 0;
      failStorageCalls(app.services, ({ isWrite }) => isWrite && (writeCount += 1) > writeLimit);
      [{ status }] = await Promise.allSettled([importBytes(app, bytes)]);
      app.services.keyValueStore.onCall = null;
      await app.restartApp();
      await importBytes(app, bytes);
      await expectConsistentStorage(app);
      expect(getHistoryValues(app)).toEqual(getHistoryValues(target));
    }
  });

  test.each([
    ['data.json alone', () => members['data.json']],
    [
      'data.json with a byte-order mark, CRLF and tabs',
      () =>
        strToU8(
          `\uFEFF${JSON.stringify(JSON.parse(strFromU8(members['data.json'])), null, '\t').replaceAll('\n', '\r\n')}`,
        ),
    ],
    [
      'a ZIP made again inside a directory',
      () =>
        zipSync({
          'My backup': { ...members, '.DS_Store': strToU8('x') },
          '__MACOSX/My backup/._data.json': strToU8('x'),
        }),
    ],
  ])('imports the same from %s', async (_, getVariant) => {
    const app = await createTestApp();
    await importBytes(app, getVariant());
    await importBytes(target, bytes);
    expect(getHistoryValues(app)).toEqual(getHistoryValues(target));
  });

  test.each([
    ['a truncated ZIP', 'backup_damaged', () => bytes.slice(0, -40)],
    [
      'a changed photo byte',
      'backup_damaged',
      () => bytes.with(Buffer.from(bytes).indexOf('JPEG'), 0),
    ],
    ['a truncated data.json', 'backup_damaged', () => members['data.json'].slice(0, 200)],
    ['an empty file', 'backup_foreign', () => new Uint8Array(0)],
    ['another app’s JSON', 'backup_foreign', () => strToU8('{"drinks":[]}')],
    ['a ZIP without data.json', 'backup_foreign', () => zipSync({ 'notes.txt': strToU8('x') })],
    ['a newer format version', 'backup_newer', () => editData({ formatVersion: 2 })],
    [
      'a list beyond the size of one stored value',
      'backup_part_too_large',
      () => editData({ presets: Array(5000).fill(createSeededPresets('uk')[0]) }),
    ],
    ['an entry without its event', 'backup_invalid', () => editData({ events: [] })],
    [
      'a photo name with a path',
      'backup_invalid',
      () => strToU8(strFromU8(members['data.json']).replace('cat.jpg', '../cat.jpg')),
    ],
    [
      'a member name with a parent directory',
      'backup_unsafe_name',
      () => zipSync({ ...members, '../cat.jpg': PHOTO_BYTES }),
    ],
    [
      'an oversized photo',
      'backup_too_large',
      () =>
        zipSync({ ...members, 'photos/cat.jpg': new Uint8Array(21 * 1024 * 1024) }, { level: 1 }),
    ],
  ])('refuses %s with %s and changes nothing', async (_, code, getVariant) => {
    const expectedValues = new Map(target.services.keyValueStore.values);
    await expect(importBytes(target, getVariant())).rejects.toMatchObject({ code });
    expect([target.services.keyValueStore.values, target.services.photoStore.photos.size]).toEqual([
      expectedValues,
      0,
    ]);
  });

  test('deleteAllData leaves no photo, cached file or notification', async () => {
    await source.actions.deleteAllData();
    await source.actions.waitUntilIdle();
    const { photoStore, files, notifier } = source.services;
    expect([
      ...photoStore.photos,
      ...files.cache,
      ...notifier.getPending(),
      ...notifier.presented,
    ]).toEqual([]);
  });
});
