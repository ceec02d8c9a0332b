import { z } from 'zod';
import { findEventSpanError, findStartTimeError } from '../../domain/events';
import { MAX_NOTES_LENGTH } from '../../domain/schemas/common';
import { eventSchema } from '../../domain/schemas/event';
import { createNameField, createTextField } from '../fieldSchemas';
import { TIME_ERROR_MESSAGES } from '../timeErrors';

function addTimeIssue(refinement, errorCode) {
  if (!errorCode) return;
  refinement.addIssue({
    code: 'custom',
    path: [errorCode.startsWith('end_') ? 'endedAt' : 'startedAt'],
    message: TIME_ERROR_MESSAGES[errorCode],
  });
}

/** An empty title selects the default one, and a null `startedAt` means now. */
export function createStartEventSchema(clock) {
  return eventSchema
    .pick({ coPilotId: true, plannedEndAt: true, guessDrinks: true })
    .extend({ title: createNameField(), startedAt: z.string().nullable() })
    .superRefine(({ startedAt }, refinement) =>
      addTimeIssue(refinement, startedAt && findStartTimeError({ startedAt, now: clock.getNow() })),
    );
}

export const reviewSchema = eventSchema
  .pick({ ratings: true, coverUri: true })
  .extend({ notes: createTextField({ maxLength: MAX_NOTES_LENGTH }) });

function addSpanFields(schema, entries, clock) {
  return schema
    .extend({ title: createNameField('Give the event a title'), startedAt: z.string() })
    .superRefine((values, refinement) =>
      addTimeIssue(
        refinement,
        findEventSpanError({ endedAt: null, ...values, entries, now: clock.getNow() }),
      ),
    );
}

export function createEventEditorSchema(entries, clock) {
  return addSpanFields(reviewSchema.extend({ endedAt: z.string() }), entries, clock);
}

export function createActiveEventSchema(entries, clock) {
  return addSpanFields(eventSchema.pick({ plannedEndAt: true }), entries, clock);
}
