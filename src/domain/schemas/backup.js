import { z } from 'zod';
import { createEntry } from '../entries';
import { achievementSchema, challengeSchema, hydrationTargetSchema } from './activities';
import { timestampSchema } from './common';
import { coPilotSchema } from './coPilot';
import { entrySchema } from './entry';
import { eventSchema } from './event';
import { presetSchema } from './preset';
import { settingsSchema } from './settings';
import { webhookSchema } from './webhook';

export const BACKUP_APP_NAME = 'purrpace';
export const BACKUP_FORMAT_VERSION = 1;

function hasRequiredMeasures({ type, volumeMl, abv }) {
  if (type === 'drink') return volumeMl !== null && abv !== null;
  return type !== 'water' || volumeMl !== null;
}

/** Parsing with this schema also removes the secret URL from a stored webhook. */
export const backupWebhookSchema = webhookSchema.omit({ url: true });

export const backupSchema = z.object({
  app: z.literal(BACKUP_APP_NAME),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema,
  presets: z.array(presetSchema),
  coPilots: z.array(coPilotSchema),
  webhooks: z.array(backupWebhookSchema),
  challenges: z.array(challengeSchema),
  hydrationTargets: z.array(hydrationTargetSchema),
  achievements: z.array(achievementSchema),
  events: z.array(
    eventSchema.refine(({ state, endedAt }) => state === 'active' || endedAt !== null, {
      path: ['endedAt'],
    }),
  ),
  // createEntry recomputes grams, which an edited file may have left inconsistent.
  entries: z.array(
    entrySchema
      .refine(hasRequiredMeasures, { path: ['volumeMl'] })
      .transform((entry) => createEntry(entry)),
  ),
});
