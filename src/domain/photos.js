export function listEntryPhotos(entries) {
  return entries.map((entry) => entry.photoUri).filter(Boolean);
}

/** Accepts a co-pilot or a snapshot of one. */
export function listReminderPhotos({ reminders }) {
  return reminders.map((reminder) => reminder.imageUri).filter(Boolean);
}

/** Returns the file names that `record`, which may be null, needs. Reminders end with the event. */
export function listRecordPhotos(record) {
  if (!record) return [];
  const { event, entries } = record;
  const reminderPhotos = event.state === 'active' ? listReminderPhotos(event.coPilotSnapshot) : [];
  return [event.coverUri, ...listEntryPhotos(entries), ...reminderPhotos].filter(Boolean);
}

export function listBackupPhotos({ events, entries, coPilots }) {
  const fileNames = [
    ...events.map((event) => event.coverUri),
    ...listEntryPhotos(entries),
    ...coPilots.flatMap(listReminderPhotos),
  ];
  return [...new Set(fileNames.filter(Boolean))];
}
