import { joinDetails } from './text';

/** Returns "2.1 units" for a drink, "250 ml" for water and null for other types. */
export function describeEntryAmount(entry, formatter) {
  if (entry.type === 'drink') return formatter.formatAmount(entry.grams);
  return entry.type === 'water' ? formatter.formatVolume(entry.volumeMl) : null;
}

/** Returns "500 ml · 5%" for a drink entry or preset. */
export function describeServing({ volumeMl, abv }, formatter) {
  return joinDetails([formatter.formatVolume(volumeMl), `${formatter.formatNumber(abv)}%`]);
}

export function describeLoggedEntry(entry, formatter) {
  return joinDetails([`${entry.name} logged`, describeEntryAmount(entry, formatter)]);
}
