import { createTimestamp, getCalendarDate, getDrinkingDate } from '../domain/dates';
import { useAppState } from './useRuntime';

/** Re-renders every minute and after every change. Prefer the date hooks where a date is enough. */
export const useNow = () => useAppState((state) => state.now);

export const useCalendarDate = () =>
  useAppState(({ now }) => getCalendarDate(createTimestamp(now)));

export const useDrinkingDate = () =>
  useAppState(({ now }) => getDrinkingDate(createTimestamp(now)));

export const useFirstDate = () =>
  useAppState(({ settings }) => getDrinkingDate(settings.firstUsedAt));
