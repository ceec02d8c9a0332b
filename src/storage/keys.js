// The descriptors of the history keys. docs/data-format.md lists every key.
import { z } from 'zod';
import { dateSchema, idSchema } from '../domain/schemas/common';
import { entrySchema } from '../domain/schemas/entry';
import { eventRecordSchema } from '../domain/schemas/event';
import { settingsSchema } from '../domain/schemas/settings';
import { storedSummarySchema } from '../domain/schemas/summary';

const entryListSchema = z.array(entrySchema);
const indexSchema = z.array(z.string());

export const EVENT_KEY_PREFIX = 'event:';
export const DAY_KEY_PREFIX = 'day:';

export const ACTIVE_EVENT_ID = { key: 'activeEventId', schema: idSchema, isDerived: true };
export const MONTH_INDEX = { key: 'months', schema: indexSchema, isDerived: true };

export const PENDING_ENTRY_MOVE = {
  key: 'pendingEntryMove',
  schema: z.object({ entry: entrySchema, sourceDate: dateSchema }),
  isDerived: true,
};

/** Holds the settings to reseed while "Delete all data" is in progress. */
export const PENDING_DELETION = { key: 'pendingDeletion', schema: settingsSchema, isDerived: true };

export const getEventDescriptor = (id) => ({
  key: EVENT_KEY_PREFIX + id,
  schema: eventRecordSchema,
});

export const getDayDescriptor = (date) => ({ key: DAY_KEY_PREFIX + date, schema: entryListSchema });

export const getEventIndexDescriptor = (month) => ({
  key: `eventIndex:${month}`,
  schema: indexSchema,
  isDerived: true,
});

/** `period` is a month, a year or 'lifetime'. */
export const getSummaryDescriptor = (period) => ({
  key: `summary:${period}`,
  schema: storedSummarySchema,
  isDerived: true,
});
