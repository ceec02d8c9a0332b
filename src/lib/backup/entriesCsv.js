import Papa from 'papaparse';
import { getCalendarDate } from '../../domain/dates';
import { roundHalfUp } from '../../domain/numbers';

const COLUMNS = [
  'date',
  'time',
  'event',
  'type',
  'name',
  'volume_ml',
  'abv',
  'alcohol_g',
  'text',
  'photo',
  'timestamp',
];
// Papa Parse's default pattern misses a formula that spans several lines.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const LINE_END = '\r\n';

/** The byte-order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = `\uFEFF${COLUMNS.join(',')}${LINE_END}`;

/** `eventTitles` maps event ids to titles. */
export function formatCsvRows(entries, eventTitles) {
  const rows = entries.map((entry) => [
    getCalendarDate(entry.at),
    entry.at.slice(11, 16),
    eventTitles.get(entry.eventId),
    entry.type,
    entry.name,
    entry.volumeMl,
    entry.abv,
    roundHalfUp(entry.grams, 2),
    entry.text,
    entry.photoUri,
    entry.at,
  ]);
  // Text is always quoted, so that a semicolon in it starts no new cell in any locale.
  return (
    Papa.unparse(rows, {
      escapeFormulae: FORMULA_PATTERN,
      quotes: (value) => typeof value === 'string',
      newline: LINE_END,
    }) + LINE_END
  );
}
