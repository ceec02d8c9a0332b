export function createMemoryFile(name, bytes) {
  return {
    name,
    size: bytes.length,
    readBytes: (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** `cache` maps a file's URI to its chunks. `pickFile` returns `fileToPick`. */
export function createFakeFiles() {
  const files = {
    cache: new Map(),
    sharedUris: [],
    fileToPick: null,
    createWriter(fileName) {
      const chunks = [];
      return {
        uri: fileName,
        writeBytes: (bytes) => chunks.push(bytes),
        close: () => files.cache.set(fileName, chunks),
      };
    },
    pickFile: async () => files.fileToPick,
    shareFile: async (uri) => files.sharedUris.push(uri),
    clearCache: async () => files.cache.clear(),
  };
  return files;
}
