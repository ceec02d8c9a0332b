import { z } from 'zod';

/** A list under one key that is read on demand. A damaged `isDerived` list reads as empty. */
export function createListRepository(jsonStore, { key, itemSchema, isDerived = false }) {
  const descriptor = { key, schema: z.array(itemSchema), isDerived };
  return {
    readAll: async () => (await jsonStore.readValue(descriptor)) ?? [],
    /** For readers that must work although the list is damaged. Its own screen reports that. */
    readAllOrNone: async () => (await jsonStore.readMany([descriptor])).values[0] ?? [],
    writeAll: (items) => jsonStore.writeValue(descriptor, items),
  };
}
