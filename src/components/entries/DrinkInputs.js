import { StyleSheet } from 'react-native';
import { calculateAlcoholGrams } from '../../domain/alcohol';
import { ABV_RANGE } from '../../domain/schemas/common';
import { ML_PER_VOLUME_UNIT } from '../../domain/volume';
import { useFormatter } from '../../hooks/useFormatter';
import { describeServing } from '../../lib/entryText';
import { abvField, createVolumeValue, volumeField } from '../../lib/fieldSchemas';
import { VOLUME_UNIT_OPTIONS } from '../../lib/labels';
import {
  Chip,
  Column,
  Field,
  Grid,
  NumberField,
  Row,
  SegmentedControl,
  Text,
  TextBox,
} from '../ui';

/** `value` comes from `createVolumeValue`; `sizesMl` become chips. */
export function VolumeField({ ref, sizesMl, value, onChange, error }) {
  const formatter = useFormatter();
  const volumeMl = volumeField.safeParse(value).data;
  // Most sizes are no round number of pints.
  const chipUnit = value.unit === 'pint' ? 'ml' : value.unit;

  // A typed number keeps its digits in the new unit; a picked size is converted.
  const changeUnit = (unit) =>
    onChange(
      value.exactMl === null
        ? { ...value, unit }
        : createVolumeValue(value.exactMl, unit, formatter),
    );

  function renderSize(sizeMl) {
    const isPint = sizeMl === ML_PER_VOLUME_UNIT.pint;
    return (
      <Chip
        role="radio"
        isFlexible
        label={isPint ? 'Pint' : formatter.formatVolumeInput(sizeMl, chipUnit)}
        aria-label={formatter.formatVolume(sizeMl, isPint ? 'pint' : chipUnit)}
        isSelected={sizeMl === volumeMl}
        onPress={() =>
          onChange(createVolumeValue(sizeMl, isPint ? value.unit : chipUnit, formatter))
        }
      />
    );
  }

  return (
    <Column gap="sm">
      <Field label="Volume" error={error}>
        <Row gap="sm">
          <TextBox
            ref={ref}
            label="Volume"
            value={value.text}
            onChange={(text) => onChange({ ...value, text, exactMl: null })}
            hasError={Boolean(error)}
            inputMode="decimal"
            selectTextOnFocus
            style={styles.volumeBox}
          />
          <Column isFlexible>
            <SegmentedControl
              options={VOLUME_UNIT_OPTIONS}
              value={value.unit}
              onChange={changeUnit}
            />
          </Column>
        </Row>
      </Field>
      <Grid
        role="radiogroup"
        aria-label="Common sizes"
        items={sizesMl}
        columnCount={4}
        renderItem={renderSize}
      />
    </Column>
  );
}

export function StrengthField(props) {
  return <NumberField label="Strength (% ABV)" step={0.5} {...ABV_RANGE} {...props} />;
}

/** Shows the units that the form values `volume` and `abv` come to. */
export function LiveUnits({ volume, abv: abvText }) {
  const formatter = useFormatter();
  const drink = {
    volumeMl: volumeField.safeParse(volume).data,
    abv: abvField.safeParse(abvText).data,
  };
  const isValid = drink.volumeMl !== undefined && drink.abv !== undefined;
  return (
    <Row justify="space-between" accessible aria-live="polite">
      <Text color="foregroundSecondary">
        {isValid ? describeServing(drink, formatter) : 'This drink'}
      </Text>
      <Text variant="heading">
        {isValid ? formatter.formatAmount(calculateAlcoholGrams(drink)) : '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ volumeBox: { width: '28%' } });
