import { estimateBac, listBacPoints } from '../../domain/bac';
import { useDrinkingDate, useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useRuntime';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getRecentEntriesQuery } from '../../store/activityQueries';

export const BAC_DISCLAIMER = 'estimate, not for driving decisions';

/** Requires a weight in the settings. `percentText` is a dash until the entries have loaded. */
export function useBacPoints() {
  const { bodyWeightKg, bodyWaterR } = useSettings();
  const { formatFixed } = useFormatter();
  const now = useNow();
  const query = useStoredQuery(getRecentEntriesQuery, useDrinkingDate());
  const input = { entries: query.data ?? [], bodyWeightKg, bodyWaterR, now };
  return {
    query,
    points: listBacPoints(input),
    percentText: query.isSuccess ? `${formatFixed(estimateBac(input), 3)}%` : '–',
  };
}
