import { isEventInactive } from '../domain/events';
import { useAppState } from './useRuntime';

/** Returns the active event's id, or null if there is none or it was left to become inactive. */
export function useRunningEventId() {
  return useAppState(({ activeRecord, now }) =>
    activeRecord && !isEventInactive({ ...activeRecord, now }) ? activeRecord.event.id : null,
  );
}
