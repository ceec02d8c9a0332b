import {
  mergeChallenges,
  mergeItems,
  mergePresets,
  mergeSettings,
  mergeWebhooks,
} from '../../domain/backupMerge';
import { createBackupError } from '../../lib/backup/backupErrors';
import { openBackupFile } from '../../lib/backup/backupFile';
import { findOversizedPart, listHistoryWrites } from '../../storage/historyTransfer';
import { getNow, refreshQueries, saveStateValue } from '../contextHelpers';
import { requestStatusNotification } from '../notifications/statusRequest';
import { runMutation } from '../runMutation';
import { runSteps, skipUnreadable } from './transferSteps';

/** Lets the user pick a file and validates all of it. Resolves with the backup, or null on cancel. */
export async function pickBackup(context, onProgress) {
  const file = await context.services.files.pickFile();
  if (!file) return null;
  await onProgress?.(0);
  const backup = openBackupFile(file);
  const oversizedPart = findOversizedPart(backup.data);
  if (oversizedPart) throw createBackupError('backup_part_too_large', oversizedPart);
  // Reading a photo verifies its checksum.
  await runSteps(
    backup.photos.map((photo) => photo.readBytes),
    onProgress,
  );
  return backup;
}

function listStateWrites(context, data) {
  const { storage, store } = context;
  const stateMergers = {
    settings: mergeSettings,
    presets: mergePresets,
    coPilots: mergeItems,
    webhooks: mergeWebhooks,
  };
  const listMergers = {
    challenges: (local, imported) => mergeChallenges(local, imported, getNow(context)),
    hydrationTargets: (local, imported) => mergeItems(local, imported, 'date'),
    achievements: (local, imported) => mergeItems(local, imported, 'key'),
  };
  return [
    ...Object.entries(stateMergers).map(
      ([key, merge]) =>
        () =>
          saveStateValue(context, key, merge(store.getState()[key], data[key])),
    ),
    ...Object.entries(listMergers).map(
      ([key, merge]) =>
        async () =>
          storage[key].writeAll(merge(await storage[key].readAll(), data[key])),
    ),
  ];
}

function listPhotoWrites({ photoStore }, photos) {
  return photos
    .filter(({ fileName }) => !photoStore.hasPhoto(fileName))
    .map(
      ({ fileName, readBytes }) =>
        () =>
          photoStore.writePhoto(fileName, readBytes()),
    );
}

/** Merges a backup from `pickBackup`. It removes nothing, so an interrupted import can be repeated. */
export function importBackup(context, { data, photos }, onProgress) {
  return runMutation(context, async () => {
    const { storage, store, services } = context;
    let skippedCount = 0;
    const writes = [
      ...listPhotoWrites(services, photos),
      ...listStateWrites(context, data),
      ...(await listHistoryWrites(storage, data)),
    ];
    try {
      await runSteps(
        writes.map((write) => () => skipUnreadable(write, () => (skippedCount += 1))),
        onProgress,
      );
    } finally {
      store.setState({
        activeRecord: (await storage.events.readActiveRecord()).activeRecord,
        progress: null,
      });
      requestStatusNotification(context);
      refreshQueries(context);
    }
    return { skippedCount };
  });
}
