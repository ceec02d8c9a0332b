import { listCoPilots } from '../domain/coPilots';
import { useAppState } from './useRuntime';

/** Returns the custom co-pilots followed by the built-in ones. */
export function useCoPilots() {
  return listCoPilots(useAppState((state) => state.coPilots));
}
