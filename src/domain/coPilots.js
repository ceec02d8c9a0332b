import { GRAMS_PER_UNIT } from './alcohol';
import { coPilotSnapshotSchema } from './schemas/coPilot';
import { SEED_TIMESTAMP, SEEDED_PRESET_IDS } from './seedData';

const { beer, wine, spirit, water, food } = SEEDED_PRESET_IDS;

const BUILT_IN_DEFINITIONS = [
  {
    id: 'pub-night',
    name: 'Pub night',
    plan: { paceUnitsPerHour: 1.5, startAllowanceUnits: 3, limitUnits: 8 },
    reminders: [
      {
        text: 'Pace check. Anything to log?',
        intervalMin: 45,
        quickPresetIds: [beer, water, wine],
      },
    ],
    thresholds: { water: 90, food: 150, near_limit: 80 },
  },
  {
    id: 'slow-and-steady',
    name: 'Slow and steady',
    plan: { paceUnitsPerHour: 1, startAllowanceUnits: 1, limitUnits: 6 },
    reminders: [
      {
        text: 'No rush tonight. Anything to log?',
        intervalMin: 60,
        quickPresetIds: [beer, water, spirit],
      },
    ],
    thresholds: { water: 90, food: 180, near_limit: 80 },
  },
  {
    id: 'dinner',
    name: 'Dinner',
    plan: { paceUnitsPerHour: 1, startAllowanceUnits: 2.5, limitUnits: 5 },
    reminders: [
      {
        text: 'Top-ups count too. Anything to log?',
        intervalMin: 45,
        quickPresetIds: [wine, water, food],
      },
    ],
    thresholds: { water: 60, near_limit: 80 },
  },
  {
    id: 'long-haul',
    name: 'Long haul',
    plan: { paceUnitsPerHour: 1, startAllowanceUnits: 3, limitUnits: 10 },
    reminders: [
      {
        text: 'It’s a long flight. Anything to log?',
        intervalMin: 60,
        quickPresetIds: [beer, wine, water],
      },
      { text: 'Time for a water break.', intervalMin: 90, quickPresetIds: [water, food] },
    ],
    thresholds: { water: 120, food: 180, time: 360, near_limit: 80 },
  },
  {
    id: 'just-the-one',
    name: 'Just the one',
    plan: { paceUnitsPerHour: 0.5, startAllowanceUnits: 3, limitUnits: 3 },
    reminders: [
      {
        text: 'The plan was just the one. How’s it going?',
        intervalMin: 45,
        quickPresetIds: [water, beer, wine],
      },
    ],
    thresholds: { time: 90, near_limit: 65 },
  },
];

function createBuiltInCoPilot({ id, name, plan, reminders, thresholds }) {
  return {
    id,
    name,
    builtIn: true,
    ...plan,
    gramsPerUnit: GRAMS_PER_UNIT.uk,
    autoAdjust: true,
    backOnPaceEnabled: true,
    tone: null,
    reminders: reminders.map((reminder, index) => ({
      id: `${id}-reminder-${index}`,
      imageUri: null,
      enabled: true,
      ...reminder,
    })),
    alerts: Object.entries({ ...thresholds, over_limit: 100 }).map(([kind, thresholdValue]) => ({
      id: `${id}-${kind}`,
      kind,
      thresholdValue,
      message: '',
      webhookIds: [],
      enabled: true,
    })),
    updatedAt: SEED_TIMESTAMP,
  };
}

export const BUILT_IN_CO_PILOTS = BUILT_IN_DEFINITIONS.map(createBuiltInCoPilot);
export const [DEFAULT_CO_PILOT] = BUILT_IN_CO_PILOTS;

export function listCoPilots(customCoPilots) {
  return [...customCoPilots, ...BUILT_IN_CO_PILOTS];
}

/** Returns a deep copy of the fields that an event keeps from its co-pilot. */
export function createCoPilotSnapshot(coPilot) {
  return coPilotSnapshotSchema.parse(coPilot);
}

export function getEventTone(event, settings) {
  return event.coPilotSnapshot.tone ?? settings.tone;
}
