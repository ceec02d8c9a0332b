import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('pickFile reads a range of what createWriter wrote', async () => {
  const writer = files.createWriter('backup.zip');
  writer.writeBytes(Uint8Array.of(1, 2));
  writer.writeBytes(Uint8Array.of(3, 4));
  writer.close();
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writer.uri, name: 'backup.zip' }],
  });
  expect([...(await files.pickFile()).readBytes(1, 2)]).toEqual([2, 3]);
});

test('pickFile returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('clearCache removes exports and cards but keeps fonts', async () => {
  ['export.zip', 'card.png', 'font.ttf'].forEach((name) => new File(Paths.cache, name).write('x'));
  await files.clearCache();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
