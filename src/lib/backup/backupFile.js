import { listBackupPhotos } from '../../domain/photos';
import { BACKUP_APP_NAME, BACKUP_FORMAT_VERSION, backupSchema } from '../../domain/schemas/backup';
import {
  assertMaxSize,
  createBackupError,
  MAX_ARCHIVE_BYTES,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
} from './backupErrors';
import { isZipFile, listZipMembers, readZipMember } from './zipReader';

export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY = 'photos/';

const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
const DATA_MEMBER_PATTERN = /(^|\/)data\.json$/i;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const code = text.includes(`"${BACKUP_APP_NAME}"`) ? 'backup_damaged' : 'backup_foreign';
    throw createBackupError(code, 'invalid JSON', error);
  }
}

function parseBackupData(bytes) {
  const json = parseJson(new TextDecoder().decode(bytes));
  if (json?.app !== BACKUP_APP_NAME) {
    throw createBackupError('backup_foreign', `app is ${json?.app}`);
  }
  if (json.formatVersion > BACKUP_FORMAT_VERSION) {
    throw createBackupError('backup_newer', `formatVersion is ${json.formatVersion}`);
  }

  const { data, error } = backupSchema.safeParse(json);
  if (error) throw createBackupError('backup_invalid', error.issues[0].path.join('.'), error);

  const eventIds = new Set(data.events.map(({ id }) => id));
  const orphanIndex = data.entries.findIndex(
    ({ eventId }) => eventId !== null && !eventIds.has(eventId),
  );
  if (orphanIndex >= 0) throw createBackupError('backup_invalid', `entries.${orphanIndex}.eventId`);
  return data;
}

/** A computer that zips the backup again may nest it in a directory and add files of its own. */
function findDataMember(members) {
  const unsafeMember = members.find(({ name }) => UNSAFE_NAME_PATTERN.test(name));
  if (unsafeMember) throw createBackupError('backup_unsafe_name', unsafeMember.name);

  const dataMembers = members.filter(({ name }) => DATA_MEMBER_PATTERN.test(name));
  if (dataMembers.length === 0) throw createBackupError('backup_foreign', `no ${DATA_FILE_NAME}`);
  if (dataMembers.length > 1) {
    throw createBackupError('backup_ambiguous', `${dataMembers.length} data files`);
  }
  return dataMembers[0];
}

/**
 * Validates a ZIP or a bare data.json, except for the content of its photos.
 * Returns `{ data, photos, missingPhotoCount }`, where a photo is `{ fileName, readBytes() }`.
 */
export function openBackupFile(file) {
  if (!isZipFile(file)) {
    assertMaxSize(file, MAX_DATA_BYTES);
    const data = parseBackupData(file.readBytes(0, file.size));
    return { data, photos: [], missingPhotoCount: listBackupPhotos(data).length };
  }

  assertMaxSize(file, MAX_ARCHIVE_BYTES);
  const members = listZipMembers(file);
  const dataMember = findDataMember(members);
  assertMaxSize(dataMember, MAX_DATA_BYTES);
  const data = parseBackupData(readZipMember(file, dataMember));

  const photoDirectory = dataMember.name.slice(0, -DATA_FILE_NAME.length) + PHOTO_DIRECTORY;
  const membersByName = new Map(members.map((member) => [member.name.toLowerCase(), member]));
  const fileNames = listBackupPhotos(data);
  const photos = fileNames.flatMap((fileName) => {
    const member = membersByName.get((photoDirectory + fileName).toLowerCase());
    if (!member) return [];
    assertMaxSize(member, MAX_PHOTO_BYTES);
    return [{ fileName, readBytes: () => readZipMember(file, member) }];
  });
  return { data, photos, missingPhotoCount: fileNames.length - photos.length };
}
