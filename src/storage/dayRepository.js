import { removeById, upsertById } from '../domain/collections';
import { getDrinkingDate } from '../domain/dates';
import { listAffectedMonths } from '../domain/summaries';
import { getDayDescriptor, PENDING_ENTRY_MOVE } from './keys';

/** Entries outside events, under one key per drinking date. */
export function createDayRepository({ jsonStore, historyIndex, summaryCache }) {
  let pendingMove = null;

  const readEntries = async (date) => (await jsonStore.readValue(getDayDescriptor(date))) ?? [];

  /** Skips unreadable days. Returns `{ entries, unreadableKeys }`. */
  async function readDays(dates) {
    const { values, unreadableKeys } = await jsonStore.readMany(dates.map(getDayDescriptor));
    return { entries: values.filter(Boolean).flat(), unreadableKeys };
  }

  async function writeDay(date, getNextEntries) {
    const previousEntries = await readEntries(date);
    const entries = getNextEntries(previousEntries);
    const previousMonths = listAffectedMonths({ entries: previousEntries });
    const newMonths = listAffectedMonths({ entries }).filter(
      (month) => !previousMonths.includes(month),
    );

    await historyIndex.addMonths(newMonths);
    await summaryCache.invalidateAndWrite(
      { months: [...previousMonths, ...newMonths], affectsEventTotals: false },
      () => jsonStore.writeValue(getDayDescriptor(date), entries),
    );
  }

  async function completePendingMove() {
    if (!pendingMove) return;
    const { entry, sourceDate } = pendingMove;
    await writeDay(getDrinkingDate(entry.at), (entries) => upsertById(entries, entry));
    await writeDay(sourceDate, (entries) => removeById(entries, entry.id));
    await jsonStore.removeKeys([PENDING_ENTRY_MOVE.key]);
    pendingMove = null;
  }

  /** Replaces the entries of `date` with `getNextEntries(storedEntries)`. */
  async function updateEntries(date, getNextEntries) {
    await completePendingMove();
    await writeDay(date, getNextEntries);
  }

  /** A move changes two keys, so it is journalled first and completed after an interruption. */
  async function moveEntry(entry, sourceDate) {
    await completePendingMove();
    // Fails before the journal is written if the target day is unreadable.
    await readEntries(getDrinkingDate(entry.at));
    await jsonStore.writeValue(PENDING_ENTRY_MOVE, { entry, sourceDate });
    pendingMove = { entry, sourceDate };
    await completePendingMove();
  }

  async function recoverInterruptedMove() {
    pendingMove = await jsonStore.readValue(PENDING_ENTRY_MOVE);
    await completePendingMove();
  }

  function resetMemory() {
    pendingMove = null;
  }

  return { resetMemory, readEntries, readDays, updateEntries, moveEntry, recoverInterruptedMove };
}
