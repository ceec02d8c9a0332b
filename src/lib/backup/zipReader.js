// Reads a ZIP through its central directory, one member at a time. fflate's unzipSync needs the
// whole archive in memory, and its streaming Unzip ends a member at any bytes that resemble a ZIP
// signature, which occur by chance in photos. Field offsets are from the ZIP specification, 4.3.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import { createBackupError } from './backupErrors';

const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER_LENGTH = 30;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
const FLAG_ENCRYPTED = 1;

function readFields(file, offset, length) {
  if (offset + length > file.size) {
    throw createBackupError('backup_damaged', `range ${offset}+${length} exceeds ${file.size}`);
  }
  const bytes = file.readBytes(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    getUint16: (index) => view.getUint16(index, true),
    getUint32: (index) => view.getUint32(index, true),
  };
}

function readDirectory(file) {
  const tailLength = Math.min(file.size, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = readFields(file, file.size - tailLength, tailLength);
  for (let index = tailLength - END_RECORD.length; index >= 0; index -= 1) {
    const isEndRecord = tail.getUint32(index) === END_RECORD.signature;
    if (isEndRecord && tail.getUint32(index + 12) <= MAX_DIRECTORY_BYTES) {
      return readFields(file, tail.getUint32(index + 16), tail.getUint32(index + 12));
    }
  }
  throw createBackupError('backup_damaged', 'no end of central directory record');
}

export function isZipFile(file) {
  return file.size >= 2 && strFromU8(file.readBytes(0, 2), true) === 'PK';
}

/** `file` is `{ size, readBytes(offset, length) }`. */
export function listZipMembers(file) {
  const { bytes, getUint16, getUint32 } = readDirectory(file);
  const members = [];
  let index = 0;
  while (index + DIRECTORY_HEADER.length <= bytes.length) {
    if (getUint32(index) !== DIRECTORY_HEADER.signature) {
      throw createBackupError('backup_damaged', `no directory header at ${index}`);
    }
    const nameStart = index + DIRECTORY_HEADER.length;
    const nameEnd = nameStart + getUint16(index + 28);
    members.push({
      name: strFromU8(bytes.subarray(nameStart, nameEnd)).replaceAll('\\', '/'),
      isEncrypted: (getUint16(index + 8) & FLAG_ENCRYPTED) !== 0,
      method: getUint16(index + 10),
      crc: getUint32(index + 16),
      compressedSize: getUint32(index + 20),
      size: getUint32(index + 24),
      headerOffset: getUint32(index + 42),
    });
    index = nameEnd + getUint16(index + 30) + getUint16(index + 32);
  }
  return members;
}

/** fflate exposes its CRC-32 only as a property of a ZIP input stream. */
function calculateCrc(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => null;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateMember(member, compressedBytes) {
  try {
    // A fixed output buffer bounds the memory that a false size can claim.
    return inflateSync(compressedBytes, { out: new Uint8Array(member.size) });
  } catch (error) {
    throw createBackupError('backup_damaged', `${member.name} does not inflate`, error);
  }
}

/** Returns the verified content. The caller must first check `member.size` against its limit. */
export function readZipMember(file, member) {
  if (member.isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(member.method)) {
    throw createBackupError('backup_unsupported_zip', member.name);
  }
  if (member.compressedSize > member.size * 2 + 1024) {
    throw createBackupError('backup_damaged', `${member.name} has inconsistent sizes`);
  }

  const header = readFields(file, member.headerOffset, LOCAL_HEADER_LENGTH);
  const dataOffset =
    member.headerOffset + LOCAL_HEADER_LENGTH + header.getUint16(26) + header.getUint16(28);
  const { bytes } = readFields(file, dataOffset, member.compressedSize);
  const content = member.method === METHOD_DEFLATED ? inflateMember(member, bytes) : bytes;
  if (calculateCrc(content) !== member.crc) {
    throw createBackupError('backup_damaged', `${member.name} fails its CRC`);
  }
  return content;
}
