import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { UNIT_STANDARDS } from '../../domain/alcohol';
import { parseDecimal } from '../../domain/numbers';
import { STANDARD_SERVINGS } from '../../domain/seedData';
import { useActions } from '../../hooks/useActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useRunningEventId } from '../../hooks/useRunningEventId';
import { useSettings } from '../../hooks/useRuntime';
import { createVolumeValue } from '../../lib/fieldSchemas';
import { calculatorFormSchema, PROOF_PER_ABV, PROOF_RANGE } from '../../lib/forms/calculatorForm';
import { UNIT_LABELS } from '../../lib/labels';
import { DRINK_SIZES_ML } from '../../lib/servings';
import { StrengthField, VolumeField } from '../entries/DrinkInputs';
import { Button, Column, FormField, Row, SegmentedControl, SelectField } from '../ui';
import { CalculatorResult } from './CalculatorResult';

const SCALE_OPTIONS = [
  { value: 'abv', label: '% ABV' },
  { value: 'proof', label: 'US proof' },
];

const STANDARD_OPTIONS = UNIT_STANDARDS.map((value) => ({ value, label: UNIT_LABELS[value].name }));

export function Calculator() {
  const actions = useActions();
  const eventId = useRunningEventId();
  const formatter = useFormatter();
  const settings = useSettings();
  const { openEditor } = useFreeLimit('presets', 'PresetEditor');
  const [chosenStandard, setChosenStandard] = useState(null);
  const unitStandard = chosenStandard ?? settings.unitStandard;
  const { spirit, wine, beer } = STANDARD_SERVINGS[settings.unitStandard];
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(calculatorFormSchema),
    defaultValues: {
      scale: 'abv',
      volume: createVolumeValue(wine.volumeMl, settings.volumeUnit, formatter),
      strength: formatter.formatInput(wine.abv),
    },
  });
  const values = useWatch({ control });

  function changeScale(scale) {
    if (scale === values.scale) return;
    const { value: strength } = parseDecimal(values.strength);
    const factor = scale === 'proof' ? PROOF_PER_ABV : 1 / PROOF_PER_ABV;
    setValue('scale', scale);
    setValue(
      'strength',
      strength === undefined ? values.strength : formatter.formatInput(strength * factor),
      { shouldValidate: true },
    );
  }

  return (
    <>
      <CalculatorResult
        drink={calculatorFormSchema.safeParse(values).data}
        unitStandard={unitStandard}
      />
      <FormField
        control={control}
        name="volume"
        component={VolumeField}
        sizesMl={[
          ...[spirit, wine, beer].map(({ volumeMl }) => volumeMl),
          DRINK_SIZES_ML[settings.unitStandard].at(-1),
        ]}
      />
      <FormField
        control={control}
        name="strength"
        component={StrengthField}
        {...(values.scale === 'proof' && { label: 'Strength (US proof)', step: 1, ...PROOF_RANGE })}
      />
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <SegmentedControl
            label="Strength in"
            options={SCALE_OPTIONS}
            value={values.scale}
            onChange={changeScale}
          />
        </Column>
        <Column isFlexible>
          <SelectField
            label="Standard"
            options={STANDARD_OPTIONS}
            value={unitStandard}
            onChange={setChosenStandard}
          />
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          label="Save as preset"
          variant="outlined"
          isFlexible
          onPress={handleSubmit((preset) => openEditor({ preset }))}
        />
        <Button
          label="Log this drink"
          isFlexible
          onPress={handleSubmit((drink) =>
            actions.logEntry({ type: 'drink', name: 'Drink', eventId, ...drink }),
          )}
        />
      </Row>
    </>
  );
}
