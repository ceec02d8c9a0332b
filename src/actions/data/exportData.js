import { splitIntoChunks } from '../../domain/collections';
import { getCalendarDate } from '../../domain/dates';
import { sortEntries } from '../../domain/entries';
import { listBackupPhotos } from '../../domain/photos';
import {
  BACKUP_APP_NAME,
  BACKUP_FORMAT_VERSION,
  backupWebhookSchema,
} from '../../domain/schemas/backup';
import { assertMaxSize, MAX_ARCHIVE_BYTES } from '../../lib/backup/backupErrors';
import { DATA_FILE_NAME, PHOTO_DIRECTORY } from '../../lib/backup/backupFile';
import { CSV_HEADER, formatCsvRows } from '../../lib/backup/entriesCsv';
import { createZipWriter } from '../../lib/backup/zipWriter';
import { AppError } from '../../lib/errors';
import { readAllHistory } from '../../storage/historyTransfer';
import { getTimestamp } from '../contextHelpers';
import { ensureStateLoaded } from '../loadState';
import { runSteps, skipUnreadableRecord } from './transferSteps';

const ENTRY_CHUNK_SIZE = 250;

async function readBackupData(context) {
  await ensureStateLoaded(context);
  const { storage, store } = context;
  const { settings, presets, coPilots, webhooks } = store.getState();
  const history = await readAllHistory(storage);
  const unreadableKeys = new Set([...store.getState().unreadableKeys, ...history.unreadableKeys]);
  const readList = async (name) =>
    (await skipUnreadableRecord(storage[name].readAll, () => unreadableKeys.add(name))) ?? [];

  const data = {
    app: BACKUP_APP_NAME,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: getTimestamp(context),
    settings,
    presets,
    coPilots,
    webhooks: webhooks.map((webhook) => backupWebhookSchema.parse(webhook)),
    challenges: await readList('challenges'),
    hydrationTargets: await readList('hydrationTargets'),
    achievements: await readList('achievements'),
    events: history.events,
    entries: sortEntries(history.entries),
  };
  return { data, unreadableCount: unreadableKeys.size };
}

function listArchiveSteps({ photoStore }, zip, data) {
  const eventTitles = new Map(data.events.map(({ id, title }) => [id, title]));
  const entryChunks = splitIntoChunks(data.entries, ENTRY_CHUNK_SIZE);
  return [
    () => zip.startMember(DATA_FILE_NAME),
    // `entries` is the last property, so its array stays open and is filled one chunk at a time.
    () => zip.appendText(JSON.stringify({ ...data, entries: [] }).slice(0, -']}'.length)),
    ...entryChunks.map(
      (entries, index) => () =>
        zip.appendText((index > 0 ? ',' : '') + JSON.stringify(entries).slice(1, -1)),
    ),
    () => zip.appendText(']}'),
    () => zip.startMember('entries.csv'),
    () => zip.appendText(CSV_HEADER),
    ...entryChunks.map((entries) => () => zip.appendText(formatCsvRows(entries, eventTitles))),
    ...listBackupPhotos(data)
      .filter((fileName) => photoStore.hasPhoto(fileName))
      .map((fileName) => async () => {
        zip.startMember(PHOTO_DIRECTORY + fileName);
        zip.appendBytes(await photoStore.readPhoto(fileName));
      }),
    () => zip.close(),
  ];
}

async function writeArchive(services, data, onProgress) {
  const writer = services.files.createWriter(
    `purrpace-backup-${getCalendarDate(data.exportedAt)}.zip`,
  );
  let size = 0;
  try {
    const zip = createZipWriter((bytes) => {
      size += bytes.length;
      assertMaxSize({ name: 'The backup', size }, MAX_ARCHIVE_BYTES);
      writer.writeBytes(bytes);
    });
    await runSteps(listArchiveSteps(services, zip, data), onProgress);
    return writer.uri;
  } finally {
    writer.close();
  }
}

/** Writes the ZIP and opens the share sheet. Resolves with the counts of what it holds. */
export async function exportData(context, onProgress) {
  const { data, unreadableCount } = await context.storage.enqueueWrite(() =>
    readBackupData(context),
  );
  const uri = await writeArchive(context.services, data, onProgress).catch((error) => {
    if (error instanceof AppError) throw error;
    const userMessage = 'The backup couldn’t be written. Check that your phone has free space.';
    throw new AppError('Writing the backup archive failed', {
      code: 'export_failed',
      userMessage,
      cause: error,
    });
  });
  await context.services.files.shareFile(uri, 'application/zip');
  return { eventCount: data.events.length, entryCount: data.entries.length, unreadableCount };
}
