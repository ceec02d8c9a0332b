export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a copy of `items` in which `item` replaces the item with its id, or is appended. */
export function upsertById(items, item) {
  return items.some(({ id }) => id === item.id)
    ? items.map((current) => (current.id === item.id ? item : current))
    : [...items, item];
}

export function removeById(items, id) {
  return items.filter((item) => item.id !== id);
}

export function findById(items, id) {
  return items.find((item) => item.id === id);
}

/** Returns a Map from each key to its items. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns 0 for no items. */
export function calculateMean(items, getValue) {
  return items.length > 0 ? sumBy(items, getValue) / items.length : 0;
}
