import { removeById } from './collections';
import { sortByTime } from './dates';
import { encloseEntries, getLastActivityTimestamp } from './events';
import { SEED_TIMESTAMP } from './seedData';
import { closeChallenges, isChallengeOpen } from './soberChallenge';

/** The newer `updatedAt` wins, and untouched seeded data always yields. */
export function shouldReplace(localItem, importedItem) {
  if (!localItem || localItem.updatedAt === SEED_TIMESTAMP) return true;
  return Date.parse(importedItem.updatedAt) > Date.parse(localItem.updatedAt);
}

/** Merges by `keyName` and removes nothing. Items without `updatedAt` keep their local version. */
export function mergeItems(localItems, importedItems, keyName = 'id') {
  const itemsByKey = new Map(localItems.map((item) => [item[keyName], item]));
  for (const item of importedItems) {
    if (shouldReplace(itemsByKey.get(item[keyName]), item)) itemsByKey.set(item[keyName], item);
  }
  return [...itemsByKey.values()];
}

export function mergeSettings(localSettings, importedSettings) {
  const isImportOlder =
    Date.parse(importedSettings.firstUsedAt) < Date.parse(localSettings.firstUsedAt);
  return {
    ...(shouldReplace(localSettings, importedSettings) ? importedSettings : localSettings),
    firstUsedAt: (isImportOlder ? importedSettings : localSettings).firstUsedAt,
  };
}

/** An untouched seeded preset also yields to its deletion in the backup. */
export function mergePresets(localPresets, importedPresets) {
  const editedPresets = localPresets.filter(({ updatedAt }) => updatedAt !== SEED_TIMESTAMP);
  return mergeItems(editedPresets, importedPresets).sort(
    (first, second) => first.order - second.order,
  );
}

export function mergeWebhooks(localWebhooks, importedWebhooks) {
  const urlsById = new Map(localWebhooks.map(({ id, url }) => [id, url]));
  return mergeItems(localWebhooks, importedWebhooks).map((webhook) => ({
    ...webhook,
    url: urlsById.get(webhook.id) ?? null,
  }));
}

/** Only one challenge runs at a time, so of several open ones the latest to start continues. */
export function mergeChallenges(localChallenges, importedChallenges, now) {
  const challenges = sortByTime(
    mergeItems(localChallenges, importedChallenges),
    ({ startDate }) => startDate,
  );
  const openChallenge = challenges.findLast((challenge) => isChallengeOpen(challenge, now));
  if (!openChallenge) return challenges;
  return [...closeChallenges(removeById(challenges, openChallenge.id), now), openChallenge];
}

/** `localRecord` may be null. An imported active event stays active only if it is active here too. */
export function mergeEventRecords(localRecord, importedRecord) {
  const entries = mergeItems(localRecord?.entries ?? [], importedRecord.entries);
  let { event } = shouldReplace(localRecord?.event, importedRecord.event)
    ? importedRecord
    : localRecord;
  if (event.state === 'active' && localRecord?.event.state !== 'active') {
    event = { ...event, state: 'landed', endedAt: getLastActivityTimestamp({ event, entries }) };
  }
  return encloseEntries({ event, entries });
}
