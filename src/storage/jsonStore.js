import { createStorageError } from './storageErrors';

// Android cannot read back a value above about 2 MB; a character takes at most 3 bytes.
export const MAX_VALUE_LENGTH = 600_000;

async function callStore(errorCode, keys, operation) {
  try {
    return await operation();
  } catch (error) {
    throw createStorageError(errorCode, keys, error);
  }
}

/**
 * Validated JSON on top of AsyncStorage. A descriptor is `{ key, schema, isDerived }`.
 * A key found unreadable is never overwritten, unless `isDerived` marks it as rebuildable.
 */
export function createJsonStore({ keyValueStore, logger }) {
  const protectedKeys = new Set();

  /** Returns `values` in the order of `descriptors`; a missing or unreadable value is null. */
  async function readMany(descriptors) {
    if (descriptors.length === 0) return { values: [], unreadableKeys: [] };
    const keys = descriptors.map(({ key }) => key);
    const pairs = await callStore('read_failed', keys, () => keyValueStore.multiGet(keys));
    const texts = pairs.map(([, text]) => text ?? null);

    const unreadableKeys = [];
    const values = descriptors.map(({ key, schema, isDerived }, index) => {
      try {
        return texts[index] === null ? null : schema.parse(JSON.parse(texts[index]));
      } catch (error) {
        logger.logError(createStorageError('record_unreadable', [key], error));
        unreadableKeys.push(key);
        if (!isDerived) protectedKeys.add(key);
        return null;
      }
    });
    return { values, unreadableKeys };
  }

  /** Returns null for a missing value. Throws for an unreadable one, unless it is derived. */
  async function readValue(descriptor) {
    const { values, unreadableKeys } = await readMany([descriptor]);
    if (unreadableKeys.length > 0 && !descriptor.isDerived) {
      throw createStorageError('record_unreadable', unreadableKeys);
    }
    return values[0];
  }

  async function writeValue({ key, schema }, value) {
    if (protectedKeys.has(key)) throw createStorageError('record_unreadable', [key]);
    const result = schema.safeParse(value);
    if (!result.success) throw createStorageError('record_invalid', [key], result.error);
    const text = JSON.stringify(result.data);
    if (text.length > MAX_VALUE_LENGTH) throw createStorageError('record_too_large', [key]);
    await callStore('write_failed', [key], () => keyValueStore.setItem(key, text));
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    await callStore('write_failed', keys, () => keyValueStore.multiRemove(keys));
    keys.forEach((key) => protectedKeys.delete(key));
  }

  const listKeys = () => callStore('read_failed', [], () => keyValueStore.getAllKeys());

  return { readMany, readValue, writeValue, removeKeys, listKeys };
}
