import { z } from 'zod';
import {
  createRangeSchema,
  idSchema,
  MAX_MESSAGE_LENGTH,
  nameSchema,
  photoFileNameSchema,
  timestampSchema,
  TONES,
} from './common';

export const PACE_RANGE = { min: 0.5, max: 5 };
export const ALLOWANCE_RANGE = { min: 0, max: 3 };
export const LIMIT_RANGE = { min: 1, max: 30 };
export const INTERVAL_MIN_RANGE = { min: 10, max: 180 };
export const MAX_QUICK_PRESET_COUNT = 3;
export const ALERT_KINDS = ['water', 'food', 'near_limit', 'over_limit', 'time'];

export const reminderSchema = z.object({
  id: idSchema,
  text: z.string().max(MAX_MESSAGE_LENGTH),
  imageUri: photoFileNameSchema.nullable(),
  intervalMin: createRangeSchema(INTERVAL_MIN_RANGE).int(),
  quickPresetIds: z.array(idSchema).max(MAX_QUICK_PRESET_COUNT),
  enabled: z.boolean(),
});

export const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(ALERT_KINDS),
  // Percent of limitUnits for near_limit, unused for over_limit, minutes for the other kinds.
  thresholdValue: z.number().min(0).max(1440),
  // An empty message selects the built-in wording in the event's tone.
  message: z.string().max(MAX_MESSAGE_LENGTH),
  webhookIds: z.array(idSchema),
  enabled: z.boolean(),
});

export const coPilotSnapshotSchema = z.object({
  paceUnitsPerHour: createRangeSchema(PACE_RANGE),
  startAllowanceUnits: createRangeSchema(ALLOWANCE_RANGE),
  limitUnits: createRangeSchema(LIMIT_RANGE),
  gramsPerUnit: z.literal([8, 10, 14]),
  autoAdjust: z.boolean(),
  backOnPaceEnabled: z.boolean(),
  // Null selects the tone in the settings.
  tone: z.enum(TONES).nullable(),
  reminders: z.array(reminderSchema),
  alerts: z.array(alertSchema),
});

export const coPilotSchema = coPilotSnapshotSchema.extend({
  id: idSchema,
  name: nameSchema,
  builtIn: z.boolean(),
  updatedAt: timestampSchema,
});
