export function createFakePhotoStore(photos = new Map()) {
  let importCount = 0;
  return {
    photos,
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    hasPhoto: (fileName) => photos.has(fileName),
    readPhoto: async (fileName) => photos.get(fileName),
    writePhoto: async (fileName, bytes) => photos.set(fileName, bytes),
    deletePhoto: async (fileName) => photos.delete(fileName),
    deleteAllPhotos: async () => photos.clear(),
    async importPhoto() {
      importCount += 1;
      const fileName = `picked-${importCount}.jpg`;
      photos.set(fileName, Uint8Array.of(0xff, 0xd8, importCount));
      return fileName;
    },
  };
}

export function createFakePhotoPicker() {
  const picker = {
    isCameraAllowed: true,
    pendingAsset: null,
    isCameraDenied: async () => !picker.isCameraAllowed,
    requestCameraPermission: async () => picker.isCameraAllowed,
    pickPhoto: async () => ({ uri: 'file:///picked.heic', width: 4032, height: 3024 }),
    recoverPendingPhoto: async () => picker.pendingAsset,
  };
  return picker;
}
