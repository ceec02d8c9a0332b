import { calculateAlcoholGrams, isAlcoholic } from './alcohol';
import { sumBy } from './collections';
import { createTimestamp, sortByTime } from './dates';

export const UNDO_TIMEOUT_MS = 5000;

/** Builds a complete entry from `values`. Fields that its type does not use become null. */
export function createEntry(values) {
  const isDrink = values.type === 'drink';
  return {
    id: values.id,
    eventId: values.eventId,
    type: values.type,
    at: values.at,
    name: values.name,
    emoji: values.emoji ?? null,
    volumeMl: isDrink || values.type === 'water' ? values.volumeMl : null,
    abv: isDrink ? values.abv : null,
    grams: isDrink ? calculateAlcoholGrams(values) : 0,
    text: values.text || null,
    photoUri: values.photoUri ?? null,
    stickerId: values.stickerId ?? null,
    updatedAt: values.updatedAt,
  };
}

export function getPresetEntryValues({ kind, name, emoji, volumeMl, abv }) {
  return { type: kind, name, emoji, volumeMl, abv };
}

/** Returns the time that a form suggests for an entry on the past day `date`. */
export function getDefaultEntryTimestamp(date) {
  return createTimestamp(new Date(`${date}T20:00:00`));
}

/** Sorts oldest first. Entries with equal times keep their order. */
export function sortEntries(entries) {
  return sortByTime(entries, (entry) => entry.at);
}

export function filterByType(entries, type) {
  return entries.filter((entry) => entry.type === type);
}

export function sumGrams(entries) {
  return sumBy(filterByType(entries, 'drink'), (entry) => entry.grams);
}

export function findLatestEntry(entries) {
  return sortEntries(entries).at(-1);
}

export function findLatestAlcoholicDrink(entries) {
  return findLatestEntry(entries.filter(isAlcoholic));
}
