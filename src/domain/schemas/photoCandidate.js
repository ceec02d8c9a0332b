import { z } from 'zod';
import { dateSchema, idSchema, photoFileNameSchema } from './common';

/** A photo that may be unused, with the only event or days that could refer to it. */
export const photoCandidateSchema = z.object({
  fileName: photoFileNameSchema,
  eventId: idSchema.nullable(),
  dates: z.array(dateSchema),
});
