import { getDocumentAsync } from 'expo-document-picker';
import { createFakeFiles, createMemoryFile } from '../files.fake';

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function createBrowserFiles() {
  const memoryFiles = createFakeFiles();
  return {
    ...memoryFiles,

    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      return (
        assets &&
        createMemoryFile(assets[0].name, new Uint8Array(await assets[0].file.arrayBuffer()))
      );
    },

    async shareFile(uri) {
      const chunks = memoryFiles.cache.get(uri);
      const link = document.createElement('a');
      link.href = chunks ? URL.createObjectURL(new Blob(chunks)) : uri;
      link.download = chunks ? uri : 'purrpace-card.png';
      link.click();
    },
  };
}
