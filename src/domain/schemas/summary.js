import { z } from 'zod';

/** Raise it when the shape or meaning of a summary changes; stored summaries are then rebuilt. */
export const SUMMARY_VERSION = 1;

// A summary is a cache that only this app writes, so only its envelope is checked. Checking every
// field took longer than everything else in opening Stats.
export const storedSummarySchema = z.object({
  version: z.literal(SUMMARY_VERSION),
  summary: z.looseObject({}),
});
