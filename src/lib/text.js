// Formatting that depends on neither the locale nor the settings.
import { format } from 'date-fns/format';
import { shiftDate } from '../domain/dates';

/** Returns "1 drink" or "3 drinks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "53 min", "2 h" or "2 h 05". Partial minutes are dropped. */
export function formatDuration(durationMinutes) {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = Math.floor(durationMinutes % 60);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** Formats `ratio` (0-1, or null for no value) as a whole percentage. */
export function formatRatio(ratio) {
  return ratio === null ? '–' : `${Math.round(ratio * 100)}%`;
}

/** Formats a 'YYYY-MM-DD' date with a date-fns `pattern`. */
export function formatDate(date, pattern = 'EEEE d MMMM') {
  return format(new Date(`${date}T12:00:00`), pattern);
}

/** Returns "Today", "Yesterday", "Fri 15 Jan" or, in another year, "15 Jan 2026". */
export function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

const UNACCENTED_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Removes differences of case, accents, apostrophes and spacing. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => UNACCENTED_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps a short phrase, such as "2 h 30", on one line. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00a0');
}
