import {
  mergeChallenges,
  mergeItems,
  mergePresets,
  mergeSettings,
  mergeWebhooks,
} from '../../domain/backupMerge';
import { listReminderPhotos } from '../../domain/photos';
import { createBackupError } from '../../lib/backup/backupErrors';
import { openBackupFile } from '../../lib/backup/backupFile';
import { planHistoryMerge } from '../../storage/historyMerge';
import { findOversizedPart } from '../../storage/historyTransfer';
import { getNow, refreshQueries, saveStateValue } from '../contextHelpers';
import { requestStatusNotification } from '../notifications/statusRequest';
import { runMutation } from '../runMutation';
import { runSteps, skipUnreadableRecord } from './transferSteps';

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

/** A photo is written before the records that use it, and only if the merged data uses it. */
async function listImportWrites(context, { data, photos }) {
  const { photoStore } = context.services;
  const { coPilots } = context.store.getState();
  const plan = await planHistoryMerge(context.storage, data);
  const usedFileNames = new Set([
    ...plan.fileNames,
    ...mergeItems(coPilots, data.coPilots).flatMap(listReminderPhotos),
  ]);
  const newPhotos = photos.filter(
    ({ fileName }) => usedFileNames.has(fileName) && !photoStore.hasPhoto(fileName),
  );
  const replacedFileNames = [
    ...plan.previousFileNames,
    ...coPilots.flatMap(listReminderPhotos),
  ].filter((fileName) => !usedFileNames.has(fileName));
  return [
    ...newPhotos.map(
      ({ fileName, readBytes }) =>
        () =>
          photoStore.writePhoto(fileName, readBytes()),
    ),
    ...listStateWrites(context, data),
    ...plan.writes,
    ...replacedFileNames.map((fileName) => () => photoStore.deletePhoto(fileName)),
  ];
}

/** Merges a backup from `pickBackup`. Each write is repeatable, also after an interruption. */
export function importBackup(context, backup, onProgress) {
  return runMutation(context, async () => {
    const { storage, store } = context;
    let skippedCount = 0;
    const writes = await listImportWrites(context, backup);
    try {
      await runSteps(
        writes.map((write) => () => skipUnreadableRecord(write, () => (skippedCount += 1))),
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
