import { z } from 'zod';
import { MAX_ENTRY_TEXT_LENGTH } from '../../domain/schemas/common';
import { findPresetOfKind } from '../../domain/seedData';
import {
  abvField,
  createNameField,
  createTextField,
  createVolumeValue,
  volumeField,
} from '../fieldSchemas';
import { FOOD_NAMES, getWaterSizesMl, TRANSPORT_NAMES } from '../servings';

const textField = createTextField({ maxLength: MAX_ENTRY_TEXT_LENGTH });
const nullableString = z.string().nullable();

// Each type has its own group of fields, so that switching type keeps what was typed.
const TYPE_SCHEMAS = {
  drink: z.object({
    name: createNameField('Give the drink a name'),
    emoji: nullableString,
    volume: volumeField,
    abv: abvField,
  }),
  water: z.object({ name: z.string(), volume: volumeField }),
  food: z.object({ name: createNameField('Say what you ate') }),
  note: z
    .object({ name: z.string(), text: textField, stickerId: nullableString })
    .refine(({ text, stickerId }) => text !== '' || stickerId !== null, {
      path: ['text'],
      error: 'Write something to remember',
    }),
  photo: z.object({ name: z.string(), text: textField, photoUri: z.string('Add a photo first') }),
  transport: z.object({ name: createNameField('Say how you travelled'), text: textField }),
};

/** Converts the form's values to the values of `logEntry`. */
export const entryFormSchema = z
  .discriminatedUnion(
    'type',
    Object.entries(TYPE_SCHEMAS).map(([type, schema]) =>
      z.object({ type: z.literal(type), at: nullableString, [type]: schema }),
    ),
  )
  .transform((values) => {
    const { volume, ...fields } = values[values.type];
    return { type: values.type, at: values.at, volumeMl: volume, ...fields };
  });

export function getDrinkFormValues(
  { name, emoji = null, volumeMl, abv, isCocktail = false },
  { settings, formatter },
) {
  return {
    name,
    emoji,
    volume: createVolumeValue(volumeMl, settings.volumeUnit, formatter),
    abv: formatter.formatInput(abv),
    isCocktail,
  };
}

/** `entry` is the entry to edit, or `{ type, at }` for a new one. */
export function getEntryFormValues(entry, { settings, presets, formatter }) {
  const getSource = (type) => (entry.id && entry.type === type ? entry : null);
  const getTextValues = (type, defaultName) => ({
    name: getSource(type)?.name ?? defaultName,
    text: getSource(type)?.text ?? '',
  });
  const drink = getSource('drink') ?? findPresetOfKind('drink', { presets, settings });
  const waterMl = getSource('water')?.volumeMl ?? getWaterSizesMl(settings.volumeUnit)[0];

  return {
    type: entry.type,
    at: entry.at,
    drink: getDrinkFormValues(drink, { settings, formatter }),
    water: {
      ...getTextValues('water', 'Water'),
      volume: createVolumeValue(waterMl, settings.volumeUnit, formatter),
    },
    food: getTextValues('food', FOOD_NAMES[0]),
    note: { ...getTextValues('note', 'Note'), stickerId: entry.stickerId ?? null },
    photo: { ...getTextValues('photo', 'Photo'), photoUri: entry.photoUri ?? null },
    transport: getTextValues('transport', TRANSPORT_NAMES[0]),
  };
}
