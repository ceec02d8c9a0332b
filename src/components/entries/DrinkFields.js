import { useWatch } from 'react-hook-form';
import { STANDARD_SERVINGS } from '../../domain/seedData';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import { createVolumeValue } from '../../lib/fieldSchemas';
import { getDrinkFormValues } from '../../lib/forms/entryForm';
import { DRINK_SIZES_ML } from '../../lib/servings';
import { formatCount } from '../../lib/text';
import { ChipSelect, FormField, Stepper, TextField } from '../ui';
import { StrengthField, VolumeField } from './DrinkInputs';

const DEFAULT_SHOT_COUNT = 2;

function ShotsField({ shotMl, value, onChange }) {
  const formatter = useFormatter();
  return (
    <Stepper
      label="Shots of spirit"
      hint={`${formatter.formatVolume(shotMl)} each. Mixers don’t count.`}
      min={1}
      max={8}
      value={Math.round(value.exactMl / shotMl)}
      formatValue={(shotCount) => formatCount(shotCount, 'shot')}
      onChange={(shotCount) =>
        onChange(createVolumeValue(shotCount * shotMl, value.unit, formatter))
      }
    />
  );
}

export function DrinkFields({ form }) {
  const { control } = form;
  const formatter = useFormatter();
  const settings = useSettings();
  const presets = useAppState((state) => state.presets);
  const [name, isCocktail] = useWatch({ control, name: ['drink.name', 'drink.isCocktail'] });
  const { spirit } = STANDARD_SERVINGS[settings.unitStandard];
  const templates = [
    ...presets.filter(({ kind }) => kind === 'drink'),
    {
      name: 'Cocktail',
      volumeMl: spirit.volumeMl * DEFAULT_SHOT_COUNT,
      abv: spirit.abv,
      isCocktail: true,
    },
  ];

  function applyTemplate(index) {
    for (const [fieldName, value] of Object.entries(
      getDrinkFormValues(templates[index], { settings, formatter }),
    )) {
      form.setValue(`drink.${fieldName}`, value, { shouldDirty: true });
    }
    form.clearErrors('drink');
  }

  return (
    <>
      <ChipSelect
        label="Start from"
        isFlexible
        options={templates.map((template, index) => ({ value: index, label: template.name }))}
        value={templates.findIndex((template) => template.name === name)}
        onChange={applyTemplate}
      />
      {isCocktail ? (
        <FormField
          control={control}
          name="drink.volume"
          component={ShotsField}
          shotMl={spirit.volumeMl}
        />
      ) : (
        <FormField
          control={control}
          name="drink.volume"
          component={VolumeField}
          sizesMl={DRINK_SIZES_ML[settings.unitStandard]}
        />
      )}
      <FormField control={control} name="drink.abv" component={StrengthField} />
      <FormField control={control} name="drink.name" component={TextField} label="Name" />
    </>
  );
}
