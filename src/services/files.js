import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The cache also holds fonts and system directories, which must stay.
const USER_CACHE_PATTERN = /^(DocumentPicker|ImagePicker|ImageManipulator)$|\.(zip|png|jpg)$/;

/** Files that enter or leave the app. They are kept in the cache directory. */
export const files = {
  createWriter(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      writeBytes: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },

  /** Resolves with `{ name, size, readBytes(offset, length) }`, or null if the user cancels. */
  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);

    function readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    }

    return { name: assets[0].name, size: file.size, readBytes };
  },

  /** Also resolves when the user closes the share sheet without sharing. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async clearCache() {
    const cachedItems = Paths.cache.list().filter(({ name }) => USER_CACHE_PATTERN.test(name));
    cachedItems.forEach((item) => item.delete());
  },
};
