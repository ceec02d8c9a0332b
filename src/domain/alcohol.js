const ETHANOL_GRAMS_PER_ML = 0.789;
const MAX_ALCOHOL_FREE_ABV = 0.5;

export const KCAL_PER_GRAM = 7;
export const GRAMS_PER_UNIT = { uk: 8, std_us: 14, std_au: 10, grams: 1 };
export const UNIT_STANDARDS = Object.keys(GRAMS_PER_UNIT);

export function calculateAlcoholGrams({ volumeMl, abv }) {
  return volumeMl * (abv / 100) * ETHANOL_GRAMS_PER_ML;
}

export function convertGramsToUnits(grams, unitStandard) {
  return grams / GRAMS_PER_UNIT[unitStandard];
}

/** Returns `gramsPerUnit` for a co-pilot created under `unitStandard`. */
export function getCoPilotGramsPerUnit(unitStandard) {
  return unitStandard === 'grams' ? GRAMS_PER_UNIT.uk : GRAMS_PER_UNIT[unitStandard];
}

/** Accepts an entry or a preset. */
export function isAlcoholic({ abv }) {
  return abv > MAX_ALCOHOL_FREE_ABV;
}
