import { z } from 'zod';
import { ABV_RANGE } from '../../domain/schemas/common';
import { abvField, createNumberField, volumeField } from '../fieldSchemas';

export const PROOF_PER_ABV = 2;
export const PROOF_RANGE = { min: 0, max: ABV_RANGE.max * PROOF_PER_ABV };

const proofField = createNumberField({
  ...ABV_RANGE,
  convertValue: (proof) => proof / PROOF_PER_ABV,
  rangeMessage: 'Enter a proof between 0 and 192',
});

/** Converts the calculator's values to `{ volumeMl, abv }`. */
export const calculatorFormSchema = z
  .discriminatedUnion('scale', [
    z.object({ scale: z.literal('abv'), volume: volumeField, strength: abvField }),
    z.object({ scale: z.literal('proof'), volume: volumeField, strength: proofField }),
  ])
  .transform(({ volume, strength }) => ({ volumeMl: volume, abv: strength }));
