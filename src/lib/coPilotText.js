import { calculateAlcoholGrams } from '../domain/alcohol';
import { findById } from '../domain/collections';
import { STANDARD_SERVINGS } from '../domain/seedData';
import { formatDuration, preventWrapping } from './text';

const INTERVAL_STEP_MINUTES = 5;
const MAX_MINUTES_WITHOUT_HOURS = 120;

export function getCoPilotName(coPilots, coPilotId) {
  return findById(coPilots, coPilotId)?.name ?? 'Deleted co-pilot';
}

/** Returns "1.5 units an hour · limit 8". */
export function describePlan({ paceUnitsPerHour, limitUnits, gramsPerUnit }, formatter) {
  const paceText = formatter.formatPlanAmount(paceUnitsPerHour * gramsPerUnit);
  return `${paceText} an hour · limit ${formatter.formatPlanUnits(limitUnits * gramsPerUnit)}`;
}

/** Returns "About one beer every 100 min", for the usual beer of `unitStandard`. */
export function describePaceInBeers({ paceUnitsPerHour, limitUnits, gramsPerUnit }, unitStandard) {
  const beerUnits = calculateAlcoholGrams(STANDARD_SERVINGS[unitStandard].beer) / gramsPerUnit;
  const beerCount = Math.round(limitUnits / beerUnits - 0.25);
  if (beerCount < 1) return 'Less than one beer in all';
  if (beerCount === 1) return 'About one beer in all';

  const exactMinutes = (beerUnits / paceUnitsPerHour) * 60;
  const minutes = Math.round(exactMinutes / INTERVAL_STEP_MINUTES) * INTERVAL_STEP_MINUTES;
  const intervalText =
    minutes < MAX_MINUTES_WITHOUT_HOURS ? `${minutes} min` : formatDuration(minutes);
  return `About one beer every ${preventWrapping(intervalText)}`;
}
