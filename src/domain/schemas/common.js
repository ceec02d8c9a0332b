import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_MESSAGE_LENGTH = 200;
export const MAX_ENTRY_TEXT_LENGTH = 500;
export const MAX_NOTES_LENGTH = 2000;

export const VOLUME_ML_RANGE = { min: 1, max: 5000 };
export const ABV_RANGE = { min: 0, max: 96 };
export const TONES = ['supportive', 'neutral', 'shaming'];

export const idSchema = z.string().regex(/^[\w.-]{1,200}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** Photo fields hold a file name without a directory: the iOS document path changes on update. */
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);

export function createRangeSchema({ min, max }) {
  return z.number().min(min).max(max);
}
