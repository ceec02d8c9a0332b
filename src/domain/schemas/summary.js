import { z } from 'zod';
import { ratingsSchema } from './event';

const eventSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  date: z.string(),
  startedAt: z.string(),
  endedAt: z.string(),
  durationMinutes: z.number(),
  grams: z.number(),
  drinkCount: z.number(),
  waterCount: z.number(),
  foodCount: z.number(),
  isWithinLimit: z.boolean(),
  isGuessCorrect: z.boolean(),
  isOnTime: z.boolean(),
  isAlcoholFree: z.boolean(),
  hasNotes: z.boolean(),
  ratings: ratingsSchema,
  coverUri: z.string().nullable(),
  segments: z.array(z.object({ color: z.string(), minutes: z.number() })),
});

const daySummarySchema = z.object({
  date: z.string(),
  grams: z.number(),
  alcoholicDrinkCount: z.number(),
  waterMl: z.number(),
  singleEntryCount: z.number(),
  singleDrinkCount: z.number(),
  singleWaterCount: z.number(),
  singleGrams: z.number(),
  eventIds: z.array(z.string()),
});

export const monthSummarySchema = z.object({
  month: z.string(),
  events: z.array(eventSummarySchema),
  days: z.array(daySummarySchema),
  unreadableKeys: z.array(z.string()),
});
