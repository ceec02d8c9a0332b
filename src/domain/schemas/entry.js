import { z } from 'zod';
import {
  ABV_RANGE,
  createRangeSchema,
  idSchema,
  MAX_ENTRY_TEXT_LENGTH,
  nameSchema,
  photoFileNameSchema,
  timestampSchema,
  VOLUME_ML_RANGE,
} from './common';
import { emojiSchema } from './preset';

const ENTRY_TYPES = ['drink', 'water', 'food', 'note', 'photo', 'transport'];

export const entrySchema = z.object({
  id: idSchema,
  eventId: idSchema.nullable(),
  type: z.enum(ENTRY_TYPES),
  at: timestampSchema,
  name: nameSchema,
  emoji: emojiSchema.nullable(),
  volumeMl: createRangeSchema(VOLUME_ML_RANGE).nullable(),
  abv: createRangeSchema(ABV_RANGE).nullable(),
  grams: z.number().min(0),
  text: z.string().max(MAX_ENTRY_TEXT_LENGTH).nullable(),
  photoUri: photoFileNameSchema.nullable(),
  stickerId: idSchema.nullable(),
  updatedAt: timestampSchema,
});
