import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

/** Runs `getQuery(storage, parameter)`. A screen without focus neither refetches nor re-renders. */
export function useStoredQuery(getQuery, parameter, options) {
  const { storage } = useRuntime();
  return useQuery({ ...getQuery(storage, parameter), subscribed: useIsFocused(), ...options });
}
