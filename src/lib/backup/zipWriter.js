import { strToU8, Zip, ZipPassThrough } from 'fflate';

/**
 * Streams a ZIP to `writeBytes`. Members are stored uncompressed: photos do not shrink, and
 * deflating in JavaScript without a JIT would dominate the export time.
 */
export function createZipWriter(writeBytes) {
  let member = null;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });
  const endMember = () => member?.push(new Uint8Array(0), true);

  return {
    startMember(name) {
      endMember();
      member = new ZipPassThrough(name);
      zip.add(member);
    },
    appendBytes: (bytes) => member.push(bytes),
    appendText: (text) => member.push(strToU8(text)),
    close() {
      endMember();
      zip.end();
    },
  };
}
