import * as idb from 'idb-keyval';
import { createFakePhotoStore } from '../photos.fake';

// IndexedDB, because localStorage is too small for the ten-years scenario.
const valueTable = idb.createStore('purrpace-values', 'values');
const photoTable = idb.createStore('purrpace-photos', 'photos');

export const browserKeyValueStore = {
  multiGet: async (keys) =>
    (await idb.getMany(keys, valueTable)).map((value, index) => [keys[index], value]),
  setItem: (key, value) => idb.set(key, value, valueTable),
  multiSet: (pairs) => idb.setMany(pairs, valueTable),
  multiRemove: (keys) => idb.delMany(keys, valueTable),
  getAllKeys: () => idb.keys(valueTable),
};

export async function createBrowserPhotoStore() {
  const memoryStore = createFakePhotoStore(new Map(await idb.entries(photoTable)));
  const objectUrls = new Map();

  async function writePhoto(fileName, bytes) {
    await Promise.all([
      memoryStore.writePhoto(fileName, bytes),
      idb.set(fileName, bytes, photoTable),
    ]);
  }

  return {
    ...memoryStore,
    writePhoto,
    deletePhoto: (fileName) =>
      Promise.all([memoryStore.deletePhoto(fileName), idb.del(fileName, photoTable)]),
    deleteAllPhotos: () => Promise.all([memoryStore.deleteAllPhotos(), idb.clear(photoTable)]),

    async importPhoto({ uri }) {
      const fileName = `${crypto.randomUUID()}.jpg`;
      await writePhoto(fileName, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
      return fileName;
    },

    getPhotoUri(fileName) {
      if (!memoryStore.hasPhoto(fileName)) return 'data:,';
      if (!objectUrls.has(fileName)) {
        objectUrls.set(fileName, URL.createObjectURL(new Blob([memoryStore.photos.get(fileName)])));
      }
      return objectUrls.get(fileName);
    },
  };
}
