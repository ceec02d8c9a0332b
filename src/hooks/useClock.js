import { useIsFocused } from '@react-navigation/native';
import { createTimestamp, getCalendarDate, getDrinkingDate } from '../domain/dates';
import { useAppState, useRuntime } from './useRuntime';

/** Re-renders every minute and after every change, but only while the screen has focus. */
export function useNow() {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  return useAppState((state) => (isFocused ? state.now : null)) ?? store.getState().now;
}

export const useCalendarDate = () =>
  useAppState(({ now }) => getCalendarDate(createTimestamp(now)));

export const useDrinkingDate = () =>
  useAppState(({ now }) => getDrinkingDate(createTimestamp(now)));

export const useFirstDate = () =>
  useAppState(({ settings }) => getDrinkingDate(settings.firstUsedAt));
