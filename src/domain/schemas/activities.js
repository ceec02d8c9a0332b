import { z } from 'zod';
import { createRangeSchema, dateSchema, idSchema, timestampSchema } from './common';

export const TARGET_DAYS_RANGE = { min: 1, max: 365 };
export const HYDRATION_TARGET_ML_RANGE = { min: 500, max: 5000 };

export const achievementSchema = z.object({
  key: idSchema,
  earnedAt: timestampSchema,
  xp: z.int().min(0),
});

export const challengeSchema = z.object({
  id: idSchema,
  startDate: timestampSchema,
  targetDays: createRangeSchema(TARGET_DAYS_RANGE).int(),
  cancelledAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const hydrationTargetSchema = z.object({
  date: dateSchema,
  targetMl: createRangeSchema(HYDRATION_TARGET_ML_RANGE).int(),
  updatedAt: timestampSchema,
});
