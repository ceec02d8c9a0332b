import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoStore } from './photoStore';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BYTES = Uint8Array.of(0xff, 0xd8, 1);

beforeEach(() => photoStore.deleteAllPhotos());

test('readPhoto returns what writePhoto stored', async () => {
  await photoStore.writePhoto('cat.jpg', BYTES);
  expect(await photoStore.readPhoto('cat.jpg')).toEqual(BYTES);
});

test('deletePhoto accepts a missing file', async () => {
  await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('createTemporaryCopy leaves the original in the store', async () => {
  await photoStore.writePhoto('cat.jpg', BYTES);
  new File(await photoStore.createTemporaryCopy('cat.jpg')).delete();
  expect(photoStore.hasPhoto('cat.jpg')).toBe(true);
});

test('importPhoto stores a JPEG whose long edge is 1600 px', async () => {
  const renderedFile = new File(Paths.cache, 'rendered.jpg');
  renderedFile.write(BYTES);
  const image = { saveAsync: jest.fn(async () => ({ uri: renderedFile.uri })), release: jest.fn() };
  const manipulation = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(manipulation);

  const fileName = await photoStore.importPhoto({
    uri: 'file:///picked.heic',
    width: 3024,
    height: 4032,
  });
  expect(manipulation.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(await photoStore.readPhoto(fileName)).toEqual(BYTES);
});
