import { buildReminder } from '../../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../../dev/testing/createTestApp';

let app;

const listPhotos = () => [...app.services.photoStore.photos.keys()];
const logPhoto = async () =>
  app.actions.logEntry({
    type: 'photo',
    name: 'Photo',
    photoUri: await app.actions.pickPhoto('library'),
  });

async function launchWithScreens() {
  app.discardMemory();
  app.actions.startLifecycle();
  await app.actions.waitUntilIdle();
}

beforeEach(async () => {
  app = await createTestApp();
});

test('closing a form deletes its unsaved photo and keeps its saved one', async () => {
  const unsavedFileName = await app.actions.pickPhoto('library');
  const { photoUri } = await logPhoto();
  await app.actions.discardDraftPhotos([unsavedFileName, photoUri]);
  expect(listPhotos()).toEqual([photoUri]);
});

test('a launch deletes the draft of a form that was killed', async () => {
  await app.actions.pickPhoto('camera');
  await launchWithScreens();
  expect(listPhotos()).toEqual([]);
});

test('a launch keeps a photo whose deletion was not stored', async () => {
  const entry = await logPhoto();
  failStorageCalls(app.services, ({ isWrite, keys }) => isWrite && keys[0].startsWith('day:'));
  await expect(app.actions.undoEntry(entry)).rejects.toMatchObject({ code: 'write_failed' });
  app.services.keyValueStore.onCall = null;
  await launchWithScreens();
  expect(listPhotos()).toEqual([entry.photoUri]);
});

test('replacing a cover deletes the previous file', async () => {
  const { id } = await app.startEventWith();
  await app.actions.updateEvent(id, { coverUri: await app.actions.pickPhoto('library') });
  await app.actions.updateEvent(id, { coverUri: await app.actions.pickPhoto('library') });
  expect(listPhotos()).toEqual(['picked-2.jpg']);
});

test('deleting an event deletes its photos', async () => {
  const { id } = await app.startEventWith();
  await logPhoto();
  await app.actions.deleteEvent(id);
  expect(listPhotos()).toEqual([]);
});

test('a deleted co-pilot’s reminder picture stays until its event lands', async () => {
  const event = await app.startEventWith({
    reminders: [buildReminder({ imageUri: await app.actions.pickPhoto('library') })],
  });
  await app.actions.deleteCoPilot(event.coPilotId);
  expect(listPhotos()).toHaveLength(1);
  await app.actions.endEvent(event.id);
  expect(listPhotos()).toHaveLength(0);
});

test('a launch logs the photo taken while Android had destroyed the activity', async () => {
  app.services.photoPicker.pendingAsset = { uri: 'file:///camera.jpg' };
  await launchWithScreens();
  expect(await app.storage.days.readEntries('2027-01-15')).toMatchObject([
    { photoUri: 'picked-1.jpg' },
  ]);
});
