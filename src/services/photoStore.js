import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName) => new File(getDirectory(), fileName);
const createFileName = () => `${randomUUID()}.jpg`;

function deleteFile(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** A move is atomic, so an interruption never leaves a partial photo under `fileName`. */
async function moveIntoStore(file, fileName) {
  getDirectory().create({ idempotent: true });
  await file.move(getFile(fileName));
}

/** Re-encoding converts HEIC and drops the GPS tags. Resolves with the stored file name. */
async function importPhoto({ uri, width, height }) {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    manipulation.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await manipulation.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  manipulation.release();

  const fileName = createFileName();
  await moveIntoStore(new File(savedImage.uri), fileName);
  // The picker's cached copy still has the GPS tags. Any other `uri` is the user's original.
  if (uri.startsWith(Paths.cache.uri)) deleteFile(new File(uri));
  return fileName;
}

export const photoStore = {
  importPhoto,
  getPhotoUri: (fileName) => getFile(fileName).uri,
  hasPhoto: (fileName) => getFile(fileName).exists,
  readPhoto: (fileName) => getFile(fileName).bytes(),

  async writePhoto(fileName, bytes) {
    const temporaryFile = new File(Paths.cache, createFileName());
    temporaryFile.write(bytes);
    await moveIntoStore(temporaryFile, fileName);
  },

  async createTemporaryCopy(fileName) {
    const copy = new File(Paths.cache, createFileName());
    await getFile(fileName).copy(copy);
    return copy.uri;
  },

  deletePhoto: async (fileName) => deleteFile(getFile(fileName)),
  deleteAllPhotos: async () => deleteFile(getDirectory()),
};
