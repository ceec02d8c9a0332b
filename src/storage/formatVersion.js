import { z } from 'zod';
import { createStorageError } from './storageErrors';

export const FORMAT_VERSION_KEY = 'formatVersion';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_DESCRIPTOR = { key: FORMAT_VERSION_KEY, schema: z.int().min(1) };

/** Stores the version on a fresh install, and refuses data written by a newer release. */
export async function ensureFormatVersion(jsonStore) {
  const {
    values: [storedVersion],
    unreadableKeys,
  } = await jsonStore.readMany([FORMAT_VERSION_DESCRIPTOR]);
  if (storedVersion > FORMAT_VERSION) {
    throw createStorageError('format_unsupported', [FORMAT_VERSION_DESCRIPTOR.key]);
  }
  if (storedVersion === null && unreadableKeys.length === 0) {
    await jsonStore.writeValue(FORMAT_VERSION_DESCRIPTOR, FORMAT_VERSION);
  }
}
