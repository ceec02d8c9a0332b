import { z } from 'zod';
import { STANDARD_SERVINGS } from '../../domain/seedData';
import { abvField, createNameField, createVolumeValue, volumeField } from '../fieldSchemas';

export const PRESET_EMOJIS = {
  drink: ['🍺', '🍷', '🥃', '🍸', '🍹', '🥂', '🍾', '🍻', '🍶', '🍏', '🍋', '🥫'],
  water: ['💧', '🧊', '🥤', '🧃', '☕', '🍵'],
  food: ['🍟', '🍕', '🍔', '🌮', '🥜', '🥨', '🥗', '🍝', '🍛', '🍣', '🧀', '🍰'],
};

const baseSchema = z.object({
  name: createNameField('Give the preset a name'),
  emoji: z.string(),
  quickButton: z.boolean(),
});

export const presetFormSchema = z
  .discriminatedUnion('kind', [
    baseSchema.extend({ kind: z.literal('drink'), volume: volumeField, abv: abvField }),
    baseSchema.extend({ kind: z.literal('water'), volume: volumeField }),
    baseSchema.extend({ kind: z.literal('food') }),
  ])
  .transform(({ volume = 0, abv = 0, ...values }) => ({ ...values, volumeMl: volume, abv }));

/** `preset` may be partial, as when it comes from the calculator. */
export function getPresetFormValues(preset, { settings, formatter }) {
  const { name = '', kind = 'drink', emoji = PRESET_EMOJIS.drink[0], quickButton = true } = preset;
  const { beer } = STANDARD_SERVINGS[settings.unitStandard];
  return {
    name,
    kind,
    emoji,
    quickButton,
    volume: createVolumeValue(preset.volumeMl || beer.volumeMl, settings.volumeUnit, formatter),
    abv: formatter.formatInput(preset.abv ?? beer.abv),
  };
}
