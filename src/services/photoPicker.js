import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** Returns `{ uri, width, height }`, or null for a cancelled, failed or absent result. */
const getAsset = (result) => result?.assets?.[0] ?? null;

export const photoPicker = {
  /** The library picker runs outside the app and needs no permission. */
  async isCameraDenied() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },

  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  /** `source` is 'camera' or 'library'. */
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return getAsset(await launchPicker(PICKER_OPTIONS));
  },

  /** Returns the photo taken while Android had destroyed the activity. */
  recoverPendingPhoto: async () => getAsset(await ImagePicker.getPendingResultAsync()),
};
