import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';

export const MAX_URL_LENGTH = 2000;
export const MAX_TEMPLATE_LENGTH = 1000;
export const PLACEHOLDER_NAMES = ['message', 'event', 'units', 'limit', 'status', 'time'];

export const webhookSchema = z.object({
  id: idSchema,
  name: nameSchema,
  service: z.enum(['discord', 'slack', 'telegram', 'ntfy', 'homeAssistant', 'custom']),
  // Null after an import, because backups omit the URL.
  url: z.string().startsWith('https://').max(MAX_URL_LENGTH).nullable(),
  method: z.enum(['POST', 'GET']),
  bodyTemplate: z.string().max(MAX_TEMPLATE_LENGTH),
  lastStatus: z.int().nullable(),
  lastSentAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const deliverySchema = z.object({
  id: z.string(),
  eventId: idSchema,
  firedAlertId: idSchema,
  webhookId: idSchema,
  values: z.record(z.enum(PLACEHOLDER_NAMES), z.string()),
  firedAt: timestampSchema,
  holdUntil: timestampSchema.nullable(),
  state: z.enum(['queued', 'sent', 'failed', 'dismissed']),
  attemptCount: z.int().min(0),
  nextAttemptAt: timestampSchema.nullable(),
  // The last result: an HTTP status, or the reason why there was none.
  status: z.int().nullable(),
  errorCode: z.enum(['timeout', 'unreachable', 'expired', 'url_missing']).nullable(),
});
