import { AppError } from '../errors';

const MEGABYTE = 1024 * 1024;

export const MAX_DATA_BYTES = 64 * MEGABYTE;
export const MAX_PHOTO_BYTES = 20 * MEGABYTE;
// The limit of a ZIP without the ZIP64 extension.
export const MAX_ARCHIVE_BYTES = 4095 * MEGABYTE;

const USER_MESSAGES = {
  backup_foreign: () =>
    'That isn’t a Purrpace backup. Pick the ZIP that Export made, or the data.json inside it.',
  backup_damaged: () => 'That file is incomplete or damaged. Copy or export it again.',
  backup_unsupported_zip: () =>
    'That ZIP has a password or an unusual compression. Zip it again with the standard settings.',
  backup_ambiguous: () => 'That ZIP holds more than one backup. Zip one at a time.',
  backup_newer: () =>
    'That backup comes from a newer version of Purrpace. Update the app, then try again.',
  backup_invalid: (path) => `That backup has a value that Purrpace can’t accept, at ${path}.`,
  backup_unsafe_name: (name) => `That ZIP holds a file with an unsafe name: ${name.slice(0, 80)}`,
  backup_part_too_large: (path) => `One list in that backup is too long to store, at ${path}.`,
  backup_too_large: (name) =>
    `${name.slice(0, 80)} is too large. The limits are 64 MB for data.json, 20 MB for a photo and 4 GB for the ZIP.`,
};

export function createBackupError(code, detail, cause) {
  return new AppError(`Backup rejected with ${code}: ${detail}`, {
    code,
    userMessage: USER_MESSAGES[code](detail),
    details: { cause },
  });
}

export function assertMaxSize({ name, size }, maxBytes) {
  if (size > maxBytes) throw createBackupError('backup_too_large', name);
}
