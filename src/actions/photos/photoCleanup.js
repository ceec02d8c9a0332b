// A photo is listed as a deletion candidate from the moment it is picked, or before a write changes
// its use, until a check finds it used or deletes it. An interruption at any point therefore leaves
// neither an orphan file nor a missing one. These functions run in the write queue.
import { listEntryPhotos, listRecordPhotos, listReminderPhotos } from '../../domain/photos';

export async function addPhotoCandidates(
  { storage },
  fileNames,
  { eventId = null, dates = [] } = {},
) {
  const otherCandidates = (await storage.photoCandidates.readAll()).filter(
    ({ fileName }) => !fileNames.includes(fileName),
  );
  await storage.photoCandidates.writeAll([
    ...otherCandidates,
    ...fileNames.map((fileName) => ({ fileName, eventId, dates })),
  ]);
}

async function isPhotoUsed({ storage, store }, { fileName, eventId, dates }) {
  const { coPilots, activeRecord } = store.getState();
  const record = eventId ? await storage.events.readRecord(eventId) : null;
  const dayEntries = await Promise.all(dates.map(storage.days.readEntries));
  return [
    ...coPilots.flatMap(listReminderPhotos),
    ...[activeRecord, record].flatMap(listRecordPhotos),
    ...dayEntries.flatMap(listEntryPhotos),
  ].includes(fileName);
}

/** Checks the candidates named in `fileNames`, or all of them when it is omitted. */
export async function deleteUnusedPhotos(context, fileNames) {
  const { storage, services } = context;
  const candidates = await storage.photoCandidates.readAll();
  const selectedCandidates = candidates.filter(
    ({ fileName }) => fileNames?.includes(fileName) ?? true,
  );
  if (selectedCandidates.length === 0) return;

  for (const candidate of selectedCandidates) {
    if (!(await isPhotoUsed(context, candidate))) {
      await services.photoStore.deletePhoto(candidate.fileName);
    }
  }
  await storage.photoCandidates.writeAll(
    candidates.filter((candidate) => !selectedCandidates.includes(candidate)),
  );
}

/** Calls `writeOwner`, which changes the photos in use from `previousFileNames` to `fileNames`. */
export async function writeAndReleasePhotos(
  context,
  { previousFileNames, fileNames, ...owner },
  writeOwner,
) {
  const changedFileNames = [
    ...previousFileNames.filter((fileName) => !fileNames.includes(fileName)),
    ...fileNames.filter((fileName) => !previousFileNames.includes(fileName)),
  ];
  if (changedFileNames.length === 0) return writeOwner();

  await addPhotoCandidates(context, changedFileNames, owner);
  await writeOwner();
  // The change is stored; the next launch repeats a cleanup that fails here.
  await deleteUnusedPhotos(context, changedFileNames).catch(context.services.logger.logError);
}
