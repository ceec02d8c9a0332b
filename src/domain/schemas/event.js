import { z } from 'zod';
import {
  createRangeSchema,
  idSchema,
  MAX_NOTES_LENGTH,
  nameSchema,
  photoFileNameSchema,
  timestampSchema,
} from './common';
import { alertSchema, coPilotSnapshotSchema } from './coPilot';
import { entrySchema } from './entry';

export const GUESS_RANGE = { min: 0, max: 50 };

const ratingSchema = z.int().min(1).max(5).nullable();

const ratingsSchema = z.object({
  fun: ratingSchema,
  company: ratingSchema,
  venue: ratingSchema,
  nextMorning: ratingSchema,
});

const firedAlertSchema = z.object({
  id: idSchema,
  alert: alertSchema,
  firedAt: timestampSchema,
  holdUntil: timestampSchema.nullable(),
  consumedGrams: z.number().min(0),
  status: z.enum(['green', 'yellow', 'red', 'overLimit']),
});

export const eventSchema = z.object({
  id: idSchema,
  title: nameSchema,
  coPilotId: idSchema,
  coPilotSnapshot: coPilotSnapshotSchema,
  state: z.enum(['active', 'landed']),
  startedAt: timestampSchema,
  // The original start: moving `startedAt` must not shift reminders that were already delivered.
  reminderStartAt: timestampSchema,
  plannedEndAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  guessDrinks: createRangeSchema(GUESS_RANGE).int().nullable(),
  ratings: ratingsSchema,
  isMorningPromptDismissed: z.boolean(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  coverUri: photoFileNameSchema.nullable(),
  firedAlertIds: z.array(idSchema),
  firedAlerts: z.array(firedAlertSchema),
  updatedAt: timestampSchema,
});

/** An event with its entries: the unit of storage, called a record throughout the code. */
export const eventRecordSchema = z.object({ event: eventSchema, entries: z.array(entrySchema) });
