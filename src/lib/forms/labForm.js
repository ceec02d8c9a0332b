import { z } from 'zod';
import { BODY_WEIGHT_KG_RANGE } from '../../domain/schemas/settings';
import { createNumberField } from '../fieldSchemas';

export const KG_PER_WEIGHT_UNIT = { kg: 1, lb: 0.45359237 };

const WEIGHT_RANGE_MESSAGES = {
  kg: 'Enter a weight between 30 and 300 kg',
  lb: 'Enter a weight between 67 and 661 lb',
};

function createUnitSchema(weightUnit) {
  const convertValue = (weight) => weight * KG_PER_WEIGHT_UNIT[weightUnit];
  return z.object({
    labBacOn: z.literal(true),
    weightUnit: z.literal(weightUnit),
    weight: createNumberField({
      ...BODY_WEIGHT_KG_RANGE,
      convertValue,
      rangeMessage: WEIGHT_RANGE_MESSAGES[weightUnit],
    }),
    bodyWaterR: z.number(),
  });
}

/** Converts the form's values to settings. Switching the estimate off needs no weight. */
export const labFormSchema = z
  .discriminatedUnion('labBacOn', [
    z.object({ labBacOn: z.literal(false) }),
    z.discriminatedUnion('weightUnit', Object.keys(KG_PER_WEIGHT_UNIT).map(createUnitSchema)),
  ])
  .transform(({ weight, ...values }) =>
    values.labBacOn ? { ...values, bodyWeightKg: weight } : values,
  );

export function getLabFormValues({ labBacOn, weightUnit, bodyWeightKg, bodyWaterR }, formatter) {
  const weight = bodyWeightKg
    ? formatter.formatInput(bodyWeightKg / KG_PER_WEIGHT_UNIT[weightUnit], 1)
    : '';
  // The lower typical factor gives the higher, more cautious estimate.
  return { labBacOn, weightUnit, weight, bodyWaterR: bodyWaterR ?? 0.55 };
}
