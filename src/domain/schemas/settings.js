import { z } from 'zod';
import { UNIT_STANDARDS } from '../alcohol';
import { VOLUME_UNITS } from '../volume';
import { createRangeSchema, idSchema, timestampSchema, TONES } from './common';

export const THEME_NAMES = ['amber', 'sky', 'plum', 'lagoon', 'blossom', 'tuxedo'];
export const BODY_WEIGHT_KG_RANGE = { min: 30, max: 300 };
export const BODY_WATER_R_RANGE = { min: 0.4, max: 0.9 };

const hourSchema = z.int().min(0).max(23);

export const settingsSchema = z.object({
  unitStandard: z.enum(UNIT_STANDARDS),
  volumeUnit: z.enum(VOLUME_UNITS),
  tone: z.enum(TONES),
  theme: z.enum(THEME_NAMES),
  mode: z.enum(['light', 'dark', 'system']),
  bodyWeightKg: createRangeSchema(BODY_WEIGHT_KG_RANGE).nullable(),
  bodyWaterR: createRangeSchema(BODY_WATER_R_RANGE).nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  labBacOn: z.boolean(),
  weeklyGoalGrams: z.number().positive().nullable(),
  hydrationReminders: z.object({
    enabled: z.boolean(),
    startHour: hourSchema,
    endHour: hourSchema,
    intervalHours: z.int().min(1).max(12),
  }),
  lastCoPilotId: idSchema.nullable(),
  // Null until onboarding is complete.
  firstUsedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
