import { z } from 'zod';
import {
  ABV_RANGE,
  createRangeSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  VOLUME_ML_RANGE,
} from './common';

export const emojiSchema = z.string().min(1).max(32);

export const presetSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    kind: z.enum(['drink', 'water', 'food']),
    volumeMl: z.number().min(0).max(VOLUME_ML_RANGE.max),
    abv: createRangeSchema(ABV_RANGE),
    emoji: emojiSchema,
    order: z.int().min(0),
    quickButton: z.boolean(),
    updatedAt: timestampSchema,
  })
  .refine(({ kind, volumeMl }) => kind === 'food' || volumeMl >= VOLUME_ML_RANGE.min, {
    path: ['volumeMl'],
    error: `volumeMl must be at least ${VOLUME_ML_RANGE.min} unless kind is 'food'`,
  });
