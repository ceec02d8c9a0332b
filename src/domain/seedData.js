/** `updatedAt` of data that the user has not edited; any imported record is newer. */
export const SEED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

export const SEEDED_PRESET_IDS = {
  beer: 'preset-beer',
  wine: 'preset-wine',
  spirit: 'preset-spirit',
  water: 'preset-water',
  food: 'preset-food',
};

const WATER_SERVING_ML = 250;

const UK_SERVINGS = {
  beer: { volumeMl: 500, abv: 5 },
  wine: { volumeMl: 175, abv: 12 },
  spirit: { volumeMl: 25, abv: 40 },
};

export const STANDARD_SERVINGS = {
  uk: UK_SERVINGS,
  grams: UK_SERVINGS,
  std_us: {
    beer: { volumeMl: 355, abv: 5 },
    wine: { volumeMl: 148, abv: 12 },
    spirit: { volumeMl: 44, abv: 40 },
  },
  std_au: {
    beer: { volumeMl: 375, abv: 4.8 },
    wine: { volumeMl: 150, abv: 13 },
    spirit: { volumeMl: 30, abv: 40 },
  },
};

export const DEFAULT_SETTINGS = {
  unitStandard: 'uk',
  volumeUnit: 'ml',
  tone: 'supportive',
  theme: 'amber',
  mode: 'system',
  bodyWeightKg: null,
  bodyWaterR: null,
  weightUnit: 'kg',
  labBacOn: false,
  weeklyGoalGrams: null,
  hydrationReminders: { enabled: false, startHour: 9, endHour: 21, intervalHours: 3 },
  lastCoPilotId: null,
  firstUsedAt: null,
  updatedAt: SEED_TIMESTAMP,
};

export function createSeededPresets(unitStandard) {
  const { beer, wine, spirit } = STANDARD_SERVINGS[unitStandard];
  const ids = SEEDED_PRESET_IDS;
  return [
    { id: ids.beer, name: 'Beer', kind: 'drink', emoji: '🍺', ...beer },
    { id: ids.wine, name: 'Wine', kind: 'drink', emoji: '🍷', ...wine },
    { id: ids.spirit, name: 'Spirit', kind: 'drink', emoji: '🥃', ...spirit },
    {
      id: ids.water,
      name: 'Water',
      kind: 'water',
      emoji: '💧',
      volumeMl: WATER_SERVING_ML,
      abv: 0,
    },
    { id: ids.food, name: 'Food', kind: 'food', emoji: '🍟', volumeMl: 0, abv: 0 },
  ].map((preset, order) => ({ ...preset, order, quickButton: true, updatedAt: SEED_TIMESTAMP }));
}

/** Returns the user's first preset of `kind`, or the seeded one if they have deleted them all. */
export function findPresetOfKind(kind, { presets, settings }) {
  return [...presets, ...createSeededPresets(settings.unitStandard)].find(
    (preset) => preset.kind === kind,
  );
}
